import { hasErrorCode } from '@cuebook/core/errors';
import type { LanguageCode } from '@cuebook/core/languages';
import { getSourcePath } from '@cuebook/core/paths';
import type { PodcastLine } from '@cuebook/core/podcast';
import { SECOND_MS } from '@cuebook/core/time';
import type { Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { mixEpisode, PODCAST_SAMPLE_RATE_HZ, prepareClip } from '../../analysis/podcast/mixEpisode';
import type { ServerContext } from '../../context';
import { decodeSamples } from '../../media/decodeSamples';
import { encodeM4a } from '../../media/encodeM4a';
import type { TaskAttempt } from '../../runtime/serverModule';
import { sweepOverdueDocuments } from '../content/overdueDocuments';
import { readSource, readSourceContent, runSourceTransaction } from '../content/sourceStore';
import { createCitationResolver } from '../notes/citations';
import { getNoteLanguage } from '../notes/generateNotes';
import { readUser, refundUsage } from '../usage/meters';
import {
  getPodcastRunReference,
  PODCAST_RUNS,
  podcastRunSchema,
  readPodcastRun,
  writePodcast,
  type PodcastRun,
} from './podcastStore';
import type { PodcastRunAddress } from './tasks';

/** The lines that are synthesized together between two progress updates. */
const SYNTHESIS_BATCH_SIZE = 6;

type CitedLine = Omit<PodcastLine, 'audioStartMs'>;

/** Calls `update` and resolves to true, unless the run has ended or been replaced. */
function updateRun(
  context: ServerContext,
  address: PodcastRunAddress,
  update: (transaction: Transaction, run: PodcastRun) => Promise<void> | void,
): Promise<boolean> {
  return runSourceTransaction(context, address, async (transaction) => {
    const run = await readPodcastRun(context, transaction, address);
    if (run?.runId !== address.runId) return false;
    await update(transaction, run);
    return true;
  });
}

function reportProgress(
  context: ServerContext,
  address: PodcastRunAddress,
  synthesisProgress: number | null,
): Promise<boolean> {
  return updateRun(context, address, (transaction) =>
    writePodcast(context, transaction, address, { status: 'generating', synthesisProgress }),
  );
}

async function writeScript(
  context: ServerContext,
  address: PodcastRunAddress,
  title: string,
  language: LanguageCode,
): Promise<CitedLine[]> {
  const { notes, segmentPages } = await readSourceContent(context, address);
  if (!notes) throw new Error(`Source ${address.sourceId} has no notes`);
  const segments = segmentPages.flatMap((page) => page.segments);
  const lines = await context.scriptGenerator.generateScript({ title, language, notes, segments });
  const resolveCitations = createCitationResolver(segments);
  // One line at a time, because the resolver sorts by time and a dialogue has its own order.
  const script = lines.flatMap((line) => resolveCitations([line]));
  if (script.length === 0) throw new Error(`None of ${lines.length} script lines cites a segment`);
  return script;
}

async function speakLine(
  context: ServerContext,
  line: CitedLine,
  language: LanguageCode,
): Promise<CitedLine & { samples: Int16Array }> {
  const { text, voice } = line;
  const wav = await context.speechSynthesizer.synthesizeSpeech({ text, voice, language });
  const samples = await decodeSamples(context.programs, wav, PODCAST_SAMPLE_RATE_HZ);
  return { ...line, samples: prepareClip(samples) };
}

async function runGeneration(context: ServerContext, address: PodcastRunAddress): Promise<void> {
  if (!(await reportProgress(context, address, null))) return;
  const source = await readSource(context, address);
  const language = getNoteLanguage(source);
  const script = await writeScript(context, address, source.title, language);

  const clips = [];
  while (clips.length < script.length) {
    if (!(await reportProgress(context, address, clips.length / script.length))) return;
    const batch: CitedLine[] = script.slice(clips.length, clips.length + SYNTHESIS_BATCH_SIZE);
    clips.push(...(await Promise.all(batch.map((line) => speakLine(context, line, language)))));
  }
  const episode = mixEpisode(clips);
  const audio = await encodeM4a(context.programs, episode.samples, PODCAST_SAMPLE_RATE_HZ);

  // A prefix per delivery keeps a duplicate from replacing the audio that belongs to the script.
  const audioPrefix = `${getSourcePath(address)}/podcast/${randomUUID()}/`;
  const audioKey = `${audioPrefix}podcast.m4a`;
  await context.storage.putObject(audioKey, audio, 'audio/mp4');
  const isPublished = await updateRun(context, address, (transaction) => {
    transaction.delete(getPodcastRunReference(context, address));
    writePodcast(context, transaction, address, {
      status: 'ready',
      script: episode.lines,
      audioKey,
      durationSec: episode.durationMs / SECOND_MS,
      synthesisProgress: 1,
      waveform: episode.waveform,
    });
  }).catch((error: unknown) => {
    if (hasErrorCode(error, 'not_found')) return false;
    throw error;
  });
  if (!isPublished) await context.storage.deletePrefix(audioPrefix);
}

/** The run document holds the charge, so deleting it makes the refund happen once. */
export async function failPodcastRun(
  context: ServerContext,
  address: PodcastRunAddress,
): Promise<void> {
  await updateRun(context, address, async (transaction, run) => {
    const user = await readUser(context, address.userId, transaction);
    refundUsage(context, transaction, user, run.charge);
    transaction.delete(getPodcastRunReference(context, address));
    writePodcast(context, transaction, address, { status: 'failed' });
  });
}

export async function generatePodcast(
  context: ServerContext,
  address: PodcastRunAddress,
  attempt: TaskAttempt,
): Promise<void> {
  try {
    await runGeneration(context, address);
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return;
    if (attempt.isFinal) await failPodcastRun(context, address);
    throw error;
  }
}

export function failOverduePodcasts(context: ServerContext): Promise<void> {
  return sweepOverdueDocuments(context, PODCAST_RUNS, (address, document) =>
    failPodcastRun(context, { ...address, runId: podcastRunSchema.parse(document.data()).runId }),
  );
}
