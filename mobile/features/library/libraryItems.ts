import { foldText } from '@cuebook/core/search/tokenizer';
import type { Source, SourceKind, SourceStatus } from '@cuebook/core/source';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

export interface LibraryFilter {
  query: string;
  kind: SourceKind | null;
  status: SourceStatus | null;
  collectionId: string | null;
}

export const EMPTY_FILTER: LibraryFilter = {
  query: '',
  kind: null,
  status: null,
  collectionId: null,
};

export function filterSources(
  sources: Source[],
  { query, kind, status, collectionId }: LibraryFilter,
): Source[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return sources.filter(
    (source) =>
      (kind === null || source.kind === kind) &&
      (status === null || source.status === status) &&
      (collectionId === null || source.collectionId === collectionId) &&
      words.every((word) => foldText(source.title).includes(word)),
  );
}

function getDateGroup(createdAt: number, nowMs: number): { title: string; dateFormat: string } {
  const ageInDays = differenceInCalendarDays(nowMs, createdAt);
  if (ageInDays <= 0) return { title: 'Today', dateFormat: 'p' };
  if (ageInDays === 1) return { title: 'Yesterday', dateFormat: 'p' };
  if (ageInDays < 7) return { title: 'Previous 7 days', dateFormat: 'EEE' };
  return { title: format(createdAt, 'MMMM yyyy'), dateFormat: 'MMM d' };
}

export type LibraryItem =
  | { type: 'header'; key: string; title: string }
  | {
      type: 'source';
      key: string;
      source: Source;
      dateText: string;
      isFirst: boolean;
      isLast: boolean;
    };

/** `sources`, newest first, as rows with a header before each date group. */
export function createLibraryItems(sources: Source[], nowMs: number): LibraryItem[] {
  const groups = sources.map(({ createdAt }) => getDateGroup(createdAt, nowMs));
  return sources.flatMap((source, index): LibraryItem[] => {
    const { title, dateFormat } = groups[index] ?? getDateGroup(source.createdAt, nowMs);
    const isFirst = groups[index - 1]?.title !== title;
    const isLast = groups[index + 1]?.title !== title;
    const row: LibraryItem = {
      type: 'source',
      key: source.id,
      source,
      dateText: format(source.createdAt, dateFormat),
      isFirst,
      isLast,
    };
    return isFirst ? [{ type: 'header', key: title, title }, row] : [row];
  });
}
