import { MINUTE_MS, SECOND_MS } from '@cuebook/core/time';
import { getSamplesDurationMs, SAMPLES_PER_MS, sliceSamples, type Interval } from './samples';

/** The limit doubles from chunk to chunk, so text appears early and short sources run in parallel. */
const FIRST_CHUNK_LIMIT_MS = 30 * SECOND_MS;
const MAX_CHUNK_LIMIT_MS = 5 * MINUTE_MS;
/** A chunk ends at the quietest window within this distance of its limit. */
const CUT_SEARCH_MS = 15 * SECOND_MS;
const PAUSE_WINDOW_MS = 400;
const PAUSE_STEP_MS = 50;
const BYTES_PER_MS = SAMPLES_PER_MS * Int16Array.BYTES_PER_ELEMENT;

export interface AudioChunk extends Interval {
  samples: Int16Array;
}

function measureEnergy(samples: Int16Array): number {
  return samples.reduce((sum, sample) => sum + sample * sample, 0);
}

/** The center of the quietest window in `range`; the latest one among equals. */
export function findQuietestTime(samples: Int16Array, range: Interval): number {
  let quietest = { timeMs: range.endMs, energy: Infinity };
  for (let endMs = range.endMs; endMs - PAUSE_WINDOW_MS >= range.startMs; endMs -= PAUSE_STEP_MS) {
    const energy = measureEnergy(
      sliceSamples(samples, { startMs: endMs - PAUSE_WINDOW_MS, endMs }),
    );
    if (energy < quietest.energy) quietest = { timeMs: endMs - PAUSE_WINDOW_MS / 2, energy };
  }
  return quietest.timeMs;
}

/**
 * Cuts a stream of s16le mono 16 kHz PCM into contiguous chunks that end in pauses. It holds one
 * chunk in memory, and the cuts do not depend on how the stream is divided into buffers.
 */
export async function* planAudioChunks(pcm: AsyncIterable<Uint8Array>): AsyncIterable<AudioChunk> {
  const pendingBytes = new Uint8Array(MAX_CHUNK_LIMIT_MS * BYTES_PER_MS);
  const pendingSamples = new Int16Array(pendingBytes.buffer);
  let pendingByteCount = 0;
  let startMs = 0;
  let limitMs = FIRST_CHUNK_LIMIT_MS;

  function takeChunk(sampleCount: number): AudioChunk {
    const samples = pendingSamples.slice(0, sampleCount);
    const chunk = { startMs, endMs: startMs + getSamplesDurationMs(samples), samples };
    pendingBytes.copyWithin(0, samples.byteLength, pendingByteCount);
    pendingByteCount -= samples.byteLength;
    startMs = chunk.endMs;
    limitMs = Math.min(2 * limitMs, MAX_CHUNK_LIMIT_MS);
    return chunk;
  }

  for await (const bytes of pcm) {
    let offset = 0;
    while (offset < bytes.length) {
      if (pendingByteCount === limitMs * BYTES_PER_MS) {
        const searchRange = { startMs: limitMs - CUT_SEARCH_MS, endMs: limitMs };
        yield takeChunk(findQuietestTime(pendingSamples, searchRange) * SAMPLES_PER_MS);
      }
      const part = bytes.subarray(offset, offset + limitMs * BYTES_PER_MS - pendingByteCount);
      pendingBytes.set(part, pendingByteCount);
      pendingByteCount += part.length;
      offset += part.length;
    }
  }
  if (pendingByteCount >= BYTES_PER_MS) {
    yield takeChunk(Math.floor(pendingByteCount / Int16Array.BYTES_PER_ELEMENT));
  }
}
