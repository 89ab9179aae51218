import type { Bookmark } from '@cuebook/core/annotations';
import { buildSearchDocument, type EntryKind } from '@cuebook/core/search/document';
import type { SearchPage } from '@cuebook/core/search/results';
import { createDocumentSearch } from '@cuebook/core/search/searchDocuments';
import type { Source } from '@cuebook/core/source';
import type { Account } from '../../providers/account';
import { readCachedContent } from '../source/contentCache';

interface CacheSearchRequest {
  query: string;
  kind: EntryKind | null;
  sources: Source[];
  bookmarks: Bookmark[];
  signal: AbortSignal;
}

export interface CacheSearchPage extends SearchPage {
  /** The sources whose content is on the phone. Of the others, only titles and bookmarks are searched. */
  cachedSourceCount: number;
}

const EMPTY_CONTENT = {
  speakers: [],
  segmentPages: [],
  notes: null,
  frames: [],
  translations: [],
  translationPages: [],
  podcast: null,
};

/** Reads one source at a time, which bounds the memory and lets the screen render in between. */
export async function searchCache(
  account: Account,
  { query, kind, sources, bookmarks, signal }: CacheSearchRequest,
): Promise<CacheSearchPage> {
  const languages = new Set(
    sources.flatMap(({ sourceLang, targetLang }) =>
      targetLang ? [sourceLang, targetLang] : [sourceLang],
    ),
  );
  const search = createDocumentSearch(query, [...languages], kind);
  let cachedSourceCount = 0;
  for (const source of sources) {
    if (signal.aborted) break;
    const content = await readCachedContent(account, source.id);
    if (content) cachedSourceCount += 1;
    const ownBookmarks = bookmarks.filter(({ sourceId }) => sourceId === source.id);
    search.addDocument(
      buildSearchDocument(
        source,
        content ?? { ...EMPTY_CONTENT, sourceId: source.id },
        ownBookmarks,
      ),
    );
  }
  return { ...search.getResults(), cachedSourceCount };
}
