import { registerDeviceEndpoint, unregisterDeviceEndpoint } from '@cuebook/core/api/notifications';
import { notificationsModule } from '@cuebook/functions/modules/notifications/module';
import { notifySourceFinished } from '@cuebook/functions/modules/notifications/notifySourceFinished';
import { randomBytes } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { createRecordingPushSender } from '../../standIns/push/recordingPushSender';
import { seedSource } from '../support/seedSource';
import { startTestServer } from '../support/testServer';

let server;
let account;
let device;

function createDevice(platform = 'ios') {
  return { platform, token: randomBytes(32).toString('hex') };
}

/** Finishes a source of `account` and returns the pushes that this sends. */
async function finishSource(sourceFields = {}, pushSender = createRecordingPushSender()) {
  const { context } = server;
  const { address } = await seedSource(context.firestore, account.userId, [], sourceFields);
  await notifySourceFinished({ ...context, pushSender }, address);
  return pushSender.sentPushes;
}

beforeAll(async () => {
  let nowMs = Date.now();
  server = await startTestServer([notificationsModule], { getNowMs: () => nowMs++ });
});
afterAll(() => server.stop());
beforeEach(async () => {
  account = await server.createAccount();
  device = createDevice();
  await account.callApi(registerDeviceEndpoint, device);
});

it('announces a ready source', async () => {
  expect(await finishSource({ id: 'lecture', title: 'Photosynthesis' })).toEqual([
    {
      device,
      message: { sourceId: 'lecture', title: 'Your notes are ready', body: 'Photosynthesis' },
    },
  ]);
});

it('names the cause of a failure', async () => {
  const [{ message }] = await finishSource({ status: 'failed', errorCode: 'no_audio' });
  expect(message.body).toContain('This video has no sound.');
});

it('sends nothing for a source that is processing again', async () => {
  expect(await finishSource({ status: 'queued' })).toEqual([]);
});

it('sends nothing when the user turned notifications off', async () => {
  const user = server.context.firestore.doc(`users/${account.userId}`);
  await user.update({ notificationsEnabled: false });
  expect(await finishSource()).toEqual([]);
});

it('sends nothing after the device is unregistered', async () => {
  await account.callApi(unregisterDeviceEndpoint, device);
  expect(await finishSource()).toEqual([]);
});

it('sends nothing after another account registers the device', async () => {
  await (await server.createAccount()).callApi(registerDeviceEndpoint, device);
  expect(await finishSource()).toEqual([]);
});

it("ignores a request to unregister another account's device", async () => {
  await (await server.createAccount()).callApi(unregisterDeviceEndpoint, device);
  expect(await finishSource()).toHaveLength(1);
});

it('deletes a token that the platform reports as unregistered', async () => {
  await finishSource({}, { sendPush: async () => 'unregistered' });
  expect(await finishSource()).toEqual([]);
});

it('notifies the other devices when one push fails', async () => {
  await account.callApi(registerDeviceEndpoint, createDevice('android'));
  const recorder = createRecordingPushSender();
  const sendPush = (target, message) =>
    target.platform === 'ios'
      ? Promise.reject(new Error('ECONNRESET'))
      : recorder.sendPush(target, message);

  expect(await finishSource({}, { ...recorder, sendPush })).toHaveLength(1);
});

it('resolves for a deleted source', async () => {
  const address = { userId: account.userId, sourceId: 'deleted' };
  await expect(notifySourceFinished(server.context, address)).resolves.toBeUndefined();
});

it('replaces the oldest of ten devices', async () => {
  const newerDevices = Array.from({ length: 10 }, () => createDevice());
  for (const newerDevice of newerDevices)
    await account.callApi(registerDeviceEndpoint, newerDevice);

  const notifiedDevices = (await finishSource()).map((push) => push.device);

  expect(new Set(notifiedDevices)).toEqual(new Set(newerDevices));
});

it('refuses an iOS token that is not hexadecimal', async () => {
  await expect(
    account.callApi(registerDeviceEndpoint, { platform: 'ios', token: `${device.token}/path` }),
  ).rejects.toMatchObject({ code: 'invalid_request' });
});
