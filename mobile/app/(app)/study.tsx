import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StudyScreen } from '../../features/study/StudyScreen';

export default function StudyRoute(): ReactElement {
  const { sourceId, collectionId } = useLocalSearchParams<{
    sourceId?: string;
    collectionId?: string;
  }>();
  return <StudyScreen key={sourceId} scope={{ sourceId, collectionId }} />;
}
