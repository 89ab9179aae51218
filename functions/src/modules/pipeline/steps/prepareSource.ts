import { CuebookError } from '@cuebook/core/errors';
import { getBillableMinutes } from '@cuebook/core/plans';
import type { Source, VideoReference } from '@cuebook/core/source';
import { SECOND_MS } from '@cuebook/core/time';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../../../context';
import { getPlayableMimeType } from '../../../media/playback';
import { getAudioStream, measureDurationMs } from '../../../media/probeMedia';
import type { Captions } from '../../../ports/videoSite';
import { markContentChanged } from '../../content/sourceStore';
import { chargeUsage, readUser, type Charge } from '../../usage/meters';
import { commitStep, type StepJob } from '../commitStep';
import { findFileCaptions } from '../findCaptions';
import { openMedia } from '../openMedia';
import { assertLanguageRecognizable, normalizeDurationSec } from '../requirements';
import type { StepName } from '../run';
import { updateSource } from '../runStore';
import { createProvisionalSegments, paginateSegments, writePages } from '../segmentPages';
import { CAPTIONS_FILE, writeWorkFile } from '../workFiles';

interface Inspection {
  durationMs: number;
  mimeType: string;
  captions: Captions | null;
  needsRendition: boolean;
}

async function inspectLink(
  context: ServerContext,
  source: Source,
  video: VideoReference,
): Promise<Inspection> {
  return {
    durationMs: source.durationSec * SECOND_MS,
    mimeType: source.mimeType,
    captions: await context.videoSite.getCaptions(video, source.sourceLang),
    needsRendition: false,
  };
}

async function inspectFile(context: ServerContext, job: StepJob): Promise<Inspection> {
  const input = await openMedia(context, job, 'audio');
  const audio = getAudioStream(input.media);
  const durationMs =
    input.media.durationMs ?? (await measureDurationMs(context.programs, input.url, audio));
  if (durationMs === 0) throw new CuebookError('no_speech', 'The audio stream is empty');
  const durationSec = normalizeDurationSec(durationMs / SECOND_MS);

  const playableMimeType = job.source.kind === 'file' ? getPlayableMimeType(input.media) : null;
  return {
    durationMs,
    mimeType: playableMimeType ?? job.source.mimeType,
    captions: await findFileCaptions(context, job, input, durationSec),
    needsRendition: playableMimeType === null,
  };
}

function listSkippedSteps(source: Source, { captions, needsRendition }: Inspection): StepName[] {
  const hasKnownSpeakers =
    captions !== null &&
    (source.speakerCount === 1 || captions.sentences.every((sentence) => sentence.speakerName));
  const steps: StepName[] = [];
  if (hasKnownSpeakers) steps.push('split');
  if (!needsRendition) steps.push('rendition');
  return steps;
}

async function chargeMinutes(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
  durationSec: number,
): Promise<Charge> {
  const user = await readUser(context, userId, transaction);
  return chargeUsage(context, transaction, user, 'minutes', getBillableMinutes(durationSec));
}

function chargeRetry(context: ServerContext, { address }: StepJob): Promise<void> {
  return commitStep(context, address, 'prepare', async (transaction, { source }) => {
    const charge = await chargeMinutes(context, transaction, address.userId, source.durationSec);
    updateSource(context, transaction, address, { status: 'processing' });
    return { charge };
  });
}

/** Probes the media, finds captions and charges the minutes. A retry repeats only the charge. */
export async function prepareSource(context: ServerContext, job: StepJob): Promise<void> {
  const { address, source, run } = job;
  if (run.durationMs !== null) return chargeRetry(context, job);

  const inspection = source.video
    ? await inspectLink(context, source, source.video)
    : await inspectFile(context, job);
  const { durationMs, mimeType, captions } = inspection;
  if (captions) await writeWorkFile(context, address, CAPTIONS_FILE, captions.sentences);
  else assertLanguageRecognizable(context, source.sourceLang);

  const durationSec = normalizeDurationSec(durationMs / SECOND_MS);
  const pages = paginateSegments(createProvisionalSegments(captions?.sentences ?? []));
  await commitStep(context, address, 'prepare', async (transaction) => {
    const charge = await chargeMinutes(context, transaction, address.userId, durationSec);
    writePages(context, transaction, address, pages);
    markContentChanged(context, transaction, address, {
      status: 'processing',
      durationSec,
      mimeType,
      sourceLang: captions?.language ?? source.sourceLang,
    });
    return {
      charge,
      durationMs,
      hasCaptions: captions !== null,
      finishedSteps: listSkippedSteps(source, inspection),
    };
  });
}
