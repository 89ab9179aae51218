import { requestCodeEndpoint, verifyCodeEndpoint } from '@cuebook/core/api/account';
import { defineAnonymousRoute, type ServerModule } from '../../runtime/serverModule';
import { requestCode, verifyCode } from './signInCodes';

export const signInModule: ServerModule = {
  routes: [
    defineAnonymousRoute(requestCodeEndpoint, requestCode),
    defineAnonymousRoute(verifyCodeEndpoint, verifyCode),
  ],
};
