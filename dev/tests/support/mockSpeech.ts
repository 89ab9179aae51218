const SENTENCE_DURATION_MS = 4000;
const SAMPLES_PER_MS = 16;

const SUBJECTS = [
  'The river',
  'A glacier',
  'The tide',
  'Strong wind',
  'A volcano',
  'Heavy rain',
  'The forest',
];
const VERBS = ['moves', 'shapes', 'covers', 'exposes', 'protects'];
const OBJECTS = ['the valley floor', 'the northern coast', 'old granite', 'the fertile plain'];

/** English sentences that repeat only after 140, which the loop detector accepts. */
export function createSentence(index) {
  const pickWord = (words) => words[index % words.length];
  return `${pickWord(SUBJECTS)} slowly ${pickWord(VERBS)} ${pickWord(OBJECTS)} over the years.`;
}

/** One sentence for every four seconds of `durationMs`. */
function createTimedSentences(durationMs) {
  return Array.from({ length: Math.ceil(durationMs / SENTENCE_DURATION_MS) }, (_, index) => ({
    startMs: index * SENTENCE_DURATION_MS,
    endMs: Math.min(durationMs, (index + 1) * SENTENCE_DURATION_MS),
    text: createSentence(index),
  }));
}

/** What a recognizer answers for any `samples`, speech or not. */
export function createRecognition(samples) {
  const durationMs = Math.floor(samples.length / SAMPLES_PER_MS);
  return { language: 'en', segments: createTimedSentences(durationMs) };
}
