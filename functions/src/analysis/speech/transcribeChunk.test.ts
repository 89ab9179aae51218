import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { transcribeAudioChunk } from './transcribeChunk';

const CHUNK_START_MS = 600_000;
const LOOP = [{ startMs: 1000, endMs: 9000, text: 'Thanks for watching. '.repeat(8) }];

/** `regions` holds `[startMs, endMs]` relative to a chunk of 100 seconds. */
async function transcribeRegions(regions, createSegments, language = 'auto') {
  const recognizeSpeech = vi.fn(async (samples) => ({
    language: 'de',
    segments: createSegments(samples.length / 16, recognizeSpeech.mock.calls.length),
  }));
  const result = await transcribeAudioChunk(
    { languages: ['en', 'de'], recognizeSpeech },
    {
      samples: new Int16Array(100 * 16_000).fill(1),
      startMs: CHUNK_START_MS,
      speechRegions: regions.map(([startMs, endMs]) => ({
        startMs: CHUNK_START_MS + startMs,
        endMs: CHUNK_START_MS + endMs,
      })),
      language,
    },
  );
  return {
    ...result,
    requests: recognizeSpeech.mock.calls,
    texts: result.sentences.map(({ text }) => text),
  };
}

describe('transcribeAudioChunk', () => {
  it('sends nothing when no one speaks', async () => {
    const result = await transcribeRegions([], () => LOOP);
    expect(result).toMatchObject({ language: null, sentences: [], requests: [] });
  });

  it('leaves long pauses out of the request', async () => {
    const { requests } = await transcribeRegions(
      [
        [10_000, 12_000],
        [80_000, 83_000],
      ],
      () => [],
    );
    expect(requests[0][0].length / 16).toBe(8000);
  });

  it('gives text after a removed pause its time in the source', async () => {
    const { sentences } = await transcribeRegions(
      [
        [10_000, 12_000],
        [80_000, 83_000],
      ],
      () => [
        { startMs: 0, endMs: 3000, text: 'First.' },
        { startMs: 3000, endMs: 8000, text: 'Second.' },
      ],
    );
    expect(sentences).toEqual([
      { startMs: 610_000, endMs: 612_000, text: 'First.' },
      { startMs: 680_000, endMs: 683_000, text: 'Second.' },
    ]);
  });

  it('drops text that lies outside the speech', async () => {
    const { texts } = await transcribeRegions([[0, 2000]], () => [
      { startMs: 0, endMs: 2000, text: 'Spoken.' },
      { startMs: 2100, endMs: 30_000, text: 'Subtitles by the community.' },
    ]);
    expect(texts).toEqual(['Spoken.']);
  });

  it('regroups segments into sentences', async () => {
    const { texts } = await transcribeRegions([[0, 9000]], () => [
      { startMs: 0, endMs: 4000, text: 'Rivers carry sand. They build' },
      { startMs: 4000, endMs: 9000, text: 'new land at the coast.' },
    ]);
    expect(texts).toEqual(['Rivers carry sand.', 'They build new land at the coast.']);
  });

  it.each([
    ['auto', 'de'],
    ['en', 'en'],
  ])('with the language %s, reports %s', async (requested, expected) => {
    expect((await transcribeRegions([[0, 2000]], () => [], requested)).language).toBe(expected);
  });

  it('replaces looping output with that of shorter requests', async () => {
    const { texts } = await transcribeRegions([[0, 50_000]], (durationMs, requestNumber) =>
      durationMs > 30_000
        ? LOOP
        : [{ startMs: 0, endMs: durationMs, text: `Part ${requestNumber}.` }],
    );
    expect(texts).toEqual(['Part 2.', 'Part 3.', 'Part 4.']);
  });

  it('stores a phrase once when one window still loops', async () => {
    const { texts } = await transcribeRegions([[0, 20_000]], (durationMs, requestNumber) =>
      requestNumber <= 2 ? LOOP : [{ startMs: 0, endMs: durationMs, text: 'The rest.' }],
    );
    expect(texts).toEqual(['Thanks for watching.', 'The rest.']);
  });

  it('fails when every window loops', async () => {
    await expect(transcribeRegions([[0, 20_000]], () => LOOP)).rejects.toThrow('loops in all 2');
  });

  it('returns increasing times within the chunk for unordered and overlapping segments', async () => {
    const interval = fc.tuple(fc.nat(120_000), fc.integer({ min: 1, max: 20_000 }));
    await fc.assert(
      fc.asyncProperty(fc.array(interval), async (intervals) => {
        const { sentences } = await transcribeRegions(
          [
            [5000, 30_000],
            [60_000, 95_000],
          ],
          () =>
            intervals.map(([startMs, durationMs], index) => ({
              startMs,
              endMs: startMs + durationMs,
              text: `Line ${index}.`,
            })),
        );
        sentences.forEach(({ startMs, endMs }, index) => {
          expect(startMs).toBeGreaterThan(sentences[index - 1]?.startMs ?? CHUNK_START_MS);
          expect(endMs).toBeLessThanOrEqual(CHUNK_START_MS + 100_000);
        });
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});
