export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Content is scaled about its top left corner, which is then moved to `x`, `y`. */
export interface Transform extends Point {
  scale: number;
}

export interface ViewportGeometry {
  contentSize: Size;
  viewportSize: Size;
  maxScale: number;
}

/** The scale that shows all content. Small content is not enlarged. */
export function getFitScale({ contentSize, viewportSize }: ViewportGeometry): number {
  'worklet';
  return Math.min(
    1,
    viewportSize.width / contentSize.width,
    viewportSize.height / contentSize.height,
  );
}

/** Content that fits is centered; larger content can move until its edge meets the viewport's. */
export function getOffsetRange(contentLength: number, viewportLength: number): [number, number] {
  'worklet';
  const freeLength = viewportLength - contentLength;
  return freeLength >= 0 ? [freeLength / 2, freeLength / 2] : [freeLength, 0];
}

function clampValue(value: number, [min, max]: [number, number]): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function clampTransform(transform: Transform, geometry: ViewportGeometry): Transform {
  'worklet';
  const { contentSize, viewportSize, maxScale } = geometry;
  const scale = clampValue(transform.scale, [getFitScale(geometry), maxScale]);
  return {
    scale,
    x: clampValue(transform.x, getOffsetRange(contentSize.width * scale, viewportSize.width)),
    y: clampValue(transform.y, getOffsetRange(contentSize.height * scale, viewportSize.height)),
  };
}

/** Multiplies the scale by `factor` and keeps the content under `focus`, a viewport point, there. */
export function zoomTransform(
  transform: Transform,
  factor: number,
  focus: Point,
  geometry: ViewportGeometry,
): Transform {
  'worklet';
  const { scale } = clampTransform({ ...transform, scale: transform.scale * factor }, geometry);
  const ratio = scale / transform.scale;
  const x = focus.x - (focus.x - transform.x) * ratio;
  const y = focus.y - (focus.y - transform.y) * ratio;
  return clampTransform({ scale, x, y }, geometry);
}
