import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { completeSentence, createSentenceCleaner } from './cleanSentence';

const cleanEnglish = createSentenceCleaner('en');

describe('createSentenceCleaner', () => {
  test.each([
    ['fillers', 'The, uh, battery lasts um two days.', 'The battery lasts two days.'],
    ['opening markers', 'Okay, so, well, prices fell.', 'Prices fell.'],
    ['repeated words', 'We need, we need the the report.', 'We need the report.'],
    ['hedges', 'It is, you know, sort of expensive, right?', 'It is expensive'],
    ['sound annotations', '[laughter] The cell divides. ♪', 'The cell divides.'],
    ['cut-off words', 'The m microphone is new.', 'The microphone is new.'],
  ])('removes %s', (_, spokenText, expected) => {
    expect(cleanEnglish(spokenText)).toBe(expected);
  });

  test.each([
    ['a unit that resembles a filler', 'The gap is 5 mm wide.'],
    ['an abbreviation that resembles a filler', 'The ER folds proteins.'],
    ['"kind of" as a noun', 'This kind of cell divides fast.'],
    ['a negation at the start', 'No enzyme survives boiling.'],
    ['a variable', 'The slope of y equals m times x here.'],
    ['vitamin names', 'Citrus fruit provides vitamin c in winter.'],
    ['the case of a name', 'iPhone sales fell.'],
  ])('keeps %s', (_, text) => {
    expect(cleanEnglish(text)).toBe(text);
  });

  test.each([
    ['de', 'Also, ähm, die Frau, die die Studie leitet.', 'Die Frau, die die Studie leitet.'],
    ['ru', 'Ну, э-э, вода кипит.', 'Вода кипит.'],
    ['zh', '嗯，那么叶绿素吸收红光。', '叶绿素吸收红光。'],
    ['tr', 'Yani ilaç işe yarar.', 'İlaç işe yarar.'],
  ])('cleans %s', (language, spokenText, expected) => {
    expect(createSentenceCleaner(language)(spokenText)).toBe(expected);
  });

  test('adds no word to any text', () => {
    const vocabulary = ['um,', 'so', 'the', 'cell', 'you know', 'divides.', 'kind of', 'we'];
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...vocabulary)), (parts) => {
        const getWords = (text) => text.toLowerCase().match(/\w+/g) ?? [];
        const spokenText = parts.join(' ');
        expect(getWords(spokenText)).toEqual(
          expect.arrayContaining(getWords(cleanEnglish(spokenText))),
        );
      }),
      { seed: 1 },
    );
  });
});

test.each([
  ['en', 'Cells divide,', 'Cells divide.'],
  ['en', 'Do cells divide?', 'Do cells divide?'],
  ['zh', '细胞分裂', '细胞分裂。'],
  ['th', 'เซลล์แบ่งตัว', 'เซลล์แบ่งตัว'],
])('completeSentence ends %s text "%s" as its language does', (language, text, expected) => {
  expect(completeSentence(text, language)).toBe(expected);
});
