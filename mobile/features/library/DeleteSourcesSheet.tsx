import { formatCount } from '@cuebook/core/plurals';
import type { Source } from '@cuebook/core/source';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useSourceEdits } from './queries';

interface DeleteSourcesSheetProps {
  isOpen: boolean;
  onClose(): void;
  sources: Source[];
  onDeleted(): void;
}

export function DeleteSourcesSheet({
  sources,
  onDeleted,
  ...sheetProps
}: DeleteSourcesSheetProps): ReactElement {
  const { deleteSource } = useSourceEdits();
  const isSingle = sources.length === 1;
  return (
    <ConfirmSheet
      {...sheetProps}
      title={isSingle ? 'Delete this source?' : `Delete ${formatCount(sources.length, 'source')}?`}
      message={`${isSingle ? 'Its' : 'Their'} media, notes, slides, podcast, flashcards and chat citations are deleted from all your devices. This can't be undone.`}
      confirmLabel="Delete for good"
      onConfirm={() => {
        onDeleted();
        sources.forEach(deleteSource);
      }}
    />
  );
}
