import { COLORS, drawCanvas, drawLeaf, drawSlide, drawSun, drawText } from './svg';

export function drawTitleSlide(titleLines: string[], subtitle: string): string {
  return drawCanvas(COLORS.forest, [
    drawSun(1130, 140, 52),
    drawLeaf('translate(1050 690) rotate(-24) scale(0.82)', COLORS.leaf),
    drawLeaf('translate(1070 690) rotate(15) scale(1.02)', COLORS.lime),
    ...titleLines.map((line, index) =>
      drawText(80, 290 + index * 96, line, { size: 80, color: COLORS.white, anchor: 'start' }),
    ),
    drawText(80, 470, subtitle, { color: COLORS.lime, weight: 400, anchor: 'start' }),
  ]);
}

/** Draws the first `visibleCount` bullets, which is one step of an incremental build. */
export function drawBulletSlide(
  slide: { title: string; bullets: string[] },
  visibleCount: number,
): string {
  const bullets = slide.bullets.slice(0, visibleCount).flatMap((bullet, index) => {
    const y = 260 + index * 112;
    return [
      `<circle cx="82" cy="${y - 15}" r="11" fill="${COLORS.leaf}"/>`,
      drawText(122, y, bullet, { size: 44, weight: 400, anchor: 'start' }),
    ];
  });
  return drawSlide(slide.title, 'light', [
    `<rect x="66" y="144" width="120" height="8" rx="4" fill="${COLORS.sun}"/>`,
    drawLeaf('translate(1180 690) rotate(14) scale(0.34)', COLORS.lime),
    ...bullets,
  ]);
}
