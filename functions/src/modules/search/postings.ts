import type { SpokenLanguage } from '@cuebook/core/languages';
import type { WordPositions } from '@cuebook/core/search/positions';
import { MIN_PREFIX_LENGTH } from '@cuebook/core/search/query';
import { stemWord } from '@cuebook/core/search/stemming';
import { isUnspacedWord } from '@cuebook/core/search/tokenizer';
import { createHash } from 'node:crypto';

// A posting string holds the words of one source that belong to one shard:
// `<languages> <word>:<position deltas in base 36> …`, as in `en,es leaf:4,1c leave:9`.

const SHARD_COUNT = 128;
const POSITION_RADIX = 36;

/**
 * Words share a shard with their other forms and with their prefixes, so one read serves a word
 * in any language. The English stem differs from the plain prefix only for short words ("using").
 */
function getShardKey(word: string): string {
  return isUnspacedWord(word) ? word.charAt(0) : stemWord(word, 'en').slice(0, MIN_PREFIX_LENGTH);
}

export function getShardIndex(word: string): number {
  return createHash('sha256').update(getShardKey(word)).digest().readUInt8() % SHARD_COUNT;
}

/** The posting string of every shard that has a word of the source, by shard index. */
export function encodePostings(
  wordPositions: WordPositions,
  languages: SpokenLanguage[],
): Map<number, string> {
  const postings = new Map<number, string>();
  for (const [word, positions] of wordPositions) {
    const shardIndex = getShardIndex(word);
    const deltas = positions.map((position, index) =>
      (position - (positions[index - 1] ?? 0)).toString(POSITION_RADIX),
    );
    const previousText = postings.get(shardIndex) ?? languages.join(',');
    postings.set(shardIndex, `${previousText} ${word}:${deltas.join(',')}`);
  }
  return postings;
}

export function decodeLanguages(posting: string): SpokenLanguage[] {
  return posting.slice(0, posting.indexOf(' ')).split(',') as SpokenLanguage[];
}

/** Decodes the positions of only the words that `shouldDecode` accepts. */
export function decodePositions(
  postings: string[],
  shouldDecode: (word: string) => boolean,
): WordPositions {
  const wordPositions: WordPositions = new Map();
  for (const item of postings.flatMap((posting) => posting.split(' ').slice(1))) {
    const separatorIndex = item.lastIndexOf(':');
    const word = item.slice(0, separatorIndex);
    if (!shouldDecode(word)) continue;
    let position = 0;
    const deltas = item.slice(separatorIndex + 1).split(',');
    wordPositions.set(
      word,
      deltas.map((delta) => (position += parseInt(delta, POSITION_RADIX))),
    );
  }
  return wordPositions;
}
