import type { ExportDocument, LinearBlock, TextRun } from '@cuebook/core/export/documentModel';
import { flattenBlocks } from '@cuebook/core/export/flattenBlocks';

const MAX_TEXT_LENGTH = 2000;

/** In the order of `SPEAKER_COLORS`. */
const SPEAKER_COLOR_NAMES = ['purple', 'green', 'orange', 'pink', 'brown', 'gray'] as const;
export const HIGHLIGHT_COLOR = 'yellow_background';

type TextColor = (typeof SPEAKER_COLOR_NAMES)[number] | typeof HIGHLIGHT_COLOR | 'blue';

export interface RichText {
  text: { content: string; link?: { url: string } };
  annotations?: { bold?: boolean; color?: TextColor };
}

export type TextBlockType =
  'heading_1' | 'heading_2' | 'paragraph' | 'quote' | 'bulleted_list_item' | 'to_do';

/** A block that the page should have. `richText` is its text, or an image's caption. */
export type DesiredBlock = {
  richText: RichText[];
  isChecked?: boolean;
  children: DesiredBlock[];
} & ({ type: TextBlockType } | { type: 'image'; imageKey: string });

/** Notion counts UTF-16 code units; a surrogate pair stays in one piece. */
function splitText(text: string): string[] {
  const pieces = [''];
  for (const codePoint of text) {
    const lastPiece = pieces.at(-1) ?? '';
    if (lastPiece.length + codePoint.length > MAX_TEXT_LENGTH) pieces.push(codePoint);
    else pieces[pieces.length - 1] = lastPiece + codePoint;
  }
  return pieces;
}

function getColor(run: TextRun): TextColor | undefined {
  if (run.isHighlighted) return HIGHLIGHT_COLOR;
  if (run.isTimestamp) return 'blue';
  if (run.speakerColorIndex !== undefined) return SPEAKER_COLOR_NAMES[run.speakerColorIndex];
  return run.isMuted ? 'gray' : undefined;
}

/** `getWebUrl` maps a link to HTTP or HTTPS, the only protocols that Notion accepts. */
export function createDesiredBlocks(
  document: ExportDocument,
  getWebUrl: (url: string) => string,
): DesiredBlock[] {
  function createRichText(runs: readonly TextRun[]): RichText[] {
    return runs.flatMap((run) =>
      splitText(run.text).map((content) => ({
        text: { content, link: run.url ? { url: getWebUrl(run.url) } : undefined },
        annotations: { bold: run.isBold, color: getColor(run) },
      })),
    );
  }

  function createBlock(type: TextBlockType, runs: readonly TextRun[]): DesiredBlock {
    return { type, richText: createRichText(runs), children: [] };
  }

  function convertBlock(block: LinearBlock): DesiredBlock {
    switch (block.type) {
      case 'heading':
        return createBlock(block.level === 1 ? 'heading_1' : 'heading_2', block.runs);
      case 'listItem':
        return block.isChecked === null
          ? {
              ...createBlock('bulleted_list_item', block.runs),
              children: block.children.map(convertBlock),
            }
          : { ...createBlock('to_do', block.runs), isChecked: block.isChecked };
      case 'figure': {
        const caption = createBlock('paragraph', block.caption);
        return block.image ? { ...caption, type: 'image', imageKey: block.image.source } : caption;
      }
      case 'metadata':
      case 'footer':
        return createBlock(
          'paragraph',
          block.runs.map((run) => ({ ...run, isMuted: true })),
        );
      default:
        return createBlock(block.type, block.runs);
    }
  }

  return flattenBlocks(document.blocks).map(convertBlock);
}

export function countBlocks(blocks: readonly DesiredBlock[]): number {
  return blocks.reduce((count, block) => count + 1 + countBlocks(block.children), 0);
}
