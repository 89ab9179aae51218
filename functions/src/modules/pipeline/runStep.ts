import { hasErrorCode } from '@cuebook/core/errors';
import type { ServerContext } from '../../context';
import { logError } from '../../runtime/log';
import type { TaskAttempt } from '../../runtime/serverModule';
import { ObsoleteTaskError, type StepJob } from './commitStep';
import { endRun, isSourceError, releaseRun } from './endRun';
import type { StepName } from './run';
import { readSourceState, type RunAddress } from './runStore';
import { isStepFinished, listRunnableSteps, type Step } from './schedule';
import { captureVisuals } from './steps/captureVisuals';
import { createRendition } from './steps/createRendition';
import { labelSpeakers } from './steps/labelSpeakers';
import { prepareSource } from './steps/prepareSource';
import { processChunk } from './steps/processChunk';
import { publishSource } from './steps/publishSource';
import { splitAudio } from './steps/splitAudio';
import { writeNotes } from './steps/writeNotes';
import { enqueueSteps, type StepPayload } from './tasks';

const STEP_FUNCTIONS: Record<StepName, (context: ServerContext, job: StepJob) => Promise<void>> = {
  prepare: prepareSource,
  split: splitAudio,
  rendition: createRendition,
  visuals: captureVisuals,
  speakers: labelSpeakers,
  notes: writeNotes,
  publish: publishSource,
};

/** Null when the attempt is over or the source is deleted. */
async function readJob(context: ServerContext, address: RunAddress): Promise<StepJob | null> {
  try {
    const state = await readSourceState(context, address);
    return state.run.runId === address.runId ? { ...state, address } : null;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}

/** Throws when the queue should deliver the task again. */
async function attemptStep(
  context: ServerContext,
  job: StepJob,
  step: Step,
  attempt: TaskAttempt,
): Promise<void> {
  try {
    if (typeof step === 'number') await processChunk(context, job, step);
    else await STEP_FUNCTIONS[step](context, job);
  } catch (error) {
    if (error instanceof ObsoleteTaskError || hasErrorCode(error, 'not_found')) return;
    // The step's input may have vanished because the attempt ended or a duplicate finished first.
    const currentJob = await readJob(context, job.address);
    if (!currentJob || isStepFinished(currentJob.run, step)) return;
    if (!isSourceError(error)) {
      if (!attempt.isFinal) throw error;
      logError('Pipeline step failed', error, { ...job.address, step });
    }
    await endRun(context, job.address, error);
  }
}

/** Runs one step, then enqueues whatever it has made runnable. Safe to repeat at any time. */
export async function runStep(
  context: ServerContext,
  { step, ...address }: StepPayload,
  attempt: TaskAttempt,
): Promise<void> {
  const job = await readJob(context, address);
  if (job && !isStepFinished(job.run, step)) await attemptStep(context, job, step, attempt);

  const nextJob = await readJob(context, address);
  if (nextJob) await enqueueSteps(context, address, listRunnableSteps(nextJob.run, nextJob.source));
  else await releaseRun(context, address);
}
