import { z } from 'zod';

const MIN_TITLE_F1 = 0.8;

export const referenceSlideSchema = z.object({
  title: z.string(),
  intervals: z.array(z.object({ startMs: z.number(), endMs: z.number(), completeMs: z.number() })),
});
export type ReferenceSlide = z.infer<typeof referenceSlideSchema>;

export interface PredictedFrame {
  /** When the stored image is on screen. */
  imageTimeMs: number;
  caption: string;
}

export interface SlideCounts {
  slideCount: number;
  frameCount: number;
  /** Distinct slides that some frame shows, at any build step. */
  capturedCount: number;
  fullyBuiltCount: number;
  correctTitleCount: number;
}

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** F1 over the multisets of words, without case and punctuation. */
export function computeWordF1(predicted: string, reference: string): number {
  const predictedWords = splitWords(predicted);
  const unmatchedWords = splitWords(reference);
  const wordCount = predictedWords.length + unmatchedWords.length;
  let matchCount = 0;
  for (const word of predictedWords) {
    const index = unmatchedWords.indexOf(word);
    if (index >= 0) matchCount += unmatchedWords.splice(index, 1).length;
  }
  return wordCount === 0 ? 1 : (2 * matchCount) / wordCount;
}

function findFrame(
  frames: PredictedFrame[],
  slide: ReferenceSlide,
  from: 'startMs' | 'completeMs',
): PredictedFrame | undefined {
  return frames.find(({ imageTimeMs }) =>
    slide.intervals.some(
      (interval) => imageTimeMs >= interval[from] && imageTimeMs < interval.endMs,
    ),
  );
}

export function countSlideMatches(slides: ReferenceSlide[], frames: PredictedFrame[]): SlideCounts {
  const titleScores = slides.flatMap((slide) => {
    const frame = findFrame(frames, slide, 'startMs');
    return frame ? [computeWordF1(frame.caption, slide.title)] : [];
  });
  return {
    slideCount: slides.length,
    frameCount: frames.length,
    capturedCount: titleScores.length,
    fullyBuiltCount: slides.filter((slide) => findFrame(frames, slide, 'completeMs')).length,
    correctTitleCount: titleScores.filter((score) => score >= MIN_TITLE_F1).length,
  };
}

/** Pools the counts of all videos. */
export function computeSlideMetrics(
  counts: SlideCounts[],
): Record<'slidePrecision' | 'slideRecall' | 'slideTitleAccuracy', number> {
  const sumCounts = (key: keyof SlideCounts): number =>
    counts.reduce((sum, videoCounts) => sum + videoCounts[key], 0);
  const computeRatio = (numerator: keyof SlideCounts, denominator: keyof SlideCounts): number =>
    sumCounts(numerator) / Math.max(1, sumCounts(denominator));
  return {
    slidePrecision: computeRatio('capturedCount', 'frameCount'),
    slideRecall: computeRatio('fullyBuiltCount', 'slideCount'),
    slideTitleAccuracy: computeRatio('correctTitleCount', 'capturedCount'),
  };
}
