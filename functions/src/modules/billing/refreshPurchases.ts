import { receiptSchema } from '@cuebook/core/api/billing';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { logError } from '../../runtime/log';
import { PURCHASES, savePurchase } from './purchases';

const MAX_PURCHASES_PER_RUN = 2000;
const VERIFICATION_CONCURRENCY = 20;

const storedPurchaseSchema = z.object({
  userId: z.string(),
  receipt: receiptSchema,
  purchaseId: z.string(),
  productId: z.string(),
});

/** A failure leaves the purchase due for the next run. */
async function refreshPurchase(
  context: ServerContext,
  document: QueryDocumentSnapshot,
): Promise<void> {
  try {
    const { userId, receipt, purchaseId, productId } = storedPurchaseSchema.parse(document.data());
    const purchase = await context.receiptVerifier.verifyReceipt(receipt);
    const endedPurchase = { purchaseId, productId, expiresAt: context.getNowMs() };
    await savePurchase(context, userId, receipt, purchase ?? endedPurchase);
  } catch (error) {
    logError('Purchase refresh failed', error, { documentId: document.id });
  }
}

/** Applies renewals, refunds and expiry by verifying the receipts that are due again. */
export async function refreshPurchases(context: ServerContext): Promise<void> {
  const duePurchases = await context.firestore
    .collection(PURCHASES)
    .where('nextCheckAt', '<=', context.getNowMs())
    .orderBy('nextCheckAt')
    .limit(MAX_PURCHASES_PER_RUN)
    .get();
  await pLimit(VERIFICATION_CONCURRENCY).map(duePurchases.docs, (document) =>
    refreshPurchase(context, document),
  );
}
