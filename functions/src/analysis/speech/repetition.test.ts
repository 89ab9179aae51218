import { describe, expect, it } from 'vitest';
import { hasLoop, removeLoops } from './repetition';

const createSegments = (texts) =>
  texts.map((text, index) => ({ startMs: index * 1000, endMs: index * 1000 + 900, text }));

describe('hasLoop', () => {
  it.each([
    ['across segments', Array(6).fill('Thank you for watching.')],
    ['inside a segment', [`So we went ${'to the shop and '.repeat(5)}`]],
    ['of one word', ['the '.repeat(20)]],
    ['without spaces', ['谢谢大家观看'.repeat(6)]],
  ])('detects a loop %s', (_, texts) => {
    expect(hasLoop(createSegments(texts))).toBe(true);
  });

  it.each([
    ['emphasis', ['No, no, no, no, no, that is wrong.']],
    ['short agreement', ['Yeah.', 'Yeah.', 'Yeah.', 'Yeah.', 'Yeah.']],
    [
      'a sentence said three times',
      Array(3).fill('Please repeat after me, the cat is on the mat.'),
    ],
  ])('accepts %s', (_, texts) => {
    expect(hasLoop(createSegments(texts))).toBe(false);
  });
});

describe('removeLoops', () => {
  it('keeps one occurrence and the text around it', () => {
    const segments = createSegments([
      'We begin.',
      ...Array(6).fill('Thanks for watching.'),
      'We end.',
    ]);
    expect(removeLoops(segments).map(({ text }) => text)).toEqual([
      'We begin.',
      'Thanks for watching.',
      'We end.',
    ]);
  });
});
