import type { ServerContext } from '../../context';
import { logError } from '../../runtime/log';
import { abortAbandonedUpload } from './uploads';
import { endRun, releaseRun } from '../pipeline/endRun';
import { runSchema, type Run } from '../pipeline/run';
import { ADMISSION_CHECK_INTERVAL_MS, admitRuns } from '../pipeline/runQueue';
import { RUNS, runStateTransaction, updateRun } from '../pipeline/runStore';

/** Later invocations take the rest. */
const SWEEP_BATCH_SIZE = 500;

/** Admits a run whose turn was missed because of a crash; otherwise it keeps waiting. */
async function checkWaitingRun(context: ServerContext, address: Run): Promise<void> {
  await admitRuns(context, address.userId);
  await runStateTransaction(context, address, (transaction, { run }) => {
    if (run.runId === null || run.isAdmitted) return;
    const deadlineAt = context.getNowMs() + ADMISSION_CHECK_INTERVAL_MS;
    updateRun(context, transaction, address, { deadlineAt });
  });
}

async function sweepRun(context: ServerContext, run: Run): Promise<void> {
  const { userId, sourceId, runId } = run;
  if (runId === null) return abortAbandonedUpload(context, { userId, sourceId });
  if (!run.isAdmitted) return checkWaitingRun(context, run);
  await endRun(context, { userId, sourceId, runId });
  await releaseRun(context, { userId, sourceId, runId });
}

/** Fails and refunds stalled attempts, and aborts abandoned uploads. */
export async function sweepRuns(context: ServerContext): Promise<void> {
  const overdueRuns = await context.firestore
    .collectionGroup(RUNS)
    .where('deadlineAt', '<=', context.getNowMs())
    .limit(SWEEP_BATCH_SIZE)
    .get();
  for (const document of overdueRuns.docs) {
    try {
      await sweepRun(context, runSchema.parse(document.data()));
    } catch (error) {
      logError('Overdue run was not swept', error, { path: document.ref.path });
    }
  }
}
