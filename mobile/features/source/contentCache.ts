import { editTranscriptEndpoint } from '@cuebook/core/api/transcript';
import type { SourceContent } from '@cuebook/core/content';
import { CuebookError } from '@cuebook/core/errors';
import type { Source } from '@cuebook/core/source';
import { applyTranscriptEdit } from '@cuebook/core/transcriptEdits';
import { queryOptions } from '@tanstack/react-query';
import type { Account } from '../../providers/account';
import type { AccountCache } from '../offline/cachedData';
import type { Write } from '../offline/writes';
import { fetchContent } from './fetchContent';

export interface CachedContent {
  contentVersion: number;
  content: SourceContent;
}

function getCacheName(sourceId: string): string {
  return `content/${sourceId}`;
}

function readContentFile(account: AccountCache, sourceId: string): Promise<CachedContent | null> {
  return account.cacheFiles.readJson<CachedContent>(getCacheName(sourceId));
}

export function getContentQueryOptions(
  account: AccountCache,
  sourceId: string,
): ReturnType<typeof queryOptions<CachedContent | null>> {
  return queryOptions<CachedContent | null>({
    queryKey: [account.userId, 'content', sourceId],
    queryFn: () => readContentFile(account, sourceId),
    staleTime: Infinity,
    retry: false,
  });
}

/** Content enters memory only while a screen shows it; a prefetch writes just the file. */
async function saveContent(account: AccountCache, cached: CachedContent): Promise<void> {
  const { sourceId } = cached.content;
  const { queryKey } = getContentQueryOptions(account, sourceId);
  const shown = account.queryClient.getQueryData(queryKey);
  if (shown && shown.contentVersion > cached.contentVersion) return;
  if (account.queryClient.getQueryState(queryKey))
    account.queryClient.setQueryData(queryKey, cached);
  await account.cacheFiles.writeJson(getCacheName(sourceId), cached);
}

export async function refreshContent(account: Account, source: Source): Promise<SourceContent> {
  const content = await fetchContent(account.firestore, source).catch((error: unknown) => {
    throw new CuebookError(
      'service_unavailable',
      `Fetching the content of source ${source.id} failed`,
      { cause: error },
    );
  });
  await saveContent(account, { contentVersion: source.contentVersion, content });
  return content;
}

/** `content` as it will be once the transcript edits among `writes` are sent. */
export function applyTranscriptWrites(content: SourceContent, writes: Write[]): SourceContent {
  return writes
    .flatMap((write) =>
      write.kind === 'call' && write.path === editTranscriptEndpoint.path
        ? [editTranscriptEndpoint.request.parse(write.data)]
        : [],
    )
    .filter(({ sourceId }) => sourceId === content.sourceId)
    .reduce((edited, { edit }) => applyTranscriptEdit(edited, edit), content);
}

/** Keeps a sent transcript edit visible until the next fetch includes it. */
export async function cacheSentWrite(account: AccountCache, write: Write): Promise<void> {
  if (write.kind !== 'call' || write.path !== editTranscriptEndpoint.path) return;
  const cached = await readContentFile(
    account,
    editTranscriptEndpoint.request.parse(write.data).sourceId,
  );
  if (cached)
    await saveContent(account, {
      ...cached,
      content: applyTranscriptWrites(cached.content, [write]),
    });
}

function applyUnsentEdits(account: Account, content: SourceContent): SourceContent {
  const entries = account.writeQueue.store
    .getState()
    .entries.filter(({ isRejected }) => !isRejected);
  return applyTranscriptWrites(
    content,
    entries.map(({ write }) => write),
  );
}

/** The cached content with unsent edits applied, or null. Never uses the network. */
export async function readCachedContent(
  account: Account,
  sourceId: string,
): Promise<SourceContent | null> {
  const cached = await readContentFile(account, sourceId);
  return cached && applyUnsentEdits(account, cached.content);
}

/** The current content with unsent edits applied. Offline, an older cached version is used. */
export async function loadContent(account: Account, source: Source): Promise<SourceContent> {
  const cached = await readContentFile(account, source.id);
  const isUsable =
    cached &&
    (cached.contentVersion >= source.contentVersion || !account.connectivity.getState().isOnline);
  return applyUnsentEdits(
    account,
    isUsable ? cached.content : await refreshContent(account, source),
  );
}
