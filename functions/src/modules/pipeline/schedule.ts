import type { Source } from '@cuebook/core/source';
import type { Run, StepName } from './run';

/** Keeps a four-slot recognizer busy while other chunks are in voice activity detection. */
const MAX_PARALLEL_CHUNK_COUNT = 6;

/** A step by name, or an audio chunk by its start time in milliseconds. */
export type Step = StepName | number;

const PREREQUISITES: Record<StepName, StepName[]> = {
  prepare: [],
  split: ['prepare'],
  visuals: ['prepare'],
  rendition: ['prepare'],
  speakers: ['prepare', 'split'],
  notes: ['prepare', 'speakers', 'visuals'],
  publish: ['prepare', 'notes', 'rendition'],
};

export function isStepFinished(run: Run, step: Step): boolean {
  return typeof step === 'number'
    ? run.chunks.some((chunk) => chunk.startMs === step && chunk.isFinished)
    : run.finishedSteps.includes(step);
}

/** The unfinished steps that may run now. A step stays in the list until it has finished. */
export function listRunnableSteps(run: Run, source: Pick<Source, 'sourceLang'>): Step[] {
  const unfinishedChunks = run.chunks.filter((chunk) => !chunk.isFinished);
  // The first chunk with speech determines the language of all others.
  const chunkCount = source.sourceLang === 'auto' ? 1 : MAX_PARALLEL_CHUNK_COUNT;
  const namedSteps = (Object.keys(PREREQUISITES) as StepName[]).filter(
    (step) =>
      !isStepFinished(run, step) &&
      PREREQUISITES[step].every((prerequisite) => isStepFinished(run, prerequisite)) &&
      (step !== 'speakers' || unfinishedChunks.length === 0),
  );
  return [...unfinishedChunks.slice(0, chunkCount).map((chunk) => chunk.startMs), ...namedSteps];
}

/**
 * The progress that a retry starts from. `prepare` repeats because it charges, and `split`
 * because the decoded audio of unfinished chunks is deleted with the failed attempt.
 */
export function getRetainedProgress(run: Run): Pick<Run, 'finishedSteps' | 'chunks'> {
  const chunks = run.chunks.filter((chunk) => chunk.isFinished);
  const repeatedSteps = chunks.length < run.chunks.length ? ['prepare', 'split'] : ['prepare'];
  return {
    chunks,
    finishedSteps: run.finishedSteps.filter((step) => !repeatedSteps.includes(step)),
  };
}
