import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/Headers';
import { Screen } from '../../components/Screen';
import { ToastHost } from '../../components/Toast';
import { useAccount } from '../../providers/AccountProvider';
import { goBack } from '../navigation/navigation';
import { MicrophoneDenied } from './MicrophoneDenied';
import { RecordingView } from './RecordingView';
import { SaveRecording } from './SaveRecording';
import { useRecorderState } from './useRecorder';
import { useStartRecording } from './useStartRecording';

function SavedAtLimit({ title }: { title: string }): ReactElement {
  const startRecording = useStartRecording();
  return (
    <>
      <ScreenHeader leadingAction="close" />
      <View className="flex-1 justify-center pb-12">
        <EmptyState
          icon="checkCircle"
          title="Saved at 5 hours"
          message={`That's the longest a recording can be. “${title}” is in your Library.`}
        >
          <Button
            label="Start another recording"
            icon="microphone"
            onPress={() => startRecording()}
          />
          <Button label="Done" variant="secondary" onPress={goBack} />
        </EmptyState>
      </View>
    </>
  );
}

function RecorderContent(): ReactElement {
  // An active recording's state changes continuously; `RecordingView` selects its own parts of it.
  const state = useRecorderState((current) => ('levels' in current ? null : current));
  switch (state?.phase) {
    case 'denied':
      return <MicrophoneDenied />;
    case 'stopping':
      return (
        <ActivityIndicator size="large" aria-label="Finishing the recording" className="flex-1" />
      );
    case 'stopped':
      return <SaveRecording recording={state} />;
    case 'savedAtLimit':
      return <SavedAtLimit title={state.title} />;
    default:
      return <RecordingView />;
  }
}

export function RecorderScreen(): ReactElement {
  const { recorder } = useAccount();
  useEffect(() => recorder.dismiss, [recorder]);
  return (
    <Screen hasBottomInset>
      <RecorderContent />
      <ToastHost />
    </Screen>
  );
}
