import fc from 'fast-check';
import { expect, test } from 'vitest';
import { assignFileNames } from './archive';
import { createFileName } from './fileNames';

test.each([
  ['Q3: "Plan" #2 / <draft> [v1]^', 'Q3 Plan 2 draft v1.md'],
  ['../../secret', 'secret.md'],
  ['.hidden', 'hidden.md'],
  ['光合作用 🌱', '光合作用 🌱.md'],
  ['Wait...', 'Wait.md'],
  ['invoice\u202efdp', 'invoicefdp.md'],
  ['CON', 'Notes.md'],
  ['???', 'Notes.md'],
])('names the file of the title %j %j', (title, expectedName) => {
  expect(createFileName(title, 'md')).toBe(expectedName);
});

test('truncates a long title between code points', () => {
  expect(createFileName('🌱'.repeat(150), 'md')).toBe(`${'🌱'.repeat(37)}.md`);
});

test('gives any title a name that file systems and Obsidian links accept', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (title) => {
      const fileName = createFileName(title, 'docx', 999);
      expect(fileName).not.toMatch(/[\\/:*?"<>|#^[\]%\n]/);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});

test('numbers titles that differ only in case', () => {
  const files = ['Standup', 'standup', 'Standup'].map((title) => ({
    title,
    bytes: new Uint8Array(),
  }));
  expect(assignFileNames(files, 'md').map(({ path }) => path)).toEqual([
    'Standup.md',
    'standup 2.md',
    'Standup 3.md',
  ]);
});
