import type { LanguageCode } from '@cuebook/core/languages';
import { extractTerms } from '@cuebook/core/search/tokenizer';
import { findIndexAtTime, MINUTE_MS, SECOND_MS } from '@cuebook/core/time';
import type { StoredSegment } from '@cuebook/core/transcript';
import { getCuePattern } from './cues';

export const P = {
  lex: 0.15,
  mu: 1,
  spk: 0.03,
  spkMu: 20,
  penalty: 6,
  len: 2,
  target: 1.4,
  transition: 3,
  opener: 1,
  turn: 1,
  courtesy: 1,
  slide: 4,
  pause: 2,
  short: 0,
};

const MIN_SECTION_DURATION_MS = 30 * SECOND_MS;
const MAX_DURATION_RATIO = 3;
const LONG_PAUSE_MS = 3 * SECOND_MS;

/** A sequence of symbols per segment, such as its terms, with symbols numbered from 0. */
interface SymbolStream {
  symbolsBySegment: number[][];
  /** Each symbol's share of the whole source, times `priorStrength`. */
  priorCounts: number[];
  priorStrength: number;
}

function createSymbolStream(valuesBySegment: string[][], priorStrength: number): SymbolStream {
  const symbolsByValue = new Map<string, number>();
  const counts: number[] = [];
  const symbolsBySegment = valuesBySegment.map((values) =>
    values.map((value) => {
      const symbol = symbolsByValue.get(value) ?? symbolsByValue.size;
      symbolsByValue.set(value, symbol);
      counts[symbol] = (counts[symbol] ?? 0) + 1;
      return symbol;
    }),
  );
  const totalCount = counts.reduce((sum, count) => sum + count, 0);
  const priorCounts = counts.map((count) => (priorStrength * count) / totalCount);
  return { symbolsBySegment, priorCounts, priorStrength };
}

/**
 * Returns a function that adds one segment to a section and returns the section's log likelihood
 * under a Dirichlet-multinomial model, which is high when the section repeats its own symbols.
 */
function createCohesionScorer(stream: SymbolStream): (segmentIndex: number) => number {
  const counts = Float64Array.from(stream.priorCounts);
  let totalCount = stream.priorStrength;
  let logLikelihood = 0;
  return (segmentIndex) => {
    for (const symbol of stream.symbolsBySegment[segmentIndex] ?? []) {
      const count = counts[symbol] ?? 0;
      logLikelihood += Math.log(count / totalCount);
      counts[symbol] = count + 1;
      totalCount += 1;
    }
    return logLikelihood;
  };
}

/** The evidence that each segment starts a section, apart from the change of vocabulary. */
function scoreBoundaryCues(
  segments: StoredSegment[],
  slideTimesMs: number[],
  language: LanguageCode,
): number[] {
  const transitionPattern = getCuePattern('transition', language);
  const openerPattern = getCuePattern('opener', language);
  const courtesyPattern = getCuePattern('courtesy', language);
  const midpoints = segments.map(({ startMs, endMs }) => ({ startMs: (startMs + endMs) / 2 }));
  const slideIndexes = new Set(
    slideTimesMs.map((timeMs) => findIndexAtTime(midpoints, timeMs) + 1),
  );
  const turnEndsMs = segments.map(({ endMs }) => endMs);
  for (let index = segments.length - 2; index >= 0; index -= 1) {
    const continuesTurn = segments[index]?.speakerId === segments[index + 1]?.speakerId;
    if (continuesTurn) turnEndsMs[index] = turnEndsMs[index + 1] ?? 0;
  }
  return segments.map((segment, index) => {
    const previous = segments[index - 1];
    if (!previous) return 0;
    const pauseMs = Math.max(0, segment.startMs - previous.endMs);
    return (
      P.transition * Number(transitionPattern.test(segment.text)) +
      P.opener * Number(segment.text.search(openerPattern) === 0) +
      P.courtesy * Number(courtesyPattern.test(previous.text)) +
      P.thanks * Number(courtesyPattern.test(segment.text)) +
      P.near * Number(transitionPattern.test(segments[index + 1]?.text ?? '')) +
      (P.turn + P.longTurn * Math.min(1, ((turnEndsMs[index] ?? 0) - segment.startMs) / 30000)) *
        Number(segment.speakerId !== previous.speakerId) +
      P.slide * Number(slideIndexes.has(index)) +
      P.pause * Math.min(1, pauseMs / LONG_PAUSE_MS)
    );
  });
}

/**
 * The indexes of the segments that start a section, beginning with 0. Dynamic programming finds
 * the division that maximizes the cohesion of words and speakers, cues and a duration prior.
 */
export function findTopicBoundaries(
  segments: StoredSegment[],
  slideTimesMs: number[],
  language: LanguageCode,
): number[] {
  // Section durations count speech only, so that a long silence cannot fill a section.
  const speechOffsetsMs = [0];
  for (const { startMs, endMs } of segments) {
    speechOffsetsMs.push((speechOffsetsMs.at(-1) ?? 0) + Math.max(1, endMs - startMs));
  }
  const speechDurationMs = speechOffsetsMs.at(-1) ?? 0;
  const typicalDurationMs = P.target * Math.sqrt(speechDurationMs * MINUTE_MS);

  const termsBySegment = segments.map(({ text }) => extractTerms(text, language));
  const termStream = createSymbolStream(termsBySegment, (P.mu * typicalDurationMs) / 1000);
  const speakerStream = createSymbolStream(
    termsBySegment.map((terms, index) => terms.map(() => segments[index]?.speakerId ?? '')),
    P.spkMu,
  );
  const cueScores = scoreBoundaryCues(segments, slideTimesMs, language);
  const penalty =
    P.penalty * Math.min(1, Math.sqrt(speechDurationMs / (60 * MINUTE_MS)) ** P.short);

  // Entry `end` describes the best division of the segments before index `end`.
  const bestScores = new Float64Array(segments.length + 1).fill(-Infinity, 1);
  const lastSectionStarts = new Int32Array(segments.length + 1);
  for (let start = 0; start < segments.length; start += 1) {
    const startScore = (bestScores[start] ?? 0) + (cueScores[start] ?? 0) - penalty;
    if (startScore === -Infinity) continue;
    const scoreTerms = createCohesionScorer(termStream);
    const scoreSpeakers = createCohesionScorer(speakerStream);
    for (let end = start + 1; end <= segments.length; end += 1) {
      const cohesion = P.lex * scoreTerms(end - 1) + P.spk * scoreSpeakers(end - 1);
      const durationMs = (speechOffsetsMs[end] ?? 0) - (speechOffsetsMs[start] ?? 0);
      if (durationMs < MIN_SECTION_DURATION_MS) continue;
      const score = startScore + cohesion - P.len * Math.log(durationMs / typicalDurationMs) ** 2;
      if (score > (bestScores[end] ?? 0)) {
        bestScores[end] = score;
        lastSectionStarts[end] = start;
      }
      if (durationMs > MAX_DURATION_RATIO * typicalDurationMs) break;
    }
  }

  const boundaries: number[] = [];
  for (let end = segments.length; end > 0; end = lastSectionStarts[end] ?? 0) {
    boundaries.unshift(lastSectionStarts[end] ?? 0);
  }
  return boundaries;
}
