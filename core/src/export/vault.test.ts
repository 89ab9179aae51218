import { strFromU8, strToU8 } from 'fflate';
import { beforeEach, expect, test } from 'vitest';
import { createMarkdownNote } from './markdownNote';
import { createTestFrame, createTestInput } from './testInput';
import { saveNoteToVault } from './vault';

const NOTE_PATH = 'Plant biology.md';
let files;

const vault = {
  name: 'Vault',
  hasEntry: async (path) => files.has(path),
  readFile: async (path) => files.get(path),
  writeFile: async (path, bytes) => void files.set(path, bytes),
};

function saveNote(text, { id = 'source1', subdirectoryName = null } = {}) {
  const input = createTestInput([text], { id });
  input.content.frames = [createTestFrame(0)];
  const note = createMarkdownNote(input, new Map([['frame0', Uint8Array.of(1, 2, 3)]]));
  return saveNoteToVault(vault, note, subdirectoryName);
}

function readText(path) {
  return strFromU8(files.get(path));
}

function editNote(editText) {
  files.set(NOTE_PATH, strToU8(editText(readText(NOTE_PATH))));
}

beforeEach(() => {
  files = new Map();
});

test("saves a collection's note and its images under the collection's directory", async () => {
  await saveNote('First.', { subdirectoryName: 'Biology' });
  expect([...files.keys()]).toEqual([
    expect.stringMatching(/^Biology\/attachments\/slide-00-00-\w{8}\.jpg$/),
    `Biology/${NOTE_PATH}`,
  ]);
});

test('replaces an unedited export of the same source', async () => {
  await saveNote('First.');
  expect(await saveNote('Second.')).toEqual({ path: NOTE_PATH, outcome: 'updated' });
  expect(readText(NOTE_PATH)).toContain('Second.');
});

test.each([
  ['text', (text) => `${text}My own thought.`],
  ['front matter', (text) => text.replace('tags:', 'tags:\n  - exam')],
  ['check boxes', (text) => text.replace('- [ ]', '- [x]')],
])('saves a copy beside a note whose %s the user edited', async (_part, editText) => {
  await saveNote('First.');
  editNote(editText);
  const editedText = readText(NOTE_PATH);
  expect(await saveNote('Second.')).toEqual({ path: 'Plant biology 2.md', outcome: 'copied' });
  expect(readText(NOTE_PATH)).toBe(editedText);
});

test('updates the earlier copy instead of adding a third file', async () => {
  await saveNote('First.');
  editNote((text) => `${text}My own thought.`);
  await saveNote('Second.');
  expect(await saveNote('Third.')).toEqual({ path: 'Plant biology 2.md', outcome: 'updated' });
});

test('adds no copy of an edited note when the source has not changed', async () => {
  await saveNote('First.');
  editNote((text) => `${text}My own thought.`);
  expect(await saveNote('First.')).toEqual({ path: NOTE_PATH, outcome: 'unchanged' });
  expect(readText(NOTE_PATH)).toContain('My own thought.');
});

test("keeps the user's own note of the same name", async () => {
  files.set(NOTE_PATH, strToU8('Mine'));
  expect(await saveNote('First.')).toEqual({ path: 'Plant biology 2.md', outcome: 'created' });
  expect(readText(NOTE_PATH)).toBe('Mine');
});

test('keeps the export of another source with the same title', async () => {
  await saveNote('First.', { id: 'source2' });
  expect((await saveNote('Second.')).path).toBe('Plant biology 2.md');
});

test('keeps an image that the user has drawn on', async () => {
  await saveNote('First.');
  const [imagePath] = files.keys();
  files.set(imagePath, strToU8('Annotated'));
  await saveNote('Second.');
  expect(readText(imagePath)).toBe('Annotated');
});
