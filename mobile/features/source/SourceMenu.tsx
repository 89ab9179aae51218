import { MAX_TITLE_LENGTH } from '@cuebook/core/limits';
import type { Source } from '@cuebook/core/source';
import { useState, type ReactElement } from 'react';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { RoundButton } from '../../components/RoundButton';
import { TextPromptSheet } from '../../components/TextPromptSheet';
import { showToast } from '../../components/Toast';
import { CollectionPicker } from '../collections/CollectionPicker';
import { DeleteSourcesSheet } from '../library/DeleteSourcesSheet';
import { useSourceEdits } from '../library/queries';
import { goBack } from '../navigation/navigation';
import { useTranscriptEdits } from '../transcript/queries';
import { useSourceActions } from './useSourceActions';

export function SourceMenu({ source }: { source: Source }): ReactElement {
  const actions = useSourceActions(source);
  const { renameSource, moveSource } = useSourceEdits();
  const { updateNotes } = useTranscriptEdits(source);
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'move' | 'delete' | null>(null);
  const getSheetProps = (name: typeof openSheet): { isOpen: boolean; onClose(): void } => ({
    isOpen: openSheet === name,
    onClose: () => setOpenSheet(null),
  });

  const isReady = source.status === 'ready';
  const updateAction: SheetAction = {
    icon: 'refresh',
    label: 'Update notes',
    onPress() {
      updateNotes();
      showToast('Your notes will be rewritten from the transcript.');
    },
  };
  return (
    <>
      <RoundButton icon="more" label="More options" onPress={() => setOpenSheet('menu')} />
      <ActionSheet
        {...getSheetProps('menu')}
        title={source.title}
        actionGroups={[
          isReady ? Object.values(actions) : [],
          [
            { icon: 'edit', label: 'Rename', onPress: () => setOpenSheet('rename') },
            {
              icon: 'collection',
              label: 'Move to collection',
              onPress: () => setOpenSheet('move'),
            },
            ...(isReady ? [updateAction] : []),
            {
              icon: 'delete',
              label: 'Delete',
              isDestructive: true,
              onPress: () => setOpenSheet('delete'),
            },
          ],
        ]}
      />
      <TextPromptSheet
        {...getSheetProps('rename')}
        title="Rename"
        label="Title"
        initialText={source.title}
        maxLength={MAX_TITLE_LENGTH}
        onSubmit={(title) => renameSource(source, title)}
      />
      <CollectionPicker
        {...getSheetProps('move')}
        title="Move to collection"
        value={source.collectionId}
        onSelect={(collectionId) => moveSource(source, collectionId)}
      />
      <DeleteSourcesSheet {...getSheetProps('delete')} sources={[source]} onDeleted={goBack} />
    </>
  );
}
