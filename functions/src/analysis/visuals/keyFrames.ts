import { MINUTE_MS } from '@cuebook/core/time';
import { countEdges, isBlank } from './compareFrames';
import { removeBriefestScene, type Scene } from './scene';
import type { View } from './stillViews';
import type { GrayImage } from './types';

const MIN_KEY_FRAME_COUNT = 4;
const MAX_KEY_FRAME_COUNT = 12;
const DURATION_PER_KEY_FRAME_MS = 4 * MINUTE_MS;
const MAX_CANDIDATE_COUNT = 48;
/** Shorter motion is a slide transition. */
const MIN_FOOTAGE_DURATION_MS = 5000;
/** Mean brightness difference, out of 255, from which two pictures count as different. */
const MIN_PICTURE_DISTANCE = 10;

export interface FootageTracker {
  /** Takes all views in time order. */
  addView(view: View): void;
  /** The sharpest picture of each stretch of motion. */
  finish(): Scene[];
}

export function createFootageTracker(durationMs: number): FootageTracker {
  const minStretchMs = Math.min(MIN_FOOTAGE_DURATION_MS, durationMs / 2);
  const maxStretchMs = Math.max(minStretchMs, durationMs / MAX_CANDIDATE_COUNT);
  const scenes: Scene[] = [];
  let stretch: { view: View; startMs: number; endMs: number } | null = null;

  function endStretch(): void {
    if (stretch && stretch.endMs - stretch.startMs >= minStretchMs) {
      const { view, ...interval } = stretch;
      if (!isBlank(view.sample, view.mask)) scenes.push({ view, intervals: [interval] });
      if (scenes.length > MAX_CANDIDATE_COUNT) removeBriefestScene(scenes);
    }
    stretch = null;
  }

  return {
    addView(view) {
      if (view.isStill) return endStretch();
      stretch ??= { view, startMs: view.startMs, endMs: view.endMs };
      stretch.endMs = view.endMs;
      if (countEdges(view.sample) > countEdges(stretch.view.sample)) stretch.view = view;
      if (stretch.endMs - stretch.startMs >= maxStretchMs) endStretch();
    },
    finish() {
      endStretch();
      return scenes;
    },
  };
}

function getPictureDistance(first: GrayImage, second: GrayImage): number {
  const differenceSum = first.pixels.reduce(
    (sum, brightness, index) => sum + Math.abs(brightness - (second.pixels[index] ?? 0)),
    0,
  );
  return differenceSum / first.pixels.length;
}

/** The sharpest few of `candidates` that differ in looks and are spread over the video. */
export function selectKeyFrames<Candidate extends Pick<Scene, 'view'>>(
  candidates: Candidate[],
  durationMs: number,
): Candidate[] {
  const maxCount = Math.min(
    MAX_KEY_FRAME_COUNT,
    MIN_KEY_FRAME_COUNT + Math.floor(durationMs / DURATION_PER_KEY_FRAME_MS),
  );
  const minSpacingMs = durationMs / maxCount / 2;
  const selected: Candidate[] = [];
  const sharpestFirst = candidates.toSorted(
    (first, second) => countEdges(second.view.sample) - countEdges(first.view.sample),
  );
  for (const candidate of sharpestFirst) {
    const { sample } = candidate.view;
    const isDistinct = selected.every(
      ({ view }) =>
        Math.abs(view.sample.timeMs - sample.timeMs) >= minSpacingMs &&
        getPictureDistance(view.sample, sample) >= MIN_PICTURE_DISTANCE,
    );
    if (isDistinct && selected.length < maxCount) selected.push(candidate);
  }
  return selected;
}
