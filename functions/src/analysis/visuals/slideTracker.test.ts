import { describe, expect, it } from 'vitest';
import { createCellGrid, fillBox } from './cellGrid';
import { createSlideTracker } from './slideTracker';

const SIZE = { width: 320, height: 184 };

/** Draws each line as a bar code of its characters' bits, which differs like text does. */
function drawSlide(lines, { ink = 0, background = 255, patch = null } = {}) {
  const pixels = new Uint8Array(SIZE.width * SIZE.height).fill(background);
  lines.forEach((line, lineIndex) => {
    const bits = [...line].flatMap((character) => [...character.charCodeAt(0).toString(2)]);
    for (let y = 16 + lineIndex * 24; y < 24 + lineIndex * 24; y++) {
      bits.forEach((bit, x) => (pixels[y * SIZE.width + 16 + x] = bit === '1' ? ink : background));
    }
  });
  for (let y = 0; y < (patch?.size ?? 0); y++) {
    const start = (patch.top + y) * SIZE.width + patch.left;
    pixels.fill(100, start, start + patch.size);
  }
  return pixels;
}

/** Shows each picture for ten seconds. */
function trackSlides(pictures, mask = createCellGrid(SIZE)) {
  const tracker = createSlideTracker();
  pictures.forEach((pixels, index) => {
    const startMs = index * 10_000;
    const sample = { ...SIZE, pixels, timeMs: startMs, keyFrameTimeMs: startMs };
    tracker.addView({ sample, mask, startMs, endMs: startMs + 10_000, isStill: true });
  });
  return tracker.finish().map(({ view, intervals }) => ({
    pictureIndex: pictures.indexOf(view.sample.pixels),
    intervalsSec: intervals.map(({ startMs, endMs }) => [startMs / 1000, endMs / 1000]),
  }));
}

const CELLS = ['About cells', 'They have a membrane', 'They divide in two'];
const ATOMS = ['Atoms', 'Protons and neutrons'];

describe('createSlideTracker', () => {
  it('keeps the last step of a build from the time of its first', () => {
    expect(
      trackSlides([drawSlide(CELLS.slice(0, 1)), drawSlide(CELLS.slice(0, 2)), drawSlide(CELLS)]),
    ).toEqual([{ pictureIndex: 2, intervalsSec: [[0, 30]] }]);
  });

  it('separates slides that share a title', () => {
    expect(
      trackSlides([drawSlide(CELLS), drawSlide([CELLS[0], 'Most are very small', CELLS[2]])]),
    ).toHaveLength(2);
  });

  it('adds a return to the first appearance', () => {
    expect(trackSlides([drawSlide(CELLS), drawSlide(ATOMS), drawSlide(CELLS)])).toEqual([
      {
        pictureIndex: 0,
        intervalsSec: [
          [0, 10],
          [20, 30],
        ],
      },
      { pictureIndex: 1, intervalsSec: [[10, 20]] },
    ]);
  });

  it('takes the picture from a return that completes the slide', () => {
    const slides = trackSlides([drawSlide(CELLS.slice(0, 2)), drawSlide(ATOMS), drawSlide(CELLS)]);
    expect(slides.map((slide) => slide.pictureIndex)).toEqual([2, 1]);
  });

  it('keeps the complete picture when the presenter steps back', () => {
    expect(trackSlides([drawSlide(CELLS), drawSlide(CELLS.slice(0, 2))])).toEqual([
      { pictureIndex: 0, intervalsSec: [[0, 20]] },
    ]);
  });

  it('ignores a cursor', () => {
    const pictures = [
      { left: 30, top: 38 },
      { left: 200, top: 120 },
    ].map((position) => drawSlide(CELLS, { patch: { ...position, size: 9 } }));
    expect(trackSlides(pictures)).toHaveLength(1);
  });

  it('ignores a change of exposure', () => {
    expect(
      trackSlides([drawSlide(CELLS), drawSlide(CELLS, { ink: 40, background: 150 })]),
    ).toHaveLength(1);
  });

  it('ignores a presenter under the mask', () => {
    const mask = createCellGrid(SIZE);
    fillBox(mask, { left: 26, top: 12, width: 14, height: 11 });
    const pictures = [220, 260].map((left) =>
      drawSlide(CELLS, { patch: { left, top: 110, size: 50 } }),
    );
    expect([trackSlides(pictures).length, trackSlides(pictures, mask).length]).toEqual([2, 1]);
  });

  it('drops a blank screen', () => {
    expect(trackSlides([drawSlide([]), drawSlide(CELLS)])).toEqual([
      { pictureIndex: 1, intervalsSec: [[10, 20]] },
    ]);
  });
});
