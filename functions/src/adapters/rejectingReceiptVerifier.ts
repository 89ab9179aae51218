import type { ReceiptVerifier } from '../ports/receiptVerifier';

/** The release has no store binding, so no receipt can be genuine. See docs/billing.md. */
export const rejectingReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: async () => null,
};
