import { mapGrid } from './cellGrid';
import { containsContent, isBlank } from './compareFrames';
import { removeShortestScene, type Scene } from './scene';
import type { View } from './stillViews';
import type { TimeInterval } from './types';

const MAX_SLIDE_COUNT = 300;
/** A shorter interruption, such as a fade or someone crossing the picture, joins two intervals. */
const MAX_INTERRUPTION_MS = 3000;

export interface SlideTracker {
  /** Takes still views in time order. */
  addView(view: View): void;
  /** The distinct slides, each with its most complete view. */
  finish(): Scene[];
}

function containsView(whole: View, part: View): boolean {
  const mask = mapGrid(whole.mask, (value, index) => value || (part.mask.values[index] ?? 0));
  return containsContent(whole.sample, part.sample, mask);
}

function appendInterval(slide: Scene, { startMs, endMs }: TimeInterval): void {
  const last = slide.intervals.at(-1);
  if (last && startMs - last.endMs <= MAX_INTERRUPTION_MS) last.endMs = endMs;
  else slide.intervals.push({ startMs, endMs });
}

/** Joins the steps of a build, then joins the result with an earlier appearance of the same slide. */
export function createSlideTracker(): SlideTracker {
  const slides: Scene[] = [];
  let current: Scene | null = null;

  function storeSlide(slide: Scene): void {
    const earlier =
      slides.findLast(({ view }) => containsView(view, slide.view)) ??
      slides.findLast(({ view }) => containsView(slide.view, view));
    if (!earlier) {
      if (slides.push(slide) > MAX_SLIDE_COUNT) removeShortestScene(slides);
      return;
    }
    if (!containsView(earlier.view, slide.view)) earlier.view = slide.view;
    for (const interval of slide.intervals) appendInterval(earlier, interval);
  }

  return {
    addView(view) {
      if (isBlank(view.sample, view.mask)) return;
      if (current && containsView(view, current.view)) {
        current.view = view;
      } else {
        if (current) storeSlide(current);
        current = { view, intervals: [] };
      }
      appendInterval(current, view);
    },
    finish() {
      if (current) storeSlide(current);
      current = null;
      return slides;
    },
  };
}
