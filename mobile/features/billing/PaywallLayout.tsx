import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { ScreenHeader } from '../../components/Headers';
import { HeroBackground } from '../../components/HeroBackground';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';

interface PaywallLayoutProps {
  title: string;
  message: string;
  headerAction?: ReactNode;
  children: ReactNode;
  footer: ReactNode;
}

export function PaywallLayout({
  title,
  message,
  headerAction,
  children,
  footer,
}: PaywallLayoutProps): ReactElement {
  return (
    <Screen background={<HeroBackground />} hasBottomInset>
      <ScreenHeader leadingAction="close" trailing={headerAction} />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerClassName="w-full max-w-[520px] gap-3 self-center px-4 pb-2"
      >
        <View className="items-center px-2 pb-1">
          <AppIcon size={64} />
          <Text role="heading" variant="title" className="mt-3 text-center">
            {title}
          </Text>
          <Text variant="callout" color="textSecondary" className="mt-1 text-center">
            {message}
          </Text>
        </View>
        {children}
      </ScrollView>
      <View className="w-full max-w-[520px] gap-2.5 self-center px-4 pt-2">{footer}</View>
    </Screen>
  );
}
