import { LANGUAGE_CODES, languageCodeSchema, type LanguageCode } from '@cuebook/core/languages';
import { voiceSchema, type Voice } from '@cuebook/core/podcast';
import { MINUTE_MS } from '@cuebook/core/time';
import { createOpenAiSpeechSynthesizer } from '@cuebook/functions/adapters/openAiSpeechSynthesizer';
import type { SpeechSynthesizer } from '@cuebook/functions/ports/speechSynthesizer';
import { execa, execaSync } from 'execa';
import express, { Router } from 'express';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import type { HttpServer, ListenAddress } from '../httpServer';
import { startModelApi } from '../modelApi';
import { withTemporaryDirectory } from '@cuebook/functions/media/temporaryDirectory';

const FLITE_VOICES: Record<Voice, string> = { A: 'slt', B: 'rms' };
const ESPEAK_VARIANTS: Record<Voice, string> = { A: 'f3', B: 'm3' };
/** espeak-ng reads kana but not kanji. */
const ESPEAK_LANGUAGES = LANGUAGE_CODES.filter((code) => code !== 'en' && code !== 'ja');

const requestSchema = z.object({
  input: z.string().min(1).max(4096),
  /** `<language>-<voice>`, such as `es-A`. */
  voice: z
    .string()
    .transform((name) => name.split('-'))
    .pipe(z.tuple([languageCodeSchema, voiceSchema])),
});

function getVoiceLanguages(): LanguageCode[] {
  const ffmpegFilters = execaSync('ffmpeg', ['-filters'], { reject: false });
  const hasFlite = !ffmpegFilters.failed && ffmpegFilters.stdout.includes(' flite ');
  const hasEspeak = !execaSync('espeak-ng', ['--version'], { reject: false }).failed;
  return [...(hasFlite ? (['en'] as const) : []), ...(hasEspeak ? ESPEAK_LANGUAGES : [])];
}

/** The text goes through a file, which needs no filter escaping. */
function runFlite(text: string, voice: Voice): Promise<Uint8Array> {
  return withTemporaryDirectory(async (directory) => {
    await writeFile(join(directory, 'text.txt'), text);
    const source = `flite=voice=${FLITE_VOICES[voice]}:textfile=text.txt`;
    const ffmpegArguments = ['-v', 'error', '-f', 'lavfi', '-i', source, '-f', 'wav', 'pipe:1'];
    return (await execa('ffmpeg', ffmpegArguments, { cwd: directory, encoding: 'buffer' })).stdout;
  });
}

async function runEspeak(text: string, voice: Voice, language: LanguageCode): Promise<Uint8Array> {
  const voiceName = `${language === 'zh' ? 'cmn' : language}+${ESPEAK_VARIANTS[voice]}`;
  const espeakArguments = ['-v', voiceName, '--stdin', '--stdout'];
  return (await execa('espeak-ng', espeakArguments, { input: text, encoding: 'buffer' })).stdout;
}

/** An OpenAI-compatible speech server over flite for English and espeak-ng for other languages. */
export function startVoiceServer(address: ListenAddress): Promise<HttpServer> {
  const router = Router().post('/audio/speech', express.json(), async (request, response) => {
    const { input, voice: voiceName } = requestSchema.parse(request.body);
    const [language, voice] = voiceName;
    const wav = await (language === 'en'
      ? runFlite(input, voice)
      : runEspeak(input, voice, language));
    response.type('audio/wav').send(wav);
  });
  return startModelApi(router, address);
}

/** The production adapter, configured for the server of `startVoiceServer` at `url`. */
export function createStandInSynthesizer(url: string): SpeechSynthesizer {
  return createOpenAiSpeechSynthesizer({
    url,
    model: 'flite',
    languages: getVoiceLanguages(),
    voices: { A: '{language}-A', B: '{language}-B' },
    timeoutMs: MINUTE_MS,
    maxConcurrentRequests: 2,
  });
}
