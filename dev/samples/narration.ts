import { execa } from 'execa';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Voice } from './script';

export const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_MS = (SAMPLE_RATE_HZ / 1000) * 2;
const DEFAULT_PAUSE_MS = 350;

export interface Sentence {
  text: string;
  voice: Voice;
  speakerName?: string;
}

export type TimedSentence<Input extends Sentence = Sentence> = Input & {
  startMs: number;
  endMs: number;
};

export function splitSentences(text: string): string[] {
  return text.replace(/\s+/g, ' ').split(/(?<=[.?]) /);
}

/** Returns mono s16le audio per sentence. Text goes through files, which need no filter escaping. */
async function synthesizeSentences(sentences: Sentence[]): Promise<Buffer[]> {
  const directory = await mkdtemp(join(tmpdir(), 'cuebook-narration-'));
  try {
    await Promise.all(
      sentences.map(({ text }, index) => writeFile(join(directory, `${index}.txt`), text)),
    );
    const inputs = sentences.flatMap(({ voice }, index) =>
      `-f lavfi -i flite=voice=${voice}:textfile=${index}.txt`.split(' '),
    );
    const outputs = sentences.flatMap((_, index) =>
      `-map ${index} -f s16le ${index}.pcm`.split(' '),
    );
    await execa('ffmpeg', ['-v', 'error', ...inputs, ...outputs], { cwd: directory });
    return await Promise.all(
      sentences.map((_, index) => readFile(join(directory, `${index}.pcm`))),
    );
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Speaks `sentences` in order. With `durationMs`, the pauses stretch to fill exactly that time. */
export async function narrateSentences<Input extends Sentence>(
  sentences: Input[],
  durationMs?: number,
): Promise<{ pcm: Buffer; durationMs: number; sentences: TimedSentence<Input>[] }> {
  const clips = await synthesizeSentences(sentences);
  const speechMs = clips.reduce((sum, clip) => sum + Math.ceil(clip.length / BYTES_PER_MS), 0);
  const totalMs = durationMs ?? speechMs + DEFAULT_PAUSE_MS * clips.length;
  if (speechMs > totalMs) {
    throw new Error(`Speech of ${speechMs} ms exceeds durationMs=${totalMs}`);
  }
  const pauseMs = Math.floor((totalMs - speechMs) / clips.length);
  const pcm = Buffer.alloc(totalMs * BYTES_PER_MS);
  let nextStartMs = 0;
  const timedSentences = sentences.map((sentence, index) => {
    const startMs = nextStartMs;
    const copiedBytes = clips[index]?.copy(pcm, startMs * BYTES_PER_MS) ?? 0;
    const endMs = startMs + Math.ceil(copiedBytes / BYTES_PER_MS);
    nextStartMs = endMs + pauseMs;
    return { ...sentence, startMs, endMs };
  });
  return { pcm, durationMs: totalMs, sentences: timedSentences };
}

function formatCueTime(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(11, 23);
}

export function formatWebVtt(sentences: TimedSentence[]): string {
  const cues = sentences.map(({ startMs, endMs, speakerName, text }) => {
    const voiceTag = speakerName ? `<v ${speakerName}>` : '';
    return `${formatCueTime(startMs)} --> ${formatCueTime(endMs)}\n${voiceTag}${text}\n`;
  });
  return ['WEBVTT\n', ...cues].join('\n');
}
