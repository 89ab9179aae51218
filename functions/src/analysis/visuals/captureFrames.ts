import { MINUTE_MS } from '@cuebook/core/time';
import { describeScene, type SceneDescription } from './describeScene';
import { detectScenes, getSceneStartMs, type DetectedScene } from './detectScenes';
import { selectScenes } from './selectScenes';
import { createTextRecognizer } from './textRecognizer';
import type { Size, TimeInterval } from './types';
import { probeVideoStream, type VideoInput } from './videoStream';

/** Of a task's 30 minutes. Frames that are left by then get no OCR. */
const OCR_DEADLINE_MS = 24 * MINUTE_MS;
/** Pixels on the longer side; sharp in a list row on a screen with three pixels per point. */
const THUMBNAIL_LENGTH = 480;
const THUMBNAIL_QUALITY = 72;

export interface CapturedFrame extends SceneDescription, Size {
  /** Start of the first interval; unique within a video. */
  timeMs: number;
  /** Presentation time of `image`. */
  imageTimeMs: number;
  /** When the slide is on screen, in order. */
  intervals: TimeInterval[];
  /** JPEG, `width` by `height` pixels. */
  image: Uint8Array;
  /** JPEG. */
  thumbnail: Uint8Array;
}

type DescribedScene = DetectedScene & SceneDescription;

async function describeScenes(
  scenes: DetectedScene[],
  deadlineMs: number,
): Promise<DescribedScene[]> {
  const recognizer = await createTextRecognizer();
  const emptyRecognizer = { recognizeLines: async () => [] };
  try {
    const describedScenes: DescribedScene[] = [];
    for (const scene of scenes) {
      const isInTime = performance.now() < deadlineMs;
      const description = await describeScene(scene, isInTime ? recognizer : emptyRecognizer);
      describedScenes.push({ ...scene, ...description });
    }
    return describedScenes;
  } finally {
    await recognizer.terminate();
  }
}

/** Yields one frame per slide, and a few for footage, ordered by `timeMs`. */
export async function* captureFrames(input: VideoInput): AsyncIterable<CapturedFrame> {
  const deadlineMs = performance.now() + OCR_DEADLINE_MS;
  const video = await probeVideoStream(input);
  if (!video) return;
  const { default: sharp } = await import('sharp');
  const scenes = await describeScenes(await detectScenes(video), deadlineMs);
  for (const scene of selectScenes(scenes, video.durationMs)) {
    const { view, ...frame } = scene;
    const thumbnail = await sharp(frame.image)
      .resize(THUMBNAIL_LENGTH, THUMBNAIL_LENGTH, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: THUMBNAIL_QUALITY })
      .toBuffer();
    yield { ...frame, thumbnail, timeMs: getSceneStartMs(scene), imageTimeMs: view.sample.timeMs };
  }
}
