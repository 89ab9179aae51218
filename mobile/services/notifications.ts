import {
  PROCESSING_CHANNEL_ID,
  pushDeviceSchema,
  type PushDevice,
} from '@cuebook/core/api/notifications';
import { idSchema } from '@cuebook/core/ids';
import { openSettings } from 'expo-linking';
import * as ExpoNotifications from 'expo-notifications';

/** After `blocked`, only the system settings can grant the permission. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Registers with APNs or FCM, which needs a connection. */
  getDevice(): Promise<PushDevice>;
  /** Stops delivery to this phone and removes the notifications on display. */
  releaseDevice(): Promise<void>;
  /** Reports each tap once, including the one that started the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (sourceId: string) => void): () => void;
}

function toPermission(
  status: ExpoNotifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'requestable' : 'blocked';
}

/** Does nothing on iOS. Android 13 shows the permission dialog only once a channel exists. */
async function createProcessingChannel(): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync(PROCESSING_CHANNEL_ID, {
    name: 'Finished notes',
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

export function createPhoneNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),
    async requestPermission() {
      await createProcessingChannel();
      return toPermission(await ExpoNotifications.requestPermissionsAsync());
    },
    openSystemSettings: openSettings,
    async getDevice() {
      await createProcessingChannel();
      const { type, data } = await ExpoNotifications.getDevicePushTokenAsync();
      return pushDeviceSchema.parse({ platform: type, token: data });
    },
    async releaseDevice() {
      await ExpoNotifications.dismissAllNotificationsAsync();
      await ExpoNotifications.unregisterForNotificationsAsync();
    },
    subscribeToTaps(listener) {
      function reportTap(response: ExpoNotifications.NotificationResponse | null): void {
        const sourceId = idSchema.safeParse(response?.notification.request.content.data?.sourceId);
        if (!sourceId.success) return;
        ExpoNotifications.clearLastNotificationResponse();
        listener(sourceId.data);
      }
      reportTap(ExpoNotifications.getLastNotificationResponse());
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
      return () => subscription.remove();
    },
  };
}
