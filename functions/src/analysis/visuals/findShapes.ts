import { createGrid, fillBox, findRegions, mapGrid, type Grid, type Region } from './cellGrid';
import type { Box, Size } from './types';

// Lengths are in pixels of the outline image.
const OUTLINE_IMAGE_LENGTH = 640;
/** Mean difference per color channel between neighboring pixels, out of 255. */
const MIN_OUTLINE_CONTRAST = 14;
/** Longer than any stroke of a letter. */
const MIN_RULE_LENGTH = 48;
const MAX_RULE_THICKNESS = 8;
/** The letters of a word also merge into a long run, but its outline changes direction. */
const MIN_STRAIGHT_SHARE = 0.8;
const MIN_GLYPH_HEIGHT = 5;
const MAX_GLYPH_HEIGHT = 44;
const MIN_GLYPH_DENSITY = 0.4;
const MIN_WORD_ASPECT_RATIO = 2;
/** Keeps a few noise pixels of an empty image from counting as text. */
const MIN_OUTLINE_PIXEL_COUNT = 5000;
/** The still background of an inset camera surrounds its moving part. */
const MASK_MARGIN_CELLS = 3;
const SUBTITLE_ZONE_TOP_SHARE = 0.72;
/** A table or a panel has fewer pixels outside its rules, even when a cursor touches it. */
const MIN_CURVED_PIXEL_COUNT = 200;

/** Bit flags for the direction in which an outline runs through a pixel. */
const DIRECTION_FLAGS = { horizontal: 1, vertical: 2 };

/** The outlines of an image by kind, independent of its writing system. */
export interface Shapes {
  /** Of the outline image, to which the boxes refer. */
  size: Size;
  horizontalRules: Box[];
  verticalRules: Box[];
  /** The share of all outline pixels that form rows of letters above the subtitle zone. */
  textShare: number;
  /** Tall shapes that are more than straight lines. */
  drawings: Box[];
}

/** Direction flags where the color changes, except under the set cells of `mask`. */
async function traceOutlines(jpeg: Uint8Array, mask: Grid): Promise<Grid> {
  const { default: sharp } = await import('sharp');
  const { data: colors, info } = await sharp(jpeg)
    .resize(OUTLINE_IMAGE_LENGTH, OUTLINE_IMAGE_LENGTH, { fit: 'inside', kernel: 'linear' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const hasContrast = (first: number, second: number): boolean => {
    let difference = 0;
    for (let channel = 0; channel < 3; channel++) {
      difference += Math.abs(
        (colors[first * 3 + channel] ?? 0) - (colors[second * 3 + channel] ?? 0),
      );
    }
    return difference / 3 >= MIN_OUTLINE_CONTRAST;
  };
  return mapGrid(createGrid(info), (_, index) => {
    const [x, y] = [index % width, Math.floor(index / width)];
    const maskIndex =
      Math.floor((y * mask.height) / height) * mask.width + Math.floor((x * mask.width) / width);
    if (x === 0 || y === 0 || mask.values[maskIndex]) return 0;
    return (
      (hasContrast(index, index - width) ? DIRECTION_FLAGS.horizontal : 0) |
      (hasContrast(index, index - 1) ? DIRECTION_FLAGS.vertical : 0)
    );
  });
}

/** The thin regions made of long runs in one direction. */
function findRules(outlines: Grid, direction: 'horizontal' | 'vertical'): Region[] {
  const { width, height, values } = outlines;
  const isHorizontal = direction === 'horizontal';
  const [lineCount, lineLength] = isHorizontal ? [height, width] : [width, height];
  const flag = DIRECTION_FLAGS[direction];
  const runs = createGrid(outlines);
  for (let line = 0; line < lineCount; line++) {
    const getIndex = (position: number): number =>
      isHorizontal ? line * width + position : position * width + line;
    let runStart = 0;
    for (let position = 0; position <= lineLength; position++) {
      if (position < lineLength && (values[getIndex(position)] ?? 0) & flag) continue;
      if (position - runStart >= MIN_RULE_LENGTH) {
        for (let member = runStart; member < position; member++) runs.values[getIndex(member)] = 1;
      }
      runStart = position + 1;
    }
  }
  return findRegions(runs).filter(
    (region) =>
      (isHorizontal ? region.height : region.width) <= MAX_RULE_THICKNESS &&
      region.cellIndexes.filter((index) => values[index] === flag).length >=
        region.cellIndexes.length * MIN_STRAIGHT_SHARE,
  );
}

/** Burned-in subtitles and name captions do not make footage a slide. */
export function isInSubtitleZone(top: number, imageSize: Size): boolean {
  return top > imageSize.height * SUBTITLE_ZONE_TOP_SHARE;
}

function countPixels(regions: Region[]): number {
  return regions.reduce((count, region) => count + region.cellIndexes.length, 0);
}

/** Letter-high, dense regions that are as long as a word or have two neighbors on their baseline. */
function findTextRegions(regions: Region[]): Region[] {
  const glyphs = regions.filter(
    ({ width, height, cellIndexes }) =>
      height <= MAX_GLYPH_HEIGHT && cellIndexes.length >= width * height * MIN_GLYPH_DENSITY,
  );
  const isNeighbor = (glyph: Box, other: Box): boolean =>
    other !== glyph &&
    Math.abs(other.top + other.height - glyph.top - glyph.height) <= glyph.height / 3 &&
    Math.abs(other.left - glyph.left) <= glyph.width + glyph.height * 3;
  return glyphs.filter(
    (glyph) =>
      glyph.width >= glyph.height * MIN_WORD_ASPECT_RATIO ||
      glyphs.filter((other) => isNeighbor(glyph, other)).length >= 2,
  );
}

function widenMask(mask: Grid): Grid {
  const widenedMask = createGrid(mask);
  for (const region of findRegions(mask)) fillBox(widenedMask, region, MASK_MARGIN_CELLS);
  return widenedMask;
}

export async function findShapes(jpeg: Uint8Array, mask: Grid): Promise<Shapes> {
  const outlines = await traceOutlines(jpeg, widenMask(mask));
  const horizontalRules = findRules(outlines, 'horizontal');
  const verticalRules = findRules(outlines, 'vertical');
  const rulePixels = new Set(
    [...horizontalRules, ...verticalRules].flatMap((rule) => rule.cellIndexes),
  );
  const isCurved = (region: Region): boolean =>
    region.cellIndexes.filter((index) => !rulePixels.has(index)).length >= MIN_CURVED_PIXEL_COUNT;
  const regions = findRegions(outlines).filter(({ height }) => height >= MIN_GLYPH_HEIGHT);
  const textRegions = findTextRegions(regions).filter(
    ({ top }) => !isInSubtitleZone(top, outlines),
  );
  return {
    size: { width: outlines.width, height: outlines.height },
    horizontalRules,
    verticalRules,
    textShare: countPixels(textRegions) / Math.max(MIN_OUTLINE_PIXEL_COUNT, countPixels(regions)),
    drawings: regions.filter((region) => region.height > MAX_GLYPH_HEIGHT && isCurved(region)),
  };
}
