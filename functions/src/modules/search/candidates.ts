import type { SpokenLanguage } from '@cuebook/core/languages';
import type { Candidate } from '@cuebook/core/search/occurrences';
import {
  createClauseMatchers,
  getWordPrefixes,
  type Clause,
  type ClauseMatcher,
} from '@cuebook/core/search/query';
import type { LibraryIndex } from './indexReader';
import { createWordPattern, decodeHeader, decodePositions, getQueryShards } from './postings';

interface LanguageMatchers {
  clauses: ClauseMatcher[];
  isQueryWord(word: string): boolean;
}

function createLanguageMatchers(query: Clause[], languageList: string): LanguageMatchers {
  const languages = languageList.split(',') as SpokenLanguage[];
  const clauses = createClauseMatchers(query, languages).filter((clause) => clause.isRequired);
  const wordMatchers = clauses.flatMap((clause) => clause.wordMatchers);
  return { clauses, isQueryWord: (word) => wordMatchers.some((matchWord) => matchWord(word) > 0) };
}

/** The sources that have a word of a required clause, with the positions of those words. */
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
      const matchers =
        matchersByLanguages.get(languageList) ?? createLanguageMatchers(query, languageList);
      matchersByLanguages.set(languageList, matchers);
      for (let item = wordPattern.exec(posting); item; item = wordPattern.exec(posting)) {
        const [, word = '', deltas = ''] = item;
        if (!matchers.isQueryWord(word)) continue;
        const candidate = candidates.get(sourceId) ?? {
          sourceId,
          clauses: matchers.clauses,
          wordPositions: new Map(),
        };
        candidates.set(sourceId, candidate);
        candidate.wordPositions.set(word, decodePositions(deltas));
      }
    }
  }
  return [...candidates.values()];
}
