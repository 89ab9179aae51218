import { diarizeSpeech } from '@cuebook/functions/analysis/speakers/diarize';
import {
  decodeVoiceBlocks,
  encodeVoiceBlocks,
} from '@cuebook/functions/analysis/speakers/voiceFeatures';
import { analyzeAudioChunk } from '@cuebook/functions/analysis/speech/analyzeChunk';
import { detectSpeechRegions } from '@cuebook/functions/analysis/speech/detectSpeech';
import { shiftInterval } from '@cuebook/functions/analysis/speech/samples';
import { transcribeAudioChunk } from '@cuebook/functions/analysis/speech/transcribeChunk';
import { decodeSamples } from '@cuebook/functions/media/decodeSamples';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { computeErrorRate, scoreDiarization } from '../../eval/diarizationError';
import { computeWordErrorRate, scoreWords } from '../../eval/wordError';
import { narrateSentences } from '../../samples/narration';
import {
  createStandInRecognizer,
  startRecognizerServer,
} from '../../standIns/recognizer/recognizerServer';
import { generateMedia, MUSIC, SILENCE } from '../support/testMedia';

const TEXTS = [
  'The river carries sand from the mountains down to the sea.',
  'Every spring the water rises and covers the fields near the village.',
  'Farmers plant their wheat as soon as the ground is dry again.',
  'A new bridge was built last year, and it changed the whole region.',
  'Trucks now reach the market in two hours instead of five.',
  'Some families moved to the city, but many of them came back.',
  'The school has twice as many children as it had before.',
  'Engineers measure the height of the water three times a day.',
  'Their records show that the floods arrive earlier each year.',
  'Nobody knows whether the old wall will hold much longer.',
  'The council will vote on a stronger one in the autumn.',
  'Until then, volunteers keep bags of sand ready beside the church.',
];

async function synthesizeNarration(texts, voices) {
  const { pcm, sentences, durationMs } = await narrateSentences(
    texts.map((text, index) => ({ text, voice: voices[index % voices.length] })),
  );
  return {
    durationMs,
    samples: new Int16Array(new Uint8Array(pcm).buffer),
    reference: sentences.map((sentence) => ({ ...sentence, speaker: sentence.voice })),
  };
}

async function generateSamples(inputOptions) {
  return decodeSamples(
    { ffmpegPath: 'ffmpeg' },
    await generateMedia('audio.wav', 10, inputOptions),
    16_000,
  );
}

const countSpeakers = (turns) => new Set(turns.map(({ cluster }) => cluster)).size;

function measureError(reference, turns) {
  const hypothesis = turns.map((turn) => ({ ...turn, speaker: String(turn.cluster) }));
  return computeErrorRate([scoreDiarization(reference, hypothesis)]);
}

let conversation;
beforeAll(async () => {
  const narration = await synthesizeNarration(TEXTS, ['slt', 'rms', 'awb']);
  conversation = { ...narration, ...(await analyzeAudioChunk(narration.samples, 0)) };
});

describe('voice activity detection', () => {
  it('finds the start of every sentence', () => {
    for (const { startMs } of conversation.reference) {
      const distancesMs = conversation.speechRegions.map((region) =>
        Math.abs(region.startMs - startMs),
      );
      expect(Math.min(...distancesMs)).toBeLessThan(400);
    }
  });

  it.each([
    ['silence', SILENCE],
    ['tones', MUSIC],
    ['noise', ['-f', 'lavfi', '-i', 'anoisesrc=color=pink:seed=1']],
  ])('finds no speech in %s', async (_, inputOptions) => {
    expect(await detectSpeechRegions(await generateSamples(inputOptions))).toEqual([]);
  });

  it.each([0, 100])('accepts a chunk of %i samples', async (sampleCount) => {
    expect((await analyzeAudioChunk(new Int16Array(sampleCount), 0)).speechRegions).toEqual([]);
  });
});

describe('diarization', () => {
  it('finds three speakers and their turns', async () => {
    const turns = await diarizeSpeech([conversation.voiceFeatures], null);
    expect(countSpeakers(turns)).toBe(3);
    expect(measureError(conversation.reference, turns)).toBeLessThan(0.02);
  });

  it('keeps a monologue as one speaker', async () => {
    const { voiceFeatures } = await analyzeAudioChunk(
      (await synthesizeNarration(TEXTS, ['rms'])).samples,
      0,
    );
    expect(countSpeakers(await diarizeSpeech([voiceFeatures], null))).toBe(1);
  });

  it.each([1, 2, 4])('uses a given count of %i', async (speakerCount) => {
    expect(countSpeakers(await diarizeSpeech([conversation.voiceFeatures], speakerCount))).toBe(
      speakerCount,
    );
  });

  it('finds fewer speakers than given when there is too little speech', async () => {
    const blocks = decodeVoiceBlocks(conversation.voiceFeatures).slice(0, 2);
    expect(countSpeakers(await diarizeSpeech([encodeVoiceBlocks(blocks)], 12))).toBe(1);
  });

  it('uses the same labels in the first and the last chunk of an hour', async () => {
    const offsetsMs = Array.from({ length: 75 }, (_, index) => index * conversation.durationMs);
    const blocks = decodeVoiceBlocks(conversation.voiceFeatures);
    const chunks = offsetsMs.map((offsetMs) =>
      encodeVoiceBlocks(blocks.map((block) => shiftInterval(block, offsetMs))),
    );
    const reference = [0, offsetsMs.at(-1)].flatMap((offsetMs) =>
      conversation.reference.map((turn) => shiftInterval(turn, offsetMs)),
    );
    expect(measureError(reference, await diarizeSpeech(chunks, 3))).toBeLessThan(0.02);
  });
});

describe('the pocketsphinx stand-in', () => {
  it('transcribes speech into timed sentences through the production adapter', async () => {
    const server = await startRecognizerServer({ host: '127.0.0.1', port: 0 });
    onTestFinished(server.stop);
    const { samples, reference } = await synthesizeNarration(TEXTS.slice(0, 2), ['rms']);
    const { speechRegions } = await analyzeAudioChunk(samples, 0);

    const { language, sentences } = await transcribeAudioChunk(
      createStandInRecognizer(server.url),
      { samples, startMs: 0, speechRegions, language: 'auto' },
    );

    expect(language).toBe('en');
    expect(sentences).toHaveLength(2);
    expect(Math.abs(sentences[1].startMs - reference[1].startMs)).toBeLessThan(400);
    const scores = sentences.map(({ text }, index) => scoreWords(TEXTS[index], text));
    expect(computeWordErrorRate(scores)).toBeLessThan(0.3);
  });
});
