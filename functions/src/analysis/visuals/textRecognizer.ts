import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import type { Line } from 'tesseract.js';
import type { Box } from './types';

// Confidence is Tesseract's, from 0 to 100.
const MIN_WORD_CONFIDENCE = 60;
const MIN_LINE_CONFIDENCE = 50;
/** A page with a smaller share of confident characters may be in a script without language data. */
const MIN_CONFIDENT_SHARE = 0.6;
const MIN_CERTAIN_WORD_CONFIDENCE = 85;
/** A wider space, in line heights, separates columns, or a title from a logo beside it. */
const MAX_WORD_SPACING = 2.5;

export interface TextLine extends Box {
  text: string;
  /** From descender to ascender, in pixels, whichever letters the line has. */
  fontSize: number;
}

export interface TextRecognizer {
  /** `image` shows dark text on a light background. Lines are in reading order. */
  recognizeLines(image: Buffer): Promise<TextLine[]>;
  terminate(): Promise<unknown>;
}

type Word = Line['words'][number];

function hasAlphanumeric(word: Word): boolean {
  return /[\p{L}\p{N}]/u.test(word.text);
}

/** Bullets and pieces of drawings beside a line are read as symbols or as a doubtful letter or two. */
function isText(word: Word): boolean {
  return hasAlphanumeric(word) && (word.text.length > 2 || word.confidence >= MIN_WORD_CONFIDENCE);
}

/** Cyrillic and Greek yield short Latin words with high confidence, but rarely long ones. */
function isCertainWord(word: Word): boolean {
  return word.confidence >= MIN_CERTAIN_WORD_CONFIDENCE && /\p{L}{5}/u.test(word.text);
}

function countCharacters(words: Word[]): number {
  return words.reduce((count, word) => count + word.text.length, 0);
}

function getMeanConfidence(words: Word[]): number {
  const weightedSum = words.reduce((sum, word) => sum + word.confidence * word.text.length, 0);
  return weightedSum / countCharacters(words);
}

function splitAtWideSpaces(line: Line): Word[][] {
  const phrases: Word[][] = [];
  let previousRight = -Infinity;
  for (const word of line.words) {
    const spacing = (word.bbox.x0 - previousRight) / line.rowAttributes.rowHeight;
    if (spacing > MAX_WORD_SPACING) phrases.push([]);
    phrases.at(-1)?.push(word);
    previousRight = word.bbox.x1;
  }
  return phrases;
}

function createTextLine(words: Word[], fontSize: number): TextLine {
  const left = Math.min(...words.map(({ bbox }) => bbox.x0));
  const top = Math.min(...words.map(({ bbox }) => bbox.y0));
  const textWords = words.slice(words.findIndex(isText), words.findLastIndex(isText) + 1);
  return {
    text: textWords.map((word) => word.text).join(' '),
    fontSize,
    left,
    top,
    width: Math.max(...words.map(({ bbox }) => bbox.x1)) - left,
    height: Math.max(...words.map(({ bbox }) => bbox.y1)) - top,
  };
}

function selectReadableLines(lines: Line[]): TextLine[] {
  const words = lines.flatMap((line) => line.words).filter(hasAlphanumeric);
  const confidentWords = words.filter((word) => word.confidence >= MIN_WORD_CONFIDENCE);
  const isPageReadable =
    countCharacters(confidentWords) >= countCharacters(words) * MIN_CONFIDENT_SHARE;
  return lines.flatMap((line) =>
    splitAtWideSpaces(line)
      .filter((phrase) => phrase.some(isText))
      .filter((phrase) => getMeanConfidence(phrase) >= MIN_LINE_CONFIDENCE)
      .filter((phrase) => isPageReadable || phrase.some(isCertainWord))
      .map((phrase) => createTextLine(phrase, line.rowAttributes.rowHeight)),
  );
}

/** Reads Latin script with the English model that the package carries; nothing is downloaded. */
export async function createTextRecognizer(): Promise<TextRecognizer> {
  const { createWorker, OEM, PSM } = await import('tesseract.js');
  const dataPackagePath = createRequire(import.meta.url).resolve('@tesseract.js-data/eng');
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath: join(dirname(dataPackagePath), '4.0.0_best_int'),
    cacheMethod: 'none',
    // Without a handler, tesseract.js throws an uncaught error besides rejecting the call.
    errorHandler: () => undefined,
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SPARSE_TEXT,
    tessedit_do_invert: '0',
    user_defined_dpi: '150',
    debug_file: '/dev/null',
  });
  return {
    async recognizeLines(image) {
      const { data } = await worker.recognize(image, {}, { blocks: true, text: false });
      const paragraphs = (data.blocks ?? []).flatMap((block) => block.paragraphs);
      return selectReadableLines(paragraphs.flatMap((paragraph) => paragraph.lines));
    },
    terminate: () => worker.terminate(),
  };
}
