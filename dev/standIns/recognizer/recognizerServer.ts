import { MINUTE_MS, SECOND_MS } from '@cuebook/core/time';
import { createOpenAiSpeechRecognizer } from '@cuebook/functions/adapters/openAiSpeechRecognizer';
import { SAMPLE_RATE_HZ } from '@cuebook/functions/analysis/speech/samples';
import { decodeSamples } from '@cuebook/functions/media/decodeSamples';
import type { SpeechRecognizer } from '@cuebook/functions/ports/speechRecognizer';
import { Router } from 'express';
import multer from 'multer';
import { z } from 'zod';
import type { HttpServer, ListenAddress } from '../httpServer';
import { startModelApi } from '../modelApi';
import { getPocketsphinxLanguages, recognizeWords } from './pocketsphinx';
import { punctuateWords } from './punctuateWords';

const PROGRAMS = { ffmpegPath: 'ffmpeg', ffprobePath: 'ffprobe' };

const requestSchema = z.object({
  file: z.object({ buffer: z.instanceof(Buffer) }),
  body: z.object({ language: z.literal('en').optional() }),
});

/** An OpenAI-compatible transcription server over pocketsphinx. It treats all speech as English. */
export function startRecognizerServer(address: ListenAddress): Promise<HttpServer> {
  const router = Router();
  router.post('/audio/transcriptions', multer().single('file'), async (request, response) => {
    const { file } = requestSchema.parse(request);
    const samples = await decodeSamples(PROGRAMS, file.buffer, SAMPLE_RATE_HZ);
    const sentences = punctuateWords(await recognizeWords(samples));
    response.json({
      language: 'english',
      duration: samples.length / SAMPLE_RATE_HZ,
      text: sentences.map(({ text }) => text).join(' '),
      segments: sentences.map(({ startMs, endMs, text }) => ({
        start: startMs / SECOND_MS,
        end: endMs / SECOND_MS,
        text,
      })),
    });
  });
  return startModelApi(router, address);
}

/** The production adapter, configured for the server of `startRecognizerServer` at `url`. */
export function createStandInRecognizer(url: string): SpeechRecognizer {
  return createOpenAiSpeechRecognizer({
    url,
    model: 'pocketsphinx',
    languages: getPocketsphinxLanguages(),
    autoLanguageValue: null,
    timeoutMs: 5 * MINUTE_MS,
    maxConcurrentRequests: 2,
  });
}
