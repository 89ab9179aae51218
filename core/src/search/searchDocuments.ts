import type { SpokenLanguage } from '../languages';
import type { EntryKind, SearchDocument } from './document';
import { createQueryMatcher, type Candidate } from './occurrences';
import { locateWords, type LocatedDocument } from './positions';
import { createClauseMatchers, getWordPrefixes, parseQuery } from './query';
import { rankSources } from './ranker';
import { buildSearchResult, type SearchPage } from './results';
import { foldText } from './tokenizer';

const MAX_RESULT_COUNT = 30;

export interface DocumentSearch {
  addDocument(document: SearchDocument): void;
  getResults(): SearchPage;
}

/**
 * Searches without an index, with the ranking that the server uses. Documents are added one at a
 * time so that the phone can render between them; those without a query word are not retained.
 */
export function createDocumentSearch(
  query: string,
  languages: SpokenLanguage[],
  kind: EntryKind | null,
): DocumentSearch {
  const clauses = parseQuery(query, languages);
  const candidates: Candidate[] = [];
  const documents = new Map<string, LocatedDocument>();
  let sourceCount = 0;
  return {
    addDocument(searchDocument) {
      sourceCount += 1;
      const requiredClauses = createClauseMatchers(clauses, searchDocument.languages).filter(
        (clause) => clause.isRequired,
      );
      const prefixes = getWordPrefixes(requiredClauses, searchDocument.languages);
      const { document, wordPositions } = locateWords(searchDocument, ({ text }) => {
        const foldedText = foldText(text);
        return prefixes.some((prefix) => foldedText.includes(prefix));
      });
      const matchQuery = createQueryMatcher(requiredClauses);
      const words = [...wordPositions].flatMap(([word, positions]) => {
        const strengths = matchQuery(word);
        return strengths
          ? { strengths, estimatedCount: positions.length, getPositions: () => positions }
          : [];
      });
      if (words.length === 0) return;
      candidates.push({ sourceId: document.sourceId, clauses: requiredClauses, words });
      documents.set(document.sourceId, document);
    },
    getResults() {
      const { sources, isPartial } = rankSources(candidates, sourceCount, kind, MAX_RESULT_COUNT);
      const results = sources.flatMap(({ sourceId, matches }) => {
        const document = documents.get(sourceId);
        return (document && buildSearchResult(document, matches, clauses)) ?? [];
      });
      return { results, isPartial, nextOffset: null };
    },
  };
}
