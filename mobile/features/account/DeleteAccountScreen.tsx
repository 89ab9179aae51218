import { DELETE_CONFIRMATION } from '@cuebook/core/api/account';
import { getUserMessage } from '@cuebook/core/errors';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { GroupedList } from '../../components/GroupedList';
import { ScreenHeader } from '../../components/Headers';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { ManageSubscriptionRow } from '../billing/ProStatus';
import { useUser } from '../offline/queries';
import { useIsOnline } from '../offline/useIsOnline';
import { useDeleteAccount } from './queries';

export function DeleteAccountScreen(): ReactElement {
  const { data: user } = useUser();
  const isOnline = useIsOnline();
  const deletion = useDeleteAccount();
  const [confirmation, setConfirmation] = useState('');
  const isConfirmed = confirmation.trim().toUpperCase() === DELETE_CONFIRMATION;
  const hasSubscription = (user?.planExpiresAt ?? 0) > Date.now();

  return (
    <Screen hasBottomInset>
      <ScreenHeader />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="w-full max-w-[520px] gap-4 self-center px-4 pb-4 pt-2"
      >
        <View className="gap-2 px-1">
          <Text role="heading" variant="title">
            Delete your account?
          </Text>
          {user && <Text weight="semibold">{user.email}</Text>}
          <Text color="textSecondary">
            {
              "You lose access right away, and your data is erased within 30 days. This can't be undone."
            }
          </Text>
        </View>
        <OfflineBanner message="Connect to delete your account." />
        {hasSubscription && (
          <GroupedList className="py-1">
            <ManageSubscriptionRow description="Deleting your account doesn't stop Pro from renewing. Cancel it first." />
          </GroupedList>
        )}
        <GroupedList className="py-1">
          <ListRow
            icon="library"
            label="Your whole library"
            description="Uploads, recordings, transcripts and notes"
          />
          <ListRow
            icon="study"
            label="Everything you made from it"
            description="Chats, podcasts, bookmarks and flashcards"
          />
          <ListRow
            icon="phone"
            label="Copies on this phone"
            description="Including recordings that aren't uploaded yet"
          />
        </GroupedList>
        <Text variant="footnote" color="textTertiary" className="px-1">
          Files you exported and pages you sent to Notion stay where they are.
        </Text>
      </ScrollView>
      <View className="w-full max-w-[520px] gap-2.5 self-center px-4 pt-2">
        <Text variant="label" className="px-1">
          Type {DELETE_CONFIRMATION} to confirm
        </Text>
        <TextField
          label={`Type ${DELETE_CONFIRMATION} to confirm`}
          placeholder=""
          value={confirmation}
          onChangeText={setConfirmation}
          error={deletion.error && getUserMessage(deletion.error)}
          maxLength={20}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <Button
          label="Delete account and data"
          variant="danger"
          isDisabled={!isConfirmed || !isOnline}
          isLoading={deletion.isPending}
          onPress={() => deletion.mutate()}
        />
      </View>
    </Screen>
  );
}
