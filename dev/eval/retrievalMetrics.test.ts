import { describe, expect, it } from 'vitest';
import { computeRate, isInRelevantSpan, isSpeakerNamed } from './retrievalMetrics';

describe('isInRelevantSpan', () => {
  const meeting = {
    id: 'a',
    segments: [0, 1, 2, 3].map((turnIndex) => ({ startMs: turnIndex * 1000, turnIndex })),
  };
  const query = { spans: [{ startTurn: 1, endTurn: 2 }] };

  it('includes both end turns and no other', () => {
    const outcomes = [999, 1000, 2999, 3000].map((startMs) =>
      isInRelevantSpan(meeting, query, { sourceId: 'a', startMs }),
    );
    expect(outcomes).toEqual([false, true, true, false]);
  });

  it('excludes the same time in another meeting', () => {
    expect(isInRelevantSpan(meeting, query, { sourceId: 'b', startMs: 1000 })).toBe(false);
  });
});

describe('isSpeakerNamed', () => {
  it.each([
    ['What did Ada Byron say?', true],
    ['Why did Industrial Design agree?', true],
    ['What was said about the design?', false],
  ])('gives for %j: %s', (query, expected) => {
    expect(isSpeakerNamed(query, ['Ada Byron AM', 'Industrial Designer'])).toBe(expected);
  });
});

describe('computeRate', () => {
  it('divides the successes by all outcomes', () => {
    expect(computeRate([true, false, true, true])).toBe(0.75);
  });

  it('refuses an empty list', () => {
    expect(() => computeRate([])).toThrow('0 outcomes');
  });
});
