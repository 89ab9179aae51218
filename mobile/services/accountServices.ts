import { unavailableStoreBilling, type StoreBilling } from './billing';
import type { AppSettings } from './config';
import { createPhoneNotifications, type Notifications } from './notifications';
import { createPhonePlatformSignIn, type PlatformSignIn } from './platformSignIn';

export interface AccountServices {
  platformSignIn: PlatformSignIn;
  storeBilling: StoreBilling;
  notifications: Notifications;
}

export function createPhoneAccountServices(settings: AppSettings): AccountServices {
  return {
    platformSignIn: createPhonePlatformSignIn(settings),
    storeBilling: unavailableStoreBilling,
    notifications: createPhoneNotifications(),
  };
}
