import { COLORS, drawSlide, drawText } from './svg';

const BASELINE_Y = 610;
const GRID = `<path d="M110 250H1190M110 370H1190M110 490H1190" stroke="${COLORS.grid}" stroke-width="3"/>`;
const X_AXIS = `<path d="M110 ${BASELINE_Y}H1190" stroke="${COLORS.gray}" stroke-width="4"/>`;

function drawAxisLabel(x: number, label: string): string {
  return drawText(x, BASELINE_Y + 54, label, { color: COLORS.gray, weight: 400 });
}

export function drawMassChart(): string {
  const elements = [
    { name: 'Carbon', percent: 50, color: COLORS.leaf },
    { name: 'Oxygen', percent: 43, color: '#5BB974' },
    { name: 'Hydrogen', percent: 6, color: '#3F8CE8' },
    { name: 'Minerals', percent: 1, color: COLORS.orange },
  ];
  const bars = elements.flatMap(({ name, percent, color }, index) => {
    const x = 245 + index * 270;
    const height = percent * 7.4;
    return [
      `<rect x="${x - 85}" y="${BASELINE_Y - height}" width="170" height="${height}" fill="${color}"/>`,
      drawText(x, BASELINE_Y - height - 20, `${percent}%`, { size: 42 }),
      drawAxisLabel(x, name),
    ];
  });
  return drawSlide('What dry wood is made of', 'light', [GRID, ...bars, X_AXIS]);
}

export function drawAbsorptionChart(): string {
  const spectrum = ['#8A55DD', '#3F7BF0', '#23B4CE', '#46BF62', '#F2D03B', '#F68B33', '#E23B33'];
  const stops = spectrum.map(
    (color, index) => `<stop offset="${index / (spectrum.length - 1)}" stop-color="${color}"/>`,
  );
  return drawSlide('Chlorophyll absorbs red and blue', 'light', [
    GRID,
    `<linearGradient id="spectrum">${stops.join('')}</linearGradient>`,
    `<path d="M110 610V450C170 420 175 200 228 200C290 200 300 560 420 572C600 590 800 565 930 525C1000 500 1005 290 1053 290C1105 290 1110 570 1190 592V610z" fill="url(#spectrum)"/>`,
    X_AXIS,
    drawText(360, 222, '430 nm', { color: COLORS.blue }),
    drawText(930, 312, '662 nm', { color: COLORS.red }),
    drawText(640, 540, 'Green is reflected', { color: COLORS.leaf }),
    ...[400, 500, 600, 700].map((wavelength, index) =>
      drawAxisLabel(120 + index * 352, String(wavelength)),
    ),
  ]);
}

export function drawRateChart(): string {
  const highCurve = 'M110 610C260 330 400 256 680 250H1190';
  const lowCurve = 'M110 610C210 470 300 444 520 440H1190';
  return drawSlide('What limits the rate?', 'light', [
    GRID,
    `<path d="${highCurve}V610z" fill="${COLORS.lime}" opacity="0.35"/>`,
    `<path d="${highCurve}" fill="none" stroke="${COLORS.leaf}" stroke-width="10"/>`,
    `<path d="${lowCurve}" fill="none" stroke="${COLORS.orange}" stroke-width="10"/>`,
    `<path d="M110 180V612" stroke="${COLORS.gray}" stroke-width="4"/>`,
    X_AXIS,
    drawText(1180, 222, 'More carbon dioxide', { color: COLORS.leaf, anchor: 'end' }),
    drawText(1180, 414, 'Ordinary air', { color: COLORS.orange, anchor: 'end' }),
    drawAxisLabel(650, 'Light intensity'),
    `<g transform="rotate(-90 76 400)">${drawText(76, 400, 'Rate', { color: COLORS.gray, weight: 400 })}</g>`,
  ]);
}
