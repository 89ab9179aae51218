import { countEdges, isBlank } from './compareFrames';
import { removeShortestScene, type Scene } from './scene';
import type { View } from './stillViews';

const MAX_SPAN_COUNT = 48;
/** Shorter motion is a slide transition. */
const MIN_FOOTAGE_DURATION_MS = 5000;

export interface FootageTracker {
  /** Takes all views in time order. */
  addView(view: View): void;
  /** The sharpest picture of each span of motion. */
  finish(): Scene[];
}

export function createFootageTracker(durationMs: number): FootageTracker {
  const minSpanMs = Math.min(MIN_FOOTAGE_DURATION_MS, durationMs / 2);
  const maxSpanMs = Math.max(minSpanMs, durationMs / MAX_SPAN_COUNT);
  const scenes: Scene[] = [];
  let span: { view: View; startMs: number; endMs: number } | null = null;

  function endSpan(): void {
    if (span && span.endMs - span.startMs >= minSpanMs) {
      const { view, ...interval } = span;
      if (!isBlank(view.sample, view.mask)) scenes.push({ view, intervals: [interval] });
      if (scenes.length > MAX_SPAN_COUNT) removeShortestScene(scenes);
    }
    span = null;
  }

  return {
    addView(view) {
      if (view.isStill) return endSpan();
      span ??= { view, startMs: view.startMs, endMs: view.endMs };
      span.endMs = view.endMs;
      if (countEdges(view.sample) > countEdges(span.view.sample)) span.view = view;
      if (span.endMs - span.startMs >= maxSpanMs) endSpan();
    },
    finish() {
      endSpan();
      // Seeking to a span should show its picture, which can be minutes after its start.
      return scenes.map(({ view, intervals }) => ({
        view,
        intervals: intervals.map(({ endMs }) => ({ startMs: view.startMs, endMs })),
      }));
    },
  };
}
