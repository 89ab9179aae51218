import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import type { ExportProgress } from './exportJob';

interface ExportProgressCardProps {
  progress: ExportProgress;
  onCancel(): void;
}

/** Takes the position and height of the button that started the export. */
export function ExportProgressCard({ progress, onCancel }: ExportProgressCardProps): ReactElement {
  return (
    <View className="min-h-[52px] flex-row items-center gap-2 rounded-card bg-surface py-2 pl-4 pr-1">
      <View className="flex-1 gap-1.5">
        <Text variant="label" numberOfLines={1} aria-live="polite">
          {`${progress.label}…`}
        </Text>
        <ProgressBar fraction={progress.fraction} label="Export progress" />
      </View>
      <Button label="Cancel" variant="plain" size="small" onPress={onCancel} />
    </View>
  );
}
