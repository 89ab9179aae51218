import { CuebookError } from '@cuebook/core/errors';
import type { SpokenLanguage } from '@cuebook/core/languages';
import type { TimedText } from '@cuebook/core/transcript';
import { analyzeAudioChunk } from '../../../analysis/speech/analyzeChunk';
import { transcribeAudioChunk } from '../../../analysis/speech/transcribeChunk';
import type { ServerContext } from '../../../context';
import { markContentChanged } from '../../content/sourceStore';
import { commitStep, type StepJob } from '../commitStep';
import { detectTextLanguage } from '../detectLanguage';
import { getChunkAudioKey, getVoiceFeaturesKey } from '../objectKeys';
import { getDurationMs, type Run } from '../run';
import { updateSource } from '../runStore';
import { createProvisionalSegments, paginateSegments, writePages } from '../segmentPages';

type ChunkInput = Parameters<typeof transcribeAudioChunk>[1];

interface ChunkTranscript {
  /** `auto` until a chunk has speech. */
  language: SpokenLanguage;
  sentences: TimedText[];
}

async function transcribeChunk(
  context: ServerContext,
  input: ChunkInput,
): Promise<ChunkTranscript> {
  const recognizer = context.speechRecognizer;
  const { language, sentences } = await transcribeAudioChunk(recognizer, input);
  if (input.language !== 'auto' || sentences.length === 0) {
    return { language: input.language, sentences };
  }
  // Some servers transcribe without naming the language.
  const detectedLanguage = language ?? detectTextLanguage(sentences, recognizer.languages);
  if (detectedLanguage === null) {
    throw new CuebookError('language_unsupported', 'Speech is in no supported language', {
      userMessage: "This is spoken in a language that isn't available yet.",
    });
  }
  return { language: detectedLanguage, sentences };
}

function getProgressAfterChunk(run: Run, chunkStartMs: number): number {
  const finishedMs = run.chunks
    .filter((chunk) => chunk.isFinished || chunk.startMs === chunkStartMs)
    .reduce((sum, chunk) => sum + chunk.endMs - chunk.startMs, 0);
  return Math.min(1, finishedMs / getDurationMs(run));
}

/** Stores the chunk's voice features and, unless the source has captions, its provisional text. */
export async function processChunk(
  context: ServerContext,
  job: StepJob,
  startMs: number,
): Promise<void> {
  const { address } = job;
  const bytes = await context.storage.getObject(getChunkAudioKey(address, startMs));
  // The copy aligns the samples, whatever the offset of `bytes` in its buffer.
  const samples = new Int16Array(new Uint8Array(bytes).buffer);
  const { speechRegions, voiceFeatures } = await analyzeAudioChunk(samples, startMs);
  const featuresKey = getVoiceFeaturesKey(address, startMs);
  await context.storage.putObject(featuresKey, voiceFeatures, 'application/octet-stream');

  const input = { samples, startMs, speechRegions, language: job.source.sourceLang };
  const transcript = job.run.hasCaptions ? null : await transcribeChunk(context, input);

  await commitStep(context, address, startMs, (transaction, { run }) => {
    const transcriptProgress = getProgressAfterChunk(run, startMs);
    if (transcript) {
      const pages = paginateSegments(createProvisionalSegments(transcript.sentences));
      writePages(context, transaction, address, pages);
      markContentChanged(context, transaction, address, {
        transcriptProgress,
        sourceLang: transcript.language,
      });
    } else {
      updateSource(context, transaction, address, { transcriptProgress });
    }
    return {};
  });
}
