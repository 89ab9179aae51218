import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/Headers';
import { Screen } from '../../components/Screen';
import { SkeletonList } from '../../components/Skeleton';
import { useSource } from '../library/queries';
import { goBack, type SourceTab } from '../navigation/navigation';
import { useIsOnline } from '../offline/useIsOnline';
import { SourceDetail } from './SourceDetail';

interface SourceScreenProps {
  sourceId: string;
  startMs: number | undefined;
  initialTab: SourceTab | undefined;
}

export function SourceScreen({ sourceId, ...detailProps }: SourceScreenProps): ReactElement {
  const { data: source, isLoading } = useSource(sourceId);
  const isOnline = useIsOnline();
  if (source) return <SourceDetail source={source} {...detailProps} />;
  return (
    <Screen>
      <ScreenHeader />
      {isLoading ? (
        <View className="gap-4 px-4">
          <View className="aspect-video rounded-card bg-fill" />
          <SkeletonList />
        </View>
      ) : (
        <View className="flex-1 justify-center pb-24">
          <EmptyState
            icon={isOnline ? 'search' : 'offline'}
            tone={isOnline ? 'accent' : 'warning'}
            title={isOnline ? "This isn't in your library" : "You're offline"}
            message={
              isOnline
                ? 'It was deleted, or it belongs to another account.'
                : "This source isn't on your phone yet. Connect to open it."
            }
          >
            <Button label="Go back" onPress={goBack} />
          </EmptyState>
        </View>
      )}
    </Screen>
  );
}
