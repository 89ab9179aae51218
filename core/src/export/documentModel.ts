import type { SpokenLanguage } from '../languages';

export interface TextStyle {
  url?: string;
  isTimestamp?: boolean;
  isBold?: boolean;
  isHighlighted?: boolean;
  isMuted?: boolean;
  /** An index into `SPEAKER_COLORS`. */
  speakerColorIndex?: number;
}

/** Text of one style. It contains `\n` for a line break. */
export interface TextRun extends TextStyle {
  text: string;
}

export interface TextBlock {
  type: 'paragraph' | 'metadata' | 'quote' | 'footer';
  runs: TextRun[];
}

export interface Heading {
  type: 'heading';
  /** 1 for a part of the document, 2 for a chapter or a list of the summary. */
  level: 1 | 2;
  runs: TextRun[];
}

export interface ListItem {
  type: 'listItem';
  /** Null for a bullet. */
  isChecked: boolean | null;
  runs: TextRun[];
  children: ListItem[];
}

export interface Figure {
  type: 'figure';
  image: { source: string; description: string; width: number; height: number } | null;
  caption: TextRun[];
}

export interface Passage {
  language: SpokenLanguage;
  runs: TextRun[];
}

/** One paragraph of the transcript. */
export interface Turn {
  type: 'turn';
  timestamp: TextRun[];
  /** Empty when the previous speaker continues. */
  speaker: TextRun[];
  passage: Passage;
  translation: Passage | null;
  isSideBySide: boolean;
}

/** A `scene` has a slide and then the turns spoken over it; a `gallery` has a figure a column. */
export interface Row {
  type: 'row';
  layout: 'scene' | 'gallery';
  columns: Block[][];
}

export type LinearBlock = TextBlock | Heading | ListItem | Figure;
export type Block = LinearBlock | Turn | Row;

export interface ExportDocument {
  title: string;
  language: SpokenLanguage;
  /** Metadata values by name, in document order. */
  properties: Map<string, string[]>;
  blocks: Block[];
}
