import { describe, expect, it } from 'vitest';
import { createMatchFinder } from './matchRanges';

function findMatches(query, text, language = 'en') {
  return createMatchFinder(query, language)(text).map(({ start, end }) => text.slice(start, end));
}

describe('createMatchFinder', () => {
  it.each([
    ['ignores case and accents', 'CAFE', 'Un café noir', ['café']],
    ['finds other forms of a word', 'absorbing ', 'It absorbs light', ['absorbs']],
    ['completes the word being typed', 'chloro', 'Chlorophyll is green', ['Chlorophyll']],
    ['does not complete a finished word', 'chloro ', 'Chlorophyll is green', []],
    ['requires every word', 'blue water', 'Blue light', []],
    ['joins neighboring words', 'speed of light', 'Most of the speed of light', ['speed of light']],
    ['does not require a stop word', 'the leaf', 'A leaf', ['leaf']],
    ['requires an abbreviation that folds to a stop word', 'IT budget', 'The travel budget', []],
    ['requires a letter that names something', 'vitamin d', 'Vitamin C', []],
    ['requires a quoted phrase in order', '"light blue"', 'Blue light', []],
    ['accepts typographic quotes', '“blue light”', 'Light, blue light', ['blue light']],
    ['does not stem inside quotes', '"blue lights"', 'Blue light', []],
    ['completes a phrase whose quote is still open', '"blue lig', 'Blue light', ['Blue light']],
    ['treats stop words alone as a phrase', 'to be or not', 'Not to be or not', ['to be or not']],
    ['finds a word inside Chinese', '合作', '光合作用很重要', ['合作']],
    ['finds one Chinese character', '光', '阳光和水', ['光']],
    ['requires Chinese characters in order', '作合', '光合作用', []],
    ['finds a word inside Japanese', 'エネルギー', '光のエネルギーを使う', ['エネルギー']],
    ['finds a word inside Thai', 'แสง', 'การสังเคราะห์ด้วยแสงคือ', ['แสง']],
    ['finds a Korean word before its particle', '식물', '식물은 빛을 쓴다', ['식물']],
    ['finds Arabic without vowel signs', 'طاقة', 'الطَّاقَة الشمسية', ['الطَّاقَة']],
    ['treats regular expression syntax as text', '.* (', 'Anything', []],
  ])('%s', (_behavior, query, text, expected) => {
    expect(findMatches(query, text)).toEqual(expected);
  });
});
