import type { LanguageCode } from '@cuebook/core/languages';
import type { Summary } from '@cuebook/core/notes';
import type { Speaker, StoredSegment } from '@cuebook/core/transcript';
import type { VisualFrame } from '@cuebook/core/visuals';

/** One section of a source with what was said and shown in it. `segments` is never empty. */
export interface SectionInput {
  /** The site's chapter title, or null when the generator must write one. */
  title: string | null;
  segments: StoredSegment[];
  frames: VisualFrame[];
}

export interface TranscriptInput {
  title: string;
  language: LanguageCode;
  speakers: Speaker[];
  sections: SectionInput[];
}

/** Generators cite segment IDs, never times. */
export interface Statement {
  text: string;
  segmentIds: string[];
}

export interface ActionItemDraft extends Statement {
  ownerSpeakerId: string | null;
  dueText: string | null;
}

export interface SectionDraft {
  title: string;
  /** The section's nodes in the mind map, a few words each. */
  topics: Statement[];
}

export interface NoteDraft {
  overview: string;
  keyPoints: Statement[];
  insights: Statement[];
  actionItems: ActionItemDraft[];
  /** One per input section, in the same order. */
  sections: SectionDraft[];
}

export interface NoteGenerator {
  kind: Summary['generator'];
  draftNotes(transcript: TranscriptInput): Promise<NoteDraft>;
}
