import { expect, it } from 'vitest';
import { formatFileSize } from './fileSize';

it.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [999_999, '1 MB'],
  [48_400_000, '48 MB'],
  [999_600_000, '1.0 GB'],
  [1_240_000_000, '1.2 GB'],
])('formats %i bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
