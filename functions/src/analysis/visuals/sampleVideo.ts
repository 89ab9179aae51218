import { MINUTE_MS } from '@cuebook/core/time';
import pLimit from 'p-limit';
import type { Grid } from './cellGrid';
import { containsContent, getSharedEdgeShare, isBlank, isUnchanged } from './compareFrames';
import { decodeGap, decodeKeyFrames, DECODER_CONCURRENCY, getSampleSize } from './decodeFrames';
import { createMotionModel } from './motionMask';
import { hasPlainBackground } from './plainBackground';
import type { FrameSample } from './types';
import type { VideoStream } from './videoStream';

const BATCH_DURATION_MS = 5 * MINUTE_MS;
/** In a longer gap, a slide can come and go between two equal key frames. */
const MAX_TRUSTED_GAP_MS = 15_000;
/** Key frames that share this much were taken by a fixed camera, which may face a screen. */
const MIN_FIXED_CAMERA_EDGE_SHARE = 0.4;
/** Share of the time budget that is available from the start; the rest accrues with progress. */
const INITIAL_BUDGET_SHARE = 0.1;

export interface SampleBatch {
  /** In time order. */
  samples: FrameSample[];
  endMs: number;
  /** 1 in the cells that move without belonging to a slide. */
  mask: Grid;
}

/** The time from one key frame to the next, or to the end of the video. */
interface Gap {
  start: FrameSample;
  end: FrameSample | null;
  endMs: number;
}

async function* readGapBatches(video: VideoStream): AsyncGenerator<Gap[]> {
  let gaps: Gap[] = [];
  let start: FrameSample | null = null;
  for await (const end of decodeKeyFrames(video)) {
    if (start) gaps.push({ start, end, endMs: end.timeMs });
    start = end;
    if (gaps[0] && end.timeMs - gaps[0].start.timeMs >= BATCH_DURATION_MS) {
      yield gaps;
      gaps = [];
    }
  }
  if (start) yield [...gaps, { start, end: null, endMs: Math.max(video.durationMs, start.timeMs) }];
}

/** False for an unchanged slide, a build step, and footage from a moving camera. */
function mayHideSlideChange({ start, end, endMs }: Gap, mask: Grid): boolean {
  if (!end || endMs - start.timeMs > MAX_TRUSTED_GAP_MS) return true;
  if (isBlank(start, mask)) return !isBlank(end, mask);
  if (containsContent(end, start, mask)) return false;
  return (
    hasPlainBackground(start) ||
    hasPlainBackground(end) ||
    getSharedEdgeShare(start, end) >= MIN_FIXED_CAMERA_EDGE_SHARE
  );
}

/** A key frame within a cross-fade shows two slides, so the gap before it passes for a build step. */
function startsInTransition([first, second]: FrameSample[], mask: Grid): boolean {
  return first !== undefined && second !== undefined && !isUnchanged(first, second, mask);
}

/**
 * Yields the key frames, and two samples a second between those where the slide may change.
 * Whenever it falls behind a pace that ends within `timeBudgetMs`, it yields key frames only.
 */
export async function* sampleVideo(
  video: VideoStream,
  timeBudgetMs: number,
): AsyncGenerator<SampleBatch> {
  const startedAtMs = performance.now();
  const motionModel = createMotionModel(getSampleSize(video));
  const limit = pLimit(DECODER_CONCURRENCY);

  function isOnSchedule(positionMs: number): boolean {
    const budgetShare = Math.min(1, INITIAL_BUDGET_SHARE + positionMs / video.durationMs);
    return performance.now() - startedAtMs < timeBudgetMs * budgetShare;
  }

  async function sampleGap(gap: Gap, shouldDecode: boolean): Promise<FrameSample[]> {
    if (!shouldDecode || !isOnSchedule(gap.start.timeMs)) return [gap.start];
    const samples = [gap.start, ...(await decodeGap(video, gap.start.timeMs, gap.endMs))];
    motionModel.addSamples(samples);
    return samples;
  }

  for await (const gaps of readGapBatches(video)) {
    const firstPass = await limit.map(gaps, (gap) =>
      sampleGap(gap, mayHideSlideChange(gap, motionModel.getMask())),
    );
    const secondPass = await limit.map(gaps, (gap, index) => {
      const samples = firstPass[index] ?? [];
      if (samples.length > 1) return samples;
      return sampleGap(gap, startsInTransition(firstPass[index + 1] ?? [], motionModel.getMask()));
    });
    yield {
      samples: secondPass.flat(),
      endMs: gaps.at(-1)?.endMs ?? 0,
      mask: motionModel.getMask(),
    };
  }
}
