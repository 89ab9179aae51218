import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { extractTerms, foldText, tokenizeText } from './tokenizer';

const getWords = (text) => tokenizeText(text).map(({ word }) => word);

describe('foldText', () => {
  it.each([
    ['Fotosíntesis', 'fotosintesis'],
    ['STRAßE', 'strasse'],
    ['Łódź', 'lodz'],
    ['İstanbul ılık', 'istanbul ilik'],
    ['Tiếng Việt đẹp', 'tieng viet dep'],
    ['ＡＴＰ ﬁxation', 'atp fixation'],
    ['مُحَمَّد', 'محمد'],
  ])('folds %s to %s', (text, expected) => {
    expect(foldText(text)).toBe(expected);
  });

  it('keeps marks that make a different letter', () => {
    expect(foldText('Йод がく 한국 हिन्दी')).toBe('йод がく 한국 हिन्दी');
  });
});

describe('tokenizeText', () => {
  it('splits at punctuation and apostrophes', () => {
    expect(getWords("L'énergie, don’t re-use CO2!")).toEqual([
      'l',
      'energie',
      'don',
      't',
      're',
      'use',
      'co2',
    ]);
  });

  it('splits Chinese into overlapping pairs and keeps a Latin word inside it whole', () => {
    expect(getWords('合成ATP酶')).toEqual(['合成', '成', 'atp', '酶']);
  });

  it('keeps Thai vowel and tone marks with their consonant', () => {
    expect(getWords('ด้วย')).toEqual(['ด้ว', 'วย', 'ย']);
  });

  it('removes the Arabic article', () => {
    expect(getWords('والطاقة')).toEqual(getWords('طاقة'));
  });

  it.each(['café crème', '광합성 과정', 'がくせい'])(
    'gives the same words for both Unicode forms of %s',
    (text) => {
      expect(getWords(text.normalize('NFD'))).toEqual(getWords(text));
    },
  );

  it('gives ordered, non-empty tokens without separators for any text', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: 'binary' }),
        fc.constantFrom('', ' ﷺ ⑴ ͺ ـ ½ 光'),
        (text, suffix) => {
          const tokens = tokenizeText(text + suffix);
          tokens.forEach(({ word, start, end }, index) => {
            expect(word).toMatch(/^\S+$/);
            expect(start).toBeGreaterThan(tokens[index - 1]?.start ?? -1);
            expect(end).toBeLessThanOrEqual((text + suffix).length);
          });
        },
      ),
      { seed: 6, numRuns: 300 },
    );
  });
});

describe('extractTerms', () => {
  it('drops stop words and fillers', () => {
    expect(extractTerms('Um, so the leaves are, like, green', 'en')).toHaveLength(2);
  });

  it.each([
    ['en', 'absorbing', 'absorbs'],
    ['en', 'colours', 'color'],
    ['en', 'organisation', 'organized'],
    ['es', 'informaciones', 'información'],
    ['de', 'Häuser', 'Haus'],
    ['fr', 'chevaux', 'cheval'],
    ['pt', 'informações', 'informação'],
    ['ru', 'растения', 'растение'],
    ['tr', 'bitkilerin', 'bitki'],
  ])('gives one term in %s for %s and %s', (language, first, second) => {
    expect(extractTerms(first, language)).toEqual(extractTerms(second, language));
  });
});
