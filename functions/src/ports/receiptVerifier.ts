import type { Receipt } from '@cuebook/core/api/billing';

export interface VerifiedPurchase {
  /** Constant across renewals, such as Apple's original transaction ID. */
  purchaseId: string;
  productId: string;
  /** The end of the paid period, or the time of a refund. Null for a purchase that never ends. */
  expiresAt: number | null;
}

export interface ReceiptVerifier {
  /**
   * The current state of the receipt's purchase, or null when the store does not recognize the
   * receipt. Throws when the store is unreachable.
   */
  verifyReceipt(receipt: Receipt): Promise<VerifiedPurchase | null>;
}
