import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useBottomBarInset } from '../../components/BottomBar';
import { GroupedList } from '../../components/GroupedList';
import { LargeHeader } from '../../components/Headers';
import { Icon } from '../../components/Icon';
import { InlineError } from '../../components/InlineError';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { SkeletonList } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useLegalPages } from '../account/legalPages';
import { useUser } from '../offline/queries';
import { PreferenceList } from './PreferenceList';
import { SessionList } from './SessionList';
import { StorageList } from './StorageList';
import { UsageCard } from './UsageCard';

const EXTERNAL_ICON = <Icon name="external" size={16} color="textTertiary" />;

export function SettingsScreen(): ReactElement {
  const user = useUser();
  const { openTerms, openPrivacyPolicy } = useLegalPages();
  const paddingBottom = useBottomBarInset();
  return (
    <Screen>
      <ScrollView
        contentContainerClassName="w-full max-w-[640px] gap-5 self-center px-4"
        contentContainerStyle={{ paddingBottom }}
      >
        <View className="-mx-4 -mb-5">
          <LargeHeader title="Settings" />
        </View>
        <OfflineBanner message="Changes are sent when you reconnect." />
        {user.isLoading && <SkeletonList rowCount={4} />}
        {user.error && (
          <InlineError message="We couldn't load your account." onRetry={user.retry} />
        )}
        {user.data && <UsageCard user={user.data} />}
        {user.data && <PreferenceList user={user.data} />}
        <StorageList />
        <GroupedList>
          <ListRow
            icon="privacy"
            label="Privacy Policy"
            trailing={EXTERNAL_ICON}
            onPress={openPrivacyPolicy}
          />
          <ListRow
            icon="document"
            label="Terms of Use"
            trailing={EXTERNAL_ICON}
            onPress={openTerms}
          />
        </GroupedList>
        <SessionList />
        <Text variant="footnote" color="textTertiary" className="text-center">
          Cuebook {Constants.expoConfig?.version}
        </Text>
      </ScrollView>
    </Screen>
  );
}
