import { bookmarkSchema, type Bookmark } from '@cuebook/core/annotations';
import { getUserCollectionPath, type SourceAddress } from '@cuebook/core/paths';
import { buildSearchDocument } from '@cuebook/core/search/document';
import { locateWords } from '@cuebook/core/search/positions';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../../context';
import { readSourceContent, runSourceTransaction } from '../content/sourceStore';
import { getAccountTombstonePath } from '../content/tombstones';
import { readValues, writeValue, type StoredValue } from './compressedParts';
import {
  getCatalogPath,
  getIndexRecordPath,
  getShardPath,
  getTextPath,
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

async function readIndexRecord({
  context,
  transaction,
  address,
}: IndexWriter): Promise<StoredValue<IndexRecord> | null> {
  const [record] = await readValues<IndexRecord>(context.firestore, transaction, [
    getIndexRecordPath(address),
  ]);
  return record ?? null;
}

/**
 * Applies `change` to each posting of `record` that `other` does not have in the same shard.
 * Shards are written without being read, so sources that are indexed together do not conflict.
 */
function writeDifferingPostings(
  { context, transaction, address }: IndexWriter,
  record: IndexRecord,
  other: IndexRecord | null,
  change: 'arrayUnion' | 'arrayRemove',
): void {
  for (const [shardIndex, posting] of Object.entries(record.postings)) {
    if (other?.partition === record.partition && other.postings[shardIndex] === posting) continue;
    const reference = context.firestore.doc(
      getShardPath(address.userId, record.partition, shardIndex),
    );
    transaction.set(reference, { postings: FieldValue[change](posting) }, { merge: true });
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

/** Null stands for a source that is not in the index. */
function replaceRecord(
  writer: IndexWriter,
  previous: StoredValue<IndexRecord> | null,
  next: IndexRecord | null,
): void {
  if (previous) {
    writeDifferingPostings(writer, previous.value, next, 'arrayRemove');
    addToCatalog(writer, previous.value, -1);
  }
  if (next) {
    writeDifferingPostings(writer, next, previous?.value ?? null, 'arrayUnion');
    addToCatalog(writer, next, 1);
  }
  const { context, transaction, address } = writer;
  writeValue(
    context.firestore,
    transaction,
    getIndexRecordPath(address),
    next,
    previous?.partCount ?? 0,
  );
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
    const postings = encodePostings(document, wordPositions);
    const sizeBytes = measurePostings(postings);
    const previousPartCount = previous?.value.textPartCount ?? 0;
    replaceRecord(writer, previous, {
      partition: selectPartition(catalog, sizeBytes, previous?.value ?? null),
      sizeBytes,
      languages: document.languages,
      postings,
      textPartCount: writeValue(
        context.firestore,
        transaction,
        getTextPath(address),
        document,
        previousPartCount,
      ),
    });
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
    replaceRecord(writer, record, null);
    writeValue(firestore, transaction, getTextPath(address), null, record.value.textPartCount);
  });
}
