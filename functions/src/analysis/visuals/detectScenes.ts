import { MINUTE_MS } from '@cuebook/core/time';
import pLimit from 'p-limit';
import { decodeImages, DECODER_CONCURRENCY } from './decodeFrames';
import { createFootageTracker } from './footageTracker';
import { sampleVideo } from './sampleVideo';
import type { Scene } from './scene';
import { createSlideTracker } from './slideTracker';
import { splitIntoViews } from './stillViews';
import type { Size } from './types';
import type { VideoStream } from './videoStream';

/** Of a task's 30 minutes; the rest is for images, OCR and uploads. */
const SAMPLING_TIME_BUDGET_MS = 12 * MINUTE_MS;
const MAX_IMAGE_LENGTH = 1600;
const JPEG_QUALITY = 85;

export interface DetectedScene extends Scene, Size {
  /** JPEG. */
  image: Uint8Array;
}

async function findScenes(video: VideoStream, timeBudgetMs: number): Promise<Scene[]> {
  const slideTracker = createSlideTracker();
  const footageTracker = createFootageTracker(video.durationMs);
  for await (const batch of sampleVideo(video, timeBudgetMs)) {
    for (const view of splitIntoViews(batch)) {
      if (view.isStill) slideTracker.addView(view);
      footageTracker.addView(view);
    }
  }
  return [...slideTracker.finish(), ...footageTracker.finish()];
}

function getImageSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_IMAGE_LENGTH / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** Scenes after the same key frame share one decoding run, which matters when key frames are rare. */
async function addImages(video: VideoStream, scenes: Scene[]): Promise<DetectedScene[]> {
  const { default: sharp } = await import('sharp');
  const size = getImageSize(video.displaySize);
  const keyFrameTimesMs = new Set(scenes.map(({ view }) => view.sample.keyFrameTimeMs));
  const detectedScenes: DetectedScene[] = [];
  await pLimit(DECODER_CONCURRENCY).map(keyFrameTimesMs, async (keyFrameTimeMs) => {
    const pendingScenes = scenes
      .filter(({ view }) => view.sample.keyFrameTimeMs === keyFrameTimeMs)
      .sort((first, second) => first.view.sample.timeMs - second.view.sample.timeMs);
    const timesMs = pendingScenes.map(({ view }) => view.sample.timeMs);
    for await (const pixels of decodeImages(video, { keyFrameTimeMs, timesMs }, size)) {
      const image = await sharp(pixels, { raw: { ...size, channels: 3 } })
        .jpeg({ quality: JPEG_QUALITY })
        .toBuffer();
      const scene = pendingScenes.shift();
      if (scene) detectedScenes.push({ ...scene, ...size, image });
    }
  });
  return detectedScenes;
}

export function getSceneStartMs(scene: Scene): number {
  return scene.intervals[0]?.startMs ?? scene.view.startMs;
}

/** One image per slide and per span of footage, in order of first appearance. */
export async function detectScenes(
  video: VideoStream,
  timeBudgetMs = SAMPLING_TIME_BUDGET_MS,
): Promise<DetectedScene[]> {
  const scenes = await addImages(video, await findScenes(video, timeBudgetMs));
  return scenes.sort((first, second) => getSceneStartMs(first) - getSceneStartMs(second));
}
