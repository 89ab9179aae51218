import fc from 'fast-check';
import { expect, test } from 'vitest';
import { estimateTokenCount, splitByTokenBudget } from './tokenBudget';

test('counts one token for each Chinese character', () => {
  expect(estimateTokenCount('光合作用')).toBe(4);
});

test('keeps every item in order, in batches within the budget', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ maxLength: 20 })), (texts) => {
      const batches = splitByTokenBudget(texts, (text) => text, 30);
      expect(batches.flat()).toEqual(texts);
      for (const batch of batches)
        expect(estimateTokenCount(batch.join(''))).toBeLessThanOrEqual(30);
    }),
    { seed: 1 },
  );
});
