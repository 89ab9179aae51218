import { hierarchy, tree } from 'd3-hierarchy';
import { TEXT_STYLES } from '../../theme/tokens';
import type { Point, Size } from '../panZoom/viewport';
import type { TreeNode } from './mindTree';
import { estimateLineCount } from './textMeasure';

// In points at the default text size. Three columns then fill a 390-point screen.
const MARGIN = 16;
const ROOT_WIDTH = 176;
const SECTION_LEFT = 60;
const SECTION_WIDTH = 132;
const POINT_WIDTH = 154;
const COLUMN_GAP = 28;
const SIBLING_GAP = 8;
const BRANCH_GAP = 18;
/** Branches leave the root side by side within this range. */
const LANE_LEFT = 30;
const LANE_RANGE = 15;
/** More branches share one lane, which takes the color of the next branch to leave it. */
const MAX_SEPARATE_LANE_SECTIONS = 8;
const TIMESTAMP_ROW_HEIGHT = 29;
const MAX_LINE_COUNT = 5;

export const NODE_PADDING = 10;

export function getTitleVariant(node: TreeNode): 'label' | 'footnote' {
  return node.depth < 2 ? 'label' : 'footnote';
}

export interface NodeBox extends Size {
  node: TreeNode;
  left: number;
  top: number;
  lineCount: number;
}

export interface Link {
  /** The child. */
  node: TreeNode;
  from: Point;
  to: Point;
}

export interface MindMapLayout {
  size: Size;
  /** In reading order, the root first. */
  boxes: NodeBox[];
  /** In drawing order. */
  links: Link[];
}

function getColumn(depth: number, fontScale: number): { left: number; width: number } {
  if (depth === 0) return { left: MARGIN, width: ROOT_WIDTH * fontScale };
  if (depth === 1) return { left: SECTION_LEFT, width: SECTION_WIDTH * fontScale };
  const previous = getColumn(depth - 1, fontScale);
  return { left: previous.left + previous.width + COLUMN_GAP, width: POINT_WIDTH * fontScale };
}

function createBox(node: TreeNode, fontScale: number): NodeBox {
  const column = getColumn(node.depth, fontScale);
  const { size, lineHeight } = TEXT_STYLES[getTitleVariant(node)];
  const lineWidthEm = (column.width - 2 * NODE_PADDING) / (size * fontScale);
  const lineCount = Math.min(MAX_LINE_COUNT, estimateLineCount(node.title, lineWidthEm));
  const contentHeight = lineCount * lineHeight + (node.depth > 0 ? TIMESTAMP_ROW_HEIGHT : 0);
  return {
    ...column,
    node,
    lineCount,
    top: 0,
    height: contentHeight * fontScale + 2 * NODE_PADDING,
  };
}

export function getMiddleY(box: NodeBox): number {
  return box.top + box.height / 2;
}

/** Boxes by depth-first order, with each parent centered on its children. */
function arrangeBranch(
  section: TreeNode,
  collapsedIds: ReadonlySet<string>,
  fontScale: number,
): NodeBox[] {
  const root = hierarchy(createBox(section, fontScale), ({ node }) =>
    collapsedIds.has(node.id) ? null : node.children.map((child) => createBox(child, fontScale)),
  );
  const boxes: NodeBox[] = [];
  tree<NodeBox>()
    .nodeSize([1, 1])
    .separation((first, second) => (first.data.height + second.data.height) / 2 + SIBLING_GAP)(root)
    .eachBefore(({ data, x }) => boxes.push({ ...data, top: x - data.height / 2 }));
  return boxes;
}

function getBottom(boxes: NodeBox[]): number {
  return Math.max(...boxes.map((box) => box.top + box.height));
}

function moveBoxes(boxes: NodeBox[], distance: number): NodeBox[] {
  return boxes.map((box) => ({ ...box, top: box.top + distance }));
}

function createLinks(rootBox: NodeBox, boxes: NodeBox[]): Link[] {
  const boxesById = new Map(boxes.map((box) => [box.node.id, box]));
  const sections = rootBox.node.children;
  const middleIndex = (sections.length - 1) / 2;
  const laneRange = sections.length > MAX_SEPARATE_LANE_SECTIONS ? 0 : LANE_RANGE;
  const getRootDistance = (box: NodeBox): number => Math.abs(box.top - rootBox.top);
  const farthestFirst = [...boxes].sort(
    (first, second) => getRootDistance(second) - getRootDistance(first),
  );
  return farthestFirst.map((box) => {
    const { node } = box;
    const to = { x: box.left, y: getMiddleY(box) };
    const parent = boxesById.get(node.parentId ?? '');
    if (parent) return { node, from: { x: parent.left + parent.width, y: getMiddleY(parent) }, to };
    // The farther a section is from the root, the further left its lane, so that no two cross.
    const closeness = 1 - Math.abs(sections.indexOf(node) - middleIndex) / Math.max(1, middleIndex);
    return {
      node,
      from: { x: Math.round(LANE_LEFT + closeness * laneRange), y: getMiddleY(rootBox) },
      to,
    };
  });
}

/** Stacks the branches in time order, and fits the root between the two middle sections. */
export function computeMindMapLayout(
  root: TreeNode,
  collapsedIds: ReadonlySet<string>,
  fontScale: number,
): MindMapLayout {
  const rootBox = createBox(root, fontScale);
  const boxes: NodeBox[] = [];
  let nextBranchTop = MARGIN;
  let nextSectionTop = MARGIN;
  root.children.forEach((section, index) => {
    const branch = arrangeBranch(section, collapsedIds, fontScale);
    const sectionTop = branch[0]?.top ?? 0;
    const followsRoot = index === Math.floor(root.children.length / 2);
    const distance = Math.max(
      nextBranchTop - Math.min(...branch.map((box) => box.top)),
      nextSectionTop + (followsRoot ? rootBox.height + BRANCH_GAP : 0) - sectionTop,
    );
    if (followsRoot) {
      rootBox.top = (nextSectionTop + sectionTop + distance - BRANCH_GAP - rootBox.height) / 2;
    }
    const movedBranch = moveBoxes(branch, distance);
    boxes.push(...movedBranch);
    nextBranchTop = getBottom(movedBranch) + BRANCH_GAP;
    nextSectionTop = getBottom(movedBranch.slice(0, 1)) + BRANCH_GAP;
  });

  const allBoxes = [rootBox, ...boxes];
  // The points' column counts even when collapsed, so that toggling never shifts the map sideways.
  const columns = [getColumn(2, fontScale), ...boxes];
  return {
    size: {
      width: Math.max(...columns.map(({ left, width }) => left + width)) + MARGIN,
      height: getBottom(allBoxes) + MARGIN,
    },
    boxes: allBoxes,
    links: createLinks(rootBox, boxes),
  };
}
