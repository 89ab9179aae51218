import { expect, test } from 'vitest';
import { detectTextLanguage, parseLanguageTag } from './detectLanguage';

const detectLanguage = (text, candidates) =>
  detectTextLanguage([{ startMs: 0, endMs: 1, text }], candidates);

test.each([
  ['eng', 'en'],
  ['ger', 'de'],
  ['deu', 'de'],
  ['chi', 'zh'],
  ['may', 'ms'],
  ['pt-BR', 'pt'],
  ['und', null],
  ['fin', null],
  ['', null],
  ['1 2', null],
])('reads the tag %j as %s', (tag, expectedLanguage) => {
  expect(parseLanguageTag(tag)).toBe(expectedLanguage);
});

test.each([
  ['en', 'The river carries the sand to the sea, where it slowly builds new land.'],
  ['de', 'Der Fluss trägt den Sand zum Meer, wo er langsam neues Land entstehen lässt.'],
  ['zh', '河流把泥沙带到大海，慢慢形成新的陆地。'],
  ['ja', '川は砂を海まで運び、そこでゆっくりと新しい土地をつくります。'],
  ['ar', 'يحمل النهر الرمال إلى البحر حيث تتكون أرض جديدة ببطء على مر السنين.'],
  ['uk', 'Річка несе пісок до моря, де він повільно утворює нову землю.'],
])('detects %s', (expectedLanguage, text) => {
  expect(detectLanguage(text)).toBe(expectedLanguage);
});

test('chooses only among the candidates', () => {
  expect(detectLanguage('Okay.', ['en'])).toBe('en');
});

test('detects nothing in an unsupported script', () => {
  expect(detectLanguage('Το ποτάμι μεταφέρει την άμμο στη θάλασσα.')).toBeNull();
});
