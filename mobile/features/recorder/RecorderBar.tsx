import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { RoundButton } from '../../components/RoundButton';
import { Text } from '../../components/Text';
import { useAccount } from '../../providers/AccountProvider';
import { SHADOWS } from '../../theme/tokens';
import { ElapsedTime } from './ElapsedTime';
import { isActiveRecording, type RecorderState } from './recorderState';
import { useRecorderState } from './useRecorder';

function getBarLabel(state: RecorderState): string | null {
  if (isActiveRecording(state)) return state.phase === 'recording' ? 'Recording' : 'Paused';
  if (state.phase === 'savedAtLimit') return 'Recording saved at 5 hours';
  if (state.phase !== 'stopped') return null;
  return state.cause === 'crash' ? 'We kept your recording' : 'Recording not saved yet';
}

export function useIsRecorderBarVisible(): boolean {
  return useRecorderState((state) => getBarLabel(state) !== null);
}

/** The minimized Recorder. It also offers a recording that was stopped or recovered but not saved. */
export function RecorderBar(): ReactElement | null {
  const { recorder } = useAccount();
  const label = useRecorderState(getBarLabel);
  const isActive = useRecorderState(isActiveRecording);
  const isRecording = useRecorderState(({ phase }) => phase === 'recording');
  if (label === null) return null;

  return (
    <View
      className="min-h-[52px] flex-row items-center rounded-full bg-raised pr-1"
      style={SHADOWS.floating}
    >
      <Pressable
        role="button"
        aria-label={`${label}. Open the recorder`}
        onPress={() => router.navigate('/record')}
        className="flex-1 flex-row items-center gap-2.5 self-stretch pl-2 pr-3 active:opacity-70"
      >
        <View
          className={`h-9 w-9 items-center justify-center rounded-full ${isRecording ? 'bg-record' : 'bg-dangerTint'}`}
        >
          <Icon
            name={isActive ? 'waveform' : 'microphone'}
            color={isRecording ? 'white' : 'danger'}
          />
        </View>
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3} className="flex-1">
          {label}
        </Text>
        {isActive ? (
          <ElapsedTime variant="headline" maxFontSizeMultiplier={1.3} />
        ) : (
          <Text variant="label" color="accent" maxFontSizeMultiplier={1.3}>
            Review
          </Text>
        )}
      </Pressable>
      {isActive && (
        <RoundButton
          icon={isRecording ? 'pause' : 'microphone'}
          label={isRecording ? 'Pause recording' : 'Resume recording'}
          variant="fill"
          onPress={isRecording ? recorder.pause : recorder.resume}
        />
      )}
    </View>
  );
}
