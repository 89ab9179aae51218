import type { SpokenLanguage } from '@cuebook/core/languages';
import type { QueryMatcher, SourceWord } from '@cuebook/core/search/occurrences';
import type { WordPositions } from '@cuebook/core/search/positions';
import { MIN_PREFIX_LENGTH, type QueryWord } from '@cuebook/core/search/query';
import { stemWord } from '@cuebook/core/search/stemming';
import { isUnspacedWord } from '@cuebook/core/search/tokenizer';
import { createHash } from 'node:crypto';

// A posting holds the words of one source that belong to one shard:
// `<source ID> <languages> <word>:<position deltas in base 36> …`, as in `abc en,es leaf:4,1c leave:9`.
// Changing this format, the sharding or the tokenizer requires indexing every source again.

const PREFIX_SHARD_COUNT = 256;
const FREQUENT_WORD_SHARD_COUNT = 16;
const POSITION_RADIX = 36;

/** About half of all spoken English. In their own shards, they do not slow the search for "theory". */
const FREQUENT_WORDS = new Set(
  `a and are at be but for have he i in is it like m me my no not of on re s so t that the there
  they this to uh um was we what with yeah you your`.split(/\s+/),
);

export function isFrequentWord(word: string): boolean {
  return FREQUENT_WORDS.has(word);
}

function hashText(text: string): number {
  return createHash('sha256').update(text).digest().readUInt16BE();
}

/**
 * Words share a shard with their other forms and with their prefixes, so one read serves a word
 * in any language. The English stem differs from the plain prefix only for short words ("using").
 */
function getPrefixShard(word: string): number {
  const prefix = isUnspacedWord(word)
    ? word.charAt(0)
    : stemWord(word, 'en').slice(0, MIN_PREFIX_LENGTH);
  return hashText(prefix) % PREFIX_SHARD_COUNT;
}

function getShardIndex(word: string): number {
  return isFrequentWord(word)
    ? PREFIX_SHARD_COUNT + (hashText(word) % FREQUENT_WORD_SHARD_COUNT)
    : getPrefixShard(word);
}

/** The shards that hold the matches of a query word. */
export function getQueryShards({ word, match }: QueryWord): number[] {
  if (match === 'any') return [];
  return match === 'exact' ? [getShardIndex(word)] : [getShardIndex(word), getPrefixShard(word)];
}

/** The posting of every shard that has a word of the source, by shard index. */
export type Postings = Record<string, string>;

export function encodePostings(
  { sourceId, languages }: { sourceId: string; languages: SpokenLanguage[] },
  wordPositions: WordPositions,
): Postings {
  const postings: Postings = {};
  for (const [word, positions] of wordPositions) {
    const shardIndex = getShardIndex(word);
    const deltas = positions.map((position, index) =>
      (position - (positions[index - 1] ?? 0)).toString(POSITION_RADIX),
    );
    postings[shardIndex] =
      `${postings[shardIndex] ?? `${sourceId} ${languages.join(',')}`} ${word}:${deltas.join(',')}`;
  }
  return postings;
}

export function decodeHeader(posting: string): { sourceId: string; languageList: string } {
  const idEnd = posting.indexOf(' ');
  return {
    sourceId: posting.slice(0, idEnd),
    languageList: posting.slice(idEnd + 1, posting.indexOf(' ', idEnd + 1)),
  };
}

/** Matches a word with one of `prefixes`, which are folded words, up to its encoded positions. */
export function createWordPattern(prefixes: string[]): RegExp {
  return new RegExp(` ((?:${prefixes.join('|')})[^ :]*):`, 'g');
}

const COMMA_CODE = ','.charCodeAt(0);
const ZERO_CODE = '0'.charCodeAt(0);
const LETTER_A_CODE = 'a'.charCodeAt(0);

/** Reads character codes, since `split` and `parseInt` took most of the time of a search. */
function decodePositions(posting: string, start: number, end: number): number[] {
  const positions: number[] = [];
  let position = 0;
  let delta = 0;
  for (let index = start; index < end; index += 1) {
    const code = posting.charCodeAt(index);
    if (code === COMMA_CODE) {
      positions.push((position += delta));
      delta = 0;
    } else {
      delta =
        delta * POSITION_RADIX +
        (code >= LETTER_A_CODE ? code - LETTER_A_CODE + 10 : code - ZERO_CODE);
    }
  }
  positions.push(position + delta);
  return positions;
}

/** A delta of two digits and its comma. */
const TYPICAL_DELTA_LENGTH = 3;

/** The words of `posting` that `wordPattern`, from `createWordPattern`, and `matchQuery` accept. */
export function decodeWords(
  posting: string,
  wordPattern: RegExp,
  matchQuery: QueryMatcher,
): SourceWord[] {
  const words: SourceWord[] = [];
  for (let item = wordPattern.exec(posting); item; item = wordPattern.exec(posting)) {
    const strengths = matchQuery(item[1] ?? '');
    if (!strengths) continue;
    const start = wordPattern.lastIndex;
    const spaceIndex = posting.indexOf(' ', start);
    const end = spaceIndex === -1 ? posting.length : spaceIndex;
    wordPattern.lastIndex = end;
    words.push({
      strengths,
      estimatedCount: (end - start) / TYPICAL_DELTA_LENGTH,
      getPositions() {
        return decodePositions(posting, start, end);
      },
    });
  }
  return words;
}
