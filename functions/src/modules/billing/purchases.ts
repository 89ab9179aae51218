import { entitlementSchema, type Entitlement, type Receipt } from '@cuebook/core/api/billing';
import { CuebookError } from '@cuebook/core/errors';
import { getUserCollectionPath, getUserPath } from '@cuebook/core/paths';
import { DAY_MS, HOUR_MS } from '@cuebook/core/time';
import type { User } from '@cuebook/core/user';
import type { Query, Transaction } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import type { ServerContext } from '../../context';
import type { VerifiedPurchase } from '../../ports/receiptVerifier';
import { readUser } from '../usage/meters';

/**
 * Top-level and keyed by the store's purchase ID, which binds a purchase to one account.
 * A purchase and its entitlement have the same document ID.
 */
export const PURCHASES = 'purchases';

export function queryPurchases(context: ServerContext, userId: string): Query {
  return context.firestore.collection(PURCHASES).where('userId', '==', userId);
}

function isUnexpired(expiresAt: number | null, nowMs: number): boolean {
  return expiresAt === null || expiresAt > nowMs;
}

/** `active` reflects the current time, also when the stored value predates the expiry. */
export async function readEntitlements(
  context: ServerContext,
  userId: string,
  transaction?: Transaction,
): Promise<Entitlement[]> {
  const collection = context.firestore.collection(getUserCollectionPath(userId, 'entitlements'));
  const snapshot = await (transaction ? transaction.get(collection) : collection.get());
  return snapshot.docs.map((document) => {
    const entitlement = entitlementSchema.parse(document.data());
    return { ...entitlement, active: isUnexpired(entitlement.expiresAt, context.getNowMs()) };
  });
}

function getPlanFields(entitlements: Entitlement[]): Pick<User, 'plan' | 'planExpiresAt'> {
  const expiryTimes = entitlements
    .filter((entitlement) => entitlement.active)
    .map((entitlement) => entitlement.expiresAt ?? Infinity);
  if (expiryTimes.length === 0) return { plan: 'free', planExpiresAt: null };
  const latestExpiryTime = Math.max(...expiryTimes);
  return { plan: 'pro', planExpiresAt: latestExpiryTime === Infinity ? null : latestExpiryTime };
}

/** Daily, to detect refunds, and on every run from an hour before expiry, to detect the renewal. */
function getNextCheckTime(entitlement: Entitlement, nowMs: number): number | null {
  if (!entitlement.active) return null;
  return Math.min(nowMs + DAY_MS, (entitlement.expiresAt ?? Infinity) - HOUR_MS);
}

/** Writes the purchase, its entitlement and the resulting plan in one transaction. */
export async function savePurchase(
  context: ServerContext,
  userId: string,
  receipt: Receipt,
  purchase: VerifiedPurchase,
): Promise<void> {
  const { firestore } = context;
  const id = createHash('sha256').update(`${receipt.store}:${purchase.purchaseId}`).digest('hex');
  const purchaseReference = firestore.collection(PURCHASES).doc(id);
  await firestore.runTransaction(async (transaction) => {
    await readUser(context, userId, transaction);
    const storedPurchase = await transaction.get(purchaseReference);
    if (storedPurchase.exists && storedPurchase.get('userId') !== userId) {
      throw new CuebookError('invalid_request', `Purchase ${id} is bound to another user`, {
        userMessage:
          'This subscription belongs to another Cuebook account. Sign in to that account to use it.',
      });
    }
    const entitlements = await readEntitlements(context, userId, transaction);
    const nowMs = context.getNowMs();
    const entitlement: Entitlement = {
      id,
      userId,
      product: purchase.productId,
      active: isUnexpired(purchase.expiresAt, nowMs),
      expiresAt: purchase.expiresAt,
    };
    const otherEntitlements = entitlements.filter((other) => other.id !== id);
    transaction
      .set(purchaseReference, {
        userId,
        receipt,
        purchaseId: purchase.purchaseId,
        productId: purchase.productId,
        nextCheckAt: getNextCheckTime(entitlement, nowMs),
      })
      .set(firestore.collection(getUserCollectionPath(userId, 'entitlements')).doc(id), entitlement)
      .update(
        firestore.doc(getUserPath(userId)),
        getPlanFields([...otherEntitlements, entitlement]),
      );
  });
}
