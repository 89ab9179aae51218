import { describe, expect, it } from 'vitest';
import { selectEvenly } from './selectEvenly';

describe('selectEvenly', () => {
  it('takes the middle item of each equal span, also when items are arrays', () => {
    expect(selectEvenly([[1], [2], [3], [4], [5], [6]], 2)).toEqual([[2], [5]]);
  });

  it('keeps every item when there are too few', () => {
    expect(selectEvenly([1, 2, 3], 4)).toEqual([1, 2, 3]);
  });
});
