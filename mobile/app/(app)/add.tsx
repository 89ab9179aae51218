import { idSchema } from '@cuebook/core/ids';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AddScreen } from '../../features/add/AddScreen';

export default function AddRoute(): ReactElement {
  const { mode, collectionId, shareId } = useLocalSearchParams<{
    mode?: string;
    collectionId?: string;
    shareId?: string;
  }>();
  return (
    <AddScreen
      initialMode={mode === 'file' ? 'file' : 'link'}
      collectionId={idSchema.safeParse(collectionId).data ?? null}
      shareId={shareId}
    />
  );
}
