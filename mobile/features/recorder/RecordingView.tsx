import { clsx } from 'clsx';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { SectionHeader } from '../../components/Headers';
import { Icon } from '../../components/Icon';
import { RoundButton } from '../../components/RoundButton';
import { BottomSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useMinuteBalance } from '../add/minutes';
import { SourceOptionsList } from '../add/SourceOptionsList';
import { goBack } from '../navigation/navigation';
import { useIsOnline } from '../offline/useIsOnline';
import { ElapsedTime } from './ElapsedTime';
import { LiveWaveform } from './LiveWaveform';
import { MarkList } from './MarkList';
import { RecorderControls } from './RecorderControls';
import { getRecorderHint } from './recorderHint';
import { isActiveRecording, type RecorderState } from './recorderState';
import { useEditDraft, useRecorderState } from './useRecorder';

function PhasePill({ phase }: { phase: RecorderState['phase'] }): ReactElement {
  const isRecording = phase === 'recording';
  return (
    <View
      aria-live="polite"
      className={`min-h-8 flex-row items-center gap-2 rounded-full px-3.5 ${isRecording ? 'bg-dangerTint' : 'bg-fill'}`}
    >
      {isRecording ? (
        <View className="h-2.5 w-2.5 rounded-full bg-record" />
      ) : (
        <Icon name="pause" size={12} color="textSecondary" />
      )}
      <Text variant="label" color={isRecording ? 'danger' : 'textSecondary'}>
        {isRecording ? 'Recording' : 'Paused'}
      </Text>
    </View>
  );
}

function Hint(): ReactElement {
  const isOnline = useIsOnline();
  const availableMinutes = useMinuteBalance()?.available ?? Infinity;
  const { icon, text, isWarning } = useRecorderState(
    useShallow((state) => getRecorderHint(state, isOnline, availableMinutes)),
  );
  const color = isWarning ? 'warning' : 'textTertiary';
  return (
    <View aria-live="polite" className="min-h-10 flex-row items-center justify-center gap-1.5 px-6">
      <Icon name={icon} size={16} color={color} />
      <Text
        variant="label"
        weight="regular"
        color={color}
        maxFontSizeMultiplier={1.4}
        className="shrink"
      >
        {text}
      </Text>
    </View>
  );
}

/** The Recorder before and during a recording. */
export function RecordingView(): ReactElement {
  const phase = useRecorderState((state) => state.phase);
  const draft = useRecorderState((state) => (isActiveRecording(state) ? state.draft : null));
  const editDraft = useEditDraft();
  const [isEditingOptions, setIsEditingOptions] = useState(false);
  const markScrollView = useRef<ScrollView>(null);
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const marks = draft?.marks ?? [];

  return (
    <>
      <View className="flex-row items-center justify-between px-4 pb-2 pt-1">
        <RoundButton
          icon={draft ? 'chevronDown' : 'close'}
          label={draft ? 'Minimize' : 'Close'}
          onPress={goBack}
        />
        {draft && <PhasePill phase={phase} />}
        {draft && (
          <RoundButton
            icon="translate"
            label="Languages and options"
            onPress={() => setIsEditingOptions(true)}
          />
        )}
      </View>
      <View className={clsx('flex-1', isLandscape && 'flex-row')}>
        <View className={isLandscape ? 'flex-1' : 'h-[46%]'}>
          <ElapsedTime variant="timer" adjustsFontSizeToFit className="px-4 pt-5 text-center" />
          <Hint />
          <LiveWaveform marks={marks} isLive={phase === 'recording'} />
        </View>
        <View className="flex-1">
          <View className="flex-1 px-4">
            <SectionHeader
              title="Marked moments"
              detail={marks.length > 0 ? String(marks.length) : undefined}
            />
            <ScrollView
              ref={markScrollView}
              onContentSizeChange={() => marks.length > 0 && markScrollView.current?.scrollToEnd()}
              keyboardShouldPersistTaps="handled"
              className="rounded-card"
            >
              <MarkList marks={marks} onChange={(nextMarks) => editDraft({ marks: nextMarks })} />
              {marks.length === 0 && (
                <View className="flex-row items-center gap-3 rounded-card bg-surface p-3.5">
                  <Icon name="bookmarkAdd" color="accent" />
                  <Text variant="callout" color="textSecondary" className="flex-1">
                    Hear something important? Mark it, and find it in your notes later.
                  </Text>
                </View>
              )}
            </ScrollView>
          </View>
          <RecorderControls phase={phase} isActive={draft !== null} />
        </View>
      </View>
      {draft && (
        <BottomSheet
          isOpen={isEditingOptions}
          onClose={() => setIsEditingOptions(false)}
          title="Recording options"
          subtitle="Applied when your notes are made."
        >
          <SourceOptionsList
            options={draft.options}
            onChange={(options) => editDraft({ options })}
            needsRecognition
          />
        </BottomSheet>
      )}
    </>
  );
}
