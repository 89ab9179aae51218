import { create } from 'zustand';

export type MindMapMode = 'map' | 'outline';

interface MindMapState {
  mode: MindMapMode;
  /** Has an entry once the user has collapsed or expanded something. */
  collapsedIdsBySourceId: Record<string, ReadonlySet<string>>;
}

/** Outlives the tab, which unmounts whenever a node opens the transcript. */
export const useMindMapStore = create<MindMapState>(() => ({
  mode: 'map',
  collapsedIdsBySourceId: {},
}));

export function setMindMapMode(mode: MindMapMode): void {
  useMindMapStore.setState({ mode });
}

/** `getNextIds` receives undefined while the source has its default state. */
export function updateCollapsedIds(
  sourceId: string,
  getNextIds: (collapsedIds: ReadonlySet<string> | undefined) => ReadonlySet<string>,
): void {
  useMindMapStore.setState(({ collapsedIdsBySourceId }) => ({
    collapsedIdsBySourceId: {
      ...collapsedIdsBySourceId,
      [sourceId]: getNextIds(collapsedIdsBySourceId[sourceId]),
    },
  }));
}
