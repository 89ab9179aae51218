import type { LanguageCode } from '@cuebook/core/languages';
import { SECOND_MS } from '@cuebook/core/time';
import type { StoredSegment } from '@cuebook/core/transcript';
import { createFrameLocator } from '@cuebook/core/visuals';
import { getCuePattern } from './cues';

/** Log odds that a segment with the cue starts a section. */
const CUE_WEIGHTS = {
  transition: 3,
  transitionInNextSegment: 2,
  courtesy: 1.5,
  courtesyInPreviousSegment: 1,
  speakerChange: 1,
  longTurn: 4,
  slideChange: 4,
  longPause: 2,
};
const LONG_PAUSE_MS = 3 * SECOND_MS;
const LONG_TURN_MS = 30 * SECOND_MS;

/** For each segment, the time at which its speaker stops talking. */
function findTurnEnds(segments: StoredSegment[]): number[] {
  const turnEndsMs = segments.map(({ endMs }) => endMs);
  for (let index = segments.length - 2; index >= 0; index -= 1) {
    const continuesTurn = segments[index]?.speakerId === segments[index + 1]?.speakerId;
    if (continuesTurn) turnEndsMs[index] = turnEndsMs[index + 1] ?? 0;
  }
  return turnEndsMs;
}

/** The evidence that each segment starts a section, apart from the change of vocabulary. */
export function scoreBoundaryCues(
  segments: StoredSegment[],
  slideTimesMs: number[],
  language: LanguageCode,
): number[] {
  const transitionPattern = getCuePattern('transition', language);
  const courtesyPattern = getCuePattern('courtesy', language);
  const turnEndsMs = findTurnEnds(segments);
  const slideIndexes = new Set(slideTimesMs.map(createFrameLocator(segments)));

  return segments.map(({ text, startMs, speakerId }, index) => {
    const previous = segments[index - 1];
    if (!previous) return 0;
    const startsTurn = speakerId !== previous.speakerId;
    const turnDurationMs = startsTurn ? (turnEndsMs[index] ?? startMs) - startMs : 0;
    const pauseMs = Math.max(0, startMs - previous.endMs);
    return (
      CUE_WEIGHTS.transition * Number(transitionPattern.test(text)) +
      CUE_WEIGHTS.transitionInNextSegment *
        Number(transitionPattern.test(segments[index + 1]?.text ?? '') && startsTurn) +
      CUE_WEIGHTS.courtesy * Number(courtesyPattern.test(text)) +
      CUE_WEIGHTS.courtesyInPreviousSegment * Number(courtesyPattern.test(previous.text)) +
      CUE_WEIGHTS.speakerChange * Number(startsTurn) +
      CUE_WEIGHTS.longTurn * Math.min(1, turnDurationMs / LONG_TURN_MS) +
      CUE_WEIGHTS.slideChange * Number(slideIndexes.has(index)) +
      CUE_WEIGHTS.longPause * Math.min(1, pauseMs / LONG_PAUSE_MS)
    );
  });
}
