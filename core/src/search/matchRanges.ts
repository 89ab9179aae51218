import type { SpokenLanguage } from '../languages';
import { createClauseMatchers, parseQuery, type ClauseMatcher } from './query';
import { isUnspacedWord, tokenizeText, type TextRange, type Token } from './tokenizer';

function findClauseRanges(tokens: Token[], clause: ClauseMatcher): TextRange[] {
  const lastWord = clause.words.at(-1)?.word ?? '';
  return tokens.flatMap((firstToken, index) => {
    const lastToken = tokens[index + clause.words.length - 1];
    const isMatch = clause.wordMatchers.every(
      (matchWord, offset) => matchWord(tokens[index + offset]?.word ?? '') > 0,
    );
    if (!isMatch || !lastToken) return [];
    // The last bigram of an unspaced match extends one character past the query.
    const end = isUnspacedWord(lastWord)
      ? Math.min(lastToken.end, lastToken.start + lastWord.length)
      : lastToken.end;
    return [{ start: firstToken.start, end }];
  });
}

/** Joins ranges that overlap or that only a space or a hyphen separates. */
function mergeRanges(text: string, ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const range of [...ranges].sort((first, second) => first.start - second.start)) {
    const previous = mergedRanges.at(-1);
    if (previous && /^[ '’-]?$/.test(text.slice(previous.end, range.start))) {
      previous.end = Math.max(previous.end, range.end);
    } else {
      mergedRanges.push({ ...range });
    }
  }
  return mergedRanges;
}

/** The ranges to highlight. A stop word is highlighted only next to another matched word. */
export function findHighlights(
  text: string,
  clauses: ClauseMatcher[],
): { ranges: TextRange[]; hasAllClauses: boolean } {
  const tokens = tokenizeText(text);
  const rangesByClause = clauses.map((clause) => findClauseRanges(tokens, clause));
  const requiredRanges = rangesByClause.filter((_, index) => clauses[index]?.isRequired);
  const requiredStarts = requiredRanges.flat().map((range) => range.start);
  return {
    ranges: mergeRanges(text, rangesByClause.flat()).filter((range) =>
      requiredStarts.some((start) => start >= range.start && start < range.end),
    ),
    hasAllClauses: requiredRanges.every((ranges) => ranges.length > 0),
  };
}

/**
 * For finding `query` in many texts, such as the segments of one transcript. The returned function
 * gives the ranges to highlight, or none unless the text contains every word of the query.
 */
export function createMatchFinder(
  query: string,
  language: SpokenLanguage,
): (text: string) => TextRange[] {
  const clauses = createClauseMatchers(parseQuery(query, [language]), [language]);
  return (text) => {
    const { ranges, hasAllClauses } = findHighlights(text, clauses);
    return hasAllClauses ? ranges : [];
  };
}
