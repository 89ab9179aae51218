import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { UploadScreen } from '../../../features/uploads/UploadScreen';

export default function UploadRoute(): ReactElement {
  return <UploadScreen uploadId={useLocalSearchParams<{ id: string }>().id} />;
}
