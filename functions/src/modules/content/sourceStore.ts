import type { SourceContent } from '@cuebook/core/content';
import { CuebookError } from '@cuebook/core/errors';
import { notesSchema } from '@cuebook/core/notes';
import {
  getResultPath,
  getSourceCollectionPath,
  getSourcePath,
  type ResultId,
  type SourceAddress,
  type SourceCollection,
} from '@cuebook/core/paths';
import { podcastSchema } from '@cuebook/core/podcast';
import { sourceSchema, type Source } from '@cuebook/core/source';
import { segmentPageSchema, speakerSchema } from '@cuebook/core/transcript';
import { translationPageSchema, translationSchema } from '@cuebook/core/translation';
import { visualsSchema } from '@cuebook/core/visuals';
import { FieldValue, type DocumentSnapshot, type Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';
import type { ServerContext } from '../../context';
import { getAccountTombstonePath } from './tombstones';

function parseSource(snapshot: DocumentSnapshot | undefined, sourceId: string): Source {
  if (!snapshot?.exists) throw new CuebookError('not_found', `Source ${sourceId} does not exist`);
  return sourceSchema.parse(snapshot.data());
}

/** Throws `not_found` when the source does not exist. */
export async function readSource(
  context: Pick<ServerContext, 'firestore'>,
  address: SourceAddress,
): Promise<Source> {
  return parseSource(await context.firestore.doc(getSourcePath(address)).get(), address.sourceId);
}

export function assertSourceReady(source: Source): void {
  if (source.status !== 'ready') {
    throw new CuebookError(
      'not_ready',
      `Source ${source.id} has status ${source.status}, expected ready`,
    );
  }
}

/**
 * Every write that belongs to a source goes through this transaction. It throws `not_found` once
 * the source or its account is deleted, so a running task cannot bring data back.
 */
export function runSourceTransaction<Result>(
  context: ServerContext,
  address: SourceAddress,
  update: (transaction: Transaction, source: Source) => Promise<Result> | Result,
): Promise<Result> {
  const { firestore } = context;
  return firestore.runTransaction(async (transaction) => {
    const [sourceSnapshot, accountTombstone] = await transaction.getAll(
      firestore.doc(getSourcePath(address)),
      firestore.doc(getAccountTombstonePath(address.userId)),
    );
    if (accountTombstone?.exists)
      throw new CuebookError('not_found', `User ${address.userId} is deleted`);
    return update(transaction, parseSource(sourceSnapshot, address.sourceId));
  });
}

/** Call with every write to a part of `SourceContent`; it makes phones fetch the content again. */
export function markContentChanged(
  context: ServerContext,
  transaction: Transaction,
  address: SourceAddress,
  sourceFields: Partial<Source> = {},
): void {
  transaction.update(context.firestore.doc(getSourcePath(address)), {
    ...sourceFields,
    contentVersion: FieldValue.increment(1),
    updatedAt: context.getNowMs(),
  });
}

/** The documents in ID order. */
export async function readSourceCollection<Document>(
  context: Pick<ServerContext, 'firestore'>,
  address: SourceAddress,
  collection: SourceCollection,
  schema: z.ZodType<Document>,
): Promise<Document[]> {
  const snapshot = await context.firestore
    .collection(getSourceCollectionPath(address, collection))
    .get();
  return snapshot.docs.map((document) => schema.parse(document.data()));
}

export async function readResult<Document>(
  context: Pick<ServerContext, 'firestore'>,
  address: SourceAddress,
  resultId: ResultId,
  schema: z.ZodType<Document>,
): Promise<Document | null> {
  const snapshot = await context.firestore.doc(getResultPath(address, resultId)).get();
  return snapshot.exists ? schema.parse(snapshot.data()) : null;
}

export async function readSourceContent(
  context: Pick<ServerContext, 'firestore'>,
  address: SourceAddress,
): Promise<SourceContent> {
  const [speakers, segmentPages, translations, translationPages, notes, visuals, podcast] =
    await Promise.all([
      readSourceCollection(context, address, 'speakers', speakerSchema),
      readSourceCollection(context, address, 'segmentPages', segmentPageSchema),
      readSourceCollection(context, address, 'translations', translationSchema),
      readSourceCollection(context, address, 'translationPages', translationPageSchema),
      readResult(context, address, 'notes', notesSchema),
      readResult(context, address, 'visuals', visualsSchema),
      readResult(context, address, 'podcast', podcastSchema),
    ]);
  return {
    sourceId: address.sourceId,
    speakers: speakers.sort((first, second) => first.index - second.index),
    segmentPages,
    translations,
    translationPages,
    notes,
    frames: visuals?.frames ?? [],
    podcast,
  };
}
