/** The state and the actions of one node, in the map and in the outline. */
export interface NodeProps {
  isActive: boolean;
  isCollapsed: boolean;
  /** Plays from `startMs` and shows the transcript there. */
  onOpen(startMs: number): void;
  onToggle(nodeId: string): void;
}
