import { formatCount } from '@cuebook/core/plurals';
import { PROCESSING_STEPS, type ProcessingStep, type Source } from '@cuebook/core/source';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { SourceCover } from '../../components/SourceCover';
import { Text } from '../../components/Text';
import { useColors } from '../../theme/useColors';
import { getCurrentStep, STEP_LABELS } from './processingSteps';

type StepState = 'done' | 'running' | 'waiting';

function getStepState(source: Source, step: ProcessingStep): StepState {
  if (source.stepsDone.includes(step)) return 'done';
  return step === getCurrentStep(source) && source.status !== 'queued' ? 'running' : 'waiting';
}

function describeStep(source: Source, step: ProcessingStep, state: StepState): string {
  if (state === 'waiting') return 'Waiting';
  if (state === 'done')
    return step === 'transcript' && source.speakerCount
      ? `${formatCount(source.speakerCount, 'speaker')} found`
      : 'Done';
  const descriptions: Record<ProcessingStep, string> = {
    upload: source.kind === 'link' ? 'Fetching the video' : 'Sending the file',
    transcript:
      source.transcriptProgress < 1
        ? `${Math.round(source.transcriptProgress * 100)}%`
        : 'Telling speakers apart',
    summary: 'Finding key points',
    visuals: 'Capturing slides',
    mindMap: 'Connecting ideas',
  };
  return descriptions[step];
}

function StepMarker({ state }: { state: StepState }): ReactElement {
  const colors = useColors();
  return (
    <View className="h-[22px] w-[22px] items-center justify-center">
      {state === 'running' && <ActivityIndicator size="small" color={colors.progress} />}
      {state === 'waiting' && <View className="h-5 w-5 rounded-full border-2 border-border" />}
      {state === 'done' && (
        <View className="h-[22px] w-[22px] items-center justify-center rounded-full bg-success">
          <Icon name="check" size={14} color="onInverse" />
        </View>
      )}
    </View>
  );
}

export function ProcessingSteps({ source }: { source: Source }): ReactElement {
  const steps = PROCESSING_STEPS.map((step) => ({ step, state: getStepState(source, step) }));
  function getFraction(step: ProcessingStep, state: StepState): number {
    if (state !== 'running') return state === 'done' ? 1 : 0;
    return step === 'transcript' ? source.transcriptProgress : 0.15;
  }
  return (
    <View className="mx-4 gap-3 rounded-card bg-surface p-3.5">
      <View className="flex-row items-center gap-3">
        <SourceCover source={source} size={52} />
        <View className="flex-1">
          <Text variant="sectionTitle">
            {source.status === 'queued' ? 'In the queue' : 'Making your notes'}
          </Text>
          <Text variant="footnote" color="textTertiary">
            {source.status === 'uploading'
              ? 'The phone that added this is sending it.'
              : 'This continues if you leave.'}
          </Text>
        </View>
      </View>
      <View aria-hidden className="flex-row gap-1">
        {steps.map(({ step, state }) => (
          <ProgressBar
            key={step}
            label={STEP_LABELS[step]}
            fraction={getFraction(step, state)}
            className="h-[5px] flex-1"
          />
        ))}
      </View>
      {steps.map(({ step, state }) => (
        <View key={step} accessible className="flex-row items-center gap-3">
          <StepMarker state={state} />
          <Text
            weight={state === 'running' ? 'semibold' : 'regular'}
            color={state === 'waiting' ? 'textTertiary' : 'text'}
            className="flex-1"
          >
            {STEP_LABELS[step]}
          </Text>
          <Text
            variant="footnote"
            weight={state === 'running' ? 'semibold' : 'regular'}
            color={state === 'running' ? 'accent' : 'textTertiary'}
            isTabular
          >
            {describeStep(source, step, state)}
          </Text>
        </View>
      ))}
    </View>
  );
}
