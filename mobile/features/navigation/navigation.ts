import { SECOND_MS } from '@cuebook/core/time';
import { router } from 'expo-router';

export const SOURCE_TABS = ['summary', 'transcript', 'visuals', 'mindMap', 'podcast'] as const;
export type SourceTab = (typeof SOURCE_TABS)[number];

/** A screen opened by a deep link has no screen beneath it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** With `timeMs`, the source plays from that moment, on the Transcript tab unless `tab` is given. */
export function openSource(
  sourceId: string,
  options: { timeMs?: number; tab?: SourceTab } = {},
): void {
  const { timeMs, tab } = options;
  router.push({
    pathname: '/source/[id]',
    params: {
      id: sourceId,
      ...(timeMs !== undefined && { t: timeMs / SECOND_MS }),
      ...(tab && { tab }),
    },
  });
}

export function openTranslateSheet(sourceId: string): void {
  router.push({ pathname: '/translate', params: { sourceId } });
}
