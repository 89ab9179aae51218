import { getEntitlementsEndpoint, redeemReceiptsEndpoint } from '@cuebook/core/api/billing';
import { defineRoute, type ServerModule } from '../../runtime/serverModule';
import { getEntitlements, redeemReceipts } from './redeemReceipts';
import { refreshPurchases } from './refreshPurchases';

export const billingModule: ServerModule = {
  routes: [
    defineRoute(redeemReceiptsEndpoint, redeemReceipts),
    defineRoute(getEntitlementsEndpoint, getEntitlements),
  ],
  scheduledJobs: [
    { name: 'refreshPurchases', schedule: 'every 10 minutes', handle: refreshPurchases },
  ],
};
