import { MINUTE_MS } from '@cuebook/core/time';
import { countEdges } from './compareFrames';
import type { SceneDescription } from './describeScene';
import type { Scene } from './scene';
import type { GrayImage } from './types';

const MIN_KEY_FRAME_COUNT = 4;
const MAX_KEY_FRAME_COUNT = 12;
const DURATION_PER_KEY_FRAME_MS = 4 * MINUTE_MS;
/** Mean brightness difference, out of 255, from which two pictures count as different. */
const MIN_PICTURE_DISTANCE = 10;
const MIN_READABLE_WORD_COUNT = 3;
/** OCR misreads some words, so two pictures of one slide never share all of them. */
const MIN_REPEATED_WORD_SHARE = 0.8;

type DescribedScene = Scene & SceneDescription;

function getWords({ text }: SceneDescription): Set<string> {
  return new Set(text.toLowerCase().match(/\p{L}{3,}/gu));
}

/**
 * Edge comparison cannot match pictures from a shaking camera or a scrolling screen, so their
 * text decides which of `movingScenes` add something to `slides`.
 */
function selectNewText<Item extends DescribedScene>(movingScenes: Item[], slides: Item[]): Item[] {
  const knownWordSets = slides.map(getWords);
  return movingScenes
    .toSorted((first, second) => second.text.length - first.text.length)
    .filter((scene) => {
      const words = [...getWords(scene)];
      const isRepeated = knownWordSets.some(
        (known) =>
          words.filter((word) => known.has(word)).length >= words.length * MIN_REPEATED_WORD_SHARE,
      );
      if (!isRepeated) knownWordSets.push(new Set(words));
      return !isRepeated;
    });
}

function getPictureDistance(first: GrayImage, second: GrayImage): number {
  const differenceSum = first.pixels.reduce(
    (sum, brightness, index) => sum + Math.abs(brightness - (second.pixels[index] ?? 0)),
    0,
  );
  return differenceSum / first.pixels.length;
}

/** The sharpest of `shots` that differ by `MIN_PICTURE_DISTANCE` and are at least `minSpacingMs` apart. */
function selectVariedShots<Item extends Scene>(shots: Item[], minSpacingMs: number): Item[] {
  const selected: Item[] = [];
  const sharpestFirst = shots.toSorted(
    (first, second) => countEdges(second.view.sample) - countEdges(first.view.sample),
  );
  for (const shot of sharpestFirst) {
    const { sample } = shot.view;
    const isDistinct = selected.every(
      ({ view }) =>
        Math.abs(view.sample.timeMs - sample.timeMs) >= minSpacingMs &&
        getPictureDistance(view.sample, sample) >= MIN_PICTURE_DISTANCE,
    );
    if (isDistinct) selected.push(shot);
  }
  return selected;
}

function selectKeyFrames<Item extends Scene>(shots: Item[], durationMs: number): Item[] {
  const maxCount = Math.min(
    MAX_KEY_FRAME_COUNT,
    MIN_KEY_FRAME_COUNT + Math.floor(durationMs / DURATION_PER_KEY_FRAME_MS),
  );
  return selectVariedShots(shots, durationMs / maxCount / 2).slice(0, maxCount);
}

/** Keeps every slide, and of the camera shots only a few. Preserves the order of `scenes`. */
export function selectScenes<Item extends DescribedScene>(
  scenes: Item[],
  durationMs: number,
): Item[] {
  const graphics = scenes.filter((scene) => scene.kind !== 'frame');
  const slides = graphics.filter((scene) => scene.view.isStill);
  const movingTexts = graphics.filter(
    (scene) => !scene.view.isStill && getWords(scene).size >= MIN_READABLE_WORD_COUNT,
  );
  const shots = scenes.filter((scene) => !slides.includes(scene) && !movingTexts.includes(scene));
  // In a deck, a still photograph is a slide like any other.
  const isDeck = slides.length >= scenes.length / 2;
  const photographs = isDeck ? shots.filter((scene) => scene.view.isStill) : [];
  const footage = shots.filter((scene) => !photographs.includes(scene));
  const selected = new Set([
    ...slides,
    ...selectNewText(movingTexts, slides),
    ...selectVariedShots([...photographs, ...selectKeyFrames(footage, durationMs)], 0),
  ]);
  return scenes.filter((scene) => selected.has(scene));
}
