import { CuebookError } from '@cuebook/core/errors';
import { getLanguageName } from '@cuebook/core/languages';
import { podcastSchema } from '@cuebook/core/podcast';
import type { Source } from '@cuebook/core/source';
import { HOUR_MS } from '@cuebook/core/time';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../context';
import type { Caller } from '../../runtime/serverModule';
import { assertSourceReady, readResult, runSourceTransaction } from '../content/sourceStore';
import { getNoteLanguage } from '../notes/generateNotes';
import { chargeUsage, readUser } from '../usage/meters';
import { failPodcastRun } from './generatePodcast';
import {
  getPodcastRunReference,
  readPodcastRun,
  writePodcast,
  type PodcastRun,
} from './podcastStore';
import { generatePodcastTask } from './tasks';

/** Longer than all attempts of the task together. */
const RUN_DEADLINE_MS = 2 * HOUR_MS;

function assertVoicesAvailable(context: ServerContext, source: Source): void {
  const language = getNoteLanguage(source);
  if (context.speechSynthesizer.languages.includes(language)) return;
  throw new CuebookError('language_unsupported', `Speech synthesizer lacks ${language}`, {
    userMessage: `Podcasts aren't available in ${getLanguageName(language)}.`,
  });
}

export async function requestPodcast(
  context: ServerContext,
  { userId }: Caller,
  { sourceId }: { sourceId: string },
): Promise<Record<string, never>> {
  const address = { userId, sourceId };
  const runId = await runSourceTransaction(context, address, async (transaction, source) => {
    assertSourceReady(source);
    const activeRun = await readPodcastRun(context, transaction, address);
    if (activeRun) return activeRun.runId;
    // Every content write also writes the source document, so its lock covers this read.
    const podcast = await readResult(context, address, 'podcast', podcastSchema);
    if (podcast?.status === 'ready') return null;
    assertVoicesAvailable(context, source);
    const user = await readUser(context, userId, transaction);
    const run: PodcastRun = {
      runId: randomUUID(),
      charge: chargeUsage(context, transaction, user, 'podcasts', 1),
      deadlineAt: context.getNowMs() + RUN_DEADLINE_MS,
    };
    transaction.set(getPodcastRunReference(context, address), run);
    writePodcast(context, transaction, address, { status: 'generating' });
    return run.runId;
  });
  if (runId === null) return {};
  try {
    await context.taskQueue.enqueueTask(generatePodcastTask, { ...address, runId }, runId);
  } catch (error) {
    await failPodcastRun(context, { ...address, runId });
    throw error;
  }
  return {};
}
