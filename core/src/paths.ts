/** Firestore collections under `users/{userId}` that the phone reads. */
export type UserCollection =
  | 'sources'
  | 'collections'
  | 'bookmarks'
  | 'actionItemEdits'
  | 'decks'
  | 'cardEdits'
  | 'reviews'
  | 'chatThreads'
  | 'entitlements';

/** Firestore collections under `users/{userId}/sources/{sourceId}` that the phone reads. */
export type SourceCollection =
  'speakers' | 'segmentPages' | 'translations' | 'translationPages' | 'results';

/** Document IDs in a source's `results` collection. */
export type ResultId = 'notes' | 'visuals' | 'podcast';

export interface SourceAddress {
  userId: string;
  sourceId: string;
}

export function getUserPath(userId: string): string {
  return `users/${userId}`;
}

export function getUserCollectionPath(userId: string, collection: UserCollection): string {
  return `${getUserPath(userId)}/${collection}`;
}

/** Also the prefix of every object key of the source. */
export function getSourcePath({ userId, sourceId }: SourceAddress): string {
  return `${getUserCollectionPath(userId, 'sources')}/${sourceId}`;
}

export function getSourceCollectionPath(
  address: SourceAddress,
  collection: SourceCollection,
): string {
  return `${getSourcePath(address)}/${collection}`;
}

export function getResultPath(address: SourceAddress, resultId: ResultId): string {
  return `${getSourceCollectionPath(address, 'results')}/${resultId}`;
}
