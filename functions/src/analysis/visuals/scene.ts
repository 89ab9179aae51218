import type { View } from './stillViews';
import type { TimeInterval } from './types';

/** A slide or a span of footage. */
export interface Scene {
  /** The view that represents it. */
  view: View;
  /** When it is on screen, in order. */
  intervals: TimeInterval[];
}

export function removeShortestScene(scenes: Scene[]): void {
  const durations = scenes.map(({ intervals }) =>
    intervals.reduce((sum, { startMs, endMs }) => sum + endMs - startMs, 0),
  );
  scenes.splice(durations.indexOf(Math.min(...durations)), 1);
}
