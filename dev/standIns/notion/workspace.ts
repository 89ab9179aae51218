import { randomUUID } from 'node:crypto';
import type { BlockContent } from './requestSchemas';

/** The author of everything that a test or the sample workspace adds as a person. */
export const PERSON_ID = '00000000-0000-4000-8000-000000000001';

/** A page is a block of type `child_page` whose text is its title. */
export interface StoredBlock extends BlockContent {
  id: string;
  parentId: string | null;
  childIds: string[];
  createdBy: string;
  lastEditedBy: string;
  lastEditedAt: number;
  isInTrash: boolean;
  emoji?: string;
}

export interface Grant {
  botId: string;
  /** Null after it has expired. */
  accessToken: string | null;
  refreshToken: string;
}

export interface FileUpload {
  createdAt: number;
  contentBase64: string | null;
}

/** Plain JSON, so that the dev stack can keep it over a restart. */
export interface Workspace {
  id: string;
  name: string;
  blocks: Record<string, StoredBlock>;
  uploads: Record<string, FileUpload>;
  grants: Grant[];
}

export class NotionError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

export function getBlock(workspace: Workspace, blockId: string): StoredBlock {
  const block = Object.hasOwn(workspace.blocks, blockId) ? workspace.blocks[blockId] : undefined;
  if (!block) throw new NotionError(404, 'object_not_found', `Could not find ID ${blockId}`);
  return block;
}

export function getEditableBlock(workspace: Workspace, blockId: string): StoredBlock {
  const block = getBlock(workspace, blockId);
  if (block.isInTrash) {
    throw new NotionError(400, 'validation_error', `Block ${blockId} is in the trash`);
  }
  return block;
}

export function getBlockText(block: BlockContent): string {
  return block.richText.map(({ text }) => text.content).join('');
}

export function listChildren(workspace: Workspace, blockId: string): StoredBlock[] {
  return getBlock(workspace, blockId)
    .childIds.map((id) => getBlock(workspace, id))
    .filter((block) => !block.isInTrash);
}

/** Without `index`, the block becomes the last child. A null parent makes a top-level page. */
export function addBlock(
  workspace: Workspace,
  content: BlockContent,
  { parentId, authorId, index }: { parentId: string | null; authorId: string; index?: number },
): StoredBlock {
  const block: StoredBlock = {
    ...content,
    id: randomUUID(),
    parentId,
    childIds: [],
    createdBy: authorId,
    lastEditedBy: authorId,
    lastEditedAt: Date.now(),
    isInTrash: false,
  };
  if (parentId) {
    const { childIds } = getEditableBlock(workspace, parentId);
    childIds.splice(index ?? childIds.length, 0, block.id);
  }
  workspace.blocks[block.id] = block;
  return block;
}

export function editBlock(
  block: StoredBlock,
  fields: Partial<StoredBlock>,
  authorId: string,
): StoredBlock {
  return Object.assign(block, fields, { lastEditedBy: authorId, lastEditedAt: Date.now() });
}

const SAMPLE_PAGES = { 'Course notes': '🎓', 'Team meetings': '🗓️', Research: '🔬', Inbox: '📥' };

export function createWorkspace(): Workspace {
  const workspace = {
    id: randomUUID(),
    name: 'Test workspace',
    blocks: {},
    uploads: {},
    grants: [],
  };
  for (const [title, emoji] of Object.entries(SAMPLE_PAGES)) {
    const content: BlockContent = { type: 'child_page', richText: [{ text: { content: title } }] };
    addBlock(workspace, content, { parentId: null, authorId: PERSON_ID }).emoji = emoji;
  }
  return workspace;
}
