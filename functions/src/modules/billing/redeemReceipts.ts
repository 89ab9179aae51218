import type { Entitlement, Receipt } from '@cuebook/core/api/billing';
import { CuebookError } from '@cuebook/core/errors';
import type { ServerContext } from '../../context';
import type { Caller } from '../../runtime/serverModule';
import { readEntitlements, savePurchase } from './purchases';

export async function getEntitlements(
  context: ServerContext,
  { userId }: Caller,
): Promise<{ entitlements: Entitlement[] }> {
  return { entitlements: await readEntitlements(context, userId) };
}

async function redeemReceipt(
  context: ServerContext,
  userId: string,
  receipt: Receipt,
): Promise<void> {
  const purchase = await context.receiptVerifier.verifyReceipt(receipt).catch((error: unknown) => {
    throw new CuebookError('service_unavailable', `Store ${receipt.store} is unreachable`, {
      cause: error,
      userMessage: "We can't reach the store right now. Try again in a moment.",
    });
  });
  if (!purchase) {
    throw new CuebookError('invalid_request', `Store ${receipt.store} rejected the receipt`, {
      userMessage: "The store didn't recognize this purchase.",
    });
  }
  await savePurchase(context, userId, receipt, purchase);
}

/** One refused receipt does not block the others: its error is thrown only when none grants Pro. */
export async function redeemReceipts(
  context: ServerContext,
  caller: Caller,
  { receipts }: { receipts: Receipt[] },
): Promise<{ entitlements: Entitlement[] }> {
  const errors: unknown[] = [];
  for (const receipt of receipts) {
    await redeemReceipt(context, caller.userId, receipt).catch((error) => errors.push(error));
  }
  const { entitlements } = await getEntitlements(context, caller);
  const isEveryReceiptRefused = errors.length === receipts.length;
  const isPro = entitlements.some((entitlement) => entitlement.active);
  if (isEveryReceiptRefused || (errors.length > 0 && !isPro)) throw errors[0];
  return { entitlements };
}
