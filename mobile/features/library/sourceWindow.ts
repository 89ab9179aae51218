import type { Source } from '@cuebook/core/source';

/**
 * Combines the server's newest `windowSize` sources with older cached ones. A cached source
 * inside the window's time span that the server did not return has been deleted.
 */
export function mergeSourceWindow(
  cachedSources: Source[],
  windowSources: Source[],
  windowSize: number,
): Source[] {
  const oldestSource = windowSources.at(-1);
  if (!oldestSource || windowSources.length < windowSize) return windowSources;
  const windowIds = new Set(windowSources.map(({ id }) => id));
  const olderSources = cachedSources.filter(
    ({ id, createdAt }) => createdAt <= oldestSource.createdAt && !windowIds.has(id),
  );
  return [...windowSources, ...olderSources];
}

/** `source` is null when the server says that it does not exist. */
export function replaceSource(
  sources: Source[],
  sourceId: string,
  source: Source | null,
): Source[] {
  const otherSources = sources.filter(({ id }) => id !== sourceId);
  return source
    ? [...otherSources, source].sort((first, second) => second.createdAt - first.createdAt)
    : otherSources;
}
