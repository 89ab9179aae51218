import { createClauseMatchers, type Clause, type ClauseMatcher } from '@cuebook/core/search/query';
import type { Candidate } from '@cuebook/core/search/ranker';
import type { LibraryIndex } from './indexReader';
import { decodeLanguages, decodePositions, getShardIndex } from './postings';

/** The sources that have a word of a required clause, with the positions of those words. */
export async function findCandidates(index: LibraryIndex, clauses: Clause[]): Promise<Candidate[]> {
  const words = clauses.filter((clause) => clause.isRequired).flatMap((clause) => clause.words);
  const shards = await index.readShards([...new Set(words.map(({ word }) => getShardIndex(word)))]);

  const postingsBySource = new Map<string, string[]>();
  for (const [sourceId, posting] of shards.flatMap((shard) => Object.entries(shard.postings))) {
    postingsBySource.set(sourceId, [...(postingsBySource.get(sourceId) ?? []), posting]);
  }

  // Sources in the same languages share matchers, so each distinct word is stemmed once.
  const matchersByLanguages = new Map<string, ClauseMatcher[]>();
  return Array.from(postingsBySource, ([sourceId, postings]) => {
    const languages = decodeLanguages(postings[0] ?? '');
    const matchers =
      matchersByLanguages.get(languages.join()) ??
      createClauseMatchers(clauses, languages).filter((clause) => clause.isRequired);
    matchersByLanguages.set(languages.join(), matchers);
    const wordMatchers = matchers.flatMap((clause) => clause.wordMatchers);
    const wordPositions = decodePositions(postings, (word) =>
      wordMatchers.some((matchWord) => matchWord(word) > 0),
    );
    return { sourceId, clauses: matchers, wordPositions };
  }).filter(({ wordPositions }) => wordPositions.size > 0);
}
