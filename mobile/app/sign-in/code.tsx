import { emailSchema } from '@cuebook/core/signIn';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CodeScreen } from '../../features/signIn/CodeScreen';

export default function CodeRoute(): ReactElement {
  const email = emailSchema.safeParse(useLocalSearchParams().email).data;
  return email ? <CodeScreen email={email} /> : <Redirect href="/sign-in" />;
}
