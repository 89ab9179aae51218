import { CuebookError } from '@cuebook/core/errors';
import { createTimeId } from '@cuebook/core/ids';
import type { LanguageCode } from '@cuebook/core/languages';
import type { CitedText, MindNode, Notes, Section } from '@cuebook/core/notes';
import type { Source } from '@cuebook/core/source';
import { SECOND_MS } from '@cuebook/core/time';
import type { Speaker, StoredSegment } from '@cuebook/core/transcript';
import type { VisualFrame } from '@cuebook/core/visuals';
import { divideIntoSections } from '../../analysis/text/sections';
import type { ServerContext } from '../../context';
import type { Chapter } from '../../ports/videoSite';
import { assignTimeIds, createCitationResolver } from './citations';

const ROOT_NODE_ID = 'root';

interface NoteRequest {
  source: Pick<Source, 'id' | 'title' | 'sourceLang' | 'durationSec'>;
  speakers: Speaker[];
  segments: StoredSegment[];
  frames: VisualFrame[];
  chapters: Chapter[];
}

/** A language that was never detected is treated as English. */
export function getNoteLanguage({ sourceLang }: Pick<Source, 'sourceLang'>): LanguageCode {
  return sourceLang === 'auto' ? 'en' : sourceLang;
}

/** The source's title, its sections, and the topics of each section. */
function createMindNodes(
  source: NoteRequest['source'],
  sections: Section[],
  topicsBySection: CitedText[][],
): MindNode[] {
  const sourceId = source.id;
  const branches = sections.flatMap(({ id: sectionId, title, startMs }, order) => [
    { id: sectionId, sourceId, parentId: ROOT_NODE_ID, order, title, startMs, sectionId },
    ...(topicsBySection[order] ?? []).map((topic, topicOrder) => ({
      id: `${sectionId}-${topicOrder}`,
      sourceId,
      parentId: sectionId,
      order: topicOrder,
      title: topic.text,
      startMs: topic.startMs,
      sectionId,
    })),
  ]);
  const sectionId = sections[0]?.id ?? '';
  return [
    {
      id: ROOT_NODE_ID,
      sourceId,
      parentId: null,
      order: 0,
      title: source.title,
      startMs: 0,
      sectionId,
    },
    ...branches,
  ];
}

/** Sections, summary and mind map. Writes nothing. Every time comes from a cited segment. */
export async function generateNotes(
  context: Pick<ServerContext, 'noteGenerator' | 'getNowMs'>,
  { source, speakers, segments, frames, chapters }: NoteRequest,
): Promise<Notes> {
  const lastSegment = segments.at(-1);
  if (!lastSegment) throw new CuebookError('no_speech', `Source ${source.id} has no segments`);
  const language = getNoteLanguage(source);
  const sectionInputs = divideIntoSections(segments, frames, chapters, language);
  const draft = await context.noteGenerator.draftNotes({
    title: source.title,
    language,
    speakers,
    sections: sectionInputs,
  });

  // Sections cover the whole duration without gaps.
  const durationMs = Math.max(source.durationSec * SECOND_MS, lastSegment.endMs);
  const sections = sectionInputs.map((input, index) => {
    const startMs = index === 0 ? 0 : input.startMs;
    return {
      id: createTimeId('c', startMs),
      title: input.title ?? draft.sections[index]?.title ?? source.title,
      startMs,
      endMs: sectionInputs[index + 1]?.startMs ?? durationMs,
    };
  });
  const topicsBySection = sectionInputs.map((input, index) =>
    createCitationResolver(input.segments)(draft.sections[index]?.topics ?? []),
  );
  const resolveCitations = createCitationResolver(segments);
  return {
    summary: {
      sourceId: source.id,
      overview: draft.overview,
      keyPoints: resolveCitations(draft.keyPoints),
      insights: resolveCitations(draft.insights),
      actionItems: assignTimeIds(`${source.id}-a`, resolveCitations(draft.actionItems)),
      lang: language,
      generator: context.noteGenerator.kind,
      generatedAt: context.getNowMs(),
    },
    sections,
    mindNodes: createMindNodes(source, sections, topicsBySection),
  };
}
