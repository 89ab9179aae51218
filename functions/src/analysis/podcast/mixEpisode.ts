import type { Voice } from '@cuebook/core/podcast';
import { SAMPLE_FULL_SCALE } from '../speech/samples';

export const PODCAST_SAMPLE_RATE_HZ = 24_000;
const SAMPLES_PER_MS = PODCAST_SAMPLE_RATE_HZ / 1000;
const FRAME_SAMPLE_COUNT = 20 * SAMPLES_PER_MS;

/** A frame 35 dB below the loudest one is silence. */
const SILENCE_RATIO = 10 ** (-35 / 20);
/** A clip that never exceeds -60 dBFS has no speech. */
const MIN_SPEECH_LEVEL = SAMPLE_FULL_SCALE * 10 ** (-60 / 20);
/** Keeps soft consonants at the edges of a clip. */
const EDGE_FRAME_COUNT = 3;
/** The RMS level of speech, -20 dBFS, which is near the -19 LUFS that is usual for mono podcasts. */
const TARGET_LEVEL = SAMPLE_FULL_SCALE * 10 ** (-20 / 20);
/** Samples beyond this knee are compressed smoothly toward the ceiling instead of clipping. */
const LIMITER_KNEE = SAMPLE_FULL_SCALE * 0.6;
const LIMITER_RANGE = SAMPLE_FULL_SCALE * 0.29;

const PAUSES_MS = { edge: 300, afterQuestion: 250, sameVoice: 300, voiceChange: 450 };
const WAVEFORM_LENGTH = 64;

interface Line {
  voice: Voice;
  text: string;
}

export interface Episode<Input> {
  lines: (Omit<Input, 'samples'> & { audioStartMs: number })[];
  samples: Int16Array;
  durationMs: number;
  waveform: number[];
}

function computeRms(values: Int16Array | number[]): number {
  let sum = 0;
  for (const value of values) sum += value * value;
  return Math.sqrt(sum / Math.max(1, values.length));
}

function measureLevels(samples: Int16Array, frameSampleCount: number): number[] {
  return Array.from({ length: Math.ceil(samples.length / frameSampleCount) }, (_, index) =>
    computeRms(samples.subarray(index * frameSampleCount, (index + 1) * frameSampleCount)),
  );
}

function limitSample(sample: number): number {
  const excess = Math.abs(sample) - LIMITER_KNEE;
  if (excess <= 0) return sample;
  return Math.sign(sample) * (LIMITER_KNEE + LIMITER_RANGE * Math.tanh(excess / LIMITER_RANGE));
}

/** Trims the silence around one spoken line and brings its speech to the common level. */
export function prepareClip(samples: Int16Array): Int16Array {
  const levels = measureLevels(samples, FRAME_SAMPLE_COUNT);
  const peakLevel = Math.max(0, ...levels);
  if (peakLevel < MIN_SPEECH_LEVEL) {
    throw new Error(`Synthesized clip of ${samples.length} samples is silent`);
  }
  const isSpeech = (level: number): boolean => level >= peakLevel * SILENCE_RATIO;
  const gain = TARGET_LEVEL / computeRms(levels.filter(isSpeech));
  const startFrame = Math.max(0, levels.findIndex(isSpeech) - EDGE_FRAME_COUNT);
  const endFrame = levels.findLastIndex(isSpeech) + 1 + EDGE_FRAME_COUNT;
  return samples
    .subarray(startFrame * FRAME_SAMPLE_COUNT, endFrame * FRAME_SAMPLE_COUNT)
    .map((sample) => Math.round(limitSample(sample * gain)));
}

function getPauseMs(line: Line, nextLine: Line | undefined): number {
  if (!nextLine) return PAUSES_MS.edge;
  if (/[?？؟]$/.test(line.text)) return PAUSES_MS.afterQuestion;
  return nextLine.voice === line.voice ? PAUSES_MS.sameVoice : PAUSES_MS.voiceChange;
}

/** All speech has about the same level, so each span's rank shows the shape better than its level. */
function computeWaveform(samples: Int16Array): number[] {
  const levels = measureLevels(samples, Math.ceil(samples.length / WAVEFORM_LENGTH));
  return levels.map((level) => levels.filter((other) => other < level).length / levels.length);
}

/** Joins the output of `prepareClip` with pauses, and records where each line starts. */
export function mixEpisode<Input extends Line & { samples: Int16Array }>(
  clips: Input[],
): Episode<Input> {
  let durationMs = PAUSES_MS.edge;
  const timedClips = clips.map((clip, index) => {
    const audioStartMs = durationMs;
    durationMs += Math.ceil(clip.samples.length / SAMPLES_PER_MS);
    durationMs += getPauseMs(clip, clips[index + 1]);
    return { clip, audioStartMs };
  });
  const samples = new Int16Array(durationMs * SAMPLES_PER_MS);
  const lines = timedClips.map(({ clip: { samples: clipSamples, ...line }, audioStartMs }) => {
    samples.set(clipSamples, audioStartMs * SAMPLES_PER_MS);
    return { ...line, audioStartMs };
  });
  return { lines, samples, durationMs, waveform: computeWaveform(samples) };
}
