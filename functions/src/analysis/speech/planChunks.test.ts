import fc from 'fast-check';
import { Readable } from 'node:stream';
import { describe, expect, it } from 'vitest';
import { planAudioChunks } from './planChunks';

function createTone(durationSec) {
  return new Int16Array(durationSec * 16_000).map((_, index) => (index % 40) * 100);
}

async function planChunks(samples, bufferSize = 65_536) {
  const bytes = new Uint8Array(samples.buffer);
  const buffers = [];
  for (let offset = 0; offset < bytes.length; offset += bufferSize) {
    buffers.push(bytes.subarray(offset, offset + bufferSize));
  }
  const chunks = [];
  for await (const chunk of planAudioChunks(Readable.from(buffers))) chunks.push(chunk);
  return chunks;
}

describe('planAudioChunks', () => {
  it('cuts in a pause', async () => {
    const samples = createTone(40).fill(0, 21 * 16_000, 22 * 16_000);
    const [first] = await planChunks(samples);
    expect(first.endMs).toBeGreaterThan(21_000);
    expect(first.endMs).toBeLessThan(22_000);
  });

  it('starts with half a minute and grows to five minutes', async () => {
    const chunks = await planChunks(new Int16Array(1100 * 16_000));
    const durationsSec = chunks.map(({ startMs, endMs }) => Math.ceil((endMs - startMs) / 1000));
    expect(durationsSec).toEqual([30, 60, 120, 240, 300, 300, 52]);
  });

  it('yields nothing for an empty stream', async () => {
    expect(await planChunks(new Int16Array(0))).toEqual([]);
  });

  it('keeps every sample at its time, for any buffer size', async () => {
    const samples = createTone(100);
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 999, max: 4_000_001 }), async (bufferSize) => {
        let expectedStartMs = 0;
        for (const chunk of await planChunks(samples, bufferSize)) {
          const expected = samples.slice(chunk.startMs * 16, chunk.endMs * 16);
          expect(chunk.startMs).toBe(expectedStartMs);
          expect(Buffer.from(chunk.samples.buffer).equals(Buffer.from(expected.buffer))).toBe(true);
          expectedStartMs = chunk.endMs;
        }
        expect(expectedStartMs).toBe(100_000);
      }),
      { seed: 1, numRuns: 8 },
    );
  });
});
