import type { SourceAddress } from '@cuebook/core/paths';

// A tombstone marks a deletion whose purge may be unfinished. It holds only IDs and expires.
export const ACCOUNT_TOMBSTONES = 'accountTombstones';
export const SOURCE_TOMBSTONES = 'sourceTombstones';

export function getAccountTombstonePath(userId: string): string {
  return `${ACCOUNT_TOMBSTONES}/${userId}`;
}

export function getSourceTombstonePath({ userId, sourceId }: SourceAddress): string {
  return `${SOURCE_TOMBSTONES}/${userId}:${sourceId}`;
}
