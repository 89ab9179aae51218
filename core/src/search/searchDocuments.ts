import type { SpokenLanguage } from '../languages';
import type { EntryKind, SearchDocument } from './document';
import { locateWords, type LocatedDocument } from './positions';
import { createClauseMatchers, parseQuery, type Clause } from './query';
import { rankSources, type Candidate } from './ranker';
import { buildSearchResult, type SearchPage } from './results';
import { stemWord } from './stemming';
import { foldText } from './tokenizer';

/** A stemmer can rewrite this many of a stem's last letters, as in `happy` to `happi`. */
const UNSTABLE_SUFFIX_LENGTH = 2;
const MAX_RESULT_COUNT = 30;

/** Substrings of which a text has one if it has a word of `clauses`. Tokenizing is far slower. */
function getWordBeginnings(clauses: Clause[], languages: SpokenLanguage[]): string[] {
  return clauses.flatMap(({ words }) =>
    words.map(({ word }) => {
      const stemLength = Math.min(...languages.map((language) => stemWord(word, language).length));
      return word.slice(0, Math.max(2, stemLength - UNSTABLE_SUFFIX_LENGTH));
    }),
  );
}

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
      const beginnings = getWordBeginnings(requiredClauses, searchDocument.languages);
      const { document, wordPositions } = locateWords(searchDocument, ({ text }) => {
        const foldedText = foldText(text);
        return beginnings.some((beginning) => foldedText.includes(beginning));
      });
      if (wordPositions.size === 0) return;
      candidates.push({ sourceId: document.sourceId, clauses: requiredClauses, wordPositions });
      documents.set(document.sourceId, document);
    },
    getResults() {
      const { sources, isPartial } = rankSources(candidates, sourceCount, kind);
      const results = sources.slice(0, MAX_RESULT_COUNT).flatMap(({ sourceId, matches }) => {
        const document = documents.get(sourceId);
        return document ? [buildSearchResult(document, matches, clauses)] : [];
      });
      return { results, isPartial, nextOffset: null };
    },
  };
}
