import type { GrayImage } from './types';

const BRIGHTNESS_TOLERANCE = 2;
const MIN_BACKGROUND_SHARE = 0.5;

/** Zeroes the bins around the peak of `histogram` and returns how many pixels they held. */
function removeDominantBrightness(histogram: number[]): number {
  const peak = histogram.indexOf(Math.max(...histogram));
  const start = Math.max(0, peak - BRIGHTNESS_TOLERANCE);
  const end = peak + BRIGHTNESS_TOLERANCE + 1;
  const pixelCount = histogram.slice(start, end).reduce((sum, count) => sum + count, 0);
  histogram.fill(0, start, end);
  return pixelCount;
}

/** True when two flat tones, such as a slide's background and a panel, fill half of `image`. */
export function hasPlainBackground({ pixels }: GrayImage): boolean {
  const histogram = new Array<number>(256).fill(0);
  for (const brightness of pixels) histogram[brightness] = (histogram[brightness] ?? 0) + 1;
  const pixelCount = removeDominantBrightness(histogram) + removeDominantBrightness(histogram);
  return pixelCount / pixels.length >= MIN_BACKGROUND_SHARE;
}
