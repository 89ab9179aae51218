import type { SearchRequest } from '@cuebook/core/api/search';
import { parseQuery, type Clause } from '@cuebook/core/search/query';
import { rankSources } from '@cuebook/core/search/ranker';
import { buildSearchResult, type SearchPage } from '@cuebook/core/search/results';
import type { ServerContext } from '../../context';
import type { Caller } from '../../runtime/serverModule';
import { findCandidates } from './candidates';
import { openLibraryIndex } from './indexReader';
import { isFrequentWord } from './postings';

const PAGE_SIZE = 10;
const MIN_DISTINCTIVE_WORD_COUNT = 3;

/**
 * A long phrase is located by its other words alone, which spares reading every position of "the".
 * The text of the results is checked against the whole phrase afterwards.
 */
function skipFrequentWords(clauses: Clause[]): Clause[] {
  const [phrase] = clauses;
  if (!phrase || clauses.length > 1) return clauses;
  if (phrase.words.filter(({ word }) => !isFrequentWord(word)).length < MIN_DISTINCTIVE_WORD_COUNT)
    return clauses;
  return [
    {
      ...phrase,
      words: phrase.words.map((word) =>
        isFrequentWord(word.word) ? { ...word, match: 'any' } : word,
      ),
    },
  ];
}

/** Ranks the sources from the index alone, then reads the text of one page of them. */
export async function searchLibrary(
  context: ServerContext,
  { userId }: Caller,
  { query, kind, offset }: SearchRequest,
): Promise<SearchPage> {
  const index = await openLibraryIndex(context, userId);
  const clauses = parseQuery(query, index.languages);
  const nextOffset = offset + PAGE_SIZE;
  // One source past the page shows whether a next page exists.
  const { sources, isPartial } = rankSources(
    await findCandidates(index, skipFrequentWords(clauses)),
    index.sourceCount,
    kind,
    nextOffset + 1,
  );
  const matchesBySource = new Map(
    sources.slice(offset, nextOffset).map(({ sourceId, matches }) => [sourceId, matches]),
  );
  const documents = await index.readDocuments([...matchesBySource.keys()]);
  return {
    results: documents.flatMap(
      (document) =>
        buildSearchResult(document, matchesBySource.get(document.sourceId) ?? [], clauses) ?? [],
    ),
    isPartial,
    nextOffset: nextOffset < sources.length ? nextOffset : null,
  };
}
