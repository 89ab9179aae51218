import { SECOND_MS } from '@cuebook/core/time';
import type { Interval } from '@cuebook/functions/analysis/speech/samples';

const COLLAR_MS = 250;

export interface LabelledInterval extends Interval {
  speaker: string;
}

export interface DiarizationScore {
  errorMs: number;
  scoredMs: number;
}

export function parseRttm(text: string): LabelledInterval[] {
  return text
    .split('\n')
    .filter((line) => line.startsWith('SPEAKER'))
    .map((line) => {
      const [, , , startSec, durationSec, , , speaker = ''] = line.split(/\s+/);
      const startMs = Math.round(Number(startSec) * SECOND_MS);
      return { startMs, endMs: startMs + Math.round(Number(durationSec) * SECOND_MS), speaker };
    });
}

function findSpeakers(intervals: LabelledInterval[], timeMs: number): string[] {
  const active = intervals.filter(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs);
  return [...new Set(active.map(({ speaker }) => speaker))];
}

/** The largest total over all one-to-one mappings of rows to columns. */
function findBestMatchMs(rows: Map<string, number>[], usedSpeakers: string[] = []): number {
  const [row, ...laterRows] = rows;
  if (!row) return 0;
  const totals = [...row]
    .filter(([speaker]) => !usedSpeakers.includes(speaker))
    .map(
      ([speaker, sharedMs]) => sharedMs + findBestMatchMs(laterRows, [...usedSpeakers, speaker]),
    );
  return Math.max(findBestMatchMs(laterRows, usedSpeakers), ...totals);
}

/**
 * Missed and confused time under the best mapping of speakers. Scored is the time in which exactly
 * one reference speaker talks, without 0.25 s on each side of a reference boundary.
 */
export function scoreDiarization(
  reference: LabelledInterval[],
  hypothesis: LabelledInterval[],
): DiarizationScore {
  const boundariesMs = reference.flatMap(({ startMs, endMs }) => [startMs, endMs]);
  const timesMs = [
    ...boundariesMs.flatMap((timeMs) => [timeMs - COLLAR_MS, timeMs + COLLAR_MS]),
    ...hypothesis.flatMap(({ startMs, endMs }) => [startMs, endMs]).filter(Number.isFinite),
  ].sort((first, second) => first - second);

  const sharedMsBySpeaker = new Map<string, Map<string, number>>();
  let scoredMs = 0;
  for (const [index, startMs] of timesMs.entries()) {
    const durationMs = (timesMs[index + 1] ?? startMs) - startMs;
    const middleMs = startMs + durationMs / 2;
    const [speaker, overlappingSpeaker] = findSpeakers(reference, middleMs);
    const isInCollar = boundariesMs.some((timeMs) => Math.abs(timeMs - middleMs) < COLLAR_MS);
    if (speaker === undefined || overlappingSpeaker !== undefined || isInCollar) continue;
    scoredMs += durationMs;
    const [predictedSpeaker] = findSpeakers(hypothesis, middleMs);
    if (predictedSpeaker === undefined) continue;
    const row = sharedMsBySpeaker.get(speaker) ?? new Map<string, number>();
    row.set(predictedSpeaker, (row.get(predictedSpeaker) ?? 0) + durationMs);
    sharedMsBySpeaker.set(speaker, row);
  }
  return { errorMs: scoredMs - findBestMatchMs([...sharedMsBySpeaker.values()]), scoredMs };
}

/** Pooled, so that each file counts by its scored time. */
export function computeErrorRate(scores: DiarizationScore[]): number {
  const errorMs = scores.reduce((sum, score) => sum + score.errorMs, 0);
  return errorMs / scores.reduce((sum, score) => sum + score.scoredMs, 0);
}
