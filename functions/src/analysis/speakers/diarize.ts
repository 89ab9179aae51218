import { selectEvenly } from '../selectEvenly';
import type { Interval } from '../speech/samples';
import { findVoices } from './findVoices';
import { computeStatistics } from './gaussian';
import { labelBlocks, type BlockStatistics } from './labelBlocks';
import { decodeVoiceBlocks, divideEvenly, type VoiceBlock } from './voiceFeatures';

// Voices are learned from at most 30 minutes of speech, in half-minute excerpts from start to end.
const EXCERPT_BLOCK_COUNT = 120;
const MAX_EXCERPT_COUNT = 60;

export interface SpeakerTurn extends Interval {
  cluster: number;
}

/** Lazy, because the statistics of a block are six times its size. */
function* iterateStatistics(blocks: VoiceBlock[]): Iterable<BlockStatistics> {
  for (const { followsPause, coefficients } of blocks) {
    yield { followsPause, statistics: computeStatistics(coefficients) };
  }
}

function createTurns(blocks: VoiceBlock[], labels: number[]): SpeakerTurn[] {
  const turns: SpeakerTurn[] = [];
  let previousEndMs = 0;
  for (const [index, block] of blocks.entries()) {
    const cluster = labels[index] ?? 0;
    const previousTurn = turns.at(-1);
    if (previousTurn?.cluster !== cluster) {
      const startMs = previousTurn ? Math.round((previousEndMs + block.startMs) / 2) : 0;
      if (previousTurn) previousTurn.endMs = startMs;
      turns.push({ startMs, endMs: Infinity, cluster });
    }
    previousEndMs = block.endMs;
  }
  return turns;
}

/**
 * Who speaks when. The turns cover all time without gaps and change in the middle of pauses; there
 * are none without speech. One set of voices labels the whole source, so labels never drift.
 */
export async function diarizeSpeech(
  voiceFeatures: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  speakerCount: number | null,
): Promise<SpeakerTurn[]> {
  const blocks: VoiceBlock[] = [];
  for await (const bytes of voiceFeatures) blocks.push(...decodeVoiceBlocks(bytes));
  if (blocks.length === 0) return [];
  const excerpts = selectEvenly(divideEvenly(blocks, EXCERPT_BLOCK_COUNT), MAX_EXCERPT_COUNT);
  const voices = findVoices([...iterateStatistics(excerpts.flat())], speakerCount);
  return createTurns(blocks, labelBlocks(iterateStatistics(blocks), voices));
}
