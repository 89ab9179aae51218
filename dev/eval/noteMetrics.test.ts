import { describe, expect, test } from 'vitest';
import { computePk, computeRouge } from './noteMetrics';

describe('computeRouge', () => {
  test('is the F1 of shared words, ignoring case and punctuation', () => {
    // Precision 2/3 and recall 2/5.
    expect(computeRouge('The cat sleeps.', 'the cat sat on it', 1)).toBeCloseTo(50);
  });

  test('counts a repeated word only as often as the reference has it', () => {
    expect(computeRouge('the the the', 'the cat sat', 1)).toBeCloseTo(33.33);
  });

  test('compares word pairs for ROUGE-2', () => {
    expect(computeRouge('the cat sleeps', 'the cat sat', 2)).toBeCloseTo(50);
  });

  test('does not stem', () => {
    expect(computeRouge('cats', 'cat', 1)).toBe(0);
  });
});

describe('computePk', () => {
  test('is 0 for the reference division', () => {
    expect(computePk([4], [0, 4], 8)).toBe(0);
  });

  test('counts each window over a missed boundary', () => {
    // The window is two turns long; two of the six windows span the boundary.
    expect(computePk([], [0, 4], 8)).toBeCloseTo(2 / 6);
  });

  test('counts a near miss less than a distant one', () => {
    expect([computePk([5], [4], 8), computePk([2], [4], 8)]).toEqual([2 / 6, 4 / 6]);
  });
});
