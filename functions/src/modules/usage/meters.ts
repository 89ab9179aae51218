import { CuebookError, type ErrorCode } from '@cuebook/core/errors';
import { getUserPath } from '@cuebook/core/paths';
import {
  addUsage,
  getActivePlan,
  getUsage,
  getUsagePeriod,
  isFeatureIncluded,
  type ExportFormat,
  type Meter,
} from '@cuebook/core/plans';
import { userSchema, type User } from '@cuebook/core/user';
import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { ServerContext } from '../../context';

const LIMIT_ERROR_CODES: Record<Meter, ErrorCode> = {
  minutes: 'quota_exceeded',
  podcasts: 'podcast_limit_reached',
  chatMessages: 'chat_limit_reached',
};

/** Stored with the charged work and cleared in the refund's transaction, so a refund happens once. */
export const chargeSchema = z.object({
  meter: z.enum(['minutes', 'podcasts', 'chatMessages']),
  amount: z.number(),
  period: z.string(),
});
export type Charge = z.infer<typeof chargeSchema>;

/** Throws `not_found` when the user does not exist. */
export async function readUser(
  context: ServerContext,
  userId: string,
  transaction?: Transaction,
): Promise<User> {
  const reference = context.firestore.doc(getUserPath(userId));
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  if (!snapshot.exists) throw new CuebookError('not_found', `User ${userId} does not exist`);
  return userSchema.parse(snapshot.data());
}

export function assertWithinLimit(
  context: ServerContext,
  user: User,
  meter: Meter,
  amount: number,
): void {
  const { remaining } = getUsage(user, meter, context.getNowMs());
  if (amount > remaining) {
    throw new CuebookError(
      LIMIT_ERROR_CODES[meter],
      `Requested ${amount} ${meter}, ${remaining} remaining`,
    );
  }
}

export function assertFeatureIncluded(
  context: ServerContext,
  user: User,
  feature: ExportFormat | 'notion',
): void {
  if (!isFeatureIncluded(getActivePlan(user, context.getNowMs()), feature)) {
    throw new CuebookError('pro_required', `Feature ${feature} requires the pro plan`);
  }
}

/** `user` must have been read in `transaction`. */
export function chargeUsage(
  context: ServerContext,
  transaction: Transaction,
  user: User,
  meter: Meter,
  amount: number,
): Charge {
  assertWithinLimit(context, user, meter, amount);
  const nowMs = context.getNowMs();
  transaction.update(
    context.firestore.doc(getUserPath(user.id)),
    addUsage(user, meter, amount, nowMs),
  );
  return { meter, amount, period: getUsagePeriod(meter, nowMs) };
}

/** `user` must have been read in `transaction`. A charge of an earlier period leaves the current one unchanged. */
export function refundUsage(
  context: ServerContext,
  transaction: Transaction,
  user: User,
  charge: Charge,
): void {
  const nowMs = context.getNowMs();
  if (charge.period !== getUsagePeriod(charge.meter, nowMs)) return;
  transaction.update(
    context.firestore.doc(getUserPath(user.id)),
    addUsage(user, charge.meter, -charge.amount, nowMs),
  );
}
