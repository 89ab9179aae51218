import type { LanguageCode } from './languages';
import type { Notes } from './notes';
import type { Podcast } from './podcast';
import { findIndexAtTime } from './time';
import type { Segment, SegmentPage, Speaker } from './transcript';
import type { Translation, TranslationPage } from './translation';
import type { VisualFrame } from './visuals';

/** Everything that the server generates for one source. Parts are empty or null until they exist. */
export interface SourceContent {
  sourceId: string;
  speakers: Speaker[];
  segmentPages: SegmentPage[];
  notes: Notes | null;
  frames: VisualFrame[];
  translations: Translation[];
  translationPages: TranslationPage[];
  podcast: Podcast | null;
}

/** The transcript in order, with `translatedText` in `targetLanguage` where it exists. */
export function assembleSegments(
  content: Pick<SourceContent, 'sourceId' | 'segmentPages' | 'notes' | 'translationPages'>,
  targetLanguage: LanguageCode | null,
): Segment[] {
  const sections = content.notes?.sections ?? [];
  const translatedTexts = new Map(
    content.translationPages
      .filter((page) => page.language === targetLanguage)
      .flatMap((page) => Object.entries(page.textBySegmentId)),
  );
  return content.segmentPages
    .flatMap((page) => page.segments)
    .map((segment, index) => ({
      ...segment,
      sourceId: content.sourceId,
      index,
      translatedText: translatedTexts.get(segment.id) ?? null,
      sectionId: sections[Math.max(0, findIndexAtTime(sections, segment.startMs))]?.id ?? null,
    }));
}
