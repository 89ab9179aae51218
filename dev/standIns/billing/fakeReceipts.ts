import type { Receipt } from '@cuebook/core/api/billing';
import { z } from 'zod';

const purchaseSchema = z.object({
  purchaseId: z.string(),
  productId: z.string(),
  expiresAt: z.coerce.number(),
});
export type FakePurchase = z.infer<typeof purchaseSchema>;

/** A fake receipt states its purchase in plain text, so the app and the functions share no state. */
export function createFakeReceipt({ purchaseId, productId, expiresAt }: FakePurchase): Receipt {
  return { store: 'appStore', payload: [purchaseId, productId, expiresAt].join('|') };
}

/** The dev `ReceiptVerifier`. */
export const fakeReceiptVerifier = {
  async verifyReceipt({ payload }: Receipt): Promise<FakePurchase | null> {
    const [purchaseId, productId, expiresAt] = payload.split('|');
    return purchaseSchema.safeParse({ purchaseId, productId, expiresAt }).data ?? null;
  },
};
