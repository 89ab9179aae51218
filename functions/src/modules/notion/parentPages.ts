import type { NotionConnection, NotionPage } from '@cuebook/core/api/notion';
import { CuebookError } from '@cuebook/core/errors';
import { APIErrorCode, isFullPage, type Client, type PageObjectResponse } from '@notionhq/client';
import type { ServerContext } from '../../context';
import type { Caller } from '../../runtime/serverModule';
import { assertFeatureIncluded, readUser } from '../usage/meters';
import { getConnection, getConnectionReference } from './connectionStore';
import { callNotion, hasNotionErrorCode, throwNotionUnavailable } from './notionClient';

const LISTED_PAGE_COUNT = 50;

export function getPageTitle(page: PageObjectResponse): string {
  return Object.values(page.properties)
    .flatMap((property) => (property.type === 'title' ? property.title : []))
    .map((item) => item.plain_text)
    .join('');
}

function describePage(page: PageObjectResponse): NotionPage {
  return {
    id: page.id,
    title: getPageTitle(page) || 'Untitled',
    emoji: page.icon?.type === 'emoji' ? page.icon.emoji : null,
  };
}

/** Null when the page is in the trash, deleted, or not shared with the integration. */
export async function findPage(client: Client, pageId: string): Promise<PageObjectResponse | null> {
  try {
    const page = await client.pages.retrieve({ page_id: pageId });
    return isFullPage(page) && !page.in_trash ? page : null;
  } catch (error) {
    if (hasNotionErrorCode(error, APIErrorCode.ObjectNotFound)) return null;
    throw error;
  }
}

export async function listPages(
  context: ServerContext,
  { userId }: Caller,
  { query }: { query: string },
): Promise<{ pages: NotionPage[] }> {
  assertFeatureIncluded(context, await readUser(context, userId), 'notion');
  const pages = await callNotion(context, userId, 'interactive', async (client) => {
    const [bot, { results }] = await Promise.all([
      client.users.me({}),
      client.search({
        query: query.trim(),
        filter: { property: 'object', value: 'page' },
        sort: { timestamp: 'last_edited_time', direction: 'descending' },
        page_size: 100,
      }),
    ]);
    // Pages that Cuebook created are the most recently edited, and would precede the user's own.
    return results.filter(isFullPage).filter((page) => page.created_by.id !== bot.id);
  }).catch(throwNotionUnavailable);
  return { pages: pages.slice(0, LISTED_PAGE_COUNT).map(describePage) };
}

export async function setParentPage(
  context: ServerContext,
  { userId }: Caller,
  { pageId }: { pageId: string },
): Promise<NotionConnection> {
  assertFeatureIncluded(context, await readUser(context, userId), 'notion');
  const page = await callNotion(context, userId, 'interactive', (client) =>
    findPage(client, pageId),
  ).catch(throwNotionUnavailable);
  if (!page) {
    throw new CuebookError('not_found', `Notion page ${pageId} is not accessible`, {
      userMessage: "That page isn't shared with Cuebook any more. Choose another one.",
    });
  }
  await getConnectionReference(context, userId).update({ parentPage: describePage(page) });
  return getConnection(context, { userId });
}
