import { MAX_NAME_LENGTH } from '@cuebook/core/limits';
import { useState, type ReactElement } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { TextPromptSheet } from '../../components/TextPromptSheet';
import { useCollectionEdits, useCollections } from './queries';

interface CollectionPickerProps {
  isOpen: boolean;
  onClose(): void;
  title?: string;
  /** The label of the choice that selects no collection. */
  noneLabel?: string;
  /** Undefined checks no choice, as when several sources are moved. */
  value: string | null | undefined;
  onSelect(collectionId: string | null): void;
}

/** Chooses a collection, or creates one and chooses it. */
export function CollectionPicker({
  isOpen,
  onClose,
  title = 'Collection',
  noneLabel = 'No collection',
  value,
  onSelect,
}: CollectionPickerProps): ReactElement {
  const collections = useCollections();
  const { createCollection } = useCollectionEdits();
  const [isNaming, setIsNaming] = useState(false);
  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={title}
        subtitle={
          collections.length === 0 ? 'Group the sources of a course or a project.' : undefined
        }
        actionGroups={[
          [
            {
              icon: 'library',
              label: noneLabel,
              isChecked: value === null,
              onPress: () => onSelect(null),
            },
            ...collections.map(({ id, name }) => ({
              icon: 'collection' as const,
              label: name,
              isChecked: id === value,
              onPress: () => onSelect(id),
            })),
          ],
          [{ icon: 'collectionAdd', label: 'New collection', onPress: () => setIsNaming(true) }],
        ]}
      />
      <TextPromptSheet
        isOpen={isNaming}
        onClose={() => setIsNaming(false)}
        title="New collection"
        label="Collection name"
        initialText=""
        maxLength={MAX_NAME_LENGTH}
        submitLabel="Create"
        onSubmit={(name) => onSelect(createCollection(name).id)}
      />
    </>
  );
}
