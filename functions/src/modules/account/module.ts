import { deleteAccountEndpoint, initializeAccountEndpoint } from '@cuebook/core/api/account';
import { defineRoute, defineTaskHandler, type ServerModule } from '../../runtime/serverModule';
import { deleteAccount, purgeAccount, resumeAccountPurges } from './deleteAccount';
import { purgeAccountTask } from './tasks';
import { initializeAccount } from './userAccounts';

export const accountModule: ServerModule = {
  routes: [
    defineRoute(initializeAccountEndpoint, initializeAccount),
    defineRoute(deleteAccountEndpoint, deleteAccount),
  ],
  taskHandlers: [defineTaskHandler(purgeAccountTask, purgeAccount)],
  scheduledJobs: [
    { name: 'resumeAccountPurges', schedule: 'every 60 minutes', handle: resumeAccountPurges },
  ],
};
