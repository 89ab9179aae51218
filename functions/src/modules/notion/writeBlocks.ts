import {
  collectPaginatedAPI,
  isFullBlock,
  type BlockObjectRequest,
  type BlockObjectResponse,
  type Client,
} from '@notionhq/client';
import { createBlockRequest, createUpdateRequest, splitIntoBatches } from './blockRequests';
import type { DesiredBlock } from './notionBlocks';
import { listOwnBlocks, planEdits, type OwnBlock } from './planEdits';

export interface BlockWriterOptions {
  client: Client;
  /** Every bot user as which Cuebook has written to the page. */
  botIds: readonly string[];
  readImage(imageKey: string): Promise<Uint8Array>;
  /** Runs before each write to Notion, and throws to stop the writer. */
  saveCheckpoint(finishedBlockCount: number): Promise<void>;
}

export async function listChildBlocks(
  client: Client,
  blockId: string,
): Promise<BlockObjectResponse[]> {
  const blocks = await collectPaginatedAPI(client.blocks.children.list, {
    block_id: blockId,
    page_size: 100,
  });
  return blocks.filter(isFullBlock);
}

/**
 * Makes Cuebook's blocks on the page equal `pageBlocks`, and leaves the user's blocks in place.
 * It starts from what the page holds, so a repeated call continues an interrupted one.
 * Requests are sequential, which with the client's `Retry-After` handling respects the rate limit.
 */
export async function writeBlocks(
  pageId: string,
  pageBlocks: readonly DesiredBlock[],
  { client, botIds, readImage, saveCheckpoint }: BlockWriterOptions,
): Promise<void> {
  let finishedBlockCount = 0;

  async function uploadImage(imageKey: string): Promise<string> {
    await saveCheckpoint(finishedBlockCount);
    const filename = 'slide.jpg';
    const data = new Blob([Buffer.from(await readImage(imageKey))], { type: 'image/jpeg' });
    const { id } = await client.fileUploads.create({ filename, content_type: data.type });
    await client.fileUploads.send({ file_upload_id: id, file: { filename, data } });
    return id;
  }

  /** Returns the ID of the last inserted block. */
  async function insertBatch(
    parentId: string,
    previousId: string | null,
    batch: DesiredBlock[],
  ): Promise<string | null> {
    const children: BlockObjectRequest[] = [];
    for (const block of batch) children.push(await createBlockRequest(block, uploadImage));
    await saveCheckpoint(finishedBlockCount);
    const { results } = await client.blocks.children.append({
      block_id: parentId,
      children,
      position: previousId
        ? { type: 'after_block', after_block: { id: previousId } }
        : { type: 'start' },
    });
    finishedBlockCount += batch.length;
    const insertedIds = results.slice(0, batch.length).map(({ id }) => id);
    for (const [index, id] of insertedIds.entries()) {
      await writeChildren({ id, hasChildren: false }, batch[index]?.children ?? []);
    }
    return insertedIds.at(-1) ?? previousId;
  }

  /** Returns false for a block that stays because it has the user's edits or the user's blocks. */
  async function removeBlock(block: OwnBlock): Promise<boolean> {
    const remainingChildCount = await writeChildren(block, []);
    if (block.isEdited || remainingChildCount > 0) return false;
    await saveCheckpoint(finishedBlockCount);
    await client.blocks.delete({ block_id: block.id });
    return true;
  }

  /** Returns the number of earlier children that remain. */
  async function writeChildren(
    parent: Pick<OwnBlock, 'id' | 'hasChildren'>,
    desiredBlocks: readonly DesiredBlock[],
  ): Promise<number> {
    const children = parent.hasChildren ? await listChildBlocks(client, parent.id) : [];
    let remainingCount = children.length;
    let previousId: string | null = null;
    for (const edit of planEdits(listOwnBlocks(children, botIds), desiredBlocks)) {
      if (edit.type === 'insert') {
        for (const batch of splitIntoBatches(edit.blocks)) {
          previousId = await insertBatch(parent.id, previousId, batch);
        }
      } else if (edit.type === 'remove') {
        if (await removeBlock(edit.existing)) remainingCount -= 1;
      } else {
        if (edit.type === 'update') {
          await saveCheckpoint(finishedBlockCount);
          await client.blocks.update(createUpdateRequest(edit.existing.id, edit.desired));
        }
        finishedBlockCount += 1;
        await writeChildren(edit.existing, edit.desired.children);
        previousId = edit.existing.id;
      }
    }
    return remainingCount;
  }

  await writeChildren({ id: pageId, hasChildren: true }, pageBlocks);
}
