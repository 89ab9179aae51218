import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CardListScreen } from '../../features/study/CardListScreen';

export default function CardListRoute(): ReactElement {
  const { sourceId, collectionId } = useLocalSearchParams<{
    sourceId?: string;
    collectionId?: string;
  }>();
  return <CardListScreen scope={{ sourceId, collectionId }} />;
}
