import type { NotionFailure } from '@cuebook/core/api/notion';
import { hasErrorCode } from '@cuebook/core/errors';
import type { ExportDocument } from '@cuebook/core/export/documentModel';
import { readDocument } from '@cuebook/core/export/readDocument';
import { renderDocument } from '@cuebook/core/export/renderDocument';
import { APIErrorCode, isFullPage, type Client, type PageObjectResponse } from '@notionhq/client';
import type { ServerContext } from '../../context';
import { logError } from '../../runtime/log';
import type { TaskAttempt } from '../../runtime/serverModule';
import { readExportInput } from '../export/readExportInput';
import { getNotionSettings, readConnection } from './connectionStore';
import { getWebUrl } from './momentLinks';
import { countBlocks, createDesiredBlocks } from './notionBlocks';
import { callNotion, ConnectionLostError, hasNotionErrorCode } from './notionClient';
import { findPage, getPageTitle } from './parentPages';
import { startSyncAttempt, SupersededError, type SyncAttempt } from './syncAttempt';
import type { SyncPayload } from './tasks';
import { listChildBlocks, writeBlocks } from './writeBlocks';

class ParentMissingError extends Error {}

function createTitleProperty(title: string): { title: { title: { text: { content: string } }[] } } {
  return { title: { title: [{ text: { content: title } }] } };
}

/** The page of a creation request whose response never arrived. */
async function findUnrecordedPage(
  client: Client,
  attempt: SyncAttempt,
): Promise<PageObjectResponse | null> {
  const { pendingParentId, pageTitle } = attempt.getSync();
  if (!pendingParentId || !(await findPage(client, pendingParentId))) return null;
  const block = (await listChildBlocks(client, pendingParentId)).find(
    (child) => child.type === 'child_page' && child.child_page.title === pageTitle,
  );
  return block ? findPage(client, block.id) : null;
}

/** The title marks the page as incomplete, and is unique so that `findUnrecordedPage` finds it. */
async function createPage(
  client: Client,
  attempt: SyncAttempt,
  parentId: string | undefined,
  title: string,
): Promise<PageObjectResponse> {
  if (!parentId || !(await findPage(client, parentId))) {
    throw new ParentMissingError(`Notion parent page ${parentId} is not accessible`);
  }
  const pageTitle = `${title} (still sending, ${attempt.getSync().runId.slice(0, 6)})`;
  await attempt.saveFields({
    pageId: null,
    pageUrl: null,
    sentAt: null,
    pageTitle,
    pendingParentId: parentId,
  });
  const page = await client.pages.create({
    parent: { page_id: parentId },
    properties: createTitleProperty(pageTitle),
  });
  if (!isFullPage(page))
    throw new Error('The Notion integration lacks the read content capability');
  return page;
}

async function writePage(
  context: ServerContext,
  client: Client,
  attempt: SyncAttempt,
  userId: string,
  document: ExportDocument,
): Promise<void> {
  const { pageId, botIds: earlierBotIds, attemptCount } = attempt.getSync();
  const botIds = [...new Set([...earlierBotIds, (await client.users.me({})).id])];
  const parentId = (await readConnection(context, userId))?.parentPage?.id;
  const page =
    (pageId ? await findPage(client, pageId) : await findUnrecordedPage(client, attempt)) ??
    (await createPage(client, attempt, parentId, document.title));
  await attempt.saveFields({ pageId: page.id, pageUrl: page.url, pendingParentId: null, botIds });

  const blocks = createDesiredBlocks(document, (url) => getWebUrl(getNotionSettings(context), url));
  const blockCount = countBlocks(blocks);
  // A request of the previous attempt can land after this one has listed the page. A second pass
  // removes what that request duplicated.
  const passCount = attemptCount > 1 ? 2 : 1;
  for (let passIndex = 0; passIndex < passCount; passIndex += 1) {
    await writeBlocks(page.id, blocks, {
      client,
      botIds,
      readImage: (imageKey) => context.storage.getObject(imageKey),
      saveCheckpoint: (finishedCount) =>
        attempt.saveFields({
          progress: Math.max(attempt.getSync().progress, finishedCount / blockCount),
        }),
    });
  }

  const isTitleUnedited = getPageTitle(page) === attempt.getSync().pageTitle;
  if (isTitleUnedited && getPageTitle(page) !== document.title) {
    await client.pages.update({
      page_id: page.id,
      properties: createTitleProperty(document.title),
    });
  }
  await attempt.saveFields({
    status: 'sent',
    progress: 1,
    pageTitle: document.title,
    sentAt: context.getNowMs(),
  });
}

/** Null for an error that a retry can overcome. */
function getPermanentFailure(error: unknown): NotionFailure | null {
  if (error instanceof ConnectionLostError) return 'revoked';
  if (error instanceof ParentMissingError) return 'parentMissing';
  return hasNotionErrorCode(error, APIErrorCode.RestrictedResource) ? 'refused' : null;
}

function isObsolete(error: unknown): boolean {
  return error instanceof SupersededError || hasErrorCode(error, 'not_found');
}

async function runAttempt(
  context: ServerContext,
  payload: SyncPayload,
  { isFinal }: TaskAttempt,
): Promise<void> {
  const { userId, sourceId, options } = payload;
  const attempt = await startSyncAttempt(context, payload);
  try {
    const input = await readExportInput(context, { userId, sourceId }, options);
    const document = readDocument(renderDocument(input, (frame) => frame.imageKey));
    await callNotion(context, userId, 'background', (client) =>
      writePage(context, client, attempt, userId, document),
    );
  } catch (error) {
    const failure = getPermanentFailure(error);
    if (isObsolete(error) || (!failure && !isFinal)) throw error;
    if (!failure) logError('Notion sync failed', error, { userId, sourceId });
    await attempt.saveFields({ status: 'failed', failure: failure ?? 'interrupted' });
  }
}

export async function syncPage(
  context: ServerContext,
  payload: SyncPayload,
  taskAttempt: TaskAttempt,
): Promise<void> {
  try {
    await runAttempt(context, payload, taskAttempt);
  } catch (error) {
    // The source is deleted, or another delivery is responsible for the page.
    if (!isObsolete(error)) throw error;
  }
}
