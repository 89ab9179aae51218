import { ERROR_MESSAGES } from '@cuebook/core/errors';
import type { Source } from '@cuebook/core/source';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useRetrySource } from '../library/useRetrySource';

export function FailureCard({ source }: { source: Source }): ReactElement {
  const retry = useRetrySource(source);
  const { cause, nextStep } = ERROR_MESSAGES[source.errorCode ?? 'processing_failed'];
  return (
    <View className="mx-4 gap-3.5 rounded-card bg-surface p-3.5">
      <View className="flex-row gap-3">
        <View className="h-11 w-11 items-center justify-center rounded-full bg-dangerTint">
          <Icon name="error" size={24} color="danger" />
        </View>
        <View role="alert" className="flex-1 gap-1">
          <Text variant="headline">{source.errorMessage ?? cause}</Text>
          <Text variant="callout" color="textSecondary">
            {nextStep}
          </Text>
          <Text variant="footnote" color="textTertiary">
            No minutes were used.
          </Text>
        </View>
      </View>
      <Button
        label="Retry"
        icon="refresh"
        size="medium"
        isLoading={retry.isPending}
        isDisabled={retry.isDisabled}
        onPress={retry.start}
      />
      {source.kind === 'link' && (
        <Button
          label="Add a file instead"
          variant="tinted"
          size="medium"
          isDisabled={retry.isDisabled}
          onPress={() => router.push('/add?mode=file')}
        />
      )}
    </View>
  );
}
