import { z } from 'zod';
import { getSentenceSeparator } from '../languages';
import { entryKindSchema, isSpeechKind } from './document';
import { findHighlights } from './matchRanges';
import type { LocatedDocument } from './positions';
import { createClauseMatchers, type Clause, type ClauseMatcher } from './query';
import type { Match } from './ranker';
import { tokenizeText, type TextRange } from './tokenizer';

const highlightedTextSchema = z.object({
  text: z.string(),
  ranges: z.array(z.object({ start: z.number(), end: z.number() })),
});

const searchHitSchema = z.object({
  kind: entryKindSchema,
  startMs: z.number(),
  label: z.string().optional(),
  thumbnailKey: z.string().optional(),
  snippet: highlightedTextSchema,
});
export type SearchHit = z.infer<typeof searchHitSchema>;

const searchResultSchema = z.object({
  sourceId: z.string(),
  title: highlightedTextSchema,
  /** Best first. Empty when only the title matches. */
  hits: z.array(searchHitSchema),
  /** Can exceed the length of `hits`. */
  hitCount: z.number(),
});
export type SearchResult = z.infer<typeof searchResultSchema>;

export const searchPageSchema = z.object({
  results: z.array(searchResultSchema),
  /** True when nothing has every word of the query and the results have only some. */
  isPartial: z.boolean(),
  nextOffset: z.number().nullable(),
});
export type SearchPage = z.infer<typeof searchPageSchema>;

const MAX_HITS_PER_SOURCE = 20;
/** The context that a snippet keeps, in tokens. */
const LEADING_TOKEN_COUNT = 6;
const MIN_SNIPPET_TOKEN_COUNT = 20;
/** A shorter segment, such as "Right, blue light.", is shown with the next one. */
const MIN_SPEECH_LENGTH = 40;

function findEntryIndex({ entryPositions }: LocatedDocument, position: number): number {
  const nextIndex = entryPositions.findIndex((entryPosition) => entryPosition > position);
  return (nextIndex === -1 ? entryPositions.length : nextIndex) - 1;
}

/** `match` is in token indexes of `text`, both ends inclusive. */
function trimToMatch(text: string, match: TextRange): string {
  const tokens = tokenizeText(text);
  const latestStartIndex = Math.max(0, tokens.length - MIN_SNIPPET_TOKEN_COUNT);
  const firstIndex = Math.min(Math.max(0, match.start - LEADING_TOKEN_COUNT), latestStartIndex);
  const lastIndex = Math.max(match.end + 1, firstIndex + MIN_SNIPPET_TOKEN_COUNT);
  const start = firstIndex === 0 ? 0 : (tokens[firstIndex]?.start ?? 0);
  const end =
    lastIndex >= tokens.length - 1 ? text.length : (tokens[lastIndex]?.end ?? text.length);
  const snippet = `${start > 0 ? '…' : ''}${text.slice(start, end)}${end < text.length ? '…' : ''}`;
  return snippet.replace(/\s+/g, ' ');
}

/** Slide text is a list of fragments, so the lines around a match would only confuse. */
function selectMatchedLines(text: string, match: TextRange): string {
  const tokens = tokenizeText(text);
  const start = text.lastIndexOf('\n', tokens[match.start]?.start) + 1;
  const end = text.indexOf('\n', tokens[match.end]?.end);
  return text.slice(start, end === -1 ? undefined : end).replace(/\s*\n\s*/g, ' · ');
}

/** Null when the text lacks the match, which the index finds without a phrase's most frequent words. */
function buildHit(
  document: LocatedDocument,
  match: Match,
  entryIndex: number,
  clauses: ClauseMatcher[],
): SearchHit | null {
  const entry = document.entries[entryIndex];
  if (!entry) return null;
  const { text, ...entryFields } = entry;
  const needsContext = isSpeechKind(entry.kind) && text.length < MIN_SPEECH_LENGTH;
  const lastIndex = Math.max(
    findEntryIndex(document, match.end),
    entryIndex + Number(needsContext),
  );
  const language = document.languages.at(entry.kind === 'translation' ? -1 : 0) ?? 'auto';
  const fullText = document.entries
    .slice(entryIndex, lastIndex + 1)
    .filter(({ kind }) => kind === entry.kind)
    .map((part) => part.text)
    .join(getSentenceSeparator(language));
  const entryPosition = document.entryPositions[entryIndex] ?? 0;
  const tokenRange = { start: match.start - entryPosition, end: match.end - entryPosition };
  const snippet = (entry.kind === 'slide' ? selectMatchedLines : trimToMatch)(fullText, tokenRange);
  const { ranges } = findHighlights(snippet, clauses);
  return ranges.length > 0 ? { ...entryFields, snippet: { text: snippet, ranges } } : null;
}

/** Turns the `matches` of one source into what the Search tab shows. Null when none is in its text. */
export function buildSearchResult(
  document: LocatedDocument,
  matches: Match[],
  query: Clause[],
): SearchResult | null {
  const clauses = createClauseMatchers(query, document.languages);
  // One hit per text and time, since extractive notes repeat sentences of the transcript.
  const matchByMoment = new Map<string, { match: Match; entryIndex: number }>();
  for (const match of [...matches].sort((first, second) => second.score - first.score)) {
    const entryIndex = findEntryIndex(document, match.start);
    const entry = document.entries[entryIndex];
    if (!entry || entry.kind === 'title') continue;
    const key = `${entry.startMs} ${entry.text}`;
    if (!matchByMoment.has(key)) matchByMoment.set(key, { match, entryIndex });
  }
  const hits = [...matchByMoment.values()]
    .slice(0, MAX_HITS_PER_SOURCE)
    .flatMap(({ match, entryIndex }) => buildHit(document, match, entryIndex, clauses) ?? []);
  const title = { text: document.title, ranges: findHighlights(document.title, clauses).ranges };
  if (hits.length === 0 && title.ranges.length === 0) return null;
  const hitCount = hits.length + Math.max(0, matchByMoment.size - MAX_HITS_PER_SOURCE);
  return { sourceId: document.sourceId, title, hits, hitCount };
}
