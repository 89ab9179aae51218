import ipaddr from 'ipaddr.js';
import type { ServerContext } from '../../context';
import type { HourlyLimit } from '../usage/requestLimits';
import { createKeyedHash } from './keyedHash';

/** A client's limit is higher because a campus or a mobile carrier shares one IP address. */
const MAX_REQUEST_COUNTS = { email: 5, client: 100 };
const NETWORK_PREFIX_BYTES = 8;

/** An IPv6 subscriber controls a whole /64 network, so the network identifies the client. */
export function getClientKey(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return ipAddress;
  return ipaddr.process(ipAddress).toByteArray().slice(0, NETWORK_PREFIX_BYTES).join('.');
}

/** The limit on code requests for one email address or one client key. */
export function getCodeLimit(
  context: ServerContext,
  kind: keyof typeof MAX_REQUEST_COUNTS,
  key: string,
): HourlyLimit {
  return {
    reference: context.firestore
      .collection('signInLimits')
      .doc(createKeyedHash(context, kind, key)),
    maxRequestCount: MAX_REQUEST_COUNTS[kind],
    refusalMessage: "You've asked for too many codes.",
  };
}
