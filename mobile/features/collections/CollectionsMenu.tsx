import { MAX_NAME_LENGTH } from '@cuebook/core/limits';
import type { Collection } from '@cuebook/core/source';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { RoundButton } from '../../components/RoundButton';
import { TextPromptSheet } from '../../components/TextPromptSheet';
import { useSources } from '../library/SourcesProvider';
import { useCollectionEdits, useCollections } from './queries';

interface CollectionsMenuProps {
  /** The collection that the Library shows. */
  collection: Collection | undefined;
  onShowCollection(collectionId: string | null): void;
  onSelectSources(): void;
}

export function CollectionsMenu({
  collection,
  onShowCollection,
  onSelectSources,
}: CollectionsMenuProps): ReactElement {
  const sources = useSources().data;
  const collections = useCollections();
  const { createCollection, renameCollection, deleteCollection } = useCollectionEdits();
  const [openSheet, setOpenSheet] = useState<'menu' | 'create' | 'rename' | 'delete' | null>(null);
  const getSheetProps = (name: typeof openSheet): { isOpen: boolean; onClose(): void } => ({
    isOpen: openSheet === name,
    onClose: () => setOpenSheet(null),
  });

  const choices: SheetAction[] = [
    {
      icon: 'library',
      label: 'All sources',
      value: String(sources.length),
      isChecked: !collection,
      onPress: () => onShowCollection(null),
    },
    ...collections.map(({ id, name }) => ({
      icon: 'collection' as const,
      label: name,
      value: String(sources.filter(({ collectionId }) => collectionId === id).length),
      isChecked: id === collection?.id,
      onPress: () => onShowCollection(id),
    })),
  ];
  const collectionActions: SheetAction[] = collection
    ? [
        {
          icon: 'share',
          label: 'Export this collection',
          onPress: () =>
            router.push({ pathname: '/export', params: { collectionId: collection.id } }),
        },
        { icon: 'edit', label: 'Rename this collection', onPress: () => setOpenSheet('rename') },
        {
          icon: 'delete',
          label: 'Delete this collection',
          isDestructive: true,
          onPress: () => setOpenSheet('delete'),
        },
      ]
    : [];

  return (
    <>
      <RoundButton icon="collection" label="Collections" onPress={() => setOpenSheet('menu')} />
      <ActionSheet
        {...getSheetProps('menu')}
        title="Collections"
        subtitle={
          collections.length === 0 ? 'Group the sources of a course or a project.' : undefined
        }
        actionGroups={[
          choices,
          [
            {
              icon: 'collectionAdd',
              label: 'New collection',
              onPress: () => setOpenSheet('create'),
            },
            { icon: 'select', label: 'Select sources', onPress: onSelectSources },
          ],
          collectionActions,
        ]}
      />
      <TextPromptSheet
        {...getSheetProps('create')}
        title="New collection"
        label="Collection name"
        initialText=""
        maxLength={MAX_NAME_LENGTH}
        submitLabel="Create"
        onSubmit={(name) => onShowCollection(createCollection(name).id)}
      />
      <TextPromptSheet
        {...getSheetProps('rename')}
        title="Rename collection"
        label="Collection name"
        initialText={collection?.name ?? ''}
        maxLength={MAX_NAME_LENGTH}
        onSubmit={(name) => collection && renameCollection(collection, name)}
      />
      <ConfirmSheet
        {...getSheetProps('delete')}
        title="Delete this collection?"
        message="Its sources stay in your library."
        confirmLabel="Delete collection"
        onConfirm={() => collection && deleteCollection(collection)}
      />
    </>
  );
}
