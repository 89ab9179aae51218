import type { GrayImage, Size } from './types';

/** Body text is then about 25 pixels high, which OCR reads well. */
const INK_IMAGE_LENGTH = 1280;
const BACKGROUND_DOWNSCALE = 8;
/** In downscaled pixels. Wider than the strokes of a large title, so that the median skips them. */
const BACKGROUND_WINDOW = 9;
/** Lifts gray and colored text to the contrast of black text. */
const INK_GAIN = 2;

/**
 * Each pixel's distance from the color around it, as dark ink on white. Text on a dark slide, on a
 * colored title bar and on an unevenly lit screen all comes out alike.
 */
export async function createInkImage(jpeg: Uint8Array): Promise<GrayImage> {
  const { default: sharp } = await import('sharp');
  const { data: colors, info } = await sharp(jpeg)
    .resize(INK_IMAGE_LENGTH, INK_IMAGE_LENGTH, { fit: 'inside' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const resizeColors = (input: Buffer, from: Size, to: Size): Promise<Buffer> =>
    sharp(input, { raw: { ...from, channels: 3 } })
      .resize({ ...to, fit: 'fill', kernel: 'nearest' })
      .raw()
      .toBuffer();
  const smallSize = {
    width: Math.ceil(width / BACKGROUND_DOWNSCALE),
    height: Math.ceil(height / BACKGROUND_DOWNSCALE),
  };
  const smallColors = await resizeColors(colors, { width, height }, smallSize);
  const smallBackground = await sharp(smallColors, { raw: { ...smallSize, channels: 3 } })
    .median(Math.min(BACKGROUND_WINDOW, smallSize.width, smallSize.height))
    .raw()
    .toBuffer();
  const background = await resizeColors(smallBackground, smallSize, { width, height });

  const pixels = new Uint8Array(width * height).map((_, index) => {
    let distance = 0;
    for (let offset = index * 3; offset < index * 3 + 3; offset++) {
      distance += Math.abs((colors[offset] ?? 0) - (background[offset] ?? 0)) / 3;
    }
    return Math.max(0, 255 - distance * INK_GAIN);
  });
  return { width, height, pixels };
}

export async function encodeInkImage({ pixels, width, height }: GrayImage): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  return sharp(pixels, { raw: { width, height, channels: 1 } })
    .toColorspace('b-w')
    .png({ compressionLevel: 1 })
    .toBuffer();
}
