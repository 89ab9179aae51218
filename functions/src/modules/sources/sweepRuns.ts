import type { ServerContext } from '../../context';
import { sweepOverdueDocuments } from '../content/overdueDocuments';
import { endRun, releaseRun } from '../pipeline/endRun';
import { runSchema, type Run } from '../pipeline/run';
import { ADMISSION_CHECK_INTERVAL_MS, admitRuns } from '../pipeline/runQueue';
import { RUNS, runStateTransaction, updateRun } from '../pipeline/runStore';
import { abortAbandonedUpload } from './uploads';

/** Admits a run whose admission was missed because of a crash; otherwise it keeps waiting. */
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
export function sweepRuns(context: ServerContext): Promise<void> {
  return sweepOverdueDocuments(context, RUNS, (_address, document) =>
    sweepRun(context, runSchema.parse(document.data())),
  );
}
