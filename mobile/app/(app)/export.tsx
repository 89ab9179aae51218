import { idSchema } from '@cuebook/core/ids';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CollectionExportScreen, SourceExportScreen } from '../../features/export/ExportScreen';

export default function ExportRoute(): ReactElement {
  const parameters = useLocalSearchParams();
  const sourceId = idSchema.safeParse(parameters.sourceId).data;
  const collectionId = idSchema.safeParse(parameters.collectionId).data;
  if (sourceId) return <SourceExportScreen sourceId={sourceId} />;
  return collectionId ? (
    <CollectionExportScreen collectionId={collectionId} />
  ) : (
    <Redirect href="/" />
  );
}
