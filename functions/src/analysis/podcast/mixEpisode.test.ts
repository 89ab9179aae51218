import { describe, expect, it } from 'vitest';
import { mixEpisode, prepareClip } from './mixEpisode';

function createTone(amplitude, durationMs, silenceMs = 0) {
  const samples = new Int16Array((durationMs + 2 * silenceMs) * 24);
  for (let index = 0; index < durationMs * 24; index += 1) {
    samples[silenceMs * 24 + index] = amplitude * Math.sin(index / 10);
  }
  return samples;
}

const findPeak = (samples) => samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

describe('prepareClip', () => {
  it('brings a quiet and a loud voice to the same level', () => {
    const ratio =
      findPeak(prepareClip(createTone(800, 1000))) /
      findPeak(prepareClip(createTone(30_000, 1000)));
    expect(ratio).toBeCloseTo(1, 1);
  });

  it('trims the silence around the speech', () => {
    expect(prepareClip(createTone(8000, 1000, 2000)).length / 24).toBe(1120);
  });

  it('keeps an amplified peak below -1 dBFS', () => {
    const samples = createTone(500, 2000);
    samples[1000] = 30_000;
    expect(findPeak(prepareClip(samples))).toBeLessThan(32_768 * 10 ** (-1 / 20));
  });

  it('rejects silence', () => {
    expect(() => prepareClip(new Int16Array(24_000))).toThrow('silent');
  });
});

describe('mixEpisode', () => {
  it('answers a question sooner than it follows a statement', () => {
    const samples = createTone(8000, 1000);
    const { lines } = mixEpisode([
      { voice: 'A', text: 'Why?', samples },
      { voice: 'B', text: 'Because.', samples },
      { voice: 'A', text: 'I see.', samples },
    ]);
    expect(lines.map(({ audioStartMs }) => audioStartMs)).toEqual([300, 1550, 3000]);
  });
});
