import type { TimedText } from '@cuebook/core/transcript';

const COMMA_PAUSE_MS = 200;
/** The longer a sentence is, the shorter the pause that ends it. */
const SENTENCE_BREAKS = [
  { minWordCount: 1, pauseMs: 1200 },
  { minWordCount: 5, pauseMs: 450 },
  { minWordCount: 14, pauseMs: 250 },
  { minWordCount: 28, pauseMs: 100 },
  { minWordCount: 45, pauseMs: 0 },
];
/** A pause after one of these words is a hesitation. */
const CONTINUING_WORD = /^(a|an|and|but|my|of|or|the|to|with)$/;

function formatSentence(words: string[]): string {
  const text = words.join(' ').replace(/\bi\b/g, 'I');
  return `${text.charAt(0).toUpperCase()}${text.slice(1)}.`;
}

/** Groups bare lower-case words into capitalized sentences, with punctuation at the pauses. */
export function punctuateWords(words: TimedText[]): TimedText[] {
  const sentences: TimedText[] = [];
  let sentenceWords: string[] = [];
  let startMs = 0;
  for (const [index, word] of words.entries()) {
    if (sentenceWords.length === 0) startMs = word.startMs;
    // The dictionary spells letters and abbreviations with periods.
    const text = word.text.replaceAll('.', '');
    const pauseMs = (words[index + 1]?.startMs ?? Infinity) - word.endMs;
    const isHesitation = CONTINUING_WORD.test(text) && index < words.length - 1;
    const isSentenceEnd = SENTENCE_BREAKS.some(
      (rule) => sentenceWords.length + 1 >= rule.minWordCount && pauseMs >= rule.pauseMs,
    );
    if (isSentenceEnd && !isHesitation) {
      sentences.push({
        startMs,
        endMs: word.endMs,
        text: formatSentence([...sentenceWords, text]),
      });
      sentenceWords = [];
    } else {
      sentenceWords.push(pauseMs >= COMMA_PAUSE_MS && !isHesitation ? `${text},` : text);
    }
  }
  return sentences;
}
