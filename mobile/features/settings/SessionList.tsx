import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { useSignOut } from '../account/queries';

export function SessionList(): ReactElement {
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <GroupedList>
        <ListRow
          icon="signOut"
          label="Sign out"
          isDisabled={signOut.isPending}
          trailing={signOut.isPending && <ActivityIndicator />}
          onPress={() => setIsConfirming(true)}
        />
        <ListRow
          icon="delete"
          label="Delete account and data"
          isDestructive
          onPress={() => router.push('/delete-account')}
        />
      </GroupedList>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Sign out?"
        message="Your library stays in your account. Recordings and edits that aren't sent yet wait on this phone until you sign in again."
        confirmLabel="Sign out of this phone"
        onConfirm={() => signOut.mutate()}
      />
    </>
  );
}
