import type { EntryKind } from '@cuebook/core/search/document';
import type { IconName } from '../../components/Icon';
import type { SourceTab } from '../navigation/navigation';

interface KindDisplay {
  icon: IconName;
  /** Above one hit. */
  name: string;
  /** The tab that shows such a hit. */
  tab: SourceTab;
}

export const KIND_DISPLAYS: Record<EntryKind, KindDisplay> = {
  transcript: { icon: 'waveform', name: 'Transcript', tab: 'transcript' },
  translation: { icon: 'translate', name: 'Translation', tab: 'transcript' },
  slide: { icon: 'slide', name: 'Text on a slide', tab: 'visuals' },
  summary: { icon: 'summary', name: 'Summary', tab: 'summary' },
  bookmark: { icon: 'bookmark', name: 'Your bookmark', tab: 'transcript' },
  speaker: { icon: 'person', name: 'Speaker', tab: 'transcript' },
  title: { icon: 'document', name: 'Title', tab: 'summary' },
};

export const KIND_FILTERS: { kind: EntryKind; label: string }[] = [
  { kind: 'transcript', label: 'Transcripts' },
  { kind: 'slide', label: 'Slides' },
  { kind: 'summary', label: 'Summaries' },
  { kind: 'translation', label: 'Translations' },
  { kind: 'bookmark', label: 'Bookmarks' },
  { kind: 'title', label: 'Titles' },
];
