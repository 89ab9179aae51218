import { getUserCollectionPath, getUserPath, type UserCollection } from '@cuebook/core/paths';
import { userSchema, type User } from '@cuebook/core/user';
import { collection, doc, onSnapshot, type DocumentSnapshot, type Query } from 'firebase/firestore';
import { useMemo } from 'react';
import type { z } from 'zod';
import { useAccount } from '../../providers/AccountProvider';
import { useLiveData, type LiveData } from './useLiveData';
import { usePendingWrites } from './useWrites';
import { applyWrites } from './writes';

/**
 * Null when the document does not exist. While an update of a deleted document awaits its
 * rejection, the SDK reports a document with only the updated fields; that counts as missing.
 */
export function parseDocument<Document>(
  snapshot: DocumentSnapshot,
  schema: z.ZodType<Document>,
): Document | null {
  if (!snapshot.exists()) return null;
  return snapshot.metadata.hasPendingWrites
    ? (schema.safeParse(snapshot.data()).data ?? null)
    : schema.parse(snapshot.data());
}

/** Reports each server-confirmed result of `query`, and none of the SDK's offline results. */
export function watchQuery<Document>(
  query: Query,
  schema: z.ZodType<Document>,
  onDocuments: (documents: Document[]) => void,
  onError: (error: Error) => void,
): () => void {
  return onSnapshot(
    query,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (!snapshot.metadata.fromCache)
        onDocuments(snapshot.docs.flatMap((document) => parseDocument(document, schema) ?? []));
    },
    onError,
  );
}

/** Every document of a collection: live, cached for offline use, with unsent edits applied. */
function useCollection<Document extends { id: string }>(
  path: string,
  schema: z.ZodType<Document>,
): LiveData<Document[]> {
  const { firestore } = useAccount();
  const live = useLiveData<Document[]>(`documents/${path}`, (updateData, reportError) =>
    watchQuery(
      collection(firestore, path),
      schema,
      (documents) => updateData(() => documents),
      reportError,
    ),
  );
  const writes = usePendingWrites(path);
  const data = useMemo(
    () => applyWrites(live.data ?? [], path, writes, schema),
    [live.data, path, writes, schema],
  );
  return { ...live, data };
}

export function useUserCollection<Document extends { id: string }>(
  name: UserCollection,
  schema: z.ZodType<Document>,
): LiveData<Document[]> {
  return useCollection(getUserCollectionPath(useAccount().userId, name), schema);
}

/** The signed-in user's document: live, cached for offline use, with unsent edits applied. */
export function useUser(): LiveData<User | null> {
  const { firestore, userId } = useAccount();
  const path = getUserPath(userId);
  const live = useLiveData<User>('user', (updateData, reportError) =>
    onSnapshot(
      doc(firestore, path),
      { includeMetadataChanges: true },
      (snapshot) => {
        const user = snapshot.metadata.fromCache ? null : parseDocument(snapshot, userSchema);
        if (user) updateData(() => user);
      },
      reportError,
    ),
  );
  const writes = usePendingWrites(path);
  const data = useMemo(
    () => live.data && (applyWrites([live.data], 'users', writes, userSchema)[0] ?? null),
    [live.data, writes],
  );
  return { ...live, data };
}
