import {
  actionItemEditSchema,
  mergeActionItems,
  type ActionItemEdit,
} from '@cuebook/core/annotations';
import type { Summary } from '@cuebook/core/notes';
import { useMemo } from 'react';
import { useUserCollection } from '../offline/queries';
import { useDocumentWrites } from '../offline/useDocumentWrites';

/** The generated action items with the user's changes applied. */
export function useActionItems({ sourceId, actionItems }: Summary): ActionItemEdit[] {
  const { data: edits } = useUserCollection('actionItemEdits', actionItemEditSchema);
  return useMemo(
    () => mergeActionItems(sourceId, actionItems, edits),
    [sourceId, actionItems, edits],
  );
}

export function useSaveActionItem(): (item: ActionItemEdit) => void {
  const { saveDocument } = useDocumentWrites<ActionItemEdit>('actionItemEdits');
  return (item) => saveDocument(item, `Update the action item “${item.text}”`);
}
