import { deleteSourceEndpoint, retrySourceEndpoint } from '@cuebook/core/api/sources';
import { CuebookError } from '@cuebook/core/errors';
import { DAY_MS, MINUTE_MS } from '@cuebook/core/time';
import pRetry from 'p-retry';
import { expect, test } from 'vitest';
import { usePipelineServer } from '../support/pipelineServer';

const fixture = usePipelineServer();

async function addLinks(client, count) {
  const sources = [];
  for (let index = 10; index < 10 + count; index += 1) {
    sources.push(await client.addLink({ text: `https://youtu.be/Lecture00${index}` }));
  }
  return sources;
}

const listPendingSourceIds = () =>
  fixture.taskQueue.pendingTasks.map(({ payload }) => payload.sourceId);

const blockSite = () =>
  fixture.context.videoSite.getCaptions.mockRejectedValue(
    new CuebookError('site_blocked', 'Bot check'),
  );

test("one account's twenty sources do not delay another account's source", async () => {
  const backlog = await addLinks(fixture.client, 20);

  const [otherSource] = await addLinks(await fixture.createClient(), 1);

  expect(listPendingSourceIds()).toEqual([backlog[0].id, backlog[1].id, otherSource.id]);
});

test('every waiting source is admitted as earlier ones end', async () => {
  const sources = await addLinks(fixture.client, 5);
  blockSite();

  await fixture.taskQueue.runAllTasks();

  const startedIds = fixture.taskQueue.deliveredTasks.map(({ payload }) => payload.sourceId);
  expect(startedIds).toEqual(sources.map(({ id }) => id));
});

test('deleting a running source starts the next one', async () => {
  const [first, , third] = await addLinks(fixture.client, 3);

  await fixture.client.callApi(deleteSourceEndpoint, { sourceId: first.id });

  expect(listPendingSourceIds()).toContain(third.id);
});

test('waiting for admission does not count as a stall', async () => {
  const [, , third] = await addLinks(fixture.client, 3);
  await fixture.sweepAfter(50 * MINUTE_MS);
  await fixture.taskQueue.runNextTask();
  await fixture.taskQueue.runNextTask();

  await fixture.sweepAfter(50 * MINUTE_MS);

  expect((await fixture.client.readSource(third.id)).status).toBe('queued');
});

test('twenty concurrent charges spend exactly the minutes that are left', async () => {
  const { client, context, taskQueue } = fixture;
  await addLinks(client, 20);
  await context.firestore.doc(`users/${client.userId}`).update({ minutesUsedThisMonth: 120 - 12 });
  const runs = await context.firestore.collection(`users/${client.userId}/runs`).get();
  // Bypasses the limit of two sources at a time, to make the charges collide.
  taskQueue.pendingTasks.length = 0;
  const deliverPrepareTask = ({ userId, sourceId, runId }) => {
    const task = { name: 'processSource', payload: { userId, sourceId, runId, step: 'prepare' } };
    return pRetry(() => taskQueue.deliverTask(task), { minTimeout: 0 });
  };

  await Promise.all(runs.docs.map((run) => deliverPrepareTask(run.data())));

  const outcomes = (await client.listSources()).map((source) => source.errorCode ?? source.status);
  expect(outcomes.sort()).toEqual([
    ...Array(12).fill('processing'),
    ...Array(8).fill('quota_exceeded'),
  ]);
  expect(await client.readUsedMinutes()).toBe(120);
});

test('two retries of a failed source queue it once', async () => {
  const [{ id: sourceId }] = await addLinks(fixture.client, 1);
  await fixture.sweepAfter(DAY_MS);
  fixture.taskQueue.pendingTasks.length = 0;

  await fixture.client.callApi(retrySourceEndpoint, { sourceId });
  await fixture.client.callApi(retrySourceEndpoint, { sourceId });

  expect(await fixture.client.readSource(sourceId)).toMatchObject({
    status: 'queued',
    errorCode: null,
  });
  expect(listPendingSourceIds()).toEqual([sourceId]);
});

test('a retry is refused when the minutes are used up', async () => {
  const { client, context } = fixture;
  const [{ id: sourceId }] = await addLinks(client, 1);
  blockSite();
  await fixture.taskQueue.runAllTasks();
  await context.firestore.doc(`users/${client.userId}`).update({ minutesUsedThisMonth: 120 });

  await expect(client.callApi(retrySourceEndpoint, { sourceId })).rejects.toMatchObject({
    code: 'quota_exceeded',
  });
});

test('the 61st retry of an hour is refused', async () => {
  const { client, context } = fixture;
  const [{ id: sourceId }] = await addLinks(client, 1);
  blockSite();
  await fixture.taskQueue.runAllTasks();
  await client.callApi(retrySourceEndpoint, { sourceId });
  await fixture.taskQueue.runAllTasks();
  await context.firestore.doc(`users/${client.userId}/limits/retries`).update({ requestCount: 60 });

  await expect(client.callApi(retrySourceEndpoint, { sourceId })).rejects.toMatchObject({
    code: 'rate_limited',
  });
});
