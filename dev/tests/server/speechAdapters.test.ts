import { createOpenAiSpeechRecognizer } from '@cuebook/functions/adapters/openAiSpeechRecognizer';
import { createOpenAiSpeechSynthesizer } from '@cuebook/functions/adapters/openAiSpeechSynthesizer';
import { decodeSamples } from '@cuebook/functions/media/decodeSamples';
import { encodeWav } from '@cuebook/functions/media/wav';
import express, { Router } from 'express';
import multer from 'multer';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startModelApi } from '../../standIns/modelApi';

const SAMPLES = Int16Array.of(0, 1000, -1000, 32_767);
const WAV = encodeWav(SAMPLES, 16_000);
const TRANSCRIPTION = {
  language: 'english',
  segments: [{ start: 0.5, end: 1.25, text: ' Hello.' }],
};

const sendJson = (body) => (response) => response.json(body);
const sendWav = (response) => response.type('audio/wav').send(WAV);

/** Answers request N with `replies[N]`, and all later ones with the last reply. */
async function startAdapters(replies, options = {}) {
  const requests = [];
  const paths = ['/audio/transcriptions', '/audio/speech'];
  const router = Router().post(
    paths,
    express.json(),
    multer().single('file'),
    (request, response) => {
      const reply = replies[requests.length] ?? replies.at(-1);
      requests.push(request);
      reply(response);
    },
  );
  const server = await startModelApi(router, { host: '127.0.0.1', port: 0 });
  onTestFinished(server.stop);
  const adapterOptions = {
    url: server.url,
    model: 'test-model',
    languages: ['en'],
    autoLanguageValue: null,
    voices: { A: 'alloy', B: 'deep-{language}' },
    timeoutMs: 60_000,
    maxConcurrentRequests: 2,
    initialBackoffMs: 1,
    ...options,
  };
  const recognizer = createOpenAiSpeechRecognizer(adapterOptions);
  const synthesizer = createOpenAiSpeechSynthesizer(adapterOptions);
  return {
    requests,
    recognize: (language = 'en') => recognizer.recognizeSpeech(SAMPLES, language),
    synthesize: () => synthesizer.synthesizeSpeech({ text: 'Hola', voice: 'B', language: 'es' }),
  };
}

const TRANSIENT_FAULTS = [
  ['status 429', (response) => response.status(429).set('Retry-After', '0').end()],
  ['status 503', (response) => response.sendStatus(503)],
  ['an error with status 200', sendJson({ error: 'failed to read audio data' })],
  ['a dropped connection', (response) => response.socket.destroy()],
  ['cut-off JSON', (response) => response.type('json').send('{"segments":[{"start":0,')],
  ['an HTML page', (response) => response.send('<html>Loading model</html>')],
];

describe('the speech recognizer adapter', () => {
  it('sends the samples as WAV and asks for timestamps', async () => {
    const { requests, recognize } = await startAdapters([sendJson(TRANSCRIPTION)]);
    await recognize();
    expect(requests[0].body).toMatchObject({
      model: 'test-model',
      response_format: 'verbose_json',
      language: 'en',
    });
    expect(await decodeSamples({ ffmpegPath: 'ffmpeg' }, requests[0].file.buffer, 16_000)).toEqual(
      SAMPLES,
    );
  });

  it.each([
    ['auto', 'auto'],
    [null, undefined],
  ])(
    'with autoLanguageValue %s, requests detection with %s',
    async (autoLanguageValue, expected) => {
      const { requests, recognize } = await startAdapters([sendJson(TRANSCRIPTION)], {
        autoLanguageValue,
      });
      await recognize('auto');
      expect(requests[0].body.language).toBe(expected);
    },
  );

  it.each([
    ['german', 'de'],
    ['zh', 'zh'],
    ['welsh', null],
    [undefined, null],
  ])('reads the language %s as %s', async (language, expected) => {
    const { recognize } = await startAdapters([sendJson({ language, segments: [] })]);
    expect((await recognize('auto')).language).toBe(expected);
  });

  it('removes annotations and the segments that hold nothing else', async () => {
    const segments = [
      { start: 0, end: 1, text: ' [BLANK_AUDIO]' },
      { start: 1, end: 2, text: '<|en|> [Music] Good morning.' },
    ];
    const { recognize } = await startAdapters([sendJson({ segments })]);
    expect((await recognize()).segments).toEqual([
      { startMs: 1000, endMs: 2000, text: 'Good morning.' },
    ]);
  });

  it.each(TRANSIENT_FAULTS)('retries after %s', async (_, sendFault) => {
    const { recognize } = await startAdapters([sendFault, sendJson(TRANSCRIPTION)]);
    expect((await recognize()).segments).toEqual([{ startMs: 500, endMs: 1250, text: 'Hello.' }]);
  });

  it('names the cause when the server sends no timestamps', async () => {
    const { recognize } = await startAdapters([sendJson({ text: 'Hello.' })]);
    await expect(recognize()).rejects.toThrow('verbose_json');
  });

  it('gives up on a server that never answers', async () => {
    const { recognize } = await startAdapters([() => undefined], { timeoutMs: 30 });
    await expect(recognize()).rejects.toThrow('exceeded timeoutMs 30');
  });

  it('leaves a long Retry-After to the task queue', async () => {
    const { requests, recognize } = await startAdapters([
      (response) => response.status(429).set('Retry-After', '600').end(),
    ]);
    await expect(recognize()).rejects.toThrow('status 429');
    expect(requests).toHaveLength(1);
  });
});

describe('the speech synthesizer adapter', () => {
  it('asks for WAV in the voice for the language', async () => {
    const { requests, synthesize } = await startAdapters([sendWav]);
    await synthesize();
    expect(requests[0].body).toEqual({
      model: 'test-model',
      input: 'Hola',
      voice: 'deep-es',
      response_format: 'wav',
    });
  });

  it.each(TRANSIENT_FAULTS)('retries after %s', async (_, sendFault) => {
    const { synthesize } = await startAdapters([sendFault, sendWav]);
    expect(await synthesize()).toEqual(WAV);
  });

  it('reports the error that the server sent with status 200', async () => {
    const { synthesize } = await startAdapters([sendJson({ error: { message: 'unknown voice' } })]);
    await expect(synthesize()).rejects.toThrow('unknown voice');
  });
});
