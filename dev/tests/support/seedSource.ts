import type { SourceContent } from '@cuebook/core/content';
import { createTimeId } from '@cuebook/core/ids';
import {
  getResultPath,
  getSourceCollectionPath,
  getSourcePath,
  type SourceAddress,
} from '@cuebook/core/paths';
import { PROCESSING_STEPS, type Source } from '@cuebook/core/source';
import { createSegmentId, type StoredSegment } from '@cuebook/core/transcript';
import type { Firestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

export interface SourceFixture {
  address: SourceAddress;
  source: Source;
  content: SourceContent;
  segments: StoredSegment[];
}

const SEGMENT_DURATION_MS = 6000;
const SEGMENTS_PER_PAGE = 50;

/** A ready source with one six-second segment per text, alternating between two speakers. */
export function buildSource(
  userId: string,
  texts: string[],
  sourceFields: Partial<Source> = {},
): SourceFixture {
  const sourceId = sourceFields.id ?? randomUUID();
  const segments = texts.map((text, index) => ({
    id: createSegmentId(index * SEGMENT_DURATION_MS),
    startMs: index * SEGMENT_DURATION_MS,
    endMs: (index + 1) * SEGMENT_DURATION_MS,
    speakerId: `speaker${(index % 2) + 1}`,
    text,
  }));
  const segmentPages = [];
  for (let index = 0; index < segments.length; index += SEGMENTS_PER_PAGE) {
    segmentPages.push({
      id: createTimeId('p', index * SEGMENT_DURATION_MS),
      segments: segments.slice(index, index + SEGMENTS_PER_PAGE),
    });
  }
  const source: Source = {
    id: sourceId,
    userId,
    title: 'Test source',
    kind: 'file',
    url: null,
    video: null,
    mediaKey: `${getSourcePath({ userId, sourceId })}/original`,
    mimeType: 'audio/mp4',
    coverKey: null,
    durationSec: (texts.length * SEGMENT_DURATION_MS) / 1000,
    sourceLang: 'en',
    targetLang: null,
    speakerCount: 2,
    collectionId: null,
    status: 'ready',
    stepsDone: [...PROCESSING_STEPS],
    transcriptProgress: 1,
    errorCode: null,
    errorMessage: null,
    contentVersion: 1,
    createdAt: Date.now(),
    updatedAt: Date.now(),
    ...sourceFields,
  };
  const speakers = [0, 1].map((index) => ({
    id: `speaker${index + 1}`,
    sourceId,
    index,
    label: `Speaker ${index + 1}`,
    displayName: null,
  }));
  const content = {
    sourceId,
    speakers,
    segmentPages,
    notes: null,
    frames: [],
    translations: [],
    translationPages: [],
    podcast: null,
  };
  return { address: { userId, sourceId }, source, content, segments };
}

/** The `[path, data]` of each document of the result of `buildSource`. */
export function listSourceDocuments({
  address,
  source,
  content,
}: SourceFixture): [string, object][] {
  const documents: [string, object][] = [
    [getSourcePath(address), source],
    [getResultPath(address, 'visuals'), { frames: content.frames }],
  ];
  for (const collection of [
    'speakers',
    'segmentPages',
    'translations',
    'translationPages',
  ] as const) {
    for (const document of content[collection])
      documents.push([`${getSourceCollectionPath(address, collection)}/${document.id}`, document]);
  }
  if (content.notes) documents.push([getResultPath(address, 'notes'), content.notes]);
  if (content.podcast) documents.push([getResultPath(address, 'podcast'), content.podcast]);
  return documents;
}

/** Writes the result of `buildSource`, with any changes to its `content`, to Firestore. */
export async function saveSource(firestore: Firestore, fixture: SourceFixture): Promise<void> {
  const batch = firestore.batch();
  for (const [path, data] of listSourceDocuments(fixture)) batch.set(firestore.doc(path), data);
  await batch.commit();
}

export async function seedSource(
  firestore: Firestore,
  userId: string,
  texts: string[],
  sourceFields: Partial<Source> = {},
): Promise<SourceFixture> {
  const fixture = buildSource(userId, texts, sourceFields);
  await saveSource(firestore, fixture);
  return fixture;
}
