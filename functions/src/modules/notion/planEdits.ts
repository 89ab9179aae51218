import type { BlockObjectResponse, RichTextItemResponse } from '@notionhq/client';
import { diffArrays } from 'diff';
import { HIGHLIGHT_COLOR, type DesiredBlock } from './notionBlocks';

/** A block on the page that Cuebook created. */
export interface OwnBlock {
  id: string;
  hasChildren: boolean;
  /** True when a person edited it last. Such a block is never changed or deleted. */
  isEdited: boolean;
  signature: Signature;
}

interface Signature {
  /** Equal for two versions of the same block, such as before and after a speaker's renaming. */
  identity: string;
  /** Equal when nothing that a reader sees differs. */
  content: string;
}

export type Edit =
  | { type: 'insert'; blocks: DesiredBlock[] }
  | { type: 'remove'; existing: OwnBlock }
  | { type: 'keep' | 'update'; existing: OwnBlock; desired: DesiredBlock };

interface TextPiece {
  text: string;
  isLink: boolean;
  isHighlighted: boolean;
}

/** Ignores how the text is divided into items, because Notion may merge or split them. */
function createSignature(type: string, pieces: TextPiece[], isChecked = false): Signature {
  const joinText = (items: TextPiece[]): string => items.map(({ text }) => text).join('');
  const text = joinText(pieces).trim();
  const timestamp = pieces.find(({ isLink }) => isLink)?.text ?? '';
  const isIdentifiedByText = type === 'image' || (type.startsWith('heading') && timestamp === '');
  const highlightedText = joinText(pieces.filter(({ isHighlighted }) => isHighlighted));
  return {
    identity: `${type}:${isIdentifiedByText ? text : timestamp}`,
    content: JSON.stringify([text, highlightedText, isChecked]),
  };
}

function getDesiredSignature(block: DesiredBlock): Signature {
  const pieces = block.richText.map(({ text, annotations }) => ({
    text: text.content,
    isLink: text.link !== undefined,
    isHighlighted: annotations?.color === HIGHLIGHT_COLOR,
  }));
  return createSignature(block.type, pieces, block.isChecked);
}

function getRichText(block: BlockObjectResponse): RichTextItemResponse[] {
  switch (block.type) {
    case 'heading_1':
      return block.heading_1.rich_text;
    case 'heading_2':
      return block.heading_2.rich_text;
    case 'paragraph':
      return block.paragraph.rich_text;
    case 'quote':
      return block.quote.rich_text;
    case 'bulleted_list_item':
      return block.bulleted_list_item.rich_text;
    case 'to_do':
      return block.to_do.rich_text;
    case 'image':
      return block.image.caption;
    default:
      return [];
  }
}

/** Notion records each block's author, so the page itself tells which blocks are the user's. */
export function listOwnBlocks(
  blocks: readonly BlockObjectResponse[],
  botIds: readonly string[],
): OwnBlock[] {
  return blocks
    .filter((block) => botIds.includes(block.created_by.id) && block.type !== 'child_page')
    .map((block) => {
      const pieces = getRichText(block).map((item) => ({
        text: item.plain_text,
        isLink: item.href !== null,
        isHighlighted: item.annotations.color === HIGHLIGHT_COLOR,
      }));
      return {
        id: block.id,
        hasChildren: block.has_children,
        isEdited: !botIds.includes(block.last_edited_by.id),
        signature: createSignature(
          block.type,
          pieces,
          block.type === 'to_do' && block.to_do.checked,
        ),
      };
    });
}

/** The edits, in page order, that turn `existingBlocks` into `desiredBlocks`. */
export function planEdits(
  existingBlocks: readonly OwnBlock[],
  desiredBlocks: readonly DesiredBlock[],
): Edit[] {
  const remainingExisting = [...existingBlocks];
  const remainingDesired = [...desiredBlocks];
  const changes = diffArrays(
    existingBlocks.map(({ signature }) => signature.identity),
    desiredBlocks.map((block) => getDesiredSignature(block).identity),
  );
  return changes.flatMap(({ added, removed, count }): Edit[] => {
    if (added) return [{ type: 'insert', blocks: remainingDesired.splice(0, count) }];
    return remainingExisting.splice(0, count).map((existing) => {
      const desired = removed ? undefined : remainingDesired.shift();
      if (!desired) return { type: 'remove', existing };
      const isOutdated = existing.signature.content !== getDesiredSignature(desired).content;
      return { type: isOutdated && !existing.isEdited ? 'update' : 'keep', existing, desired };
    });
  });
}
