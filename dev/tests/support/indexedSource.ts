import { indexSource } from '@cuebook/functions/modules/search/indexSource';
import { buildSource, saveSource } from './seedSource';

/** Notes for a result of `buildSource`. Lines and chapters are `[text, startMs]`. */
export function buildNotes(
  { source },
  { overview = 'An overview.', keyPoints = [], actionItems = [], chapters = [] },
) {
  const toCitedText = ([text, startMs]) => ({ text, startMs, segmentIds: [] });
  return {
    summary: {
      sourceId: source.id,
      overview,
      keyPoints: keyPoints.map(toCitedText),
      insights: [],
      actionItems: actionItems.map((item, index) => ({
        ...toCitedText(item),
        id: `action${index}`,
        ownerSpeakerId: null,
        dueText: null,
      })),
      lang: 'en',
      generator: 'extractive',
      generatedAt: 1,
    },
    sections: chapters.map(([title, startMs], index) => ({
      id: `section${index}`,
      title,
      startMs,
      endMs: chapters[index + 1]?.[1] ?? source.durationSec * 1000,
    })),
    mindNodes: [],
  };
}

export async function saveIndexedSource(context, fixture) {
  await saveSource(context.firestore, fixture);
  await indexSource(context, fixture.address);
  return fixture;
}

export function seedIndexedSource(context, userId, texts, sourceFields) {
  return saveIndexedSource(context, buildSource(userId, texts, sourceFields));
}
