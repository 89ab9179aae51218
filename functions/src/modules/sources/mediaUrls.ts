import { CuebookError } from '@cuebook/core/errors';
import { idSchema } from '@cuebook/core/ids';
import { getSourcePath, getUserCollectionPath, type SourceAddress } from '@cuebook/core/paths';
import { sourceSchema } from '@cuebook/core/source';
import { SECOND_MS } from '@cuebook/core/time';
import type { ServerContext } from '../../context';
import type { Caller } from '../../runtime/serverModule';
import { getOriginalKey } from '../pipeline/objectKeys';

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

/** An upload is stored with the type that the phone declared, and iOS selects its demuxer by type. */
async function readProbedMimeType(
  context: ServerContext,
  address: SourceAddress,
  mediaKey: string,
): Promise<string | undefined> {
  if (mediaKey !== getOriginalKey(address)) return undefined;
  const snapshot = await context.firestore.doc(getSourcePath(address)).get();
  const source = sourceSchema.optional().parse(snapshot.data());
  return source?.mediaKey === mediaKey ? source.mimeType : undefined;
}

export async function getMediaUrls(
  context: ServerContext,
  caller: Caller,
  { mediaKeys }: { mediaKeys: string[] },
): Promise<{ urls: string[]; expiresAt: number }> {
  const expiresAt = context.getNowMs() + READ_URL_LIFETIME_SEC * SECOND_MS;
  const urls = await Promise.all(
    mediaKeys.map(async (mediaKey) => {
      const mimeType = await readProbedMimeType(context, parseMediaKey(caller, mediaKey), mediaKey);
      return context.storage.signReadUrl(mediaKey, READ_URL_LIFETIME_SEC, mimeType);
    }),
  );
  return { urls, expiresAt };
}
