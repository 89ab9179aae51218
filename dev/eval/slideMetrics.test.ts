import { describe, expect, it } from 'vitest';
import { computeSlideMetrics, computeWordF1, countSlideMatches } from './slideMetrics';

const SLIDES = [
  { title: 'Cell walls', intervals: [{ startMs: 0, completeMs: 5000, endMs: 10_000 }] },
  {
    title: 'The Calvin cycle',
    intervals: [
      { startMs: 11_000, completeMs: 11_000, endMs: 20_000 },
      { startMs: 30_000, completeMs: 30_000, endMs: 40_000 },
    ],
  },
];

function scoreFrames(...frames) {
  const predictions = frames.map(([imageTimeMs, caption = '']) => ({ imageTimeMs, caption }));
  return computeSlideMetrics([countSlideMatches(SLIDES, predictions)]);
}

describe('slide metrics', () => {
  it('counts a second frame of one slide against precision', () => {
    expect(scoreFrames([12_000], [35_000]).slidePrecision).toBe(0.5);
  });

  it('counts a frame from a cross-fade against precision', () => {
    expect(scoreFrames([6000], [10_500]).slidePrecision).toBe(0.5);
  });

  it('does not recall a slide captured before it is fully built', () => {
    expect(scoreFrames([4999], [12_000])).toMatchObject({ slidePrecision: 1, slideRecall: 0.5 });
  });

  it('accepts a title from a word F1 of 0.8', () => {
    expect(scoreFrames([6000, 'Cell'], [12_000, 'Calvin cycle']).slideTitleAccuracy).toBe(0.5);
  });

  it('matches a repeated word only as often as the title has it', () => {
    expect(computeWordF1('Cell, cell', 'cell walls')).toBe(0.5);
  });

  it('pools counts over videos', () => {
    const counts = [
      countSlideMatches(SLIDES, []),
      countSlideMatches(SLIDES.slice(0, 1), [{ imageTimeMs: 6000, caption: '' }]),
    ];
    expect(computeSlideMetrics(counts).slideRecall).toBeCloseTo(1 / 3);
  });
});
