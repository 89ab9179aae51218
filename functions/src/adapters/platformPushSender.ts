import { PROCESSING_CHANNEL_ID } from '@cuebook/core/api/notifications';
import { FirebaseMessagingError, type Messaging } from 'firebase-admin/messaging';
import type { PushMessage, PushResult, PushSender } from '../ports/pushSender';
import { createApnsClient, type ApnsOptions } from './apnsClient';

interface PlatformPushOptions {
  messaging: Pick<Messaging, 'send'>;
  apns: ApnsOptions;
}

async function sendFcmMessage(
  messaging: PlatformPushOptions['messaging'],
  token: string,
  { title, body, sourceId }: PushMessage,
): Promise<PushResult> {
  try {
    await messaging.send({
      token,
      notification: { title, body },
      data: { sourceId },
      android: {
        priority: 'high',
        notification: { channelId: PROCESSING_CHANNEL_ID, tag: sourceId },
      },
    });
    return 'sent';
  } catch (error) {
    const isUnregistered =
      error instanceof FirebaseMessagingError && error.hasCode('registration-token-not-registered');
    if (isUnregistered) return 'unregistered';
    throw error;
  }
}

/** FCM rejects the APNs tokens that expo-notifications returns on iOS, so those go to APNs directly. */
export function createPlatformPushSender({ messaging, apns }: PlatformPushOptions): PushSender {
  const apnsClient = createApnsClient(apns);
  return {
    sendPush: ({ platform, token }, message) =>
      platform === 'ios'
        ? apnsClient.send(token, message)
        : sendFcmMessage(messaging, token, message),
  };
}
