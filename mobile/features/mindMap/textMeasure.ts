// Approximate advance widths of Inter Semibold in em, rounded up so that text is not cut off.
const SPACE_WIDTH_EM = 0.27;
const NARROW_WIDTH_EM = 0.35;
const REGULAR_WIDTH_EM = 0.62;
const CAPITAL_WIDTH_EM = 0.73;
const WIDE_WIDTH_EM = 1;

const NARROW_CHARACTER = /[fijlrtI.,:;'’!()]/;
/** Latin's widest letters, and everything from the CJK blocks on, emoji included. */
const WIDE_CHARACTER = /[mwMW\u{2E80}-\u{10FFFF}]/u;

function getCharacterWidthEm(character: string): number {
  if (NARROW_CHARACTER.test(character)) return NARROW_WIDTH_EM;
  if (WIDE_CHARACTER.test(character)) return WIDE_WIDTH_EM;
  return character === character.toLowerCase() ? REGULAR_WIDTH_EM : CAPITAL_WIDTH_EM;
}

/** How many lines `text` wraps into, so that a map can be laid out before any of it is rendered. */
export function estimateLineCount(text: string, lineWidthEm: number): number {
  let lineCount = 0;
  let usedWidthEm = Infinity;
  for (const word of text.trim().split(/\s+/)) {
    const widthEm = [...word].reduce((sum, character) => sum + getCharacterWidthEm(character), 0);
    if (usedWidthEm + SPACE_WIDTH_EM + widthEm <= lineWidthEm) {
      usedWidthEm += SPACE_WIDTH_EM + widthEm;
    } else {
      lineCount += Math.max(1, Math.ceil(widthEm / lineWidthEm));
      usedWidthEm = widthEm % lineWidthEm;
    }
  }
  return lineCount;
}
