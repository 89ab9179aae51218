import { APP_LINK_PREFIX, getAppUrl } from '@cuebook/core/export/exportInput';
import { idSchema } from '@cuebook/core/ids';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { NotionSettings } from '../../ports/notion';

export const OPEN_MOMENT_PATH = '/open';

export const momentQuerySchema = z.object({ source: idSchema, t: z.coerce.number().int().min(0) });

/** Notion refuses links with an app's protocol, so a deep link goes through a redirect. */
export function getWebUrl(settings: NotionSettings, url: string): string {
  if (!url.startsWith(APP_LINK_PREFIX)) return url;
  const query = url.slice(APP_LINK_PREFIX.length).replace('?', '&');
  return `${settings.publicApiUrl}${OPEN_MOMENT_PATH}?source=${query}`;
}

/** Reads nothing: the app checks who may open the source. */
export async function openMoment(
  _context: ServerContext,
  query: z.infer<typeof momentQuerySchema>,
): Promise<string> {
  return getAppUrl(query.source, query.t);
}
