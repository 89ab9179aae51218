import { COLORS, drawArrow, drawSlide, drawSun, drawText } from './svg';

/** A rounded box centered on `x`, `y`. */
function drawBox(
  label: string,
  box: { x: number; y: number; width: number; height: number; color: string },
): string {
  const { x, y, width, height, color } = box;
  return `<rect x="${x - width / 2}" y="${y - height / 2}" width="${width}" height="${height}" rx="56" fill="${color}"/>
    ${drawText(x, y + 13, label, { size: 38 })}`;
}

export function drawTwoStages(): string {
  const size = { y: 410, width: 370, height: 190 };
  return drawSlide('Two linked stages', 'light', [
    drawSun(120, 230, 30),
    drawBox('Light reactions', { ...size, x: 310, color: '#FFDF7E' }),
    drawBox('Calvin cycle', { ...size, x: 970, color: COLORS.lime }),
    drawArrow('M515 370Q640 310 760 366', COLORS.violet),
    drawArrow('M765 450Q640 510 520 454', '#A99BCB'),
    drawText(640, 305, 'ATP, NADPH', { color: COLORS.violet }),
    drawText(310, 215, 'Water', { color: COLORS.blue }),
    drawArrow('M310 238v52', COLORS.blue),
    drawArrow('M310 524v52', COLORS.blue),
    drawText(310, 636, 'Oxygen', { color: COLORS.blue }),
    drawText(970, 215, 'Carbon dioxide', { color: COLORS.leaf }),
    drawArrow('M970 238v52', COLORS.leaf),
    drawArrow('M970 524v52', COLORS.leaf),
    drawText(970, 636, 'Sugar', { color: COLORS.leaf }),
  ]);
}

function drawThylakoidStack(x: number, topY: number, discCount: number): string {
  return Array.from(
    { length: discCount },
    (_, index) =>
      `<rect x="${x}" y="${topY + index * 36}" width="124" height="31" rx="15" fill="${COLORS.leaf}"/>`,
  ).join('');
}

export function drawChloroplast(): string {
  const labelStyle = { anchor: 'start', size: 38 } as const;
  return drawSlide('Inside the chloroplast', 'light', [
    '<ellipse cx="480" cy="420" rx="410" ry="240" fill="#5BB974"/>',
    `<ellipse cx="480" cy="420" rx="386" ry="216" fill="#D9F3C4" stroke="${COLORS.cream}" stroke-width="8"/>`,
    `<path d="M280 430L400 350M480 390L560 470M640 440L720 400" stroke="#5BB974" stroke-width="12"/>`,
    drawThylakoidStack(170, 350, 4),
    drawThylakoidStack(360, 262, 5),
    drawThylakoidStack(520, 420, 4),
    drawThylakoidStack(680, 330, 3),
    drawArrow('M950 240L812 262', COLORS.forest, 5),
    drawText(968, 250, 'Envelope', labelStyle),
    drawArrow('M950 400L822 384', COLORS.forest, 5),
    drawText(968, 414, 'Thylakoids', labelStyle),
    drawArrow('M950 570L730 520', COLORS.forest, 5),
    drawText(968, 586, 'Stroma', labelStyle),
  ]);
}

export function drawLightReactions(): string {
  const lipids = Array.from({ length: 33 }, (_, index) => {
    const x = index * 40;
    return `<path d="M${x} 390V530" stroke="#2A7047" stroke-width="5"/>
      <circle cx="${x}" cy="390" r="13" fill="#52A872"/><circle cx="${x}" cy="530" r="13" fill="#52A872"/>`;
  });
  return drawSlide('The light reactions', 'dark', [
    '<rect y="390" width="1280" height="140" fill="#1B5433"/>',
    ...lipids,
    `<path d="M170 255L335 350L220 400z" fill="${COLORS.sun}" opacity="0.25"/>`,
    drawSun(140, 225, 32),
    drawBox('PS II', { x: 280, y: 456, width: 190, height: 220, color: COLORS.lime }),
    drawBox('Pump', { x: 525, y: 456, width: 160, height: 180, color: '#C3AEFF' }),
    drawBox('PS I', { x: 770, y: 456, width: 190, height: 220, color: COLORS.lime }),
    '<rect x="1045" y="340" width="72" height="226" rx="30" fill="#F58F45"/>',
    drawBox('ATP', { x: 1081, y: 312, width: 180, height: 120, color: '#FFB273' }),
    drawArrow('M320 320Q520 200 715 312', COLORS.sky),
    drawText(520, 228, 'electrons', { color: COLORS.sky, weight: 400 }),
    drawArrow('M805 322Q820 275 848 244', COLORS.sky),
    drawText(870, 212, 'NADPH', { color: COLORS.sky }),
    drawText(120, 664, 'Water', { color: COLORS.white }),
    drawArrow('M186 640Q280 548 372 630', COLORS.white, 6),
    drawText(462, 664, 'Oxygen', { color: COLORS.sun }),
    drawText(1216, 664, 'Thylakoid membrane', { color: COLORS.lime, weight: 400, anchor: 'end' }),
  ]);
}

export function drawCalvinCycle(): string {
  const arc = 'M28 -198A200 200 0 0 1 190 62';
  const arcs = [COLORS.leaf, COLORS.orange, COLORS.violet].map(
    (color, index) =>
      `<g transform="translate(640 420) rotate(${index * 120})">${drawArrow(arc, color, 16)}</g>`,
  );
  return drawSlide('The Calvin cycle', 'light', [
    ...arcs,
    `<circle cx="640" cy="420" r="118" fill="#D9F3C4"/>`,
    drawText(640, 434, 'Rubisco', { size: 40 }),
    drawText(872, 310, 'Fixation', { size: 40, color: COLORS.leaf, anchor: 'start' }),
    drawText(872, 356, 'Carbon dioxide in', { weight: 400, anchor: 'start' }),
    drawText(830, 620, 'Reduction', { size: 40, color: COLORS.orange, anchor: 'start' }),
    drawText(830, 666, 'Sugar out', { weight: 400, anchor: 'start' }),
    drawText(408, 310, 'Regeneration', { size: 40, color: COLORS.violet, anchor: 'end' }),
    drawText(408, 356, 'Ready to repeat', { weight: 400, anchor: 'end' }),
  ]);
}
