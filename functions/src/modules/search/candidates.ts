import type { SpokenLanguage } from '@cuebook/core/languages';
import {
  createQueryMatcher,
  type Candidate,
  type QueryMatcher,
} from '@cuebook/core/search/occurrences';
import {
  createClauseMatchers,
  getWordPrefixes,
  type Clause,
  type ClauseMatcher,
} from '@cuebook/core/search/query';
import type { LibraryIndex } from './indexReader';
import { createWordPattern, decodeHeader, decodeWords, getQueryShards } from './postings';

interface LanguageMatchers {
  clauses: ClauseMatcher[];
  matchQuery: QueryMatcher;
}

function createLanguageMatchers(query: Clause[], languageList: string): LanguageMatchers {
  const languages = languageList.split(',') as SpokenLanguage[];
  const clauses = createClauseMatchers(query, languages).filter((clause) => clause.isRequired);
  return { clauses, matchQuery: createQueryMatcher(clauses) };
}

/** The sources that have a word of a required clause, with those words. */
export async function findCandidates(index: LibraryIndex, query: Clause[]): Promise<Candidate[]> {
  const requiredClauses = query.filter((clause) => clause.isRequired);
  const shardIndexes = requiredClauses.flatMap((clause) => clause.words).flatMap(getQueryShards);
  const shards = await index.readShards([...new Set(shardIndexes)]);
  const wordPattern = createWordPattern(getWordPrefixes(requiredClauses, index.languages));

  // Sources in the same languages share matchers, so each distinct word is stemmed once.
  const matchersByLanguages = new Map<string, LanguageMatchers>();
  const candidates = new Map<string, Candidate>();
  for (const { postings } of shards) {
    for (const posting of postings) {
      const { sourceId, languageList } = decodeHeader(posting);
      let matchers = matchersByLanguages.get(languageList);
      if (!matchers) {
        matchers = createLanguageMatchers(query, languageList);
        matchersByLanguages.set(languageList, matchers);
      }
      const words = decodeWords(posting, wordPattern, matchers.matchQuery);
      if (words.length === 0) continue;
      const candidate = candidates.get(sourceId);
      if (candidate) candidate.words.push(...words);
      else candidates.set(sourceId, { sourceId, clauses: matchers.clauses, words });
    }
  }
  return [...candidates.values()];
}
