import type { TextLine } from './textRecognizer';
import type { Box } from './types';

/** Lines within this share of the largest font size compete by position. */
const TITLE_SIZE_SHARE = 0.8;
/** A heading this near the top outranks larger text, such as a big number, further down. */
const HEADING_ZONE_SHARE = 0.2;
const HEADING_WEIGHT = 1.4;
const MAX_SIZE_MISMATCH = 0.15;
/** In font sizes, from the top of one title line to the top of the next. */
const MAX_LINE_PITCH = 1.6;
const MAX_TITLE_LINE_COUNT = 3;
const MAX_TITLE_LENGTH = 120;

export type Title = Pick<TextLine, 'text' | 'top'>;

function overlapsHorizontally(first: Box, second: Box): boolean {
  return first.left < second.left + second.width && second.left < first.left + first.width;
}

function continuesTitle(previous: TextLine, line: TextLine): boolean {
  return (
    line.top > previous.top &&
    line.top - previous.top <= previous.fontSize * MAX_LINE_PITCH &&
    Math.abs(line.fontSize / previous.fontSize - 1) <= MAX_SIZE_MISMATCH &&
    overlapsHorizontally(previous, line)
  );
}

/** The topmost of the largest lines, with the lines that it wraps onto. */
export function findTitle(lines: TextLine[], imageHeight: number): Title | null {
  const candidates = lines
    .filter((line) => /\p{L}{3}/u.test(line.text))
    .sort((first, second) => first.top - second.top);
  const getProminence = (line: TextLine): number =>
    line.fontSize * (line.top < imageHeight * HEADING_ZONE_SHARE ? HEADING_WEIGHT : 1);
  const minProminence = Math.max(...candidates.map(getProminence)) * TITLE_SIZE_SHARE;
  const firstLine = candidates.find((line) => getProminence(line) >= minProminence);
  if (!firstLine) return null;

  const titleLines = [firstLine];
  for (const line of candidates) {
    if (continuesTitle(titleLines.at(-1) ?? firstLine, line)) titleLines.push(line);
  }
  // More lines of one size are a paragraph.
  const isParagraph = titleLines.length > MAX_TITLE_LINE_COUNT;
  const text = isParagraph ? firstLine.text : titleLines.map((line) => line.text).join(' ');
  return { text: text.slice(0, MAX_TITLE_LENGTH), top: firstLine.top };
}
