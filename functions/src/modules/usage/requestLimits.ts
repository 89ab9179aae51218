import { CuebookError, type ErrorCode } from '@cuebook/core/errors';
import { getUserPath } from '@cuebook/core/paths';
import { formatCount } from '@cuebook/core/plurals';
import { HOUR_MS, MINUTE_MS } from '@cuebook/core/time';
import { FieldValue, Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { ServerContext } from '../../context';

export interface HourlyLimit {
  /** The document that holds the count. */
  reference: DocumentReference;
  maxRequestCount: number;
  /** The first sentence of the user message; the waiting time follows it. */
  refusalMessage: string;
  /** Defaults to `rate_limited`. */
  refusalCode?: ErrorCode;
}

export function getLimitReference(
  context: ServerContext,
  userId: string,
  name: string,
): DocumentReference {
  return context.firestore.doc(`${getUserPath(userId)}/limits/${name}`);
}

const windowSchema = z.object({ requestCount: z.number(), expireAt: z.instanceof(Timestamp) });

/** Counts one request in the hour that began with the first one, or throws `refusalCode`. */
export async function countRequest(
  context: ServerContext,
  { reference, maxRequestCount, refusalMessage, refusalCode = 'rate_limited' }: HourlyLimit,
): Promise<void> {
  await context.firestore.runTransaction(async (transaction) => {
    const nowMs = context.getNowMs();
    const window = windowSchema.optional().parse((await transaction.get(reference)).data());
    if (!window || window.expireAt.toMillis() <= nowMs) {
      const expireAt = Timestamp.fromMillis(nowMs + HOUR_MS);
      transaction.set(reference, { requestCount: 1, expireAt });
      return;
    }
    if (window.requestCount >= maxRequestCount) {
      const waitMinutes = Math.ceil((window.expireAt.toMillis() - nowMs) / MINUTE_MS);
      throw new CuebookError(refusalCode, `More than ${maxRequestCount} requests in one hour`, {
        userMessage: `${refusalMessage} Try again in ${formatCount(waitMinutes, 'minute')}.`,
      });
    }
    transaction.update(reference, { requestCount: FieldValue.increment(1) });
  });
}

/** Reverts `countRequest` for a request that failed through no fault of the caller. */
export async function refundRequest({ reference }: HourlyLimit): Promise<void> {
  await reference.update({ requestCount: FieldValue.increment(-1) });
}
