import type { PushDevice } from '@cuebook/core/api/notifications';

export interface PushMessage {
  title: string;
  body: string;
  /** The source that a tap opens. A later message for the same source replaces this one. */
  sourceId: string;
}

/** `unregistered` means that the token will never be valid again. */
export type PushResult = 'sent' | 'unregistered';

export interface PushSender {
  sendPush(device: PushDevice, message: PushMessage): Promise<PushResult>;
}
