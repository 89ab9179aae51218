import { getNotesUpdateStatus, type Source } from '@cuebook/core/source';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { Text } from '../../components/Text';
import { useTranscriptEdits } from '../transcript/queries';

export function NotesUpdateNotice({ source }: { source: Source }): ReactElement | null {
  const { updateNotes, isNotesUpdatePending } = useTranscriptEdits(source);
  const status = isNotesUpdatePending ? 'running' : getNotesUpdateStatus(source, Date.now());
  if (status === null) return null;
  if (status === 'failed')
    return (
      <InlineError
        message="The notes couldn't be updated."
        onRetry={updateNotes}
        className="mb-4"
      />
    );
  return (
    <View className="mb-4 min-h-14 flex-row items-center gap-3 rounded-card bg-accentTint py-2 pl-3.5 pr-2.5">
      <Text variant="label" weight="medium" className="flex-1">
        {status === 'running'
          ? 'Updating your notes. This uses no minutes.'
          : 'The transcript changed since these notes were written.'}
      </Text>
      {status === 'running' ? (
        <ActivityIndicator />
      ) : (
        <Button label="Update notes" size="small" onPress={updateNotes} />
      )}
    </View>
  );
}
