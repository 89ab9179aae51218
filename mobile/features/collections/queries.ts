import { getUserCollectionPath } from '@cuebook/core/paths';
import { collectionSchema, type Collection } from '@cuebook/core/source';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useAccount } from '../../providers/AccountProvider';
import { useSourceEdits } from '../library/queries';
import { useSources } from '../library/SourcesProvider';
import { useUserCollection } from '../offline/queries';
import { useEnqueueWrite } from '../offline/useWrites';

/** Sorted by name. */
export function useCollections(): Collection[] {
  const { data } = useUserCollection('collections', collectionSchema);
  return useMemo(
    () => [...data].sort((first, second) => first.name.localeCompare(second.name)),
    [data],
  );
}

interface CollectionEdits {
  createCollection(name: string): Collection;
  renameCollection(collection: Collection, name: string): void;
  /** Keeps the collection's sources. */
  deleteCollection(collection: Collection): void;
}

export function useCollectionEdits(): CollectionEdits {
  const path = getUserCollectionPath(useAccount().userId, 'collections');
  const enqueueWrite = useEnqueueWrite();
  const sources = useSources().data;
  const { moveSource } = useSourceEdits();
  return {
    createCollection(name) {
      const collection = { id: randomUUID(), name, createdAt: Date.now() };
      enqueueWrite(
        { kind: 'set', path: `${path}/${collection.id}`, data: collection },
        `Create the collection “${name}”`,
      );
      return collection;
    },
    renameCollection(collection, name) {
      enqueueWrite(
        { kind: 'update', path: `${path}/${collection.id}`, data: { name } },
        `Rename “${collection.name}” to “${name}”`,
      );
    },
    deleteCollection(collection) {
      for (const source of sources) {
        if (source.collectionId === collection.id) moveSource(source, null);
      }
      enqueueWrite(
        { kind: 'delete', path: `${path}/${collection.id}` },
        `Delete the collection “${collection.name}”`,
      );
    },
  };
}
