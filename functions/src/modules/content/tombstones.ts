import type { SourceAddress } from '@cuebook/core/paths';
import { DAY_MS, HOUR_MS } from '@cuebook/core/time';

// A tombstone marks a deletion whose purge may be unfinished. It holds only IDs and expires.
export const ACCOUNT_TOMBSTONES = 'accountTombstones';
export const SOURCE_TOMBSTONES = 'sourceTombstones';

/** While a tombstone exists, a phone that was offline cannot create its subject again. */
export const TOMBSTONE_LIFETIME_MS = 30 * DAY_MS;
/** A task that started before the deletion can store objects until its timeout, at most 30 minutes. */
export const FINAL_PURGE_DELAY_MS = HOUR_MS;

export function getAccountTombstonePath(userId: string): string {
  return `${ACCOUNT_TOMBSTONES}/${userId}`;
}

export function getSourceTombstonePath({ userId, sourceId }: SourceAddress): string {
  return `${SOURCE_TOMBSTONES}/${userId}:${sourceId}`;
}
