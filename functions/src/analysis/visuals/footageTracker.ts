import { countEdges, isBlank } from './compareFrames';
import { removeBriefestScene, type Scene } from './scene';
import type { View } from './stillViews';

const MAX_STRETCH_COUNT = 48;
/** Shorter motion is a slide transition. */
const MIN_FOOTAGE_DURATION_MS = 5000;

export interface FootageTracker {
  /** Takes all views in time order. */
  addView(view: View): void;
  /** The sharpest picture of each stretch of motion. */
  finish(): Scene[];
}

export function createFootageTracker(durationMs: number): FootageTracker {
  const minStretchMs = Math.min(MIN_FOOTAGE_DURATION_MS, durationMs / 2);
  const maxStretchMs = Math.max(minStretchMs, durationMs / MAX_STRETCH_COUNT);
  const scenes: Scene[] = [];
  let stretch: { view: View; startMs: number; endMs: number } | null = null;

  function endStretch(): void {
    if (stretch && stretch.endMs - stretch.startMs >= minStretchMs) {
      const { view, ...interval } = stretch;
      if (!isBlank(view.sample, view.mask)) scenes.push({ view, intervals: [interval] });
      if (scenes.length > MAX_STRETCH_COUNT) removeBriefestScene(scenes);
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
      // Seeking to a stretch should show its picture, which can be minutes after its start.
      return scenes.map(({ view, intervals }) => ({
        view,
        intervals: intervals.map(({ endMs }) => ({ startMs: view.startMs, endMs })),
      }));
    },
  };
}
