import { formatFileSize } from '@cuebook/core/fileSize';
import { MAX_TITLE_LENGTH } from '@cuebook/core/limits';
import { formatDuration, SECOND_MS } from '@cuebook/core/time';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { GroupedList } from '../../components/GroupedList';
import { ScreenHeader } from '../../components/Headers';
import { InlineError } from '../../components/InlineError';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RoundButton } from '../../components/RoundButton';
import { TextField } from '../../components/TextField';
import { useAccount } from '../../providers/AccountProvider';
import { playHaptic } from '../../theme/haptics';
import { useMinuteBalance } from '../add/minutes';
import { MinutesEstimate } from '../add/MinutesEstimate';
import { SourceOptionsList } from '../add/SourceOptionsList';
import { goBack } from '../navigation/navigation';
import { useNotificationPrompt } from '../notifications/queries';
import { NoticeCard } from '../uploads/NoticeCard';
import { getRequiredMinutes } from '../uploads/upload';
import { useShareRecording } from '../uploads/useShareRecording';
import type { StoppedRecording } from './recorderState';
import { RecordingReview } from './RecordingReview';
import { useEditDraft } from './useRecorder';

const STOP_NOTICES = {
  user: null,
  limit: { title: 'Stopped at 5 hours', message: "That's the longest a recording can be." },
  error: {
    title: 'Recording stopped early',
    message: 'Your phone ended it and may be out of space. Everything up to then is here.',
  },
  crash: {
    title: 'We kept your recording',
    message: 'Cuebook closed before it was saved. Everything up to then is here.',
  },
};

export function SaveRecording({ recording }: { recording: StoppedRecording }): ReactElement {
  const { draft, audio, cause } = recording;
  const { recorder } = useAccount();
  const editDraft = useEditDraft();
  const balance = useMinuteBalance();
  const shareRecording = useShareRecording();
  const promptForNotifications = useNotificationPrompt();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const durationSec = Math.round(audio.durationMs / SECOND_MS);
  const requiredMinutes = getRequiredMinutes({ durationSec });
  const isOverLimit = balance !== null && requiredMinutes > balance.available;
  const notice = STOP_NOTICES[cause];

  const saving = useMutation({
    mutationFn: recorder.save,
    onSuccess() {
      playHaptic('success');
      router.dismissTo('/');
      promptForNotifications();
    },
  });
  const deletion = useMutation({ mutationFn: recorder.discard, onSuccess: goBack });

  return (
    <>
      <ScreenHeader
        title="Save recording"
        subtitle={`${formatDuration(Math.max(1, durationSec))} · ${formatFileSize(audio.sizeBytes)}`}
        leadingAction="close"
        trailing={
          <RoundButton
            icon="delete"
            label="Delete recording"
            color="danger"
            onPress={() => setIsConfirmingDelete(true)}
          />
        }
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 py-2">
        {notice && <NoticeCard icon="info" tone="accent" {...notice} />}
        <OfflineBanner message="Save it now. It will upload later." />
        <TextField
          label="Recording name"
          icon="edit"
          value={draft.title}
          onChangeText={(title) => editDraft({ title })}
          maxLength={MAX_TITLE_LENGTH}
          selectTextOnFocus
          returnKeyType="done"
        />
        <RecordingReview
          title={draft.title}
          path={audio.path}
          durationMs={audio.durationMs}
          marks={draft.marks}
          onChangeMarks={(marks) => editDraft({ marks })}
        />
        <GroupedList>
          <MinutesEstimate minutes={requiredMinutes} />
        </GroupedList>
        {isOverLimit && (
          <NoticeCard
            icon="phone"
            tone="warning"
            title="It will stay on this phone"
            message="You can play and share it. It uploads when you upgrade or your minutes reset."
          />
        )}
        <SourceOptionsList
          options={draft.options}
          onChange={(options) => editDraft({ options })}
          needsRecognition
        />
      </ScrollView>
      <View className="gap-2 px-4 pt-2">
        {deletion.isError && (
          <InlineError message="We couldn't delete this recording. Try again." />
        )}
        {saving.isError && (
          <>
            <InlineError message="Your phone is out of space. The recording is safe: free some space and save again, or share it now." />
            <Button
              label="Share audio"
              icon="share"
              variant="secondary"
              onPress={() => shareRecording({ ...draft, path: audio.path })}
            />
          </>
        )}
        <Button
          label={isOverLimit ? 'Save on this phone' : 'Save and create notes'}
          isLoading={saving.isPending}
          onPress={() => saving.mutate()}
        />
      </View>
      <ConfirmSheet
        isOpen={isConfirmingDelete}
        onClose={() => setIsConfirmingDelete(false)}
        title="Delete this recording?"
        message="This is the only copy. It can't be brought back."
        confirmLabel="Delete"
        cancelLabel="Keep it"
        onConfirm={deletion.mutate}
      />
    </>
  );
}
