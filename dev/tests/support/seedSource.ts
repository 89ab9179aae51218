import { createTimeId } from '@cuebook/core/ids';
import { getResultPath, getSourceCollectionPath, getSourcePath } from '@cuebook/core/paths';
import { PROCESSING_STEPS } from '@cuebook/core/source';
import { createSegmentId } from '@cuebook/core/transcript';
import { randomUUID } from 'node:crypto';

const SEGMENT_DURATION_MS = 6000;
const SEGMENTS_PER_PAGE = 50;

/** A ready source with one six-second segment per text, alternating between two speakers. */
export function buildSource(userId, texts, sourceFields = {}) {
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
      id: createTimeId('p', segments[index].startMs),
      segments: segments.slice(index, index + SEGMENTS_PER_PAGE),
    });
  }
  const source = {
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

/** Writes the result of `buildSource`, with any changes to its `content`, to Firestore. */
export async function saveSource(firestore, { address, source, content }) {
  const batch = firestore.batch().set(firestore.doc(getSourcePath(address)), source);
  for (const collection of ['speakers', 'segmentPages', 'translations', 'translationPages']) {
    for (const document of content[collection]) {
      batch.set(
        firestore.collection(getSourceCollectionPath(address, collection)).doc(document.id),
        document,
      );
    }
  }
  const results = {
    notes: content.notes,
    visuals: { frames: content.frames },
    podcast: content.podcast,
  };
  for (const [resultId, result] of Object.entries(results)) {
    if (result) batch.set(firestore.doc(getResultPath(address, resultId)), result);
  }
  await batch.commit();
}

export async function seedSource(firestore, userId, texts, sourceFields = {}) {
  const fixture = buildSource(userId, texts, sourceFields);
  await saveSource(firestore, fixture);
  return fixture;
}
