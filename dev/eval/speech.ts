import type { TimedText } from '@cuebook/core/transcript';
import { labelSentences } from '@cuebook/functions/analysis/speakers/assignSpeakers';
import { diarizeSpeech, type SpeakerTurn } from '@cuebook/functions/analysis/speakers/diarize';
import {
  analyzeAudioChunk,
  type ChunkAnalysis,
} from '@cuebook/functions/analysis/speech/analyzeChunk';
import { planAudioChunks, type AudioChunk } from '@cuebook/functions/analysis/speech/planChunks';
import { SAMPLE_RATE_HZ, sliceSamples } from '@cuebook/functions/analysis/speech/samples';
import { transcribeAudioChunk } from '@cuebook/functions/analysis/speech/transcribeChunk';
import { decodeSamples } from '@cuebook/functions/media/decodeSamples';
import type { SpeechRecognizer } from '@cuebook/functions/ports/speechRecognizer';
import { readdir, readFile } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { Readable } from 'node:stream';
import { z } from 'zod';
import {
  createStandInRecognizer,
  startRecognizerServer,
} from '../standIns/recognizer/recognizerServer';
import {
  computeErrorRate,
  parseRttm,
  scoreDiarization,
  type DiarizationScore,
  type LabelledInterval,
} from './diarizationError';
import type { Evaluation } from './evaluation';
import { computeWordErrorRate, scoreWords } from './wordError';

const PROGRAMS = { ffmpegPath: 'ffmpeg', ffprobePath: 'ffprobe' };
const LABEL_EXTENSIONS = ['.json', '.rttm', '.stm'];

const turnSchema = z.object({
  speaker: z.string(),
  startMs: z.number(),
  endMs: z.number(),
  text: z.string(),
});
const conversationSchema = z.object({ turns: z.array(turnSchema) });
const slideVideoSchema = z.object({ transcript: z.array(turnSchema) });

interface Recording {
  name: string;
  samples: Int16Array;
  chunks: (AudioChunk & ChunkAnalysis)[];
  turns: SpeakerTurn[];
  readLabel(extension: string): Promise<string>;
}

/** Runs the pipeline's analysis on each media file of `directory`, without a speaker count. */
async function* analyzeRecordings(directory: string): AsyncIterable<Recording> {
  for (const fileName of (await readdir(directory)).sort()) {
    const { name, ext } = parse(fileName);
    if (LABEL_EXTENSIONS.includes(ext)) continue;
    const samples = await decodeSamples(PROGRAMS, join(directory, fileName), SAMPLE_RATE_HZ);
    const chunks = [];
    for await (const chunk of planAudioChunks(Readable.from([new Uint8Array(samples.buffer)]))) {
      chunks.push({ ...chunk, ...(await analyzeAudioChunk(chunk.samples, chunk.startMs)) });
    }
    yield {
      name,
      samples,
      chunks,
      turns: await diarizeSpeech(
        chunks.map((chunk) => chunk.voiceFeatures),
        null,
      ),
      readLabel: (extension) => readFile(join(directory, name + extension), 'utf8'),
    };
  }
}

interface SpeakerPrediction {
  name: string;
  turns: SpeakerTurn[];
  speakerCount: number;
  expectedSpeakerCount: number;
  score: DiarizationScore;
}

function scoreSpeakers(
  { name, turns }: Recording,
  reference: LabelledInterval[],
): SpeakerPrediction {
  return {
    name,
    turns,
    speakerCount: new Set(turns.map(({ cluster }) => cluster)).size,
    expectedSpeakerCount: new Set(reference.map(({ speaker }) => speaker)).size,
    score: scoreDiarization(
      reference,
      turns.map((turn) => ({ ...turn, speaker: String(turn.cluster) })),
    ),
  };
}

function joinTexts(items: { text: string }[]): string {
  return items.map(({ text }) => text).join(' ');
}

async function transcribeRecording(
  recognizer: SpeechRecognizer,
  { chunks }: Recording,
): Promise<TimedText[]> {
  const transcriptions = await Promise.all(
    chunks.map((chunk) => transcribeAudioChunk(recognizer, { ...chunk, language: 'en' })),
  );
  return transcriptions.flatMap(({ sentences }) => sentences);
}

async function evaluateRecordings(
  dataDirectory: string,
  recognizer: SpeechRecognizer,
): Promise<Evaluation> {
  const constructed = [];
  for await (const recording of analyzeRecordings(
    join(dataDirectory, 'conversations/constructed'),
  )) {
    const { turns } = conversationSchema.parse(JSON.parse(await recording.readLabel('.json')));
    const { segments } = labelSentences(
      await transcribeRecording(recognizer, recording),
      recording.turns,
    );
    const turnRecognitions = await Promise.all(
      turns.map((turn) => recognizer.recognizeSpeech(sliceSamples(recording.samples, turn), 'en')),
    );
    const reference = parseRttm(await recording.readLabel('.rttm'));
    // As in the app, a segment stays current until the next one starts.
    const segmentTurns = segments.map(({ startMs, speakerId }, index) => ({
      startMs,
      endMs: segments[index + 1]?.startMs ?? Infinity,
      speaker: String(speakerId),
    }));
    constructed.push({
      ...scoreSpeakers(recording, reference),
      segments,
      segmentScore: scoreDiarization(reference, segmentTurns),
      pipelineWords: scoreWords(joinTexts(turns), joinTexts(segments)),
      referenceTurnWords: scoreWords(
        joinTexts(turns),
        joinTexts(turnRecognitions.flatMap((result) => result.segments)),
      ),
    });
  }

  const real = [];
  for await (const recording of analyzeRecordings(join(dataDirectory, 'conversations/real'))) {
    real.push(scoreSpeakers(recording, parseRttm(await recording.readLabel('.rttm'))));
  }

  const slideVideos = [];
  for await (const recording of analyzeRecordings(join(dataDirectory, 'slides'))) {
    const { transcript } = slideVideoSchema.parse(JSON.parse(await recording.readLabel('.json')));
    slideVideos.push(scoreSpeakers(recording, transcript));
  }

  const counted = [...constructed, ...slideVideos];
  const correctCount = counted.filter(
    (file) => file.speakerCount === file.expectedSpeakerCount,
  ).length;
  const pipelineWer = computeWordErrorRate(constructed.map((file) => file.pipelineWords));
  const referenceTurnWer = computeWordErrorRate(constructed.map((file) => file.referenceTurnWords));
  return {
    metrics: {
      derConstructed: computeErrorRate(constructed.map(({ score }) => score)),
      derReal: computeErrorRate(real.map(({ score }) => score)),
      speakerCountAccuracy: correctCount / counted.length,
      pipelineWerRatio: pipelineWer / referenceTurnWer,
    },
    predictions: {
      pipelineWer,
      referenceTurnWer,
      segmentDer: computeErrorRate(constructed.map(({ segmentScore }) => segmentScore)),
      constructed,
      real,
      slideVideos,
    },
  };
}

/** Speaker labels and transcription on `conversations/` and `slides/`, with pocketsphinx as the recognizer. */
export async function evaluateSpeech(dataDirectory: string): Promise<Evaluation> {
  const server = await startRecognizerServer({ host: '127.0.0.1', port: 0 });
  try {
    return await evaluateRecordings(dataDirectory, createStandInRecognizer(server.url));
  } finally {
    await server.stop();
  }
}
