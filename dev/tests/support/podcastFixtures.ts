import { buildSource } from './seedSource';

/** A ready source with notes: `sectionCount` sections of `sectionLength` segments, each with one key point. */
export function buildNotedSource(
  userId,
  { sectionCount = 2, sectionLength = 2, ...sourceFields } = {},
) {
  const texts = Array.from(
    { length: sectionCount * sectionLength },
    (_, index) => `The river rose ${index + 1} meters.`,
  );
  const fixture = buildSource(userId, texts, { title: 'Rivers', ...sourceFields });
  const sections = Array.from({ length: sectionCount }, (_, index) => ({
    id: `c${index}`,
    title: `Flood ${index + 1}`,
    startMs: fixture.segments[index * sectionLength].startMs,
    endMs: fixture.segments[(index + 1) * sectionLength - 1].endMs,
  }));
  const keyPoints = sections.map((section) => {
    const { id, text, startMs } = fixture.segments.find(({ endMs }) => endMs === section.endMs);
    return { text, startMs, segmentIds: [id] };
  });
  fixture.content.notes = {
    sections,
    mindNodes: [],
    summary: {
      sourceId: fixture.source.id,
      overview: texts[0],
      keyPoints,
      insights: [],
      actionItems: [],
      lang: fixture.source.sourceLang,
      generator: 'extractive',
      generatedAt: 0,
    },
  };
  return fixture;
}
