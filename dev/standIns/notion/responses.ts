import type { z } from 'zod';
import type { paginationSchema, RichText } from './requestSchemas';
import { getBlockText, listChildren, type StoredBlock, type Workspace } from './workspace';

function serializeRichText(richText: RichText): object[] {
  return richText.map(({ text, annotations }) => ({
    type: 'text',
    text: { content: text.content, link: text.link ?? null },
    annotations: { bold: false, color: 'default', ...annotations },
    plain_text: text.content,
    href: text.link?.url ?? null,
  }));
}

function serializeCommonFields(block: StoredBlock): object {
  return {
    id: block.id,
    created_by: { object: 'user', id: block.createdBy },
    last_edited_by: { object: 'user', id: block.lastEditedBy },
    last_edited_time: new Date(block.lastEditedAt).toISOString(),
    in_trash: block.isInTrash,
  };
}

function serializeContent(block: StoredBlock): object {
  if (block.type === 'child_page') return { title: getBlockText(block) };
  const richText = serializeRichText(block.richText);
  if (block.type === 'image') return { type: 'file', caption: richText };
  return { rich_text: richText, checked: block.isChecked };
}

export function serializeBlock(workspace: Workspace, block: StoredBlock): object {
  return {
    object: 'block',
    ...serializeCommonFields(block),
    has_children: listChildren(workspace, block.id).length > 0,
    type: block.type,
    [block.type]: serializeContent(block),
  };
}

export function serializePage(page: StoredBlock, serverUrl: string): object {
  return {
    object: 'page',
    ...serializeCommonFields(page),
    url: `${serverUrl}/pages/${page.id}`,
    icon: page.emoji ? { type: 'emoji', emoji: page.emoji } : null,
    properties: { title: { id: 'title', type: 'title', title: serializeRichText(page.richText) } },
  };
}

export function serializeList(
  blocks: StoredBlock[],
  pagination: z.infer<typeof paginationSchema>,
  serialize: (block: StoredBlock) => object,
): object {
  const startIndex = Math.max(
    0,
    blocks.findIndex(({ id }) => id === pagination.start_cursor),
  );
  const endIndex = startIndex + pagination.page_size;
  return {
    object: 'list',
    results: blocks.slice(startIndex, endIndex).map(serialize),
    has_more: endIndex < blocks.length,
    next_cursor: blocks[endIndex]?.id ?? null,
  };
}
