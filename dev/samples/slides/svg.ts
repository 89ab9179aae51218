const FONT_FAMILY = "Inter, 'Helvetica Neue', 'Noto Sans', Arial, sans-serif";

export const COLORS = {
  forest: '#11301F',
  cream: '#FBF8E9',
  leaf: '#2E8B4E',
  lime: '#A8E887',
  sun: '#FFC531',
  sky: '#9AD1FF',
  blue: '#1D56C9',
  violet: '#6B3BD0',
  orange: '#D9631A',
  red: '#B9261C',
  gray: '#55604F',
  grid: '#E3DFC9',
  white: '#FFFFFF',
};

interface TextStyle {
  size?: number;
  color?: string;
  weight?: number;
  anchor?: 'start' | 'middle' | 'end';
}

/** `y` is the baseline. `markup` is inserted as SVG. */
export function drawText(x: number, y: number, markup: string, style: TextStyle = {}): string {
  const { size = 34, color = COLORS.forest, weight = 700, anchor = 'middle' } = style;
  return `<text x="${x}" y="${y}" font-size="${size}" font-weight="${weight}" fill="${color}" text-anchor="${anchor}">${markup}</text>`;
}

export function drawArrow(path: string, color: string, width = 7): string {
  const markerId = `arrow${color.slice(1)}`;
  return `<marker id="${markerId}" viewBox="0 0 10 10" refX="4" refY="5" markerWidth="3.6" markerHeight="3.6" orient="auto"><path d="M0 0L10 5L0 10z" fill="${color}"/></marker>
    <path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" marker-end="url(#${markerId})"/>`;
}

export function drawSun(x: number, y: number, radius: number): string {
  const rays = Array.from(
    { length: 8 },
    (_, index) =>
      `<path d="M0 ${-radius * 1.4}v${-radius * 0.45}" transform="rotate(${index * 45})"/>`,
  );
  return `<g transform="translate(${x} ${y})" stroke="${COLORS.sun}" stroke-width="${radius / 5}" stroke-linecap="round">
    <circle r="${radius}" fill="${COLORS.sun}" stroke="none"/>${rays.join('')}</g>`;
}

/** A leaf 400 units long whose stem starts at the origin of `transform`. */
export function drawLeaf(transform: string, color: string): string {
  return `<g transform="${transform}">
    <path d="M0 -20C-170 -110 -130 -300 0 -400C130 -300 170 -110 0 -20z" fill="${color}"/>
    <path d="M0 40V-330M0 -90l-66 -62M0 -90l66 -62M0 -170l-58 -58M0 -170l58 -58M0 -245l-36 -40M0 -245l36 -40" fill="none" stroke="#1B5433" stroke-width="8" stroke-linecap="round"/></g>`;
}

export function drawCanvas(background: string, elements: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1280" height="720" font-family="${FONT_FAMILY}">
    <rect width="1280" height="720" fill="${background}"/>${elements.join('\n')}</svg>`;
}

export function drawSlide(title: string, theme: 'light' | 'dark', elements: string[]): string {
  const isDark = theme === 'dark';
  const color = isDark ? COLORS.white : COLORS.forest;
  return drawCanvas(isDark ? COLORS.forest : COLORS.cream, [
    drawText(64, 112, title, { size: 54, color, anchor: 'start' }),
    ...elements,
  ]);
}
