import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../../context';
import type { Run } from './run';
import { STALL_TIMEOUT_MS } from './runQueue';
import { runStateTransaction, updateRun, type RunAddress, type SourceState } from './runStore';
import { isStepFinished, type Step } from './schedule';

/** A step's input: its attempt, and the state when the step began. */
export interface StepJob extends SourceState {
  address: RunAddress;
}

/** Ends a task whose attempt is over, or whose step another delivery has finished. */
export class ObsoleteTaskError extends Error {}

type StepUpdate = (
  transaction: Transaction,
  state: SourceState,
) => Promise<Partial<Run>> | Partial<Run>;

function markStepFinished(run: Run, step: Step): Run {
  if (typeof step !== 'number') return { ...run, finishedSteps: [...run.finishedSteps, step] };
  const chunks = run.chunks.map((chunk) =>
    chunk.startMs === step ? { ...chunk, isFinished: true } : chunk,
  );
  return { ...run, chunks };
}

/**
 * Every write of a step goes through this transaction, which also postpones the stall deadline.
 * `update` returns the changed fields of the run. Resolves to the source as read, with the changed run.
 */
export function commitProgress(
  context: ServerContext,
  address: RunAddress,
  step: Step,
  update: StepUpdate,
): Promise<SourceState> {
  return runStateTransaction(context, address, async (transaction, state) => {
    if (state.run.runId !== address.runId || isStepFinished(state.run, step)) {
      throw new ObsoleteTaskError(`Step ${step} of run ${address.runId} is obsolete`);
    }
    const fields = {
      ...(await update(transaction, state)),
      isAdmitted: true,
      deadlineAt: context.getNowMs() + STALL_TIMEOUT_MS,
    };
    updateRun(context, transaction, address, fields);
    return { source: state.source, run: { ...state.run, ...fields } };
  });
}

/** Like `commitProgress`, and marks `step` as finished in the same transaction. */
export async function commitStep(
  context: ServerContext,
  address: RunAddress,
  step: Step,
  update: StepUpdate,
): Promise<void> {
  await commitProgress(context, address, step, async (transaction, state) =>
    markStepFinished({ ...state.run, ...(await update(transaction, state)) }, step),
  );
}
