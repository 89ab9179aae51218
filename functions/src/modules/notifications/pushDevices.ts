import type { PushDevice } from '@cuebook/core/api/notifications';
import { DAY_MS } from '@cuebook/core/time';
import { Timestamp, type DocumentReference, type Query } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import type { ServerContext } from '../../context';
import type { Caller } from '../../runtime/serverModule';
import { readUser } from '../usage/meters';

/** Top-level and keyed by token, so a device never receives the notifications of two accounts. */
const PUSH_DEVICES = 'pushDevices';
const MAX_DEVICE_COUNT = 10;
/** FCM expires a token after 270 inactive days. The app registers again at every start. */
const REGISTRATION_LIFETIME_MS = 270 * DAY_MS;

function getDeviceReference(context: ServerContext, device: PushDevice): DocumentReference {
  const deviceId = createHash('sha256').update(device.token).digest('hex');
  return context.firestore.collection(PUSH_DEVICES).doc(deviceId);
}

export function queryPushDevices(context: ServerContext, userId: string): Query {
  return context.firestore.collection(PUSH_DEVICES).where('userId', '==', userId);
}

/** Past `MAX_DEVICE_COUNT`, replaces the device that registered longest ago. */
export async function registerDevice(
  context: ServerContext,
  { userId }: Caller,
  device: PushDevice,
): Promise<Record<string, never>> {
  const reference = getDeviceReference(context, device);
  await context.firestore.runTransaction(async (transaction) => {
    await readUser(context, userId, transaction);
    const devices = await transaction.get(
      queryPushDevices(context, userId).orderBy('expireAt', 'desc'),
    );
    const otherDevices = devices.docs.filter(({ id }) => id !== reference.id);
    for (const { ref } of otherDevices.slice(MAX_DEVICE_COUNT - 1)) transaction.delete(ref);
    transaction.set(reference, {
      ...device,
      userId,
      expireAt: Timestamp.fromMillis(context.getNowMs() + REGISTRATION_LIFETIME_MS),
    });
  });
  return {};
}

export async function unregisterDevice(
  context: ServerContext,
  { userId }: Caller,
  device: PushDevice,
): Promise<Record<string, never>> {
  const reference = getDeviceReference(context, device);
  await context.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (snapshot.get('userId') === userId) transaction.delete(reference);
  });
  return {};
}
