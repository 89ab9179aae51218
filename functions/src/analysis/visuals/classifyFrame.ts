import type { FrameKind } from '@cuebook/core/visuals';
import { isInSubtitleZone, type Shapes } from './findShapes';
import type { Title } from './findTitle';
import type { TextLine } from './textRecognizer';
import type { Box, Size } from './types';

/** Pixels within which two edges count as level. */
const ALIGNMENT_TOLERANCE = 8;
const MIN_SLIDE_WORD_COUNT = 6;
const MIN_TEXT_SHARE = 0.4;
const MIN_TICK_COUNT = 3;
const MIN_AXIS_WIDTH_SHARE = 0.35;
/** More than a logo takes. */
const MIN_DRAWING_AREA_SHARE = 0.06;
/** A title below this share of the height marks a title slide, whose artwork is decoration. */
const MAX_HEADING_TOP_SHARE = 0.25;
const MIN_BOX_POSITION_COUNT = 5;

export interface FrameFeatures {
  hasPlainBackground: boolean;
  lines: TextLine[];
  title: Title | null;
  /** Of the image to which `lines` and `title` refer. */
  textImageSize: Size;
  shapes: Shapes;
}

function getBottom(box: Box): number {
  return box.top + box.height;
}

function isLevel(first: number, second: number): boolean {
  return Math.abs(first - second) <= ALIGNMENT_TOLERANCE;
}

function hasText({ lines, textImageSize, shapes }: FrameFeatures): boolean {
  const words = lines
    .filter((line) => !isInSubtitleZone(line.top, textImageSize))
    .flatMap((line) => line.text.match(/\p{L}{3,}/gu) ?? []);
  return words.length >= MIN_SLIDE_WORD_COUNT || shapes.textShare >= MIN_TEXT_SHARE;
}

/** A row of ascending numbers with no words beside them. A table's row has a label. */
function hasTickLabels(lines: TextLine[]): boolean {
  return lines.some((line) => {
    const values = lines
      .filter((other) => isLevel(other.top, line.top))
      .sort((first, second) => first.left - second.left)
      .flatMap((other) => other.text.split(' ').map(Number));
    return (
      values.length >= MIN_TICK_COUNT &&
      values.every((value, index) => value > (values[index - 1] ?? -Infinity))
    );
  });
}

function isBaseOnRule(box: Box, rule: Box): boolean {
  return (
    isLevel(getBottom(box), rule.top) &&
    box.left >= rule.left - ALIGNMENT_TOLERANCE &&
    box.left + box.width <= rule.left + rule.width + ALIGNMENT_TOLERANCE
  );
}

function countDistinctPositions(positions: number[]): number {
  return positions.filter(
    (position, index) => positions.findIndex((other) => isLevel(other, position)) === index,
  ).length;
}

/** A long horizontal rule at the base of a curve, or of bars of different heights. */
function hasAxis({ horizontalRules, verticalRules, drawings, size }: Shapes): boolean {
  return horizontalRules
    .filter((rule) => rule.width >= size.width * MIN_AXIS_WIDTH_SHARE)
    .some((rule) => {
      const barTops = verticalRules
        .filter((side) => isBaseOnRule(side, rule))
        .map(({ top }) => top);
      return (
        countDistinctPositions(barTops) >= 2 ||
        drawings.some((drawing) => isBaseOnRule(drawing, rule))
      );
    });
}

function hasLargeDrawings({ drawings, size }: Shapes): boolean {
  const area = drawings.reduce((sum, { width, height }) => sum + width * height, 0);
  return area >= size.width * size.height * MIN_DRAWING_AREA_SHARE;
}

/** The boxes of a flow chart start at many positions, unlike the rules of a table or a code panel. */
function hasVariedBoxes({ horizontalRules }: Shapes): boolean {
  return countDistinctPositions(horizontalRules.map(({ left }) => left)) >= MIN_BOX_POSITION_COUNT;
}

export function classifyFrame(features: FrameFeatures): FrameKind {
  const { lines, title, textImageSize, shapes } = features;
  if (!features.hasPlainBackground) return hasText(features) ? 'slide' : 'frame';
  if (hasTickLabels(lines) || hasAxis(shapes)) return 'chart';
  if (title && title.top > textImageSize.height * MAX_HEADING_TOP_SHARE) return 'slide';
  return hasLargeDrawings(shapes) || hasVariedBoxes(shapes) ? 'diagram' : 'slide';
}
