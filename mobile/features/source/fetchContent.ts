import type { SourceContent } from '@cuebook/core/content';
import { notesSchema } from '@cuebook/core/notes';
import { getSourceCollectionPath, type ResultId, type SourceCollection } from '@cuebook/core/paths';
import { podcastSchema } from '@cuebook/core/podcast';
import type { Source } from '@cuebook/core/source';
import { segmentPageSchema, speakerSchema } from '@cuebook/core/transcript';
import { translationPageSchema, translationSchema } from '@cuebook/core/translation';
import { visualsSchema } from '@cuebook/core/visuals';
import {
  collection,
  getDocsFromServer,
  onSnapshot,
  query,
  where,
  type Firestore,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import type { z } from 'zod';

type ContentAddress = Pick<Source, 'id' | 'userId' | 'targetLang'>;

function getContentQueries(
  firestore: Firestore,
  source: ContentAddress,
): Record<SourceCollection, Query> {
  const getCollection = (name: SourceCollection): Query =>
    collection(
      firestore,
      getSourceCollectionPath({ userId: source.userId, sourceId: source.id }, name),
    );
  return {
    speakers: getCollection('speakers'),
    segmentPages: getCollection('segmentPages'),
    results: getCollection('results'),
    translations: getCollection('translations'),
    translationPages: query(
      getCollection('translationPages'),
      where('language', '==', source.targetLang),
    ),
  };
}

/** `getDocsFromServer` can throw synchronously, which would leave parallel fetches' rejections unhandled. */
async function fetchSnapshot(documentQuery: Query): Promise<QuerySnapshot> {
  return getDocsFromServer(documentQuery);
}

async function fetchDocuments<Document>(
  documentQuery: Query,
  schema: z.ZodType<Document>,
): Promise<Document[]> {
  return (await fetchSnapshot(documentQuery)).docs.map((document) => schema.parse(document.data()));
}

/** Only the translation pages of `source.targetLang` are read. */
export async function fetchContent(
  firestore: Firestore,
  source: ContentAddress,
): Promise<SourceContent> {
  const queries = getContentQueries(firestore, source);
  const [speakers, segmentPages, translations, translationPages, results] = await Promise.all([
    fetchDocuments(queries.speakers, speakerSchema),
    fetchDocuments(queries.segmentPages, segmentPageSchema),
    fetchDocuments(queries.translations, translationSchema),
    fetchDocuments(queries.translationPages, translationPageSchema),
    fetchSnapshot(queries.results),
  ]);
  function parseResult<Result>(resultId: ResultId, schema: z.ZodType<Result>): Result | null {
    const document = results.docs.find(({ id }) => id === resultId);
    return document ? schema.parse(document.data()) : null;
  }
  return {
    sourceId: source.id,
    speakers: speakers.sort((first, second) => first.index - second.index),
    segmentPages,
    translations,
    translationPages,
    notes: parseResult('notes', notesSchema),
    frames: parseResult('visuals', visualsSchema)?.frames ?? [],
    podcast: parseResult('podcast', podcastSchema),
  };
}

/**
 * While a query has a listener, the SDK answers `fetchContent` from that listener's state. A source
 * that changes many times therefore costs one read per changed document, not a full fetch per change.
 */
export function keepContentSynced(firestore: Firestore, source: ContentAddress): () => void {
  // `fetchContent` runs the same queries and reports their errors.
  const ignoreEvent = (): void => undefined;
  const unsubscribes = Object.values(getContentQueries(firestore, source)).map((contentQuery) =>
    onSnapshot(contentQuery, ignoreEvent, ignoreEvent),
  );
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
