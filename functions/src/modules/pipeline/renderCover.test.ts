import sharp from 'sharp';
import { expect, test } from 'vitest';
import { renderSlideCover } from './renderCover';

/** A navy slide between black bars, with a red mark at its left edge and a green one at its right. */
const SLIDE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="240">
  <rect width="640" height="240"/><rect x="80" width="480" height="240" fill="#204080"/>
  <rect x="80" y="90" width="60" height="60" fill="#F00"/><rect x="500" y="90" width="60" height="60" fill="#0F0"/></svg>`;

async function readColor(image, left, top) {
  const pixel = await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map((value) => Math.round(value / 32));
}

const renderCover = async () =>
  renderSlideCover(await sharp(Buffer.from(SLIDE_SVG)).jpeg().toBuffer());

test('shows both edges of a slide, without its black bars', async () => {
  const cover = await renderCover();

  expect(await readColor(cover, 36, 150)).toEqual([8, 0, 0]);
  expect(await readColor(cover, 264, 150)).toEqual([0, 8, 0]);
});

test("fills the rest of the square with the slide's background", async () => {
  expect(await readColor(await renderCover(), 299, 299)).toEqual([1, 2, 4]);
});
