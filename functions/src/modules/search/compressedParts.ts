import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { gunzipSync, gzipSync } from 'node:zlib';

// A JSON value of any size, compressed and stored in the documents `<path>:0`, `<path>:1`, …

/** One part holds about 40 hours of English speech. */
const PART_SIZE_BYTES = 900_000;

interface Part {
  data: Buffer;
  partCount: number;
}

export interface StoredValue<Value> {
  value: Value;
  partCount: number;
}

function getPartReferences(
  firestore: Firestore,
  path: string,
  partCount: number,
): DocumentReference[] {
  return Array.from({ length: partCount }, (_, index) => firestore.doc(`${path}:${index}`));
}

function getParts(snapshots: DocumentSnapshot[]): Part[] {
  return snapshots.filter(({ exists }) => exists).map((snapshot) => snapshot.data() as Part);
}

/** Null for a path without a value. One read per path when the values fit in one part. */
export async function readValues<Value>(
  firestore: Firestore,
  reader: { getAll(...references: DocumentReference[]): Promise<DocumentSnapshot[]> },
  paths: string[],
): Promise<(StoredValue<Value> | null)[]> {
  const firstSnapshots = await reader.getAll(
    ...paths.flatMap((path) => getPartReferences(firestore, path, 1)),
  );
  return Promise.all(
    paths.map(async (path, index) => {
      let parts = getParts(firstSnapshots.slice(index, index + 1));
      // The first part is read again so that all parts come from one snapshot.
      if (parts[0] && parts[0].partCount > 1) {
        parts = getParts(
          await reader.getAll(...getPartReferences(firestore, path, parts[0].partCount)),
        );
      }
      if (parts.length !== parts[0]?.partCount) return null;
      const json = gunzipSync(Buffer.concat(parts.map(({ data }) => data))).toString();
      return { value: JSON.parse(json) as Value, partCount: parts.length };
    }),
  );
}

/** Replaces the `previousPartCount` parts at `path`; a null `value` deletes them. Returns the new count. */
export function writeValue(
  firestore: Firestore,
  writer: {
    set(reference: DocumentReference, part: Part): unknown;
    delete(reference: DocumentReference): unknown;
  },
  path: string,
  value: object | null,
  previousPartCount: number,
): number {
  const bytes = value ? gzipSync(JSON.stringify(value)) : Buffer.alloc(0);
  const partCount = Math.ceil(bytes.length / PART_SIZE_BYTES);
  getPartReferences(firestore, path, Math.max(partCount, previousPartCount)).forEach(
    (reference, index) => {
      const data = bytes.subarray(index * PART_SIZE_BYTES, (index + 1) * PART_SIZE_BYTES);
      if (index < partCount) writer.set(reference, { data, partCount });
      else writer.delete(reference);
    },
  );
  return partCount;
}
