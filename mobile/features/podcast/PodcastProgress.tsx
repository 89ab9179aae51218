import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useColors } from '../../theme/useColors';
import { HostsIllustration } from './HostsIllustration';

const STEP_LABELS = ['Writing the script', 'Recording the voices'];
/** The part of the progress bar that stands for the script. */
const SCRIPT_SHARE = 0.3;

function StepRow({ label, offset }: { label: string; offset: number }): ReactElement {
  const colors = useColors();
  return (
    <View accessible aria-busy={offset === 0} className="flex-row items-center gap-3">
      <View className="h-6 w-6 items-center justify-center">
        {offset < 0 && <Icon name="checkCircle" size={22} color="success" />}
        {offset === 0 && <ActivityIndicator size="small" color={colors.accent} />}
        {offset > 0 && <View className="h-5 w-5 rounded-full border-2 border-border" />}
      </View>
      <Text
        weight={offset === 0 ? 'semibold' : 'regular'}
        color={offset > 0 ? 'textTertiary' : 'text'}
        className="flex-1"
      >
        {label}
      </Text>
    </View>
  );
}

export function PodcastProgress({
  synthesisProgress,
}: {
  synthesisProgress: number | null;
}): ReactElement {
  const currentStep = synthesisProgress === null ? 0 : 1;
  const fraction =
    synthesisProgress === null
      ? SCRIPT_SHARE / 3
      : SCRIPT_SHARE + (1 - SCRIPT_SHARE) * synthesisProgress;
  return (
    <EmptyState
      illustration={<HostsIllustration />}
      title="Making your podcast"
      message="You can keep reading or close the app. It will be here when it's done."
    >
      <View className="gap-3 rounded-card bg-surface p-3.5">
        {STEP_LABELS.map((label, index) => (
          <StepRow key={label} label={label} offset={index - currentStep} />
        ))}
        <ProgressBar label="Podcast progress" fraction={fraction} />
      </View>
      <OfflineBanner message="Your podcast appears when you reconnect." />
    </EmptyState>
  );
}
