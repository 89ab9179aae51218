import { deleteSourceEndpoint } from '@cuebook/core/api/sources';
import { HOUR_MS } from '@cuebook/core/time';
import { getAccountTombstonePath } from '@cuebook/functions/modules/content/tombstones';
import { describe, expect, test, vi } from 'vitest';
import { useFaultFixture } from '../support/faultFixture';
import { listDocumentPaths } from '../support/pipelineServer';

const STEPS = ['prepare', 'split', 'visuals', 'rendition', 'chunk', 'speakers', 'notes', 'publish'];

const { fixture, addRecording, expectReadyOnce, expectFailedAndRefunded, retrySource } =
  useFaultFixture();

/** Calls `intercept` before each write to Firestore, storage or the queue. Returns the undo function. */
function interceptWrites(intercept) {
  const { firestore, storage, taskQueue } = fixture.context;
  const spies = [
    [firestore, 'runTransaction'],
    [storage, 'putObject'],
    [storage, 'deletePrefix'],
    [taskQueue, 'enqueueTask'],
  ].map(([target, method]) => {
    const write = target[method].bind(target);
    return vi.spyOn(target, method).mockImplementation(async (...parameters) => {
      await intercept();
      return write(...parameters);
    });
  });
  return () => spies.forEach((spy) => spy.mockRestore());
}

/** Runs the next task, and `interrupt` once the task has read its input but written nothing. */
async function interruptNextTask(interrupt) {
  const restoreWrites = interceptWrites(() => {
    restoreWrites();
    return interrupt();
  });
  await fixture.taskQueue.runNextTask();
}

describe('delivery', () => {
  test('ends ready when every step crashes before each of its writes in turn', async () => {
    const { taskQueue } = fixture;
    const sourceId = await addRecording({ targetLang: 'es' });
    let crashCount = 0;

    while (taskQueue.pendingTasks.length > 0) {
      const task = taskQueue.pendingTasks.shift();
      for (let allowedWriteCount = 0, isDelivered = false; !isDelivered; allowedWriteCount += 1) {
        let writeCount = 0;
        const restoreWrites = interceptWrites(() => {
          if ((writeCount += 1) > allowedWriteCount) throw new Error('Crash');
        });
        isDelivered = await taskQueue.deliverTask(task).then(
          () => true,
          () => false,
        );
        crashCount += isDelivered ? 0 : 1;
        restoreWrites();
      }
    }

    expect(crashCount).toBeGreaterThan(2 * STEPS.length);
    await expectReadyOnce(sourceId);
    expect((await fixture.client.readContent(sourceId)).translations).toMatchObject([
      { status: 'ready' },
    ]);
  });

  test('ends ready when a duplicate of every task overtakes it', async () => {
    const { taskQueue } = fixture;
    const sourceId = await addRecording();

    while (taskQueue.pendingTasks.length > 0) {
      const [task] = taskQueue.pendingTasks;
      await interruptNextTask(() => taskQueue.deliverTask(task));
    }

    await expectReadyOnce(sourceId);
  });

  test('changes nothing when every task is delivered again after the end', async () => {
    const source = await fixture.client.processFile(fixture.recording, { kind: 'recording' });

    for (const task of fixture.taskQueue.deliveredTasks) await fixture.taskQueue.deliverTask(task);

    expect(await fixture.client.readSource(source.id)).toEqual(source);
    await expectReadyOnce(source.id);
  });
});

describe.each(STEPS)('during %s', (step) => {
  test('a task that outlives its stalled attempt leaves the retry unchanged', async () => {
    const sourceId = await addRecording();
    await fixture.runUntilStep(step);
    let retriedSource;

    await interruptNextTask(async () => {
      await fixture.sweepAfter(HOUR_MS);
      await expectFailedAndRefunded(sourceId);
      await retrySource(sourceId);
      retriedSource = await fixture.client.readSource(sourceId);
    });

    expect(await fixture.client.readSource(sourceId)).toEqual(retriedSource);
    await expectReadyOnce(sourceId);
  });

  test('deletion leaves no document and no object', async () => {
    const { client, context } = fixture;
    const sourceId = await addRecording();
    await fixture.runUntilStep(step);

    await interruptNextTask(() => client.callApi(deleteSourceEndpoint, { sourceId }));
    await fixture.taskQueue.runAllTasks();

    expect(await listDocumentPaths(context.firestore.doc(`users/${client.userId}`))).toEqual([]);
    expect(await client.listObjects(sourceId)).toEqual([]);
    // `prepare` makes the charge, which a deletion does not refund.
    expect(await client.readUsedMinutes()).toBe(step === 'prepare' ? 0 : 1);
  });
});

test('a task stores nothing once the account is deleted', async () => {
  const { client, context } = fixture;
  const sourceId = await addRecording();
  await fixture.runUntilStep('chunk');

  await interruptNextTask(() =>
    context.firestore.doc(getAccountTombstonePath(client.userId)).set({}),
  );
  await fixture.taskQueue.runAllTasks();

  expect((await client.readContent(sourceId)).segments).toEqual([]);
});
