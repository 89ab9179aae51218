import type { LanguageCode } from '@cuebook/core/languages';
import { extractTerms } from '@cuebook/core/search/tokenizer';
import { MINUTE_MS, SECOND_MS } from '@cuebook/core/time';
import type { StoredSegment } from '@cuebook/core/transcript';
import { scoreBoundaryCues } from './boundaryCues';
import { getTypicalSectionDurationMs } from './noteLengths';
import { isConversation } from './speakerTurns';

// Scores are log odds. The weights were chosen on QMSum's training split.
const TERM_COHESION_WEIGHT = 0.45;
const SPEAKER_COHESION_WEIGHT = 0.015;
/** Pseudo-counts per second of a typical section. More of them make a single term matter less. */
const TERM_PRIOR_RATE = 8;
const SPEAKER_PRIOR_STRENGTH = 20;
const DURATION_WEIGHT = 1.5;
/** The cost of one more section in a monologue, and in a conversation, which has more cues. */
const SECTION_COSTS = { monologue: 6, conversation: 16.5 };

const HALF_HOUR_MS = 30 * MINUTE_MS;
const MAX_DURATION_RATIO = 3;
const MIN_SECTION_DURATION_MS = 30 * SECOND_MS;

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
  const typicalDurationMs = getTypicalSectionDurationMs(speechDurationMs);

  const termsBySegment = segments.map(({ text }) => extractTerms(text, language));
  const termStream = createSymbolStream(
    termsBySegment,
    (TERM_PRIOR_RATE * typicalDurationMs) / SECOND_MS,
  );
  const speakerStream = createSymbolStream(
    termsBySegment.map((terms, index) => terms.map(() => segments[index]?.speakerId ?? '')),
    SPEAKER_PRIOR_STRENGTH,
  );
  const cueScores = scoreBoundaryCues(segments, slideTimesMs, language);
  // A short source has less evidence for each boundary.
  const sectionCost =
    SECTION_COSTS[isConversation(segments) ? 'conversation' : 'monologue'] *
    Math.min(1, (speechDurationMs / HALF_HOUR_MS) ** 0.75);

  // Entry `end` describes the best division of the segments before index `end`.
  const bestScores = new Float64Array(segments.length + 1).fill(-Infinity, 1);
  const lastSectionStarts = new Int32Array(segments.length + 1);
  for (let start = 0; start < segments.length; start += 1) {
    const startScore = (bestScores[start] ?? 0) + (cueScores[start] ?? 0) - sectionCost;
    if (startScore === -Infinity) continue;
    const scoreTerms = createCohesionScorer(termStream);
    const scoreSpeakers = createCohesionScorer(speakerStream);
    for (let end = start + 1; end <= segments.length; end += 1) {
      const cohesion =
        TERM_COHESION_WEIGHT * scoreTerms(end - 1) +
        SPEAKER_COHESION_WEIGHT * scoreSpeakers(end - 1);
      const durationMs = (speechOffsetsMs[end] ?? 0) - (speechOffsetsMs[start] ?? 0);
      if (durationMs < MIN_SECTION_DURATION_MS) continue;
      const score =
        startScore + cohesion - DURATION_WEIGHT * Math.log(durationMs / typicalDurationMs) ** 2;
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
