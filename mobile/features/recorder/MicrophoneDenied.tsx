import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { AppState, ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { GroupedList } from '../../components/GroupedList';
import { ScreenHeader } from '../../components/Headers';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAccount } from '../../providers/AccountProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useIsShortScreen } from '../../theme/screenSize';
import { SHADOWS } from '../../theme/tokens';

const STEPS = [
  { action: 'Tap', control: 'Open Settings', icon: 'settings' },
  { action: 'Allow', control: 'Microphone', icon: 'toggle' },
  { action: 'Come back and tap', control: 'Record', icon: 'microphone' },
] as const;
const DOT_OPACITIES = [0.06, 0.1, 0.14, 0.18, 0.24, 0.3, 0.36, 0.42];

function SilenceDots({ isMirrored = false }: { isMirrored?: boolean }): ReactElement {
  return (
    <View className={`gap-[5px] ${isMirrored ? 'flex-row-reverse' : 'flex-row'}`}>
      {DOT_OPACITIES.map((opacity) => (
        <View key={opacity} className="h-1 w-1 rounded-full bg-textTertiary" style={{ opacity }} />
      ))}
    </View>
  );
}

export function MicrophoneDenied(): ReactElement {
  const { microphone } = useServices();
  const isShort = useIsShortScreen();
  const { recorder } = useAccount();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', async (appState) => {
      if (appState === 'active' && (await microphone.isPermitted())) recorder.dismiss();
    });
    return () => subscription.remove();
  }, [microphone, recorder]);

  return (
    <>
      <ScreenHeader leadingAction="close" />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerClassName="grow justify-center px-4 pb-8"
      >
        {!isShort && (
          <View aria-hidden className="mb-7 flex-row items-center justify-center gap-3">
            <SilenceDots />
            <View className="h-[146px] w-[146px] items-center justify-center rounded-full bg-dangerTint">
              <View
                className="h-[104px] w-[104px] items-center justify-center rounded-full bg-raised"
                style={SHADOWS.control}
              >
                <Icon name="microphoneOff" size={48} color="danger" />
              </View>
            </View>
            <SilenceDots isMirrored />
          </View>
        )}
        <Text role="heading" variant="sheetTitle" className="text-center">
          Turn on the microphone
        </Text>
        <Text color="textSecondary" className="mb-5 mt-2 px-4 text-center">
          {"Microphone access is off. Cuebook only uses it while you're recording."}
        </Text>
        <GroupedList separatorInset={52}>
          {STEPS.map(({ action, control, icon }, index) => (
            <View
              key={control}
              accessible
              className="min-h-[53px] flex-row items-center gap-3 px-3.5 py-2"
            >
              <View className="h-[26px] w-[26px] items-center justify-center rounded-full bg-fill">
                <Text variant="footnote" weight="bold" allowFontScaling={false}>
                  {index + 1}
                </Text>
              </View>
              <Text className="flex-1">
                {action} <Text weight="semibold">{control}</Text>
              </Text>
              <Icon name={icon} color="textSecondary" />
            </View>
          ))}
        </GroupedList>
      </ScrollView>
      <View className="gap-1 px-4 pt-2">
        <Button
          label="Open Settings"
          icon="external"
          onPress={() => void microphone.openSettings()}
        />
        <Button
          label="Add a file instead"
          variant="plain"
          onPress={() => router.replace('/add?mode=file')}
        />
      </View>
    </>
  );
}
