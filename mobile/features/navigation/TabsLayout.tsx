import { router, Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { BottomBar, HasBarAccessoryContext } from '../../components/BottomBar';
import { Icon, type IconName } from '../../components/Icon';
import { RoundButton } from '../../components/RoundButton';
import { Text } from '../../components/Text';
import { playHaptic } from '../../theme/haptics';
import { SHADOWS } from '../../theme/tokens';
import { useShownCollection } from '../library/useShownCollection';
import { useIsOnline } from '../offline/useIsOnline';
import { RecorderBar, useIsRecorderBarVisible } from '../recorder/RecorderBar';
import { useStartRecording } from '../recorder/useStartRecording';

const TABS: { name: string; label: string; icon: IconName }[] = [
  { name: 'index', label: 'Library', icon: 'library' },
  { name: 'search', label: 'Search', icon: 'search' },
  { name: 'settings', label: 'Settings', icon: 'settings' },
];

function TabBar({
  activeName,
  onSelect,
}: {
  activeName: string | undefined;
  onSelect(name: string): void;
}): ReactElement {
  return (
    <View
      role="tablist"
      className="flex-1 flex-row rounded-full bg-raised p-1"
      style={SHADOWS.floating}
    >
      {TABS.map(({ name, label, icon }) => {
        const isActive = name === activeName;
        const color = isActive ? 'accent' : 'text';
        return (
          <Pressable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            onPress={() => {
              playHaptic('selection');
              onSelect(name);
            }}
            className={`flex-1 items-center justify-center gap-0.5 rounded-full active:opacity-60 ${isActive ? 'bg-accentTint' : ''}`}
          >
            <Icon name={icon} size={23} color={color} />
            <Text variant="tabLabel" color={color} maxFontSizeMultiplier={1.15}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

function CaptureActions(): ReactElement {
  const isOnline = useIsOnline();
  const startRecording = useStartRecording();
  const collection = useShownCollection();
  const destination = collection ? { collectionId: collection.id } : {};
  return (
    <View
      className="flex-row items-center gap-1.5 rounded-full bg-dock px-[7px]"
      style={SHADOWS.floating}
    >
      <RoundButton
        icon="add"
        label={isOnline ? 'Add' : "Add. You're offline"}
        variant="plain"
        color="white"
        size={48}
        iconSize={26}
        isDisabled={!isOnline}
        onPress={() => router.push({ pathname: '/add', params: destination })}
      />
      <RoundButton
        icon="microphone"
        label="Record"
        variant="record"
        size={48}
        iconSize={24}
        onPress={() => startRecording(destination)}
      />
    </View>
  );
}

export function TabsLayout(): ReactElement {
  const isRecorderBarVisible = useIsRecorderBarVisible();
  return (
    <HasBarAccessoryContext value={isRecorderBarVisible}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) => (
          <BottomBar accessory={<RecorderBar />}>
            <TabBar
              activeName={state.routes[state.index]?.name}
              onSelect={(name) => navigation.navigate(name)}
            />
            <CaptureActions />
          </BottomBar>
        )}
      />
    </HasBarAccessoryContext>
  );
}
