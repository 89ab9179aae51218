import { editTranscriptEndpoint, updateNotesEndpoint } from '@cuebook/core/api/transcript';
import type { Source } from '@cuebook/core/source';
import type { TranscriptEdit } from '@cuebook/core/transcriptEdits';
import { useEnqueueWrite, usePendingWrites } from '../offline/useWrites';

const EDIT_DESCRIPTIONS: Record<TranscriptEdit['type'], string> = {
  renameSpeaker: 'Rename a speaker',
  mergeSpeakers: 'Merge two speakers',
  reassignSegment: 'Change the speaker of a line',
  correctText: 'Correct the transcript',
};

interface TranscriptEdits {
  editTranscript(edit: TranscriptEdit): void;
  /** Queued behind any unsent corrections, so the new notes include them. */
  updateNotes(): void;
  isNotesUpdatePending: boolean;
}

export function useTranscriptEdits({ id: sourceId, title }: Source): TranscriptEdits {
  const enqueueWrite = useEnqueueWrite();
  const pendingUpdates = usePendingWrites(updateNotesEndpoint.path);
  return {
    editTranscript: (edit) =>
      enqueueWrite(
        { kind: 'call', path: editTranscriptEndpoint.path, data: { sourceId, edit } },
        `${EDIT_DESCRIPTIONS[edit.type]} in “${title}”`,
      ),
    updateNotes: () =>
      enqueueWrite(
        { kind: 'call', path: updateNotesEndpoint.path, data: { sourceId } },
        `Update the notes of “${title}”`,
      ),
    isNotesUpdatePending: pendingUpdates.some(
      (write) => write.kind === 'call' && write.data.sourceId === sourceId,
    ),
  };
}
