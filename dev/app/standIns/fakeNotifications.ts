import type { NotificationPermission, Notifications } from '@cuebook/mobile/services/notifications';

interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  /** The user's answer in the permission dialog. */
  answer: NotificationPermission;
  requestCount: number;
  settingsOpenCount: number;
  /** Null until `getDevice`, and after `releaseDevice`. */
  token: string | null;
  tapNotification(sourceId: string): void;
}

/** Expo Go receives no push; the dev functions print each one instead. */
export function createFakeNotifications(): FakeNotifications {
  const tapListeners = new Set<(sourceId: string) => void>();
  const notifications: FakeNotifications = {
    permission: 'requestable',
    answer: 'granted',
    requestCount: 0,
    settingsOpenCount: 0,
    token: null,
    tapNotification: (sourceId) => tapListeners.forEach((listener) => listener(sourceId)),
    getPermission: async () => notifications.permission,
    async requestPermission() {
      notifications.requestCount += 1;
      notifications.permission = notifications.answer;
      return notifications.permission;
    },
    async openSystemSettings() {
      notifications.settingsOpenCount += 1;
    },
    async getDevice() {
      notifications.token ??= `fake-token-${Date.now()}-${Math.random()}`;
      return { platform: 'android', token: notifications.token };
    },
    async releaseDevice() {
      notifications.token = null;
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
  return notifications;
}
