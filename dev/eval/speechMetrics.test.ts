import { describe, expect, it } from 'vitest';
import { computeErrorRate, parseRttm, scoreDiarization } from './diarizationError';
import { computeWordErrorRate, scoreWords } from './wordError';

const createTurn = (speaker, startSec, endSec) => ({
  speaker,
  startMs: startSec * 1000,
  endMs: endSec * 1000,
});

describe('diarization error', () => {
  const reference = [createTurn('ann', 0, 10), createTurn('bob', 10, 14)];

  it('is zero for the same turns under other names', () => {
    const hypothesis = [createTurn('2', 0, 10), createTurn('1', 10, Infinity)];
    expect(scoreDiarization(reference, hypothesis)).toEqual({ errorMs: 0, scoredMs: 13_000 });
  });

  it('counts the smaller speaker when one label covers both', () => {
    expect(scoreDiarization(reference, [createTurn('1', 0, 14)]).errorMs).toBe(3500);
  });

  it('counts the smaller part of a speaker who is split in two', () => {
    const hypothesis = [createTurn('1', 0, 7), createTurn('2', 7, 10), createTurn('3', 10, 14)];
    expect(scoreDiarization(reference, hypothesis).errorMs).toBe(2750);
  });

  it('counts speech without a label', () => {
    expect(scoreDiarization(reference, [createTurn('1', 0, 10)]).errorMs).toBe(3500);
  });

  it('ignores a boundary that is off by less than 0.25 s', () => {
    const hypothesis = [createTurn('1', 0, 10.2), createTurn('2', 10.2, 14)];
    expect(scoreDiarization(reference, hypothesis).errorMs).toBe(0);
  });

  it('does not score overlapping speech', () => {
    const overlapping = [createTurn('ann', 0, 6), createTurn('bob', 4, 10)];
    expect(scoreDiarization(overlapping, []).scoredMs).toBe(7000);
  });

  it('pools files by their scored time', () => {
    const scores = [
      { errorMs: 10, scoredMs: 10 },
      { errorMs: 0, scoredMs: 90 },
    ];
    expect(computeErrorRate(scores)).toBe(0.1);
  });

  it('reads RTTM lines', () => {
    const text = 'SPEAKER call 1 1.500 2.000 <NA> <NA> ann <NA> <NA>\n';
    expect(parseRttm(text)).toEqual([createTurn('ann', 1.5, 3.5)]);
  });
});

describe('word error', () => {
  it('counts a substitution, a deletion and an insertion', () => {
    const score = scoreWords('the cat sat on the mat', 'the bat sat the mat today');
    expect(computeWordErrorRate([score])).toBe(3 / 6);
  });

  it('ignores case and punctuation', () => {
    expect(scoreWords("IT'S A CO OP", "It's a co-op.").errorCount).toBe(0);
  });
});
