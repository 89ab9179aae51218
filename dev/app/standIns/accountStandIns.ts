import type { AccountServices } from '@cuebook/mobile/services/accountServices';
import { createEmulatorPlatformSignIn } from './emulatorPlatformSignIn';
import { createFakeNotifications } from './fakeNotifications';
import { createFakeStoreBilling } from './fakeStoreBilling';

/** The same in Expo Go, the browser and Jest: none has Google sign-in, a store or push. */
export function createAccountStandIns(): AccountServices {
  return {
    platformSignIn: createEmulatorPlatformSignIn(),
    storeBilling: createFakeStoreBilling(),
    notifications: createFakeNotifications(),
  };
}
