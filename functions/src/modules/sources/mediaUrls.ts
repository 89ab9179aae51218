import { CuebookError } from '@cuebook/core/errors';
import { idSchema } from '@cuebook/core/ids';
import { getUserCollectionPath, type SourceAddress } from '@cuebook/core/paths';
import { SECOND_MS } from '@cuebook/core/time';
import type { ServerContext } from '../../context';
import type { Caller } from '../../runtime/serverModule';

/** Outlasts the playback of five hours at half speed. */
const READ_URL_LIFETIME_SEC = 12 * 60 * 60;

const KEY_SEGMENT_PATTERN = /^\w[\w.-]*$/;

/** The source that `mediaKey` belongs to. Throws `not_found` unless it is one of the caller's. */
export function parseMediaKey({ userId }: Caller, mediaKey: string): SourceAddress {
  const prefix = `${getUserCollectionPath(userId, 'sources')}/`;
  const [sourceId = '', ...segments] = mediaKey.slice(prefix.length).split('/');
  const isOwnKey =
    mediaKey.startsWith(prefix) &&
    idSchema.safeParse(sourceId).success &&
    segments.length > 0 &&
    segments.every((segment) => KEY_SEGMENT_PATTERN.test(segment));
  if (!isOwnKey) throw new CuebookError('not_found', `mediaKey is not an object of user ${userId}`);
  return { userId, sourceId };
}

export async function getMediaUrls(
  context: ServerContext,
  caller: Caller,
  { mediaKeys }: { mediaKeys: string[] },
): Promise<{ urls: string[]; expiresAt: number }> {
  for (const mediaKey of mediaKeys) parseMediaKey(caller, mediaKey);
  const expiresAt = context.getNowMs() + READ_URL_LIFETIME_SEC * SECOND_MS;
  const urls = await Promise.all(
    mediaKeys.map((mediaKey) => context.storage.signReadUrl(mediaKey, READ_URL_LIFETIME_SEC)),
  );
  return { urls, expiresAt };
}
