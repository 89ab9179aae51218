import { spokenLanguageSchema } from '@cuebook/core/languages';
import { getUserPath, type SourceAddress } from '@cuebook/core/paths';
import type { LocatedDocument } from '@cuebook/core/search/positions';
import { gunzipSync, gzipSync } from 'node:zlib';
import { z } from 'zod';

/** Leaves room below Firestore's 1 MiB for sources that are indexed at the same time. */
const PARTITION_CAPACITY_BYTES = 800_000;
const TEXT_PART_SIZE_BYTES = 900_000;

/** One per user. It is changed only by increments, so indexing never waits for a lock on it. */
export const catalogSchema = z.object({
  /** An upper bound of the size of each partition's largest shard. */
  sizeBytesByPartition: z.record(z.string(), z.number()).default({}),
  sourceCountByLanguage: z.partialRecord(spokenLanguageSchema, z.number()).default({}),
  sourceCount: z.number().default(0),
});
export type Catalog = z.infer<typeof catalogSchema>;

/** What the index holds of one source, for updating and removing it. */
export const indexRecordSchema = z.object({
  partition: z.number(),
  /** The size of the source's largest posting string. */
  sizeBytes: z.number(),
  languages: z.array(spokenLanguageSchema),
  hashByShard: z.record(z.string(), z.string()),
  textPartCount: z.number(),
});
export type IndexRecord = z.infer<typeof indexRecordSchema>;

export interface Shard {
  /** The posting string of each source, by source ID. */
  postings: Record<string, string>;
}

export interface TextPart {
  data: Buffer;
  partCount: number;
}

export function getCatalogPath(userId: string): string {
  return `${getUserPath(userId)}/searchCatalog/catalog`;
}

export function getShardPath(userId: string, partition: number, shardIndex: number): string {
  return `${getUserPath(userId)}/searchShards/${partition}-${shardIndex}`;
}

export function getIndexRecordPath({ userId, sourceId }: SourceAddress): string {
  return `${getUserPath(userId)}/searchRecords/${sourceId}`;
}

export function getTextPartPath({ userId, sourceId }: SourceAddress, partIndex: number): string {
  return `${getUserPath(userId)}/searchTexts/${sourceId}:${partIndex}`;
}

/** The bytes that a source can add to one shard: its ID and its largest posting string. */
export function measurePostings(sourceId: string, postings: Map<number, string>): number {
  const sizes = Array.from(postings.values(), (posting) => Buffer.byteLength(posting));
  const terminatorCount = 2;
  return sourceId.length + Math.max(0, ...sizes) + terminatorCount;
}

/** The source's current partition while it has room, otherwise the first partition that has. */
export function selectPartition(
  catalog: Pick<Catalog, 'sizeBytesByPartition'>,
  sizeBytes: number,
  previous: Pick<IndexRecord, 'partition' | 'sizeBytes'> | null,
): number {
  const hasRoom = (partition: number, addedBytes: number): boolean =>
    (catalog.sizeBytesByPartition[partition] ?? 0) + addedBytes <= PARTITION_CAPACITY_BYTES;
  if (previous && hasRoom(previous.partition, sizeBytes - previous.sizeBytes)) {
    return previous.partition;
  }
  let partition = 0;
  while (catalog.sizeBytesByPartition[partition] && !hasRoom(partition, sizeBytes)) partition += 1;
  return partition;
}

/** One part holds about 40 hours of English speech. */
export function encodeTextParts(document: LocatedDocument): TextPart[] {
  const data = gzipSync(JSON.stringify(document));
  const partCount = Math.ceil(data.length / TEXT_PART_SIZE_BYTES);
  return Array.from({ length: partCount }, (_, index) => ({
    data: data.subarray(index * TEXT_PART_SIZE_BYTES, (index + 1) * TEXT_PART_SIZE_BYTES),
    partCount,
  }));
}

export function decodeTextParts(parts: TextPart[]): LocatedDocument {
  const json = gunzipSync(Buffer.concat(parts.map((part) => part.data))).toString();
  return JSON.parse(json) as LocatedDocument;
}
