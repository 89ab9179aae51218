import { idSchema } from '@cuebook/core/ids';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NotionScreen } from '../../features/notion/NotionScreen';

export default function NotionRoute(): ReactElement {
  return <NotionScreen sourceId={idSchema.safeParse(useLocalSearchParams().sourceId).data} />;
}
