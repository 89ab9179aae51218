import type { Collection } from '@cuebook/core/source';
import { create } from 'zustand';
import { useCollections } from '../collections/queries';

const useShownCollectionId = create<{ collectionId: string | null }>(() => ({
  collectionId: null,
}));

export function showCollection(collectionId: string | null): void {
  useShownCollectionId.setState({ collectionId });
}

/** The collection that the Library shows, and that Add and Record put new sources in. */
export function useShownCollection(): Collection | undefined {
  const collectionId = useShownCollectionId((state) => state.collectionId);
  return useCollections().find(({ id }) => id === collectionId);
}
