import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { ScreenHeader } from '../../components/Headers';
import { HeroBackground } from '../../components/HeroBackground';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ToastHost } from '../../components/Toast';

interface PaywallLayoutProps {
  title: string;
  message: string;
  headerAction?: ReactNode;
  comparison: ReactNode;
  /** The plan cards or the subscription. */
  children: ReactNode;
  footer: ReactNode;
}

/** Below this height the plans would be out of sight, so they come first and the icon is left out. */
const FULL_LAYOUT_MIN_HEIGHT = 800;

export function PaywallLayout({
  title,
  message,
  headerAction,
  comparison,
  children,
  footer,
}: PaywallLayoutProps): ReactElement {
  const isCompact = useWindowDimensions().height < FULL_LAYOUT_MIN_HEIGHT;
  return (
    <Screen background={<HeroBackground />} hasBottomInset>
      <ScreenHeader leadingAction="close" trailing={headerAction} />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerClassName="w-full max-w-[520px] gap-3 self-center px-4 pb-2"
      >
        <View className="items-center px-2 pb-1">
          {!isCompact && <AppIcon size={64} />}
          <Text
            role="heading"
            variant={isCompact ? 'sheetTitle' : 'title'}
            className={isCompact ? 'text-center' : 'mt-3 text-center'}
          >
            {title}
          </Text>
          <Text variant="callout" color="textSecondary" className="mt-1 text-center">
            {message}
          </Text>
        </View>
        {!isCompact && comparison}
        {children}
        {isCompact && comparison}
      </ScrollView>
      <View className="w-full max-w-[520px] gap-2.5 self-center px-4 pt-2">{footer}</View>
      <ToastHost />
    </Screen>
  );
}
