import { HOUR_MS } from '@cuebook/core/time';
import { Router, type Request } from 'express';
import multer from 'multer';
import { randomUUID } from 'node:crypto';
import {
  appendBlocksSchema,
  createPageSchema,
  MAX_FILE_SIZE_BYTES,
  paginationSchema,
  searchSchema,
  updateBlockSchema,
  updatePageSchema,
} from './requestSchemas';
import { serializeBlock, serializeList, serializePage } from './responses';
import {
  addBlock,
  editBlock,
  getBlock,
  getBlockText,
  getEditableBlock,
  listChildren,
  NotionError,
  type Workspace,
} from './workspace';

function assertUploadAttachable(workspace: Workspace, uploadId: string): void {
  const upload = workspace.uploads[uploadId];
  if (!upload?.contentBase64 || Date.now() - upload.createdAt > HOUR_MS) {
    throw new NotionError(400, 'validation_error', `File upload ${uploadId} is unsent or expired`);
  }
}

/** Search, pages, blocks and file uploads of API version 2026-03-11. */
export function createContentRoutes(workspace: Workspace, getServerUrl: () => string): Router {
  const router = Router();

  function getBotId(request: Request): string {
    const grant = workspace.grants.find(
      ({ accessToken }) => accessToken && request.get('Authorization') === `Bearer ${accessToken}`,
    );
    if (!grant) throw new NotionError(401, 'unauthorized', 'API token is invalid');
    return grant.botId;
  }

  router.use((request, _response, next) => {
    getBotId(request);
    if (request.get('Notion-Version') !== '2026-03-11') {
      throw new NotionError(400, 'validation_error', 'Header Notion-Version must be 2026-03-11');
    }
    next();
  });

  router.get('/users/me', (request, response) => {
    response.json({ object: 'user', type: 'bot', id: getBotId(request) });
  });

  router.post('/search', (request, response) => {
    const { query, ...pagination } = searchSchema.parse(request.body ?? {});
    const pages = Object.values(workspace.blocks)
      .filter((block) => block.type === 'child_page' && !block.isInTrash)
      .filter((page) => getBlockText(page).toLowerCase().includes(query.toLowerCase()))
      .sort((first, second) => second.lastEditedAt - first.lastEditedAt);
    response.json(serializeList(pages, pagination, (page) => serializePage(page, getServerUrl())));
  });

  router.post('/pages', (request, response) => {
    const { parent, properties } = createPageSchema.parse(request.body);
    const page = addBlock(
      workspace,
      { type: 'child_page', richText: properties.title.title },
      { parentId: parent.page_id, authorId: getBotId(request) },
    );
    response.json(serializePage(page, getServerUrl()));
  });

  router.get('/pages/:id', (request, response) => {
    response.json(serializePage(getBlock(workspace, request.params.id), getServerUrl()));
  });

  router.patch('/pages/:id', (request, response) => {
    const richText = updatePageSchema.parse(request.body).properties.title.title;
    const page = getEditableBlock(workspace, request.params.id);
    response.json(serializePage(editBlock(page, { richText }, getBotId(request)), getServerUrl()));
  });

  router.get('/blocks/:id/children', (request, response) => {
    const children = listChildren(workspace, request.params.id);
    const pagination = paginationSchema.parse(request.query);
    response.json(serializeList(children, pagination, (child) => serializeBlock(workspace, child)));
  });

  router.patch('/blocks/:id/children', (request, response) => {
    const { children, position } = appendBlocksSchema.parse(request.body);
    const { id: parentId, childIds } = getEditableBlock(workspace, request.params.id);
    for (const { uploadId } of children) if (uploadId) assertUploadAttachable(workspace, uploadId);
    let startIndex = position.type === 'end' ? childIds.length : 0;
    if (position.type === 'after_block') {
      startIndex = childIds.indexOf(getEditableBlock(workspace, position.after_block.id).id) + 1;
      if (startIndex === 0) {
        throw new NotionError(400, 'validation_error', `after_block is not a child of ${parentId}`);
      }
    }
    const authorId = getBotId(request);
    const blocks = children.map((content, offset) =>
      addBlock(workspace, content, { parentId, authorId, index: startIndex + offset }),
    );
    const pagination = paginationSchema.parse({});
    response.json(serializeList(blocks, pagination, (block) => serializeBlock(workspace, block)));
  });

  router.patch('/blocks/:id', (request, response) => {
    const content = updateBlockSchema.parse(request.body);
    const block = getEditableBlock(workspace, request.params.id);
    if (content.type !== block.type) {
      throw new NotionError(400, 'validation_error', `Block type ${block.type} cannot be changed`);
    }
    response.json(serializeBlock(workspace, editBlock(block, content, getBotId(request))));
  });

  router.delete('/blocks/:id', (request, response) => {
    const block = getEditableBlock(workspace, request.params.id);
    editBlock(block, { isInTrash: true }, getBotId(request));
    response.json(serializeBlock(workspace, block));
  });

  router.post('/file_uploads', (_request, response) => {
    const id = randomUUID();
    workspace.uploads[id] = { createdAt: Date.now(), contentBase64: null };
    response.json({ object: 'file_upload', id, status: 'pending' });
  });

  const readFilePart = multer({ limits: { fileSize: MAX_FILE_SIZE_BYTES } }).single('file');
  router.post('/file_uploads/:id/send', readFilePart, (request, response) => {
    const id = String(request.params.id);
    const upload = workspace.uploads[id];
    if (upload?.contentBase64 !== null || request.file?.mimetype !== 'image/jpeg') {
      throw new NotionError(400, 'validation_error', `File upload ${id} must be a pending JPEG`);
    }
    upload.contentBase64 = request.file.buffer.toString('base64');
    response.json({ object: 'file_upload', id, status: 'uploaded' });
  });

  return router;
}
