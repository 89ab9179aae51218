import { deleteSourceEndpoint, getMediaUrlsEndpoint } from '@cuebook/core/api/sources';
import { HOUR_MS } from '@cuebook/core/time';
import { indexSource } from '@cuebook/functions/modules/search/indexSource';
import { expect, test, vi } from 'vitest';
import { listDocumentPaths, usePipelineServer } from '../support/pipelineServer';
import { seedSource } from '../support/seedSource';

const DEPENDENT_COLLECTIONS = ['bookmarks', 'actionItemEdits', 'cardEdits', 'reviews', 'decks'];

const fixture = usePipelineServer();

/** A ready, indexed source with its media and one document in each dependent collection. */
async function seedUsedSource() {
  const { client, context } = fixture;
  const { source, address } = await seedSource(context.firestore, client.userId, [
    'Rivers carry sand.',
  ]);
  await indexSource(context, address);
  await context.storage.putObject(source.mediaKey, Buffer.from('audio'), 'audio/mp4');
  for (const collection of DEPENDENT_COLLECTIONS) {
    await context.firestore
      .doc(`users/${client.userId}/${collection}/${source.id}`)
      .set({ sourceId: source.id });
  }
  return source;
}

const deleteSource = (sourceId) => fixture.client.callApi(deleteSourceEndpoint, { sourceId });

async function listSourcePaths(sourceId) {
  const paths = await listDocumentPaths(
    fixture.context.firestore.doc(`users/${fixture.client.userId}`),
  );
  return paths.filter((path) => path.includes(sourceId));
}

test('removes the documents of the source and of no other', async () => {
  const [source, otherSource] = [await seedUsedSource(), await seedUsedSource()];
  const otherPaths = await listSourcePaths(otherSource.id);

  await deleteSource(source.id);

  expect(await listSourcePaths(source.id)).toEqual([]);
  expect(await listSourcePaths(otherSource.id)).toEqual(otherPaths);
});

test('makes a URL that was signed earlier unfetchable', async () => {
  const source = await seedUsedSource();
  const { urls } = await fixture.client.callApi(getMediaUrlsEndpoint, {
    mediaKeys: [source.mediaKey],
  });
  expect((await fetch(urls[0])).status).toBe(200);

  await deleteSource(source.id);

  expect((await fetch(urls[0])).status).toBe(404);
});

test('succeeds again for a deleted source', async () => {
  const source = await seedUsedSource();
  await deleteSource(source.id);

  await expect(deleteSource(source.id)).resolves.toEqual({});
});

test("leaves another user's source with the same ID alone", async () => {
  const source = await seedUsedSource();

  await (await fixture.createClient()).callApi(deleteSourceEndpoint, { sourceId: source.id });

  expect(await fixture.client.readSource(source.id)).toEqual(source);
});

test('cancels an unfinished upload', async () => {
  const { source } = await fixture.client.startUpload();

  await deleteSource(source.id);

  expect(await fixture.client.listObjects(source.id)).toEqual([]);
});

test('keeps a late request from creating the source again', async () => {
  await deleteSource('cancelled');

  await expect(fixture.client.startUpload({ sourceId: 'cancelled' })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('lets the same link be added again', async () => {
  const source = await fixture.client.addLink();
  await deleteSource(source.id);

  expect((await fixture.client.addLink()).id).not.toBe(source.id);
});

test('removes the documents at once and the files later when storage is down', async () => {
  const source = await seedUsedSource();
  const deletePrefix = vi
    .spyOn(fixture.context.storage, 'deletePrefix')
    .mockRejectedValue(new Error('Down'));
  await deleteSource(source.id);
  expect(await listSourcePaths(source.id)).toEqual([]);
  await fixture.sweepAfter(HOUR_MS);

  deletePrefix.mockRestore();
  await fixture.sweepAfter(HOUR_MS);

  expect(await fixture.client.listObjects(source.id)).toEqual([]);
});

test('removes an object that a running task stores after the first purge', async () => {
  const source = await seedUsedSource();
  await deleteSource(source.id);
  await fixture.context.storage.putObject(
    `${source.mediaKey}-late`,
    Buffer.from('late'),
    'audio/mp4',
  );

  await fixture.sweepAfter(HOUR_MS);

  expect(await fixture.client.listObjects(source.id)).toEqual([]);
});
