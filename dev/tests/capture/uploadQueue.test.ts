import { deleteSourceEndpoint } from '@cuebook/core/api/sources';
import { MAX_FILE_SIZE_BYTES, UPLOAD_PART_SIZE_BYTES } from '@cuebook/core/limits';
import { getSourcePath, getUserPath } from '@cuebook/core/paths';
import { sourcesModule } from '@cuebook/functions/modules/sources/module';
import { openUploadQueue } from '@cuebook/mobile/features/uploads/uploadQueue';
import { createApiClient } from '@cuebook/mobile/services/apiClient';
import { createMediaStore } from '@cuebook/mobile/services/mediaStore';
import fc from 'fast-check';
import { randomBytes, randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { createStore } from 'zustand';
import { startTemporaryStorage } from '../../standIns/storage/temporaryStorage';
import { memoryAsyncStorage } from '../support/memoryAsyncStorage';
import { createMemoryFileStore } from '../support/memoryFileStore';
import { startTestServer } from '../support/testServer';

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('@react-native-async-storage/async-storage', async () => ({
  default: (await import('../support/memoryAsyncStorage')).memoryAsyncStorage,
}));

const OPTIONS = { sourceLang: 'auto', targetLang: null, speakerCount: null, collectionId: null };
const SMALL_CONTENT = randomBytes(1000);
const THREE_PART_CONTENT = randomBytes(2 * UPLOAD_PART_SIZE_BYTES + 1_000_000);
const CUT_OFFSETS = fc.sample(fc.noBias(fc.nat(THREE_PART_CONTENT.length - 1)), {
  seed: 3,
  numRuns: 4,
});

let storageServer, server, account, files, connectivity, writeQueue, queue;

function openQueue({ userId, idToken } = account) {
  const api = createApiClient(server.apiUrl, async () => idToken);
  const mediaStore = createMediaStore({ api, files });
  return openUploadQueue({ userId, files, mediaStore, writeQueue, connectivity });
}

async function restartApp() {
  queue.stop();
  queue = await openQueue();
}

async function addRecording(content = SMALL_CONTENT, fields = {}) {
  const id = randomUUID();
  const path = `recordings/${id}.aac`;
  await files.write(path, content);
  const media = { path, mimeType: 'audio/aac', sizeBytes: content.length, durationSec: 600 };
  const details = { id, title: 'Lecture', options: OPTIONS, marks: [], createdAt: Date.now() };
  await queue.addRecording({ ...media, ...details, ...fields });
  return id;
}

async function addFile(subtitles = null) {
  files.externalFiles.set('picked', SMALL_CONTENT);
  const file = { uri: 'picked', mimeType: 'audio/mpeg' };
  await queue.addFile(file, { title: 'Talk', durationSec: 5, options: OPTIONS, subtitles });
  return getUploads().at(-1).id;
}

const getUploads = () => queue.store.getState().uploads;
const waitUntil = (condition) => vi.waitUntil(condition, { timeout: 60_000, interval: 10 });
const waitUntilEmpty = () => waitUntil(() => getUploads().length === 0);
const waitUntilFailed = () => waitUntil(() => getUploads()[0].state === 'failed');
const getSourceReference = (sourceId) =>
  server.context.firestore.doc(getSourcePath({ userId: account.userId, sourceId }));
const readSource = async (sourceId) => (await getSourceReference(sourceId).get()).data();

async function isStoredIdentically(sourceId, content) {
  return content.equals(
    await storageServer.storage.getObject((await readSource(sourceId)).mediaKey),
  );
}

beforeAll(async () => {
  storageServer = await startTemporaryStorage();
  server = await startTestServer([sourcesModule], {
    storage: storageServer.storage,
    speechRecognizer: { languages: ['en'] },
  });
});

afterAll(() => Promise.all([server.stop(), storageServer.stop()]));

beforeEach(async () => {
  Object.assign(storageServer.faults, { refusalStatus: null, dropAfterBytes: null });
  storageServer.receivedPartNumbers.length = 0;
  account = await server.createAccount();
  files = createMemoryFileStore();
  connectivity = createStore(() => ({ isOnline: true }));
  writeQueue = { enqueue: vi.fn(async () => {}) };
  queue = await openQueue();
});

afterEach(() => {
  queue.stop();
  vi.restoreAllMocks();
});

describe('transfer', () => {
  test.each(CUT_OFFSETS)(
    'stores an upload cut at byte %i identically after a restart, with one part sent twice',
    async (cutOffset) => {
      storageServer.faults.dropAfterBytes = cutOffset;
      const id = await addRecording(THREE_PART_CONTENT);
      await waitUntil(() => queue.store.getState().isWaitingToRetry);
      await restartApp();
      await waitUntilEmpty();

      const cutPartNumber = Math.floor(cutOffset / UPLOAD_PART_SIZE_BYTES) + 1;
      expect(await isStoredIdentically(id, THREE_PART_CONTENT)).toBe(true);
      expect(storageServer.receivedPartNumbers).toEqual([1, 2, 3, cutPartNumber].sort());
    },
  );

  test('reads a part only after the previous one is stored', async () => {
    const sentCountsAtRead = [];
    const { readBytes } = files;
    files.readBytes = (path, range) => {
      sentCountsAtRead.push(storageServer.receivedPartNumbers.length);
      return readBytes(path, range);
    };
    await addRecording(THREE_PART_CONTENT);
    await waitUntilEmpty();
    expect(sentCountsAtRead).toEqual([0, 1, 2]);
  });

  test('reports the stored share after each part', async () => {
    const percentages = new Set();
    queue.store.subscribe(
      ({ transfer }) => transfer && percentages.add(Math.floor(transfer.fraction * 100)),
    );
    await addRecording(THREE_PART_CONTENT);
    await waitUntilEmpty();
    expect([...percentages]).toEqual([0, 47, 94, 100]);
  });

  test('leaves the source uploading while storage is down, and resumes on reconnect', async () => {
    storageServer.faults.refusalStatus = 503;
    const id = await addRecording();
    await waitUntil(() => queue.store.getState().isWaitingToRetry);
    connectivity.setState({ isOnline: false });
    expect((await readSource(id)).status).toBe('uploading');

    storageServer.faults.refusalStatus = null;
    connectivity.setState({ isOnline: true });
    await waitUntilEmpty();
    expect((await readSource(id)).stepsDone).toEqual(['upload']);
  });

  test('sends a part again when its URL has expired', async () => {
    const { storage } = storageServer;
    const { signPartUrl } = storage;
    vi.spyOn(storage, 'signPartUrl').mockImplementationOnce((upload, part) =>
      signPartUrl(upload, part, -60),
    );
    const id = await addRecording();
    await waitUntilEmpty();
    expect(await isStoredIdentically(id, SMALL_CONTENT)).toBe(true);
  });
});

describe('refusals', () => {
  test('marks the source failed when storage refuses, and queues it on retry', async () => {
    storageServer.faults.refusalStatus = 403;
    const id = await addRecording();
    await waitUntilFailed();
    expect(await readSource(id)).toMatchObject({ status: 'failed', errorCode: 'upload_refused' });

    storageServer.faults.refusalStatus = null;
    await queue.retry(id);
    await waitUntilEmpty();
    expect(await readSource(id)).toMatchObject({ status: 'queued', errorCode: null });
  });

  test('keeps a recording that exceeds the minutes left, and uploads it after an upgrade', async () => {
    const id = await addRecording(SMALL_CONTENT, { durationSec: 121 * 60 });
    await waitUntilFailed();
    await restartApp();
    expect(getUploads()[0].failure.code).toBe('quota_exceeded');
    expect(storageServer.receivedPartNumbers).toEqual([]);

    await server.context.firestore.doc(getUserPath(account.userId)).update({ plan: 'pro' });
    await queue.retry(id);
    await waitUntilEmpty();
    expect(await isStoredIdentically(id, SMALL_CONTENT)).toBe(true);
  });

  test('continues with the next upload after a refused one', async () => {
    await addRecording(SMALL_CONTENT, { sizeBytes: MAX_FILE_SIZE_BYTES + 1 });
    await addRecording();
    await waitUntil(() => getUploads().length === 1);
    expect(getUploads()[0].failure.code).toBe('file_size_exceeded');
  });

  test('keeps a recording whose source another device deleted, and retries as a new source', async () => {
    storageServer.faults.refusalStatus = 503;
    const id = await addRecording();
    await waitUntil(() => queue.store.getState().isWaitingToRetry);
    await account.callApi(deleteSourceEndpoint, { sourceId: id });
    storageServer.faults.refusalStatus = null;
    await restartApp();
    await waitUntilFailed();

    await queue.retry(id);
    const { sourceId } = getUploads()[0];
    await waitUntilEmpty();
    expect(await isStoredIdentically(sourceId, SMALL_CONTENT)).toBe(true);
  });
});

describe("the phone's copy", () => {
  test('stays until the server has confirmed the upload', async () => {
    vi.spyOn(storageServer.storage, 'completeUpload').mockRejectedValue(
      new Error('Storage is down'),
    );
    await addRecording();
    await waitUntil(() => getUploads()[0].failure ?? queue.store.getState().isWaitingToRetry);
    expect([...files.contents.values()]).toEqual([SMALL_CONTENT]);
  });

  test('is deleted after the upload, and the original is not', async () => {
    await addFile('00:00:01,000 --> 00:00:04,000\nHello.');
    await waitUntilEmpty();
    expect(files.contents.size).toBe(0);
    expect(files.externalFiles.get('picked')).toEqual(SMALL_CONTENT);
  });

  test('survives a restart together with its subtitles', async () => {
    connectivity.setState({ isOnline: false });
    await addFile('00:00:01,000 --> 00:00:04,000\nHello.');
    await restartApp();
    expect(files.contents.size).toBe(2);
  });

  test('is removed when its entry cannot be persisted', async () => {
    vi.spyOn(memoryAsyncStorage, 'setItem').mockRejectedValue(new Error('Disk is full'));
    await expect(addFile()).rejects.toThrow('Disk is full');
    expect(files.contents.size).toBe(0);
  });

  test('is removed at the next start when a crash left it without an entry', async () => {
    await files.write(`v1/${account.userId}/outbox/files/${randomUUID()}`, SMALL_CONTENT);
    await restartApp();
    expect(files.contents.size).toBe(0);
  });
});

test('turns marks into bookmarks', async () => {
  const mark = { id: 'mark1', startMs: 198_000, note: 'On the exam' };
  const id = await addRecording(SMALL_CONTENT, { marks: [mark] });
  await waitUntilEmpty();
  expect(writeQueue.enqueue.mock.calls[0][0]).toEqual({
    kind: 'set',
    path: `users/${account.userId}/bookmarks/mark1`,
    data: { ...mark, sourceId: id, segmentId: null, createdAt: expect.any(Number) },
  });
});

test('deletes the source of an upload that was cancelled offline', async () => {
  storageServer.faults.refusalStatus = 503;
  const id = await addRecording();
  await waitUntil(() => queue.store.getState().isWaitingToRetry);
  connectivity.setState({ isOnline: false });
  await queue.cancel(id);
  await restartApp();
  expect(files.contents.size).toBe(0);

  connectivity.setState({ isOnline: true });
  await waitUntilEmpty();
  expect(await readSource(id)).toBeUndefined();
});

test('deletes the source of an upload that was cancelled while it started', async () => {
  const id = await addRecording();
  await queue.cancel(id);
  await waitUntilEmpty();
  expect(await readSource(id)).toBeUndefined();
});

test('keeps unsent recordings for their own account', async () => {
  connectivity.setState({ isOnline: false });
  const id = await addRecording();
  queue.stop();
  connectivity.setState({ isOnline: true });
  queue = await openQueue(await server.createAccount());
  expect(getUploads()).toEqual([]);

  await restartApp();
  await waitUntilEmpty();
  expect(await isStoredIdentically(id, SMALL_CONTENT)).toBe(true);
});
