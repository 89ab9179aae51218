import type { Grid } from './cellGrid';
import { containsContent, countEdges, isUnchanged } from './compareFrames';
import { hasPlainBackground } from './plainBackground';
import type { SampleBatch } from './sampleVideo';
import type { FrameSample, TimeInterval } from './types';

/** Anything shorter is a transition, or a slide that the presenter skipped. */
const MIN_STILL_DURATION_MS = 1000;
/** A sample that stands for this long is a key frame whose gap was not decoded. */
const MIN_UNDECODED_GAP_MS = 5000;
const MIN_COMPLETE_EDGE_SHARE = 0.97;

/** A time during which the picture stays the same outside `mask`, or one sample of motion. */
export interface View extends TimeInterval {
  sample: FrameSample;
  mask: Grid;
  isStill: boolean;
}

type Run = [FrameSample, ...FrameSample[]];

/** Compares with a run's first sample, so that slow change cannot accumulate within a run. */
function groupUnchangedSamples({ samples, mask }: SampleBatch): Run[] {
  const runs: Run[] = [];
  for (const sample of samples) {
    const run = runs.at(-1);
    if (run && isUnchanged(run[0], sample, mask)) run.push(sample);
    else runs.push([sample]);
  }
  return runs;
}

/**
 * A run's ends can touch a transition. A key frame is sharpest and decodes at once, but only a late
 * sample has the build steps that were too small, or too close to the presenter, to end the run.
 */
function selectSample(run: Run): FrameSample {
  const innerSamples = run.length > 2 ? run.slice(1, -1) : run;
  const lateSample = innerSamples.at(-1) ?? run[0];
  const keyFrame = innerSamples.findLast((sample) => sample.timeMs === sample.keyFrameTimeMs);
  const isComplete =
    keyFrame && countEdges(keyFrame) >= countEdges(lateSample) * MIN_COMPLETE_EDGE_SHARE;
  return isComplete ? keyFrame : lateSample;
}

export function splitIntoViews(batch: SampleBatch): View[] {
  const runs = groupUnchangedSamples(batch);
  return runs.map((run, index) => {
    const [first] = run;
    const last = run.at(-1) ?? first;
    const next = runs[index + 1]?.[0];
    const endMs = next?.timeMs ?? batch.endMs;
    const isUndecodedSlide =
      endMs - last.timeMs >= MIN_UNDECODED_GAP_MS &&
      (hasPlainBackground(last) || (next !== undefined && containsContent(next, last, batch.mask)));
    return {
      startMs: first.timeMs,
      endMs,
      sample: selectSample(run),
      mask: batch.mask,
      isStill: last.timeMs - first.timeMs >= MIN_STILL_DURATION_MS || isUndecodedSlide,
    };
  });
}
