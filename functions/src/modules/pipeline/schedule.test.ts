import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createRun, stepNameSchema } from './run';
import { getRetainedProgress, listRunnableSteps } from './schedule';

function buildRun(finishedSteps, chunkStates = []) {
  const chunks = chunkStates.map((isFinished, index) => ({
    startMs: index,
    endMs: index + 1,
    isFinished,
  }));
  return { ...createRun({ userId: 'user', sourceId: 'source' }), finishedSteps, chunks };
}

test('runs audio, visuals and the rendition side by side once the source is prepared', () => {
  expect(listRunnableSteps(buildRun(['prepare']), { sourceLang: 'en' })).toEqual([
    'split',
    'visuals',
    'rendition',
  ]);
});

test('runs one chunk at a time until the language is known', () => {
  const run = buildRun(['prepare', 'split', 'visuals', 'rendition'], [true, false, false]);

  expect(listRunnableSteps(run, { sourceLang: 'auto' })).toEqual([1]);
});

test('runs at most six chunks at a time', () => {
  const run = buildRun(['prepare', 'split', 'visuals', 'rendition'], Array(60).fill(false));

  expect(listRunnableSteps(run, { sourceLang: 'en' })).toEqual([0, 1, 2, 3, 4, 5]);
});

test('repeats the split on retry only when a chunk is unfinished', () => {
  const steps = ['prepare', 'split', 'visuals'];

  expect(getRetainedProgress(buildRun(steps, [true, false])).finishedSteps).toEqual(['visuals']);
  expect(getRetainedProgress(buildRun(steps, [true, true])).finishedSteps).toEqual([
    'split',
    'visuals',
  ]);
});

test('finishes every step once and publishes last, in whatever order tasks complete', () => {
  fc.assert(
    fc.property(fc.nat(20), fc.infiniteStream(fc.nat()), (chunkCount, choices) => {
      const run = buildRun([]);
      for (
        let steps = ['prepare'];
        steps.length > 0;
        steps = listRunnableSteps(run, { sourceLang: 'en' })
      ) {
        const step = steps[choices.next().value % steps.length];
        if (step === 'split') run.chunks = buildRun([], Array(chunkCount).fill(false)).chunks;
        if (step === 'speakers')
          expect(run.chunks.filter((chunk) => chunk.isFinished)).toHaveLength(chunkCount);
        if (typeof step === 'number') run.chunks[step].isFinished = true;
        else run.finishedSteps.push(step);
      }

      expect([...run.finishedSteps].sort()).toEqual([...stepNameSchema.options].sort());
      expect(run.finishedSteps.at(-1)).toBe('publish');
    }),
    { seed: 1 },
  );
});
