import {
  getEntitlementsEndpoint,
  MAX_RECEIPT_COUNT,
  redeemReceiptsEndpoint,
  type Entitlement,
  type Receipt,
} from '@cuebook/core/api/billing';
import { CuebookError, getUserMessage, hasErrorCode } from '@cuebook/core/errors';
import type { ApiClient } from './apiClient';

export interface BillingPlan {
  productId: string;
  period: 'month' | 'year';
  /** In the currency's major unit. */
  price: number;
  /** ISO 4217. */
  currencyCode: string;
  /** The store's own text for `price`. */
  formattedPrice: string;
}

/** The binding to App Store or Google Play billing. See docs/billing.md. */
export interface StoreBilling {
  /** Empty when the store is unavailable. */
  getPlans(): Promise<BillingPlan[]>;
  /** Null when the user cancels. Throws when the payment fails. */
  purchase(productId: string): Promise<Receipt | null>;
  /** The receipts of the store account's subscriptions, newest first. */
  listReceipts(): Promise<Receipt[]>;
  /** Tells the store that the purchase is delivered. Idempotent. */
  finishPurchase(receipt: Receipt): Promise<void>;
}

export interface Billing {
  /** Empty when the store is unavailable. */
  getPlans(): Promise<BillingPlan[]>;
  purchase(productId: string): Promise<'purchased' | 'cancelled'>;
  restore(): Promise<'restored' | 'nothingToRestore'>;
  getEntitlements(): Promise<Entitlement[]>;
}

/** The release's `StoreBilling`: it includes no billing library. */
export const unavailableStoreBilling: StoreBilling = {
  getPlans: async () => [],
  purchase: (productId) => Promise.reject(new Error(`No store binding sells ${productId}`)),
  listReceipts: async () => [],
  finishPurchase: () => Promise.reject(new Error('No store binding issued the receipt')),
};

function toPaymentError(cause: unknown): CuebookError {
  return new CuebookError('processing_failed', 'The store refused the purchase', {
    cause,
    userMessage: "The purchase didn't go through, and you weren't charged. Please try again.",
  });
}

/** The user has paid by now, so the message must not suggest buying again. */
function toActivationError(cause: unknown): CuebookError {
  return new CuebookError('processing_failed', 'The receipt was not redeemed', {
    cause,
    userMessage: hasErrorCode(cause, 'invalid_request')
      ? getUserMessage(cause)
      : "Your payment went through, but we couldn't turn on Pro yet. Tap Restore to finish.",
  });
}

/** The store takes the payment; only the server turns its receipt into Pro. */
export function createBilling(store: StoreBilling, api: ApiClient): Billing {
  async function getEntitlements(): Promise<Entitlement[]> {
    return (await api.call(getEntitlementsEndpoint, {})).entitlements;
  }

  async function redeemReceipts(receipts: Receipt[]): Promise<Entitlement[]> {
    const { entitlements } = await api.call(redeemReceiptsEndpoint, { receipts });
    await Promise.all(receipts.map((receipt) => store.finishPurchase(receipt)));
    return entitlements;
  }

  return {
    getPlans: () => store.getPlans(),
    getEntitlements,
    async purchase(productId) {
      const receipt = await store.purchase(productId).catch((error: unknown) => {
        throw toPaymentError(error);
      });
      if (!receipt) return 'cancelled';
      await redeemReceipts([receipt]).catch((error: unknown) => {
        throw toActivationError(error);
      });
      return 'purchased';
    },
    async restore() {
      const receipts = (await store.listReceipts()).slice(0, MAX_RECEIPT_COUNT);
      const entitlements = await (receipts.length > 0
        ? redeemReceipts(receipts)
        : getEntitlements());
      return entitlements.some(({ active }) => active) ? 'restored' : 'nothingToRestore';
    },
  };
}
