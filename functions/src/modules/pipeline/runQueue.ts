import { hasErrorCode } from '@cuebook/core/errors';
import type { Source } from '@cuebook/core/source';
import { HOUR_MS, MINUTE_MS } from '@cuebook/core/time';
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../context';
import { runSchema, type Run } from './run';
import { getRunCollection, runStateTransaction, updateRun, type RunAddress } from './runStore';
import { getRetainedProgress } from './schedule';
import { enqueueSteps } from './tasks';

/** Keeps one account's backlog out of the task queues, which are first in, first out. */
const MAX_ADMITTED_RUN_COUNT = 2;

/** Twice the task timeout. */
export const STALL_TIMEOUT_MS = HOUR_MS;
export const ADMISSION_CHECK_INTERVAL_MS = 10 * MINUTE_MS;

export const QUEUED_SOURCE_FIELDS = {
  status: 'queued',
  errorCode: null,
  errorMessage: null,
} as const satisfies Partial<Source>;

/** `run` as a new attempt. Call `admitRuns` after storing it. */
export function createQueuedRun(context: ServerContext, run: Run): Run {
  const nowMs = context.getNowMs();
  return {
    ...run,
    ...getRetainedProgress(run),
    runId: randomUUID(),
    queuedAt: nowMs,
    isAdmitted: false,
    deadlineAt: nowMs + ADMISSION_CHECK_INTERVAL_MS,
  };
}

async function admitRun(context: ServerContext, address: RunAddress): Promise<void> {
  await enqueueSteps(context, address, ['prepare']);
  try {
    await runStateTransaction(context, address, (transaction, { run }) => {
      if (run.runId !== address.runId || run.isAdmitted) return;
      const deadlineAt = context.getNowMs() + STALL_TIMEOUT_MS;
      updateRun(context, transaction, address, { isAdmitted: true, deadlineAt });
    });
  } catch (error) {
    const isDeleted = hasErrorCode(error, 'not_found');
    if (!isDeleted) throw error;
  }
}

/** Starts the account's oldest attempts. Idempotent; call it whenever one is queued or ends. */
export async function admitRuns(context: ServerContext, userId: string): Promise<void> {
  const oldestRuns = await getRunCollection(context, userId)
    .where('queuedAt', '>=', 0)
    .orderBy('queuedAt')
    .limit(MAX_ADMITTED_RUN_COUNT)
    .get();
  for (const document of oldestRuns.docs) {
    const { sourceId, runId, isAdmitted } = runSchema.parse(document.data());
    if (runId !== null && !isAdmitted) await admitRun(context, { userId, sourceId, runId });
  }
}
