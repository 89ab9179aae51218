import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { RoundButton } from '../../components/RoundButton';
import { Text } from '../../components/Text';
import { useAccount } from '../../providers/AccountProvider';
import { playHaptic } from '../../theme/haptics';
import { useDefaultOptions } from '../add/sourceOptions';
import type { RecorderState } from './recorderState';
import { reportDraftFailure } from './useRecorder';

const MAIN_BUTTON = { variant: 'record', size: 88, iconSize: 38 } as const;

function Control({ onPress, ...buttonProps }: ComponentProps<typeof RoundButton>): ReactElement {
  return (
    <View className="max-w-[120px] flex-1 items-center gap-2.5">
      <View className="h-[88px] justify-center">
        <RoundButton
          size={64}
          iconSize={26}
          {...buttonProps}
          onPress={() => {
            playHaptic('medium');
            onPress();
          }}
        />
      </View>
      <Text
        aria-hidden
        variant="footnote"
        weight="semibold"
        color="textSecondary"
        maxFontSizeMultiplier={1.2}
        className="text-center"
      >
        {buttonProps.label}
      </Text>
    </View>
  );
}

export function RecorderControls({
  phase,
  isActive,
}: {
  phase: RecorderState['phase'];
  isActive: boolean;
}): ReactElement {
  const { recorder } = useAccount();
  const defaultOptions = useDefaultOptions();
  return (
    <View className="flex-row justify-center px-4 pb-2 pt-3">
      <Control
        icon="bookmarkAdd"
        label="Mark moment"
        color="accent"
        isDisabled={!isActive}
        onPress={() => void recorder.addMark().catch(reportDraftFailure)}
      />
      {isActive ? (
        <Control {...MAIN_BUTTON} icon="stop" label="Stop" onPress={() => void recorder.stop()} />
      ) : (
        <Control
          {...MAIN_BUTTON}
          icon="microphone"
          label="Record"
          isDisabled={phase === 'starting'}
          onPress={() => void recorder.start(defaultOptions)}
        />
      )}
      {isActive && phase !== 'recording' ? (
        <Control icon="microphone" label="Resume" color="danger" onPress={recorder.resume} />
      ) : (
        <Control icon="pause" label="Pause" isDisabled={!isActive} onPress={recorder.pause} />
      )}
    </View>
  );
}
