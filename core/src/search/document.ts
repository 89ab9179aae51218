import { z } from 'zod';
import type { Bookmark } from '../annotations';
import { assembleSegments, type SourceContent } from '../content';
import type { SpokenLanguage } from '../languages';
import type { Notes } from '../notes';
import type { Source } from '../source';
import { getSpeakerName } from '../transcript';

/** Stored word positions depend on this order. */
export const ENTRY_KINDS = [
  'transcript',
  'translation',
  'slide',
  'summary',
  'bookmark',
  'speaker',
  'title',
] as const;
export const entryKindSchema = z.enum(ENTRY_KINDS);
export type EntryKind = z.infer<typeof entryKindSchema>;

export const SUMMARY_LABELS = {
  overview: 'Overview',
  keyPoint: 'Key point',
  insight: 'Insight',
  actionItem: 'Action item',
  chapter: 'Chapter',
} as const;

/** One searchable piece of text: a segment, a slide, a line of the notes, a bookmark, a name or the title. */
export interface SearchEntry {
  kind: EntryKind;
  text: string;
  startMs: number;
  /** The speaker's name, or one of `SUMMARY_LABELS`. */
  label?: string;
  thumbnailKey?: string;
}

/** All searchable text of one source. Entries of one kind are consecutive. */
export interface SearchDocument {
  sourceId: string;
  title: string;
  /** The spoken language, then that of the translation if there is one. */
  languages: SpokenLanguage[];
  entries: SearchEntry[];
}

/** Consecutive entries of these kinds are continuous speech. */
export function isSpeechKind(kind: EntryKind): boolean {
  return kind === 'transcript' || kind === 'translation';
}

function buildSummaryEntries(
  { summary, sections }: Notes,
  speakerNames: Map<string | null, string>,
): SearchEntry[] {
  const actionItems = summary.actionItems.map(({ text, startMs, ownerSpeakerId, dueText }) => ({
    text: [text, speakerNames.get(ownerSpeakerId), dueText].filter(Boolean).join(' · '),
    startMs,
  }));
  const linesByLabel = {
    [SUMMARY_LABELS.overview]: [{ text: summary.overview, startMs: 0 }],
    [SUMMARY_LABELS.keyPoint]: summary.keyPoints,
    [SUMMARY_LABELS.insight]: summary.insights,
    [SUMMARY_LABELS.actionItem]: actionItems,
    [SUMMARY_LABELS.chapter]: sections.map(({ title, startMs }) => ({ text: title, startMs })),
  };
  return Object.entries(linesByLabel).flatMap(([label, lines]) =>
    lines.map(({ text, startMs }): SearchEntry => ({ kind: 'summary', text, startMs, label })),
  );
}

export function buildSearchDocument(
  source: Pick<Source, 'id' | 'title' | 'sourceLang' | 'targetLang'>,
  content: SourceContent,
  bookmarks: Pick<Bookmark, 'note' | 'startMs'>[],
): SearchDocument {
  const speakerNames = new Map<string | null, string>(
    content.speakers.map((speaker) => [speaker.id, getSpeakerName(speaker)]),
  );
  const segments = assembleSegments(content, source.targetLang);
  const buildSpeechEntries = (kind: EntryKind, field: 'text' | 'translatedText'): SearchEntry[] =>
    segments.map((segment) => ({
      kind,
      text: segment[field] ?? '',
      startMs: segment.startMs,
      label: speakerNames.get(segment.speakerId),
    }));
  const entries: SearchEntry[] = [
    ...buildSpeechEntries('transcript', 'text'),
    ...buildSpeechEntries('translation', 'translatedText'),
    ...content.frames.map(({ text, timeMs, thumbnailKey }): SearchEntry => ({
      kind: 'slide',
      text,
      startMs: timeMs,
      thumbnailKey,
    })),
    ...(content.notes ? buildSummaryEntries(content.notes, speakerNames) : []),
    ...bookmarks.map(({ note, startMs }): SearchEntry => ({
      kind: 'bookmark',
      text: note,
      startMs,
    })),
    ...content.speakers.map(({ id, displayName }): SearchEntry => ({
      kind: 'speaker',
      text: displayName ?? '',
      startMs: segments.find(({ speakerId }) => speakerId === id)?.startMs ?? 0,
    })),
    { kind: 'title', text: source.title, startMs: 0 },
  ];
  return {
    sourceId: source.id,
    title: source.title,
    languages: source.targetLang ? [source.sourceLang, source.targetLang] : [source.sourceLang],
    entries: entries.filter(({ text }) => text.trim() !== ''),
  };
}
