import { DAY_MS } from '@cuebook/core/time';
import type { BillingPlan, StoreBilling } from '@cuebook/mobile/services/billing';
import { createFakeReceipt, type FakePurchase } from '../../standIns/billing/fakeReceipts';

const PLANS: BillingPlan[] = [
  {
    productId: 'pro.yearly',
    period: 'year',
    price: 79.99,
    currencyCode: 'USD',
    formattedPrice: '$79.99',
  },
  {
    productId: 'pro.monthly',
    period: 'month',
    price: 9.99,
    currencyCode: 'USD',
    formattedPrice: '$9.99',
  },
];

interface FakeStoreBilling extends StoreBilling {
  /** Assign an empty list to make the store unavailable. */
  plans: BillingPlan[];
  /** How the payment dialog ends. */
  purchaseOutcome: 'paid' | 'cancelled' | 'failed';
  /** Adds a subscription to the store account, as a purchase on another phone would. */
  grantPro(productId: string): FakePurchase;
  /** Ends every subscription. The server learns of it at the next restore. */
  revokePro(): void;
}

export function createFakeStoreBilling(): FakeStoreBilling {
  let purchases: FakePurchase[] = [];
  const store: FakeStoreBilling = {
    plans: PLANS,
    purchaseOutcome: 'paid',
    grantPro(productId) {
      const dayCount = productId === 'pro.yearly' ? 365 : 30;
      const purchase = {
        purchaseId: Math.random().toString(36).slice(2),
        productId,
        expiresAt: Date.now() + dayCount * DAY_MS,
      };
      purchases = [purchase, ...purchases];
      return purchase;
    },
    revokePro() {
      purchases = purchases.map((purchase) => ({ ...purchase, expiresAt: 0 }));
    },
    getPlans: async () => store.plans,
    async purchase(productId) {
      if (store.purchaseOutcome === 'failed') throw new Error(`Payment for ${productId} declined`);
      return store.purchaseOutcome === 'paid' ? createFakeReceipt(store.grantPro(productId)) : null;
    },
    listReceipts: async () => purchases.map(createFakeReceipt),
    finishPurchase: async () => {},
  };
  return store;
}
