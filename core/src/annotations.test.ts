import { expect, test } from 'vitest';
import { mergeActionItems } from './annotations';

const FIELDS = {
  id: 'a1',
  text: 'Send the draft',
  startMs: 5000,
  ownerSpeakerId: 'speaker1',
  dueText: 'Friday',
};
const GENERATED_ITEM = { ...FIELDS, segmentIds: ['s00005000'] };
const UNCHANGED_ITEM = { ...FIELDS, sourceId: 'source1', isDone: false, isRemoved: false };

test('an edit replaces the generated item', () => {
  const edit = { ...UNCHANGED_ITEM, text: 'Send the final draft', isDone: true };
  expect(mergeActionItems('source1', [GENERATED_ITEM], [edit])).toEqual([edit]);
});

test('an edited item remains, in time order, when the notes no longer contain it', () => {
  const edit = { ...UNCHANGED_ITEM, id: 'a0', startMs: 0, isDone: true };
  expect(mergeActionItems('source1', [GENERATED_ITEM], [edit])).toEqual([edit, UNCHANGED_ITEM]);
});

test('a removed item stays removed', () => {
  expect(
    mergeActionItems('source1', [GENERATED_ITEM], [{ ...UNCHANGED_ITEM, isRemoved: true }]),
  ).toEqual([]);
});

test("another source's edits are ignored", () => {
  expect(mergeActionItems('source2', [], [UNCHANGED_ITEM])).toEqual([]);
});
