import { getTextDirection } from '../languages';
import type { Block, LinearBlock, TextRun, Turn } from './documentModel';

const SPACE: TextRun = { text: ' ' };

function listTurnParagraphs({ timestamp, speaker, passage }: Turn): TextRun[][] {
  if (speaker.length === 0) return [[...timestamp, SPACE, ...passage.runs]];
  const label = [...timestamp, SPACE, ...speaker];
  // Editors take a paragraph's direction from its first letter, which the name would supply.
  if (getTextDirection(passage.language) === 'rtl') return [label, passage.runs];
  return [[...label, { text: ': ' }, ...passage.runs]];
}

/** One column, for Markdown and Notion: a slide precedes its text and a translation is a quote. */
export function flattenBlocks(blocks: readonly Block[]): LinearBlock[] {
  return blocks.flatMap((block): LinearBlock[] => {
    if (block.type === 'row') return flattenBlocks(block.columns.flat());
    if (block.type !== 'turn') return [block];
    const paragraphs = listTurnParagraphs(block).map((runs): LinearBlock => ({
      type: 'paragraph',
      runs,
    }));
    return block.translation
      ? [...paragraphs, { type: 'quote', runs: block.translation.runs }]
      : paragraphs;
  });
}
