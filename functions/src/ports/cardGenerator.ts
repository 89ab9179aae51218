import type { TranscriptInput } from './noteGenerator';

export interface CardDraft {
  /** A question, or a sentence with `CLOZE_BLANK` in place of the answer. */
  question: string;
  answer: string;
  /** Shown after the answer. Can be empty. */
  explanation: string;
  segmentIds: string[];
}

export interface CardGenerator {
  draftCards(transcript: TranscriptInput): Promise<CardDraft[]>;
}
