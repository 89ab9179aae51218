import type { BlockObjectRequest, UpdateBlockParameters } from '@notionhq/client';
import type { DesiredBlock, RichText, TextBlockType } from './notionBlocks';

const MAX_BATCH_BLOCK_COUNT = 100;
/** Notion refuses a body above 500 KB; the remainder is for the JSON around the text. */
const MAX_BATCH_TEXT_SIZE_BYTES = 400_000;
/** An upload must be attached within an hour, and is repeated when its batch fails. */
const MAX_BATCH_IMAGE_COUNT = 10;

/** The body of both the creation and the update of a text block. */
type TextContent = {
  [Type in TextBlockType]: Record<Type, { rich_text: RichText[]; checked?: boolean }>;
}[TextBlockType];

function createTextContent(
  type: TextBlockType,
  { richText, isChecked }: DesiredBlock,
): TextContent {
  const content = { rich_text: richText };
  switch (type) {
    case 'heading_1':
      return { heading_1: content };
    case 'heading_2':
      return { heading_2: content };
    case 'paragraph':
      return { paragraph: content };
    case 'quote':
      return { quote: content };
    case 'bulleted_list_item':
      return { bulleted_list_item: content };
    case 'to_do':
      return { to_do: { ...content, checked: isChecked } };
  }
}

/** `uploadImage` returns the ID of a Notion file upload. Children are appended separately. */
export async function createBlockRequest(
  block: DesiredBlock,
  uploadImage: (imageKey: string) => Promise<string>,
): Promise<BlockObjectRequest> {
  if (block.type !== 'image') return createTextContent(block.type, block);
  const id = await uploadImage(block.imageKey);
  return { image: { type: 'file_upload', file_upload: { id }, caption: block.richText } };
}

export function createUpdateRequest(blockId: string, block: DesiredBlock): UpdateBlockParameters {
  if (block.type === 'image') return { block_id: blockId, image: { caption: block.richText } };
  return { block_id: blockId, ...createTextContent(block.type, block) };
}

/** Divides blocks into runs that each fit in one append request. */
export function splitIntoBatches(blocks: readonly DesiredBlock[]): DesiredBlock[][] {
  const batches: { blocks: DesiredBlock[]; sizeBytes: number; imageCount: number }[] = [];
  for (const block of blocks) {
    const sizeBytes = Buffer.byteLength(JSON.stringify(block.richText));
    const imageCount = block.type === 'image' ? 1 : 0;
    const batch = batches.at(-1);
    if (
      batch &&
      batch.blocks.length < MAX_BATCH_BLOCK_COUNT &&
      batch.sizeBytes + sizeBytes <= MAX_BATCH_TEXT_SIZE_BYTES &&
      batch.imageCount + imageCount <= MAX_BATCH_IMAGE_COUNT
    ) {
      batch.blocks.push(block);
      batch.sizeBytes += sizeBytes;
      batch.imageCount += imageCount;
    } else {
      batches.push({ blocks: [block], sizeBytes, imageCount });
    }
  }
  return batches.map((batch) => batch.blocks);
}
