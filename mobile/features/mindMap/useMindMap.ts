import { useCallback, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { playHaptic } from '../../theme/haptics';
import { getActiveIndex, usePlaybackState } from '../player/usePlayback';
import { updateCollapsedIds, useMindMapStore } from './mindMapStore';
import {
  findPathAtTime,
  getCollapsibleIds,
  getDefaultCollapsedIds,
  listVisibleNodes,
  type TreeNode,
} from './mindTree';

/** What the map and the outline share. */
export interface MindMap {
  root: TreeNode;
  collapsedIds: ReadonlySet<string>;
  /** The section and the point at the playhead. */
  activeIds: string[];
  toggleNode(nodeId: string): void;
  /** Expands everything when anything is collapsed, and otherwise collapses every section. */
  toggleAllNodes(): void;
}

export function useMindMap(root: TreeNode): MindMap {
  const { sourceId } = root;
  const defaultIds = useMemo(() => getDefaultCollapsedIds(root), [root]);
  const collapsedIds =
    useMindMapStore((state) => state.collapsedIdsBySourceId[sourceId]) ?? defaultIds;
  const nodesByTime = useMemo(
    () => listVisibleNodes(root, new Set()).sort((first, second) => first.startMs - second.startMs),
    [root],
  );
  const activeIds = usePlaybackState(
    useShallow((state) => {
      const activeNode = nodesByTime[getActiveIndex(nodesByTime, state)];
      return activeNode ? findPathAtTime(root, activeNode.startMs) : [];
    }),
  );
  const toggleNode = useCallback(
    (nodeId: string) => {
      playHaptic('selection');
      updateCollapsedIds(sourceId, (ids = defaultIds) => {
        const nextIds = new Set(ids);
        if (!nextIds.delete(nodeId)) nextIds.add(nodeId);
        return nextIds;
      });
    },
    [sourceId, defaultIds],
  );
  return {
    root,
    collapsedIds,
    activeIds,
    toggleNode,
    toggleAllNodes: () =>
      updateCollapsedIds(sourceId, () =>
        collapsedIds.size > 0 ? new Set() : getCollapsibleIds(root),
      ),
  };
}
