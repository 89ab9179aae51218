import type { PushDevice } from '@cuebook/core/api/notifications';
import type { PushMessage, PushSender } from '@cuebook/functions/ports/pushSender';

interface RecordingPushSender extends PushSender {
  sentPushes: { device: PushDevice; message: PushMessage }[];
}

/** Records and prints each message instead of delivering it. */
export function createRecordingPushSender(): RecordingPushSender {
  const sentPushes: RecordingPushSender['sentPushes'] = [];
  return {
    sentPushes,
    async sendPush(device, message) {
      sentPushes.push({ device, message });
      console.log(`Push to ${device.platform}: ${message.title}: ${message.body}`);
      return 'sent';
    },
  };
}
