import { actionItemEditSchema, bookmarkSchema } from '@cuebook/core/annotations';
import type { ExportInput } from '@cuebook/core/export/exportInput';
import type { ExportOptions } from '@cuebook/core/export/options';
import {
  getUserCollectionPath,
  type SourceAddress,
  type UserCollection,
} from '@cuebook/core/paths';
import type { z } from 'zod';
import type { ServerContext } from '../../context';
import { assertSourceReady, readSource, readSourceContent } from '../content/sourceStore';

async function readAnnotations<Annotation>(
  context: ServerContext,
  address: SourceAddress,
  collection: UserCollection,
  schema: z.ZodType<Annotation>,
): Promise<Annotation[]> {
  const snapshot = await context.firestore
    .collection(getUserCollectionPath(address.userId, collection))
    .where('sourceId', '==', address.sourceId)
    .get();
  return snapshot.docs.map((document) => schema.parse(document.data()));
}

/** Throws `not_found` or `not_ready` unless the source is ready. */
export async function readExportInput(
  context: ServerContext,
  address: SourceAddress,
  options: ExportOptions,
): Promise<ExportInput> {
  const source = await readSource(context, address);
  assertSourceReady(source);
  const [content, bookmarks, actionItemEdits] = await Promise.all([
    readSourceContent(context, address),
    readAnnotations(context, address, 'bookmarks', bookmarkSchema),
    readAnnotations(context, address, 'actionItemEdits', actionItemEditSchema),
  ]);
  // Only Markdown, which the phone renders, shows the collection's name.
  return { source, content, bookmarks, actionItemEdits, collectionName: null, options };
}
