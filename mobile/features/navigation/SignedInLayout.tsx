import { actionItemEditSchema, bookmarkSchema } from '@cuebook/core/annotations';
import { cardEditSchema, deckSchema, reviewSchema } from '@cuebook/core/study';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useOptionalAccount } from '../../providers/AccountProvider';
import { useDeletedAccountSignOut } from '../account/queries';
import { useCollections } from '../collections/queries';
import { SourcesProvider } from '../library/SourcesProvider';
import { useNotifications } from '../notifications/useNotifications';
import { useUser, useUserCollection } from '../offline/queries';
import { usePrefetch } from '../offline/usePrefetch';
import { useUploadResumption } from '../uploads/useUploadResumption';

const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;
/** A pushed screen, not a modal: on iOS every screen pushed over a modal would become a modal too. */
const SLIDE_UP_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

/** The work that runs whichever screen is open, such as caching what must be readable offline. */
function BackgroundSync(): null {
  useUser();
  useCollections();
  useUserCollection('bookmarks', bookmarkSchema);
  useUserCollection('actionItemEdits', actionItemEditSchema);
  useUserCollection('decks', deckSchema);
  useUserCollection('cardEdits', cardEditSchema);
  useUserCollection('reviews', reviewSchema);
  usePrefetch();
  useUploadResumption();
  useNotifications();
  useDeletedAccountSignOut();
  return null;
}

export function SignedInLayout(): ReactElement | null {
  const account = useOptionalAccount();
  // After sign-out this layout stays mounted for the closing transition.
  if (!account) return null;
  return (
    <SourcesProvider key={account.userId}>
      <BackgroundSync />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="add" options={SHEET_OPTIONS} />
        <Stack.Screen name="export" options={SHEET_OPTIONS} />
        <Stack.Screen name="translate" options={SHEET_OPTIONS} />
        <Stack.Screen name="record" options={SLIDE_UP_OPTIONS} />
        <Stack.Screen name="study" options={SLIDE_UP_OPTIONS} />
        <Stack.Screen name="paywall" options={{ presentation: 'fullScreenModal' }} />
      </Stack>
    </SourcesProvider>
  );
}
