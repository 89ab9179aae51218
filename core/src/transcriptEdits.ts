import { z } from 'zod';
import type { SourceContent } from './content';
import { idSchema } from './ids';
import { MAX_NAME_LENGTH, MAX_SEGMENT_TEXT_LENGTH } from './limits';
import type { Notes } from './notes';
import type { SegmentPage, StoredSegment } from './transcript';

const MAX_CORRECTION_COUNT = 10_000;

const correctionSchema = z.object({
  segmentId: idSchema,
  text: z.string().trim().min(1).max(MAX_SEGMENT_TEXT_LENGTH),
});
export type Correction = z.infer<typeof correctionSchema>;

/** Every edit is idempotent, because the phone may send one twice and also applies it locally. */
export const transcriptEditSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('renameSpeaker'),
    speakerId: idSchema,
    displayName: z.string().trim().min(1).max(MAX_NAME_LENGTH).nullable(),
  }),
  z.object({ type: z.literal('mergeSpeakers'), speakerId: idSchema, targetSpeakerId: idSchema }),
  z.object({ type: z.literal('reassignSegment'), segmentId: idSchema, speakerId: idSchema }),
  z.object({
    type: z.literal('correctText'),
    corrections: z.array(correctionSchema).min(1).max(MAX_CORRECTION_COUNT),
  }),
]);
export type TranscriptEdit = z.infer<typeof transcriptEditSchema>;

/** Keeps the reference of each page in which no segment changed. */
function mapSegments(
  pages: SegmentPage[],
  editSegment: (segment: StoredSegment) => StoredSegment,
): SegmentPage[] {
  return pages.map((page) => {
    const segments = page.segments.map(editSegment);
    return segments.every((segment, index) => segment === page.segments[index])
      ? page
      : { ...page, segments };
  });
}

function hasSpeaker(content: SourceContent, speakerId: string): boolean {
  return content.speakers.some(({ id }) => id === speakerId);
}

function replaceActionItemOwner(notes: Notes, speakerId: string, targetSpeakerId: string): Notes {
  const actionItems = notes.summary.actionItems.map((item) =>
    item.ownerSpeakerId === speakerId ? { ...item, ownerSpeakerId: targetSpeakerId } : item,
  );
  return { ...notes, summary: { ...notes.summary, actionItems } };
}

function mergeSpeakers(
  content: SourceContent,
  speakerId: string,
  targetSpeakerId: string,
): SourceContent {
  if (speakerId === targetSpeakerId || !hasSpeaker(content, targetSpeakerId)) return content;
  return {
    ...content,
    speakers: content.speakers.filter(({ id }) => id !== speakerId),
    segmentPages: mapSegments(content.segmentPages, (segment) =>
      segment.speakerId === speakerId ? { ...segment, speakerId: targetSpeakerId } : segment,
    ),
    notes: content.notes && replaceActionItemOwner(content.notes, speakerId, targetSpeakerId),
  };
}

/** Also drops the translations of changed segments, which no longer match. */
function correctText(content: SourceContent, corrections: Correction[]): SourceContent {
  const textById = new Map(corrections.map(({ segmentId, text }) => [segmentId, text]));
  const changedIds = new Set<string>();
  const segmentPages = mapSegments(content.segmentPages, (segment) => {
    const text = textById.get(segment.id) ?? segment.text;
    if (text === segment.text) return segment;
    changedIds.add(segment.id);
    return { ...segment, text };
  });
  const translationPages = content.translationPages.map((page) => {
    const entries = Object.entries(page.textBySegmentId);
    const keptEntries = entries.filter(([segmentId]) => !changedIds.has(segmentId));
    return keptEntries.length === entries.length
      ? page
      : { ...page, textBySegmentId: Object.fromEntries(keptEntries) };
  });
  return { ...content, segmentPages, translationPages };
}

/** Unchanged speakers and pages keep their references, which tells the server what to write. */
export function applyTranscriptEdit(content: SourceContent, edit: TranscriptEdit): SourceContent {
  switch (edit.type) {
    case 'renameSpeaker':
      return {
        ...content,
        speakers: content.speakers.map((speaker) =>
          speaker.id === edit.speakerId ? { ...speaker, displayName: edit.displayName } : speaker,
        ),
      };
    case 'mergeSpeakers':
      return mergeSpeakers(content, edit.speakerId, edit.targetSpeakerId);
    case 'reassignSegment':
      if (!hasSpeaker(content, edit.speakerId)) return content;
      return {
        ...content,
        segmentPages: mapSegments(content.segmentPages, (segment) =>
          segment.id === edit.segmentId ? { ...segment, speakerId: edit.speakerId } : segment,
        ),
      };
    case 'correctText':
      return correctText(content, edit.corrections);
  }
}

const WORD_CHARACTER = '[\\p{L}\\p{N}\\p{M}]';
/** Han, kana and Thai, which are written without spaces and so have no word boundaries. */
const UNSPACED_CHARACTER = /[\u0E00-\u0E7F\u3040-\u30FF\u3400-\u9FFF]/;

/** The corrections that replace each whole-word occurrence of `term`, ignoring case. */
export function createTermCorrections(
  segments: readonly StoredSegment[],
  term: string,
  replacement: string,
): Correction[] {
  const escapedTerm = term.trim().replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  if (escapedTerm === '') return [];
  const termPattern = new RegExp(escapedTerm, 'giu');
  const wordCharacterPattern = new RegExp(WORD_CHARACTER, 'u');
  const isSpacedLetter = (character = ''): boolean =>
    wordCharacterPattern.test(character) && !UNSPACED_CHARACTER.test(character);
  return segments.flatMap((segment) => {
    const text = segment.text.replace(termPattern, (match, offset: number) => {
      const startsInsideWord = isSpacedLetter(match[0]) && isSpacedLetter(segment.text[offset - 1]);
      const endsInsideWord =
        isSpacedLetter(match.at(-1)) && isSpacedLetter(segment.text[offset + match.length]);
      return startsInsideWord || endsInsideWord ? match : replacement.trim();
    });
    return text === segment.text ? [] : [{ segmentId: segment.id, text }];
  });
}
