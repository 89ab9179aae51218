import {
  ENTRY_KINDS,
  isSpeechKind,
  type EntryKind,
  type SearchDocument,
  type SearchEntry,
} from './document';
import { tokenizeText } from './tokenizer';

/**
 * The ascending positions of each folded word in one source. Every entry kind has its own range
 * of positions, so a position identifies its kind and a new bookmark shifts no transcript word.
 */
export type WordPositions = Map<string, number[]>;

const POSITIONS_PER_KIND = 2 ** 24;
/** Keeps a match from spanning two slides, notes or bookmarks. */
const ENTRY_GAP = 100;
const AVERAGE_WORD_LENGTH = 6;

export function getPositionKind(position: number): EntryKind {
  return ENTRY_KINDS[Math.floor(position / POSITIONS_PER_KIND)] ?? 'title';
}

export interface LocatedDocument extends SearchDocument {
  /** The position of the first word of each entry. */
  entryPositions: number[];
}

/** An entry that `shouldTokenize` rejects adds no words and advances the position by an estimate. */
export function locateWords(
  document: SearchDocument,
  shouldTokenize: (entry: SearchEntry) => boolean = () => true,
): { document: LocatedDocument; wordPositions: WordPositions } {
  const wordPositions: WordPositions = new Map();
  const entryPositions: number[] = [];
  let position = 0;
  for (const entry of document.entries) {
    position = Math.max(position, ENTRY_KINDS.indexOf(entry.kind) * POSITIONS_PER_KIND);
    entryPositions.push(position);
    if (shouldTokenize(entry)) {
      for (const { word } of tokenizeText(entry.text)) {
        const positions = wordPositions.get(word);
        if (positions) positions.push(position);
        else wordPositions.set(word, [position]);
        position += 1;
      }
    } else {
      position += Math.ceil(entry.text.length / AVERAGE_WORD_LENGTH);
    }
    if (!isSpeechKind(entry.kind)) position += ENTRY_GAP;
  }
  return { document: { ...document, entryPositions }, wordPositions };
}
