import { formatFileSize } from '@cuebook/core/fileSize';
import { MAX_TITLE_LENGTH } from '@cuebook/core/limits';
import { formatCount } from '@cuebook/core/plurals';
import { getSourceTypeLabel } from '@cuebook/core/source';
import { formatDuration, SECOND_MS } from '@cuebook/core/time';
import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { GroupedList } from '../../components/GroupedList';
import { ScreenHeader } from '../../components/Headers';
import { InlineError } from '../../components/InlineError';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SourceCover } from '../../components/SourceCover';
import { Text } from '../../components/Text';
import { TextPromptSheet } from '../../components/TextPromptSheet';
import { showToast } from '../../components/Toast';
import { useAccount } from '../../providers/AccountProvider';
import { openMinutesPaywall } from '../add/minutes';
import { SourceOptionsList } from '../add/SourceOptionsList';
import { goBack } from '../navigation/navigation';
import { RecordingReview } from '../recorder/RecordingReview';
import { NoticeCard } from './NoticeCard';
import { getRequiredMinutes, needsMinutes, type Upload } from './upload';
import { UploadStatus } from './UploadStatus';
import { useShareRecording } from './useShareRecording';
import { useUploads } from './useUploads';

function reportStorageFailure(): void {
  showToast("We couldn't save that change. Free up space on your phone.", 'error');
}

function UploadSummary({ upload }: { upload: Upload }): ReactElement {
  const { sourceId, title, durationSec, sizeBytes } = upload;
  const details = [
    getSourceTypeLabel({ ...upload, video: null }),
    durationSec !== null && formatDuration(Math.round(durationSec)),
    formatFileSize(sizeBytes),
  ];
  return (
    <View className="flex-row items-center gap-3.5 rounded-card bg-surface p-3.5">
      <SourceCover source={{ id: sourceId, coverKey: null }} size={72} />
      <View className="flex-1 gap-1">
        <Text variant="headline" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="footnote" color="textTertiary">
          {details.filter(Boolean).join(' · ')}
        </Text>
        <UploadStatus upload={upload} />
      </View>
    </View>
  );
}

function UploadDetails({ upload }: { upload: Upload }): ReactElement {
  const { uploadQueue } = useAccount();
  const shareRecording = useShareRecording();
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const isRecording = upload.kind === 'recording';
  // Once the server has the source, its own title and options apply.
  const isEditable = upload.mediaKey === null;
  const requiredMinutes = getRequiredMinutes(upload);
  const editUpload = (fields: Parameters<typeof uploadQueue.edit>[1]): void =>
    void uploadQueue.edit(upload.id, fields).catch(reportStorageFailure);
  const retryUpload = (): void => void uploadQueue.retry(upload.id).catch(reportStorageFailure);

  function cancelUpload(): void {
    goBack();
    uploadQueue.cancel(upload.id).catch(reportStorageFailure);
  }

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 py-2">
        <UploadSummary upload={upload} />
        {needsMinutes(upload) ? (
          <NoticeCard
            icon="clock"
            tone="warning"
            title={`Needs ${formatCount(requiredMinutes, 'minute')}`}
            message="It's safe here, and uploads by itself when you upgrade or your minutes reset."
          />
        ) : (
          upload.failure && (
            <InlineError message={upload.failure.userMessage} onRetry={retryUpload} />
          )
        )}
        {isRecording && (
          <RecordingReview
            title={upload.title}
            path={upload.path}
            durationMs={(upload.durationSec ?? 0) * SECOND_MS}
            marks={upload.marks}
            onChangeMarks={(marks) => editUpload({ marks })}
          />
        )}
        {isEditable && (
          <SourceOptionsList
            options={upload.options}
            onChange={(options) => editUpload({ options })}
            needsRecognition={upload.subtitlePath === null}
          />
        )}
        <GroupedList>
          {isRecording && (
            <ListRow icon="share" label="Share audio" onPress={() => shareRecording(upload)} />
          )}
          {isEditable && (
            <ListRow icon="edit" label="Rename" onPress={() => setOpenSheet('rename')} />
          )}
          <ListRow
            icon="delete"
            label={isRecording ? 'Delete recording' : 'Cancel upload'}
            isDestructive
            onPress={() => setOpenSheet('delete')}
          />
        </GroupedList>
      </ScrollView>
      {needsMinutes(upload) && (
        <View className="gap-1 px-4 pt-2">
          <Button label="Get more minutes" onPress={() => openMinutesPaywall(requiredMinutes)} />
          <Button label="Retry" variant="plain" size="medium" onPress={retryUpload} />
        </View>
      )}
      <TextPromptSheet
        isOpen={openSheet === 'rename'}
        onClose={() => setOpenSheet(null)}
        title="Rename"
        label="Title"
        initialText={upload.title}
        maxLength={MAX_TITLE_LENGTH}
        onSubmit={(title) => editUpload({ title })}
      />
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={() => setOpenSheet(null)}
        title={isRecording ? 'Delete this recording?' : 'Cancel this upload?'}
        message={
          isRecording
            ? "This is the only copy. It can't be brought back."
            : 'Your original file stays where it is.'
        }
        confirmLabel={isRecording ? 'Delete' : 'Remove from Library'}
        cancelLabel="Keep it"
        onConfirm={cancelUpload}
      />
    </>
  );
}

/** A file or recording that is still on the phone. Source Detail replaces it once it is uploaded. */
export function UploadScreen({ uploadId }: { uploadId: string }): ReactElement {
  const upload = useUploads().find(({ id }) => id === uploadId);
  const [lastUpload, setLastUpload] = useState(upload);
  if (upload && upload !== lastUpload) setLastUpload(upload);

  if (!upload && lastUpload?.state !== 'cancelled') {
    return (
      <Redirect
        href={{ pathname: '/source/[id]', params: { id: lastUpload?.sourceId ?? uploadId } }}
      />
    );
  }
  return (
    <Screen hasBottomInset>
      <ScreenHeader title="On this phone" />
      {upload && upload.state !== 'cancelled' && <UploadDetails upload={upload} />}
    </Screen>
  );
}
