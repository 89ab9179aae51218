import type { MindNode } from '@cuebook/core/notes';
import { findIndexAtTime } from '@cuebook/core/time';
import { getPaletteColor, type PaletteColor } from '../../theme/tokens';

/** A larger map opens as an overview, with its branches collapsed. */
const MAX_EXPANDED_NODE_COUNT = 40;

export interface TreeNode extends MindNode {
  /** 0 for the root, 1 for a section. */
  depth: number;
  /** That of the node's branch. */
  color: PaletteColor;
  children: TreeNode[];
}

export function buildMindTree(nodes: MindNode[]): TreeNode | null {
  const childrenByParentId = new Map<string | null, MindNode[]>();
  for (const node of [...nodes].sort((first, second) => first.order - second.order)) {
    childrenByParentId.set(node.parentId, [...(childrenByParentId.get(node.parentId) ?? []), node]);
  }
  function buildNode(node: MindNode, depth: number, color: PaletteColor): TreeNode {
    const children = (childrenByParentId.get(node.id) ?? []).map((child, index) =>
      buildNode(child, depth + 1, depth === 0 ? getPaletteColor(index) : color),
    );
    return { ...node, depth, color, children };
  }
  const root = childrenByParentId.get(null)?.[0];
  return root ? buildNode(root, 0, getPaletteColor(0)) : null;
}

/** `node` and its descendants in reading order, without those under `collapsedIds`. */
export function listVisibleNodes(node: TreeNode, collapsedIds: ReadonlySet<string>): TreeNode[] {
  const children = collapsedIds.has(node.id) ? [] : node.children;
  return [node, ...children.flatMap((child) => listVisibleNodes(child, collapsedIds))];
}

export function getCollapsibleIds(root: TreeNode): Set<string> {
  return new Set(root.children.filter(({ children }) => children.length > 0).map(({ id }) => id));
}

export function getDefaultCollapsedIds(root: TreeNode): Set<string> {
  const isSmall = listVisibleNodes(root, new Set()).length <= MAX_EXPANDED_NODE_COUNT;
  return isSmall ? new Set() : getCollapsibleIds(root);
}

/** The IDs of the section at `timeMs` and of the point within it, outermost first. */
export function findPathAtTime(node: TreeNode, timeMs: number): string[] {
  const child = node.children[findIndexAtTime(node.children, timeMs)];
  return child ? [child.id, ...findPathAtTime(child, timeMs)] : [];
}
