import type { LanguageCode } from '@cuebook/core/languages';
import { SECOND_MS } from '@cuebook/core/time';
import type { TimedText } from '@cuebook/core/transcript';
import { detectSpeechRegions } from '@cuebook/functions/analysis/speech/detectSpeech';
import {
  getSamplesDurationMs,
  padIntervals,
  type Interval,
} from '@cuebook/functions/analysis/speech/samples';
import { execa, execaSync } from 'execa';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { withTemporaryDirectory } from '@cuebook/functions/media/temporaryDirectory';

const PROGRAM = 'pocketsphinx_batch';
const FRAME_MS = 10;
const UTTERANCE_PADDING_MS = 200;

// The acoustic model, language model and dictionary default to those of `pocketsphinx-en-us`.
const DECODER_ARGUMENTS = [
  ...['-adcin', 'yes', '-cepdir', '.', '-cepext', '.pcm', '-ctl', 'utterances.ctl'],
  ...['-ctm', 'words.ctm', '-logfn', 'decoder.log', '-maxhmmpf', '3000'],
  // Silence removal would shift the word times.
  ...['-remove_silence', 'no'],
];

export function getPocketsphinxLanguages(): LanguageCode[] {
  return execaSync(PROGRAM, { reject: false }).code === 'ENOENT' ? [] : ['en'];
}

/** A line is `<utterance ID> <channel> <start s> <duration s> <word> <confidence>`. */
function parseWordLine(line: string): TimedText {
  const [utteranceStartMs, , startSec, durationSec, text = ''] = line.split(' ');
  const startMs = Number(utteranceStartMs) + Math.round(Number(startSec) * SECOND_MS);
  return { startMs, endMs: startMs + Math.round(Number(durationSec) * SECOND_MS), text };
}

function formatUtteranceLine({ startMs, endMs }: Interval): string {
  const startFrame = Math.floor(startMs / FRAME_MS);
  return `audio ${startFrame} ${Math.floor(endMs / FRAME_MS)} ${startFrame * FRAME_MS}\n`;
}

/** Decodes utterance by utterance, so that channel normalization follows each speaker. */
export async function recognizeWords(samples: Int16Array): Promise<TimedText[]> {
  const regions = await detectSpeechRegions(samples);
  if (regions.length === 0) return [];
  const utterances = padIntervals(regions, UTTERANCE_PADDING_MS, getSamplesDurationMs(samples));
  return withTemporaryDirectory(async (directory) => {
    await writeFile(join(directory, 'audio.pcm'), samples);
    await writeFile(join(directory, 'utterances.ctl'), utterances.map(formatUtteranceLine));
    await execa(PROGRAM, DECODER_ARGUMENTS, { cwd: directory });
    const output = await readFile(join(directory, 'words.ctm'), 'utf8');
    return output.split('\n').filter(Boolean).map(parseWordLine);
  });
}
