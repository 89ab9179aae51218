import { registerDeviceEndpoint, unregisterDeviceEndpoint } from '@cuebook/core/api/notifications';
import { defineRoute, type ServerModule } from '../../runtime/serverModule';
import { registerDevice, unregisterDevice } from './pushDevices';

export const notificationsModule: ServerModule = {
  routes: [
    defineRoute(registerDeviceEndpoint, registerDevice),
    defineRoute(unregisterDeviceEndpoint, unregisterDevice),
  ],
};
