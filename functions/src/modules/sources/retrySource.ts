import type { ServerContext } from '../../context';
import type { Caller } from '../../runtime/serverModule';
import { admitRuns, createQueuedRun, QUEUED_SOURCE_FIELDS } from '../pipeline/runQueue';
import {
  readSourceState,
  runStateTransaction,
  updateRun,
  updateSource,
} from '../pipeline/runStore';
import { countRequest, getLimitReference } from '../usage/requestLimits';
import { assertMinutesAvailable } from './admission';
import { queueUploadedSource } from './uploads';

/** A retry that fails is refunded, yet it uses model time and sends requests to the video site. */
const MAX_HOURLY_RETRY_COUNT = 60;

/** Returns a failed source to `queued`, keeping its finished steps. Any other source is unchanged. */
export async function retrySource(
  context: ServerContext,
  { userId }: Caller,
  { sourceId }: { sourceId: string },
): Promise<Record<string, never>> {
  const address = { userId, sourceId };
  const state = await readSourceState(context, address);
  if (state.source.status !== 'failed') return {};
  await assertMinutesAvailable(context, userId, state.source.durationSec);
  await countRequest(context, {
    reference: getLimitReference(context, userId, 'retries'),
    maxRequestCount: MAX_HOURLY_RETRY_COUNT,
    refusalMessage: "That's a lot of retries in one hour.",
  });
  if (state.run.upload !== null) {
    await queueUploadedSource(context, address);
    return {};
  }

  await runStateTransaction(context, address, (transaction, { source, run }) => {
    if (source.status !== 'failed') return;
    // Subtitles that did not match would fail again, so the retry uses speech recognition.
    const hasAttachedSubtitles =
      run.hasAttachedSubtitles && source.errorCode !== 'invalid_subtitles';
    updateRun(
      context,
      transaction,
      address,
      createQueuedRun(context, { ...run, hasAttachedSubtitles }),
    );
    updateSource(context, transaction, address, QUEUED_SOURCE_FIELDS);
  });
  await admitRuns(context, userId);
  return {};
}
