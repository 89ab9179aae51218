import type { SearchRequest } from '@cuebook/core/api/search';
import { parseQuery } from '@cuebook/core/search/query';
import { rankSources } from '@cuebook/core/search/ranker';
import { buildSearchResult, type SearchPage } from '@cuebook/core/search/results';
import type { ServerContext } from '../../context';
import type { Caller } from '../../runtime/serverModule';
import { findCandidates } from './candidates';
import { openLibraryIndex } from './indexReader';

const PAGE_SIZE = 10;

/** Ranks all sources from the index alone, then reads the text of one page of them. */
export async function searchLibrary(
  context: ServerContext,
  { userId }: Caller,
  { query, kind, offset }: SearchRequest,
): Promise<SearchPage> {
  const index = await openLibraryIndex(context, userId);
  const clauses = parseQuery(query, index.languages);
  const { sources, isPartial } = rankSources(
    await findCandidates(index, clauses),
    index.sourceCount,
    kind,
  );
  const nextOffset = offset + PAGE_SIZE;
  const matchesBySource = new Map(
    sources.slice(offset, nextOffset).map(({ sourceId, matches }) => [sourceId, matches]),
  );
  const documents = await index.readDocuments([...matchesBySource.keys()]);
  return {
    results: documents.map((document) =>
      buildSearchResult(document, matchesBySource.get(document.sourceId) ?? [], clauses),
    ),
    isPartial,
    nextOffset: nextOffset < sources.length ? nextOffset : null,
  };
}
