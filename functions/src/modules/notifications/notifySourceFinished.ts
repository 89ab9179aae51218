import { pushDeviceSchema, type PushDevice } from '@cuebook/core/api/notifications';
import { formatErrorCode, hasErrorCode } from '@cuebook/core/errors';
import type { SourceAddress } from '@cuebook/core/paths';
import type { Source } from '@cuebook/core/source';
import type { ServerContext } from '../../context';
import type { PushMessage } from '../../ports/pushSender';
import { logError } from '../../runtime/log';
import { readSource } from '../content/sourceStore';
import { readUser } from '../usage/meters';
import { queryPushDevices, unregisterDevice } from './pushDevices';

function createPushMessage(source: Source): PushMessage | null {
  if (source.status === 'ready') {
    return { sourceId: source.id, title: 'Your notes are ready', body: source.title };
  }
  if (source.status !== 'failed') return null;
  const reason = source.errorMessage ?? formatErrorCode(source.errorCode ?? 'processing_failed');
  return {
    sourceId: source.id,
    title: "We couldn't make your notes",
    body: `${source.title}\n${reason}`,
  };
}

async function notifyDevice(
  context: ServerContext,
  address: SourceAddress,
  device: PushDevice,
  message: PushMessage,
): Promise<void> {
  try {
    const result = await context.pushSender.sendPush(device, message);
    if (result === 'unregistered') await unregisterDevice(context, address, device);
  } catch (error) {
    logError('Push delivery failed', error, { ...address, platform: device.platform });
  }
}

/** Notifies the owner's devices of a `ready` or `failed` source. Never throws. */
export async function notifySourceFinished(
  context: ServerContext,
  address: SourceAddress,
): Promise<void> {
  try {
    const [user, source, devices] = await Promise.all([
      readUser(context, address.userId),
      readSource(context, address),
      queryPushDevices(context, address.userId).get(),
    ]);
    const message = createPushMessage(source);
    if (!user.notificationsEnabled || !message) return;
    await Promise.all(
      devices.docs.map((device) =>
        notifyDevice(context, address, pushDeviceSchema.parse(device.data()), message),
      ),
    );
  } catch (error) {
    const isDeleted = hasErrorCode(error, 'not_found');
    if (!isDeleted) logError('Notification lookup failed', error, { ...address });
  }
}
