import { idSchema } from '@cuebook/core/ids';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TranslateSheet } from '../../features/translation/TranslateSheet';

export default function TranslateRoute(): ReactElement {
  const sourceId = idSchema.safeParse(useLocalSearchParams().sourceId).data;
  return sourceId ? <TranslateSheet sourceId={sourceId} /> : <Redirect href="/" />;
}
