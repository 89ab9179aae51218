import { deleteAccountEndpoint, initializeAccountEndpoint } from '@cuebook/core/api/account';
import { deleteSourceEndpoint } from '@cuebook/core/api/sources';
import { DAY_MS, HOUR_MS } from '@cuebook/core/time';
import { resumeAccountPurges } from '@cuebook/functions/modules/account/deleteAccount';
import { accountModule } from '@cuebook/functions/modules/account/module';
import { redeemReceipts } from '@cuebook/functions/modules/billing/redeemReceipts';
import { registerDevice } from '@cuebook/functions/modules/notifications/pushDevices';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createFakeReceipt, fakeReceiptVerifier } from '../../standIns/billing/fakeReceipts';
import { createNotionSettings, startNotionServer } from '../../standIns/notion/notionServer';
import { createRecognition } from '../support/mockSpeech';
import { listDocumentPaths, usePipelineServer } from '../support/pipelineServer';
import { generateMedia, SPEECH } from '../support/testMedia';
import { startTestServer } from '../support/testServer';

const pipeline = usePipelineServer();
const receipts = [
  createFakeReceipt({ purchaseId: 'p', productId: 'pro.yearly', expiresAt: Date.now() + DAY_MS }),
];

let audio;
/** Shares the pipeline's data but has its own task queue, so tests order purges and steps freely. */
let server;
let client;

beforeAll(async () => {
  audio = await generateMedia('speech.wav', 4, SPEECH);
});
beforeEach(async () => {
  const { firestore, storage } = pipeline.context;
  server = await startTestServer([accountModule], {
    firestore,
    storage,
    receiptVerifier: fakeReceiptVerifier,
    notion: null,
  });
  client = pipeline.client;
});
afterEach(() => server.stop());

function callApi(endpoint, body) {
  return server.callApi(endpoint, body, { Authorization: `Bearer ${client.idToken}` });
}

function deleteAccount() {
  return callApi(deleteAccountEndpoint, { confirmation: 'DELETE' });
}

async function deleteAndPurge() {
  await deleteAccount();
  await server.taskQueue.runAllTasks();
}

async function resumePurgesAfter(elapsedMs) {
  const nowMs = server.context.getNowMs() + elapsedMs;
  server.context.getNowMs = () => nowMs;
  await resumeAccountPurges(server.context);
  await server.taskQueue.runAllTasks();
}

/** Every document path, object key and unfinished upload in the project. */
async function scanProject() {
  const { firestore, storage } = server.context;
  return [...(await listDocumentPaths(firestore)), ...(await storage.listKeys('users/'))];
}

function getTombstonePath() {
  return `accountTombstones/${client.userId}`;
}

it('requires the confirmation DELETE', async () => {
  await expect(callApi(deleteAccountEndpoint, { confirmation: 'yes' })).rejects.toMatchObject({
    code: 'invalid_request',
  });
  expect(await client.readUser()).toBeDefined();
});

it('rejects the ID token before the purge has run', async () => {
  await deleteAccount();
  await expect(callApi(initializeAccountEndpoint, {})).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

it('leaves only the tombstone of an account with content, uploads, devices and purchases', async () => {
  await client.processFile(audio);
  await client.callApi(deleteSourceEndpoint, { sourceId: await client.addFile(audio) });
  const unfinishedUpload = await client.startUpload({ sizeBytes: audio.length });
  await client.sendMissingParts(unfinishedUpload.mediaKey, audio);
  await registerDevice(server.context, client, { platform: 'android', token: randomUUID() });
  await redeemReceipts(server.context, client, { receipts });

  await deleteAndPurge();

  expect(await scanProject()).toEqual([getTombstonePath()]);
});

it('writes a tombstone that expires and holds no personal data', async () => {
  const nowMs = Date.now();
  server.context.getNowMs = () => nowMs;
  await deleteAndPurge();

  const { expireAt, ...fields } = (
    await server.context.firestore.doc(getTombstonePath()).get()
  ).data();

  expect(expireAt.toMillis()).toBe(nowMs + 30 * DAY_MS);
  expect(fields).toEqual({ deletedAt: nowMs, isPurged: false });
});

it("keeps another account's data", async () => {
  await (await pipeline.createClient()).processFile(audio);
  const expectedPaths = (await scanProject()).filter((path) => !path.includes(client.userId));

  await deleteAndPurge();

  expect(await scanProject()).toEqual([getTombstonePath(), ...expectedPaths]);
});

it('lets a new account restore the subscription', async () => {
  await redeemReceipts(server.context, client, { receipts });
  await deleteAndPurge();

  const newClient = await pipeline.createClient();
  await redeemReceipts(server.context, newClient, { receipts });

  expect((await newClient.readUser()).plan).toBe('pro');
});

describe('in the middle of processing', () => {
  it('lets the queued steps store nothing', async () => {
    await client.addFile(audio);
    await pipeline.runUntilStep('chunk');

    await deleteAndPurge();
    await pipeline.taskQueue.runAllTasks();

    expect(await scanProject()).toEqual([getTombstonePath()]);
  });

  it('removes what a running step stores after the first purge', async () => {
    await client.addFile(audio);
    pipeline.context.speechRecognizer.recognizeSpeech.mockImplementation(async (samples) => {
      await deleteAndPurge();
      await server.context.storage.putObject(`users/${client.userId}/late`, audio, 'audio/wav');
      return createRecognition(samples);
    });

    await pipeline.taskQueue.runAllTasks();
    await resumePurgesAfter(HOUR_MS);

    expect(await scanProject()).toEqual([getTombstonePath()]);
  });
});

describe('the scheduled job', () => {
  it('finishes a purge that was never enqueued', async () => {
    await client.addFile(audio);
    server.context.taskQueue = { enqueueTask: () => Promise.reject(new Error('UNAVAILABLE')) };
    await deleteAccount();
    server.context.taskQueue = server.taskQueue;

    await resumePurgesAfter(HOUR_MS);

    expect(await scanProject()).toEqual([getTombstonePath()]);
  });

  it('finishes a purge that a storage outage interrupted', async () => {
    await client.addFile(audio);
    const { storage } = server.context;
    server.context.storage = { deletePrefix: () => Promise.reject(new Error('ECONNREFUSED')) };
    await expect(deleteAndPurge()).rejects.toThrow('ECONNREFUSED');
    server.context.storage = storage;

    await resumePurgesAfter(HOUR_MS);

    expect(await scanProject()).toEqual([getTombstonePath()]);
  });

  it('stops once a late purge has succeeded', async () => {
    await deleteAndPurge();
    await resumePurgesAfter(HOUR_MS);

    await resumePurgesAfter(HOUR_MS);

    expect(server.taskQueue.deliveredTasks).toHaveLength(2);
  });
});

describe('a Notion connection', () => {
  let notion;

  beforeEach(async () => {
    notion = await startNotionServer({ host: '127.0.0.1', port: 0 });
    server.context.notion = createNotionSettings(notion.url, server.apiUrl);
    const tokens = { accessToken: 'access', refreshToken: 'refresh' };
    notion.workspace.grants.push({ botId: 'bot', ...tokens });
    await server.context.firestore.doc(`notionConnections/${client.userId}`).set({
      userId: client.userId,
      tokens,
      workspaceId: 'workspace',
      workspaceName: null,
      parentPage: null,
    });
  });
  afterEach(() => notion.stop());

  async function deleteDuringNotionOutage() {
    notion.faults.getFault = () => 'serverError';
    await expect(deleteAndPurge()).rejects.toThrow();
  }

  it('is revoked', async () => {
    await deleteAndPurge();
    expect(notion.workspace.grants).toEqual([]);
  });

  it('is revoked after an outage of Notion', async () => {
    await deleteDuringNotionOutage();
    notion.faults.getFault = () => undefined;

    await resumePurgesAfter(HOUR_MS);

    expect(notion.workspace.grants).toEqual([]);
  });

  it('is deleted after an outage of a day', async () => {
    await deleteDuringNotionOutage();
    await resumePurgesAfter(DAY_MS);
    expect(await scanProject()).toEqual([getTombstonePath()]);
  });
});
