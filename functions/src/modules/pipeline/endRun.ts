import { hasErrorCode, type CuebookError } from '@cuebook/core/errors';
import type { ServerContext } from '../../context';
import { readSource } from '../content/sourceStore';
import { notifySourceFinished } from '../notifications/notifySourceFinished';
import { readUser, refundUsage } from '../usage/meters';
import { getRunPrefix, getSourcePrefix, getWorkPrefix } from './objectKeys';
import { admitRuns } from './runQueue';
import { runStateTransaction, updateRun, updateSource, type RunAddress } from './runStore';

async function listObsoletePrefixes(
  context: ServerContext,
  address: RunAddress,
): Promise<string[]> {
  try {
    const { status } = await readSource(context, address);
    return [getRunPrefix(address), ...(status === 'ready' ? [getWorkPrefix(address)] : [])];
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return [getSourcePrefix(address)];
    throw error;
  }
}

/** For an attempt that is over. Idempotent, so it also removes what a late task has stored. */
export async function releaseRun(context: ServerContext, address: RunAddress): Promise<void> {
  await admitRuns(context, address.userId);
  for (const prefix of await listObsoletePrefixes(context, address)) {
    await context.storage.deletePrefix(prefix);
  }
}

/**
 * Ends the attempt, once. A source that is not ready fails with `failure` and is refunded.
 * Throws `not_found` when the source is deleted. Call `releaseRun` afterwards.
 */
export async function endRun(
  context: ServerContext,
  address: RunAddress,
  failure?: unknown,
): Promise<void> {
  const hasEnded = await runStateTransaction(context, address, async (transaction, state) => {
    if (state.run.runId !== address.runId) return false;
    if (state.source.status !== 'ready') {
      const user = await readUser(context, address.userId, transaction);
      if (state.run.charge) refundUsage(context, transaction, user, state.run.charge);
      updateSource(context, transaction, address, {
        status: 'failed',
        errorCode: isSourceError(failure) ? failure.code : 'processing_failed',
        errorMessage: isSourceError(failure) ? (failure.userMessage ?? null) : null,
      });
    }
    updateRun(context, transaction, address, {
      runId: null,
      queuedAt: null,
      deadlineAt: null,
      charge: null,
    });
    return true;
  });
  if (hasEnded) await notifySourceFinished(context, address);
}

/** True for failures that the source itself causes, so that repeating the task cannot help. */
export function isSourceError(error: unknown): error is CuebookError {
  return hasErrorCode(
    error,
    'source_unavailable',
    'site_blocked',
    'unsupported_media',
    'no_audio',
    'no_speech',
    'file_size_exceeded',
    'duration_exceeded',
    'quota_exceeded',
    'language_unsupported',
    'invalid_subtitles',
  );
}
