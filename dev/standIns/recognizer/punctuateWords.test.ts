import { describe, expect, it } from 'vitest';
import { punctuateWords } from './punctuateWords';

/** A number in `script` is a pause in milliseconds. */
function punctuateScript(script) {
  let timeMs = 0;
  const words = script.split(' ').flatMap((text) => {
    timeMs += Number(text) || 300;
    return Number(text) ? [] : { text, startMs: timeMs - 300, endMs: timeMs };
  });
  return punctuateWords(words).map(({ text }) => text);
}

describe('punctuateWords', () => {
  it('ends a sentence at a long pause and a clause at a short one', () => {
    expect(punctuateScript("well 250 i think it is ready 600 i'm glad")).toEqual([
      'Well, I think it is ready.',
      "I'm glad.",
    ]);
  });

  it('does not end a sentence at a hesitation', () => {
    expect(punctuateScript('we should look at the 900 budget')).toEqual([
      'We should look at the budget.',
    ]);
  });

  it('ends a sentence that has no pause after 45 words', () => {
    expect(punctuateScript(Array(50).fill('word').join(' '))).toHaveLength(2);
  });
});
