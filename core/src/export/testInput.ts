import type { Notes } from '../notes';
import type { Source } from '../source';
import { createSegmentId } from '../transcript';
import type { VisualFrame } from '../visuals';
import type { ExportInput } from './exportInput';
import { COMPLETE_EXPORT_OPTIONS } from './options';

const SOURCE: Source = {
  id: 'source1',
  userId: 'user1',
  title: 'Plant biology',
  kind: 'recording',
  url: null,
  video: null,
  mediaKey: null,
  mimeType: 'audio/mp4',
  coverKey: null,
  durationSec: 600,
  sourceLang: 'en',
  targetLang: null,
  speakerCount: 2,
  collectionId: null,
  status: 'ready',
  stepsDone: [],
  transcriptProgress: 1,
  errorCode: null,
  errorMessage: null,
  contentVersion: 1,
  createdAt: Date.UTC(2027, 0, 10, 2),
  updatedAt: 0,
};

const NODE = { sourceId: SOURCE.id, order: 0, startMs: 0, sectionId: 'chapter1' };

function createNotes(): Notes {
  const citation = { startMs: 252_000, segmentIds: [] };
  return {
    summary: {
      sourceId: SOURCE.id,
      overview: 'How plants store light.',
      keyPoints: [{ ...citation, text: 'Light splits water.' }],
      insights: [{ ...citation, text: 'Plants are built from air.' }],
      actionItems: [
        {
          ...citation,
          id: 'a1',
          text: 'Read the paper.',
          ownerSpeakerId: 'speaker1',
          dueText: 'Friday',
        },
      ],
      lang: 'en',
      generator: 'extractive',
      generatedAt: 0,
    },
    sections: [{ id: 'chapter1', title: 'Two stages', startMs: 0, endMs: 600_000 }],
    mindNodes: [
      { ...NODE, id: 'root', parentId: null, title: 'Root' },
      { ...NODE, id: 'branch', parentId: 'root', title: 'Stages' },
      { ...NODE, id: 'leaf', parentId: 'branch', title: 'Calvin cycle' },
    ],
  };
}

export function createTestFrame(timeMs: number): VisualFrame {
  return {
    id: `frame${timeMs}`,
    sourceId: SOURCE.id,
    timeMs,
    imageKey: 'image',
    thumbnailKey: 'thumbnail',
    width: 1280,
    height: 720,
    kind: 'slide',
    caption: `Slide at ${timeMs}`,
    text: '',
    segmentIds: [],
  };
}

/** For tests: a ready recording with notes, in which Ada says each text for ten seconds. */
export function createTestInput(texts: string[], sourceFields: Partial<Source> = {}): ExportInput {
  const segments = texts.map((text, index) => ({
    id: createSegmentId(index * 10_000),
    startMs: index * 10_000,
    endMs: (index + 1) * 10_000,
    speakerId: 'speaker0',
    text,
  }));
  return {
    source: { ...SOURCE, ...sourceFields },
    content: {
      sourceId: SOURCE.id,
      speakers: [
        { id: 'speaker0', sourceId: SOURCE.id, index: 0, label: 'Speaker 1', displayName: 'Ada' },
        { id: 'speaker1', sourceId: SOURCE.id, index: 1, label: 'Speaker 2', displayName: null },
      ],
      segmentPages: [{ id: 'page1', segments }],
      notes: createNotes(),
      frames: [],
      translations: [],
      translationPages: [],
      podcast: null,
    },
    bookmarks: [],
    actionItemEdits: [],
    collectionName: null,
    options: COMPLETE_EXPORT_OPTIONS,
  };
}
