import { bookmarkSchema, type Bookmark } from '@cuebook/core/annotations';
import { getUserCollectionPath, type SourceAddress } from '@cuebook/core/paths';
import { buildSearchDocument } from '@cuebook/core/search/document';
import { locateWords } from '@cuebook/core/search/positions';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import type { ServerContext } from '../../context';
import { readSourceContent, runSourceTransaction } from '../content/sourceStore';
import { getAccountTombstonePath } from '../content/tombstones';
import {
  encodeTextParts,
  getCatalogPath,
  getIndexRecordPath,
  getShardPath,
  getTextPartPath,
  indexRecordSchema,
  measurePostings,
  selectPartition,
  type IndexRecord,
} from './indexLayout';
import { readCatalog } from './indexReader';
import { encodePostings } from './postings';

interface IndexWriter {
  context: ServerContext;
  transaction: Transaction;
  address: SourceAddress;
}

async function readBookmarks(context: ServerContext, address: SourceAddress): Promise<Bookmark[]> {
  const snapshot = await context.firestore
    .collection(getUserCollectionPath(address.userId, 'bookmarks'))
    .where('sourceId', '==', address.sourceId)
    .get();
  return snapshot.docs.map((document) => bookmarkSchema.parse(document.data()));
}

async function readIndexRecord(writer: IndexWriter): Promise<IndexRecord | null> {
  const reference = writer.context.firestore.doc(getIndexRecordPath(writer.address));
  const snapshot = await writer.transaction.get(reference);
  return snapshot.exists ? indexRecordSchema.parse(snapshot.data()) : null;
}

/** Shards are written without being read, so sources that are indexed together do not conflict. */
function writePosting(
  { context, transaction, address }: IndexWriter,
  partition: number,
  shardIndex: number,
  posting: string | FieldValue,
): void {
  transaction.set(
    context.firestore.doc(getShardPath(address.userId, partition, shardIndex)),
    { postings: { [address.sourceId]: posting } },
    { merge: true },
  );
}

/** Deletes the postings and text parts of `previous` that `next` does not overwrite. */
function deleteStaleData(
  writer: IndexWriter,
  previous: IndexRecord,
  next: IndexRecord | null,
): void {
  for (const shardIndex of Object.keys(previous.hashByShard)) {
    if (next?.partition === previous.partition && shardIndex in next.hashByShard) continue;
    writePosting(writer, previous.partition, Number(shardIndex), FieldValue.delete());
  }
  for (let index = next?.textPartCount ?? 0; index < previous.textPartCount; index += 1) {
    writer.transaction.delete(writer.context.firestore.doc(getTextPartPath(writer.address, index)));
  }
}

function addToCatalog(writer: IndexWriter, record: IndexRecord, sign: 1 | -1): void {
  writer.transaction.set(
    writer.context.firestore.doc(getCatalogPath(writer.address.userId)),
    {
      sizeBytesByPartition: { [record.partition]: FieldValue.increment(sign * record.sizeBytes) },
      sourceCountByLanguage: Object.fromEntries(
        record.languages.map((language) => [language, FieldValue.increment(sign)]),
      ),
      sourceCount: FieldValue.increment(sign),
    },
    { merge: true },
  );
}

function hashPosting(posting: string): string {
  return createHash('sha256').update(posting).digest('base64').slice(0, 12);
}

/**
 * Makes the index match what is stored for the source, writing only the shards that differ.
 * Idempotent. Throws `not_found` when the source or its account is deleted.
 */
export function indexSource(context: ServerContext, address: SourceAddress): Promise<void> {
  return runSourceTransaction(context, address, async (transaction, source) => {
    const writer = { context, transaction, address };
    const previous = await readIndexRecord(writer);
    // The transaction locks the source and the record, which orders this read after earlier runs.
    const [content, bookmarks, catalog] = await Promise.all([
      readSourceContent(context, address),
      readBookmarks(context, address),
      readCatalog(context, address.userId),
    ]);
    const { document, wordPositions } = locateWords(
      buildSearchDocument(source, content, bookmarks),
    );
    const postings = encodePostings(wordPositions, document.languages);
    const textParts = encodeTextParts(document);
    const sizeBytes = measurePostings(source.id, postings);
    const record: IndexRecord = {
      partition: selectPartition(catalog, sizeBytes, previous),
      sizeBytes,
      languages: document.languages,
      hashByShard: Object.fromEntries(
        Array.from(postings, ([shardIndex, posting]) => [shardIndex, hashPosting(posting)]),
      ),
      textPartCount: textParts.length,
    };

    if (previous) {
      deleteStaleData(writer, previous, record);
      addToCatalog(writer, previous, -1);
    }
    const storedHashes = previous?.partition === record.partition ? previous.hashByShard : {};
    for (const [shardIndex, posting] of postings) {
      if (storedHashes[shardIndex] === record.hashByShard[shardIndex]) continue;
      writePosting(writer, record.partition, shardIndex, posting);
    }
    textParts.forEach((part, index) => {
      transaction.set(context.firestore.doc(getTextPartPath(address, index)), part);
    });
    addToCatalog(writer, record, 1);
    transaction.set(context.firestore.doc(getIndexRecordPath(address)), record);
  });
}

/** Idempotent, and independent of whether the source's own documents still exist. */
export function removeSourceFromIndex(
  context: ServerContext,
  address: SourceAddress,
): Promise<void> {
  const { firestore } = context;
  return firestore.runTransaction(async (transaction) => {
    const writer = { context, transaction, address };
    const record = await readIndexRecord(writer);
    // Removing a posting would recreate a shard that the account's purge has deleted.
    const tombstone = await transaction.get(firestore.doc(getAccountTombstonePath(address.userId)));
    if (!record || tombstone.exists) return;
    deleteStaleData(writer, record, null);
    addToCatalog(writer, record, -1);
    transaction.delete(firestore.doc(getIndexRecordPath(address)));
  });
}
