import { getUserCollectionPath, type UserCollection } from '@cuebook/core/paths';
import { useAccount } from '../../providers/AccountProvider';
import { useEnqueueWrite } from './useWrites';

type FlatDocument = { id: string } & Record<string, string | number | boolean | null>;

interface DocumentWrites<Document> {
  saveDocument(document: Document, description: string): void;
  deleteDocument(id: string, description: string): void;
}

/** Queues whole-document writes to one of the user's collections. Sending one twice is harmless. */
export function useDocumentWrites<Document extends FlatDocument>(
  name: UserCollection,
): DocumentWrites<Document> {
  const path = getUserCollectionPath(useAccount().userId, name);
  const enqueueWrite = useEnqueueWrite();
  return {
    saveDocument: (document, description) =>
      enqueueWrite({ kind: 'set', path: `${path}/${document.id}`, data: document }, description),
    deleteDocument: (id, description) =>
      enqueueWrite({ kind: 'delete', path: `${path}/${id}` }, description),
  };
}
