import { defineEndpoint, emptySchema } from '@cuebook/core/api/endpoint';
import { CuebookError, hasErrorCode } from '@cuebook/core/errors';
import { FirebaseError } from 'firebase/app';
import { deleteDoc, doc, setDoc, updateDoc, type Firestore } from 'firebase/firestore';
import { z } from 'zod';
import type { ApiClient } from '../../services/apiClient';

const fieldsSchema = z.record(z.string(), z.json());

/**
 * One edit. `path` is a document path, or an endpoint path for `call`. A write can be sent
 * twice after a crash, so each must be idempotent.
 */
export const writeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('set'), path: z.string(), data: fieldsSchema }),
  z.object({ kind: z.literal('update'), path: z.string(), data: fieldsSchema }),
  z.object({ kind: z.literal('delete'), path: z.string() }),
  z.object({ kind: z.literal('call'), path: z.string(), data: fieldsSchema }),
]);
export type Write = z.infer<typeof writeSchema>;

export async function sendWrite(firestore: Firestore, api: ApiClient, write: Write): Promise<void> {
  switch (write.kind) {
    case 'set':
      return setDoc(doc(firestore, write.path), write.data);
    case 'update':
      return updateDoc(doc(firestore, write.path), write.data);
    case 'delete':
      return deleteDoc(doc(firestore, write.path));
    case 'call':
      await api.call(defineEndpoint(write.path, fieldsSchema, emptySchema), write.data);
  }
}

/** True when the same write can succeed later. The Firestore SDK retries its own transient errors. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof FirebaseError) return false;
  return (
    !(error instanceof CuebookError) ||
    hasErrorCode(error, 'service_unavailable', 'rate_limited', 'unauthenticated')
  );
}

/** `documents` of the collection at `collectionPath` as they will be once `writes` are sent. */
export function applyWrites<Document extends { id: string }>(
  documents: Document[],
  collectionPath: string,
  writes: Write[],
  schema: z.ZodType<Document>,
): Document[] {
  const prefix = `${collectionPath}/`;
  const ownWrites = writes.filter(
    ({ path }) => path.startsWith(prefix) && !path.includes('/', prefix.length),
  );
  if (ownWrites.length === 0) return documents;
  const documentsById = new Map(documents.map((document) => [document.id, document]));
  for (const write of ownWrites) {
    const id = write.path.slice(prefix.length);
    const document = documentsById.get(id);
    if (write.kind === 'set') documentsById.set(id, schema.parse(write.data));
    if (write.kind === 'update' && document) documentsById.set(id, { ...document, ...write.data });
    if (write.kind === 'delete') documentsById.delete(id);
  }
  return [...documentsById.values()];
}
