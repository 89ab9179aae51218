import { spokenLanguageSchema, type SpokenLanguage } from '@cuebook/core/languages';
import { getUserPath, type SourceAddress } from '@cuebook/core/paths';
import { z } from 'zod';
import type { Postings } from './postings';

/** Leaves room below Firestore's 1 MiB for sources that are indexed at the same time. */
const PARTITION_CAPACITY_BYTES = 800_000;

/** One per user. It is changed only by increments, so indexing never waits for a lock on it. */
export const catalogSchema = z.object({
  /** An upper bound of the size of each partition's largest shard. */
  sizeBytesByPartition: z.record(z.string(), z.number()).default({}),
  sourceCountByLanguage: z.partialRecord(spokenLanguageSchema, z.number()).default({}),
  sourceCount: z.number().default(0),
});
export type Catalog = z.infer<typeof catalogSchema>;

/** What the index holds of one source, for updating and removing it. */
export interface IndexRecord {
  partition: number;
  /** The size of the source's largest posting. */
  sizeBytes: number;
  languages: SpokenLanguage[];
  /** Removing an element from a shard's array requires its exact value. */
  postings: Postings;
  textPartCount: number;
}

export interface Shard {
  /** One posting per source. Firestore returns an array about twice as fast as a map. */
  postings: string[];
}

export function getCatalogPath(userId: string): string {
  return `${getUserPath(userId)}/searchCatalog/catalog`;
}

export function getShardPath(
  userId: string,
  partition: number,
  shardIndex: number | string,
): string {
  return `${getUserPath(userId)}/searchShards/${partition}-${shardIndex}`;
}

export function getIndexRecordPath({ userId, sourceId }: SourceAddress): string {
  return `${getUserPath(userId)}/searchRecords/${sourceId}`;
}

export function getTextPath({ userId, sourceId }: SourceAddress): string {
  return `${getUserPath(userId)}/searchTexts/${sourceId}`;
}

/** The most bytes that a source adds to one shard. Firestore counts one more per string. */
export function measurePostings(postings: Postings): number {
  return 1 + Math.max(0, ...Object.values(postings).map((posting) => Buffer.byteLength(posting)));
}

/** The source's current partition while it has room, otherwise the first partition that has. */
export function selectPartition(
  catalog: Pick<Catalog, 'sizeBytesByPartition'>,
  sizeBytes: number,
  previous: Pick<IndexRecord, 'partition' | 'sizeBytes'> | null,
): number {
  const hasCapacity = (partition: number, addedBytes: number): boolean =>
    (catalog.sizeBytesByPartition[partition] ?? 0) + addedBytes <= PARTITION_CAPACITY_BYTES;
  if (previous && hasCapacity(previous.partition, sizeBytes - previous.sizeBytes)) {
    return previous.partition;
  }
  let partition = 0;
  while (catalog.sizeBytesByPartition[partition] && !hasCapacity(partition, sizeBytes))
    partition += 1;
  return partition;
}
