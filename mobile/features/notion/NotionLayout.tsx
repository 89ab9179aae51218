import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { ScreenHeader } from '../../components/Headers';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';

interface NotionLayoutProps {
  children?: ReactNode;
  /** Stays visible under the content. */
  footer?: ReactNode;
}

export function NotionLayout({ children, footer }: NotionLayoutProps): ReactElement {
  return (
    <Screen hasBottomInset>
      <ScreenHeader title="Notion" />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="w-full max-w-[640px] gap-3 self-center px-4 pb-4 pt-2"
      >
        <OfflineBanner message="Notion needs a connection." />
        {children}
      </ScrollView>
      {footer ? (
        <View className="w-full max-w-[640px] gap-2 self-center px-4 pt-3">{footer}</View>
      ) : null}
    </Screen>
  );
}
