import { CuebookError } from '@cuebook/core/errors';
import { formatCount, HOUR_MS, MINUTE_MS } from '@cuebook/core/time';
import { FieldValue, Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { createKeyedHash } from './keyedHash';

const WINDOW_MS = HOUR_MS;

/** A client's limit is higher because a campus or a mobile carrier shares one IP address. */
const MAX_REQUEST_COUNTS = { email: 5, client: 100 };
type LimitKind = keyof typeof MAX_REQUEST_COUNTS;

const windowSchema = z.object({ requestCount: z.number(), expireAt: z.instanceof(Timestamp) });

/** An IPv6 subscriber controls a whole /64 network, so the network identifies the client. */
export function getClientKey(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return ipAddress;
  const NETWORK_PREFIX_BYTES = 8;
  return ipaddr.process(ipAddress).toByteArray().slice(0, NETWORK_PREFIX_BYTES).join('.');
}

function getWindowReference(
  context: ServerContext,
  kind: LimitKind,
  key: string,
): DocumentReference {
  return context.firestore.collection('signInLimits').doc(createKeyedHash(context, kind, key));
}

/** Counts one request in the hour that began with the first one, or throws `rate_limited`. */
export async function countCodeRequest(
  context: ServerContext,
  kind: LimitKind,
  key: string,
): Promise<void> {
  const reference = getWindowReference(context, kind, key);
  await context.firestore.runTransaction(async (transaction) => {
    const nowMs = context.getNowMs();
    const window = windowSchema.optional().parse((await transaction.get(reference)).data());
    if (!window || window.expireAt.toMillis() <= nowMs) {
      const expireAt = Timestamp.fromMillis(nowMs + WINDOW_MS);
      transaction.set(reference, { requestCount: 1, expireAt });
      return;
    }
    if (window.requestCount >= MAX_REQUEST_COUNTS[kind]) {
      const waitMinutes = Math.ceil((window.expireAt.toMillis() - nowMs) / MINUTE_MS);
      throw new CuebookError(
        'rate_limited',
        `More than ${MAX_REQUEST_COUNTS[kind]} code requests per ${kind} in one hour`,
        {
          userMessage: `Too many codes asked for. Try again in ${formatCount(waitMinutes, 'minute')}.`,
        },
      );
    }
    transaction.update(reference, { requestCount: FieldValue.increment(1) });
  });
}

/** Keeps a mail outage from using up the requests of `email`. */
export async function refundCodeRequest(context: ServerContext, email: string): Promise<void> {
  await getWindowReference(context, 'email', email).update({
    requestCount: FieldValue.increment(-1),
  });
}
