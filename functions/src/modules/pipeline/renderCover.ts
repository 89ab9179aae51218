/** The largest cover in the app is under 100 points, at three pixels a point. */
const COVER_LENGTH = 300;
const SLIDE_MARGIN = 20;
const JPEG_QUALITY = 80;
/** The difference in color, out of 255, that ends a uniform border. */
const TRIM_THRESHOLD = 16;
const COLOR_SAMPLE_LENGTH = 31;

/** A square JPEG of the most salient part of footage or art. */
export async function renderPictureCover(image: Uint8Array): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  return sharp(image)
    .resize(COVER_LENGTH, COVER_LENGTH, { position: sharp.strategy.attention })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/** A square JPEG of the whole slide on its own background color, because a crop would cut words. */
export async function renderSlideCover(image: Uint8Array): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const content = await sharp(image).trim({ threshold: TRIM_THRESHOLD }).png().toBuffer();
  const pixels = await sharp(content)
    .resize(COLOR_SAMPLE_LENGTH, COLOR_SAMPLE_LENGTH, { fit: 'fill', kernel: 'nearest' })
    .raw()
    .toBuffer();
  const [r, g, b] = [0, 1, 2].map((channel) => getChannelMedian(pixels, channel));
  const background = { r, g, b };
  const length = COVER_LENGTH - 2 * SLIDE_MARGIN;
  return sharp(content)
    .resize(length, length, { fit: 'contain', background })
    .extend({
      top: SLIDE_MARGIN,
      bottom: SLIDE_MARGIN,
      left: SLIDE_MARGIN,
      right: SLIDE_MARGIN,
      background,
    })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

function getChannelMedian(rgbPixels: Uint8Array, channel: number): number {
  const values = Uint8Array.from(rgbPixels.filter((_, index) => index % 3 === channel)).sort();
  return values[Math.floor(values.length / 2)] ?? 0;
}
