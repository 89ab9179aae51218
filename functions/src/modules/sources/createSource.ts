import type { SourceOptions } from '@cuebook/core/api/sources';
import { CuebookError } from '@cuebook/core/errors';
import { getSourcePath, getUserCollectionPath, type SourceAddress } from '@cuebook/core/paths';
import { sourceSchema, type Source } from '@cuebook/core/source';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../../context';
import { getSourceTombstonePath } from '../content/tombstones';
import type { Run } from '../pipeline/run';
import { getRunReference } from '../pipeline/runStore';
import { readUser } from '../usage/meters';

type SourceDetails = Pick<Source, 'title' | 'kind' | 'mimeType' | 'durationSec' | 'status'> &
  Partial<Pick<Source, 'url' | 'video' | 'mediaKey' | 'stepsDone'>>;

export function buildSource(
  context: ServerContext,
  address: SourceAddress,
  { sourceLang, targetLang, speakerCount, collectionId }: SourceOptions,
  details: SourceDetails,
): Source {
  const nowMs = context.getNowMs();
  return {
    id: address.sourceId,
    userId: address.userId,
    url: null,
    video: null,
    mediaKey: null,
    coverKey: null,
    sourceLang,
    targetLang,
    speakerCount,
    collectionId,
    stepsDone: [],
    transcriptProgress: 0,
    errorCode: null,
    errorMessage: null,
    contentVersion: 0,
    createdAt: nowMs,
    updatedAt: nowMs,
    ...details,
  };
}

/** The source that an earlier request with this ID created. Throws `not_found` if it was deleted. */
export async function findCreatedSource(
  context: ServerContext,
  address: SourceAddress,
  transaction?: Transaction,
): Promise<Source | null> {
  const { firestore } = context;
  const [source, tombstone] = await (transaction ?? firestore).getAll(
    firestore.doc(getSourcePath(address)),
    firestore.doc(getSourceTombstonePath(address)),
  );
  if (tombstone?.exists)
    throw new CuebookError('not_found', `Source ${address.sourceId} is deleted`);
  return source?.exists ? sourceSchema.parse(source.data()) : null;
}

/** The source of the library with this canonical link. */
export async function findLinkedSource(
  context: ServerContext,
  userId: string,
  url: string,
  transaction?: Transaction,
): Promise<Source | null> {
  const query = context.firestore
    .collection(getUserCollectionPath(userId, 'sources'))
    .where('url', '==', url)
    .limit(1);
  const [document] = (await (transaction ? transaction.get(query) : query.get())).docs;
  return document ? sourceSchema.parse(document.data()) : null;
}

/** A collection can be deleted while a recording waits for a connection. */
async function resolveCollectionId(
  context: ServerContext,
  { userId, collectionId }: Source,
): Promise<string | null> {
  if (collectionId === null) return null;
  const collections = context.firestore.collection(getUserCollectionPath(userId, 'collections'));
  return (await collections.doc(collectionId).get()).exists ? collectionId : null;
}

/** Resolves to the stored source, which is another request's when that one came first. */
export async function saveNewSource(
  context: ServerContext,
  source: Source,
  run: Run,
): Promise<Source> {
  const address = { userId: source.userId, sourceId: source.id };
  const newSource = { ...source, collectionId: await resolveCollectionId(context, source) };
  return context.firestore.runTransaction(async (transaction) => {
    // Throws once the account is deleted.
    await readUser(context, source.userId, transaction);
    const existingSource =
      (await findCreatedSource(context, address, transaction)) ??
      (source.url && (await findLinkedSource(context, source.userId, source.url, transaction)));
    if (existingSource) return existingSource;
    transaction.create(context.firestore.doc(getSourcePath(address)), newSource);
    transaction.create(getRunReference(context, address), run);
    return newSource;
  });
}
