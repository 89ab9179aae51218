import { PROCESSING_STEPS, type Source, type SourceStatus } from '@cuebook/core/source';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { getCurrentStep, STEP_LABELS } from '../source/processingSteps';

export const STATUS_BADGES: Record<SourceStatus, BadgeProps> = {
  uploading: { label: 'Uploading', icon: 'arrowUp', tone: 'accent' },
  queued: { label: 'Queued', icon: 'clock', tone: 'neutral' },
  processing: { label: 'Processing', icon: 'sync', tone: 'warning' },
  ready: { label: 'Ready', icon: 'check', tone: 'success' },
  failed: { label: 'Failed', icon: 'error', tone: 'danger' },
};

export function StatusChip({ source }: { source: Source }): ReactElement {
  if (source.status === 'ready') {
    // Most rows are ready, so this chip has no tint and leaves room for the metadata beside it.
    return (
      <View className="flex-row items-center gap-0.5">
        <Icon name="check" size={13} color="success" />
        <Text variant="caption" weight="semibold" color="success" maxFontSizeMultiplier={1.3}>
          {STATUS_BADGES.ready.label}
        </Text>
      </View>
    );
  }
  if (source.status !== 'processing') return <Badge {...STATUS_BADGES[source.status]} />;
  const step = getCurrentStep(source);
  return (
    <View className="shrink flex-row items-center gap-2.5">
      <Badge
        {...STATUS_BADGES.processing}
        label={step === 'upload' ? 'Fetching' : STEP_LABELS[step]}
      />
      <Text variant="caption" color="textTertiary">
        Step {PROCESSING_STEPS.indexOf(step) + 1} of {PROCESSING_STEPS.length}
      </Text>
    </View>
  );
}
