import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  children: ReactNode;
  /** Drawn behind the status bar and the content, such as a gradient. */
  background?: ReactNode;
  /** Keeps the content above the home bar and the keyboard. Screens with a `BottomBar` scroll under it instead. */
  hasBottomInset?: boolean;
}

export function Screen({
  children,
  background,
  hasBottomInset = false,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = hasBottomInset ? Math.max(insets.bottom, 12) : 0;
  return (
    <View className="flex-1 bg-background">
      {background}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={hasBottomInset}
        keyboardVerticalOffset={hasBottomInset ? 12 - paddingBottom : 0}
        style={{ flex: 1 }}
      >
        <View
          className="flex-1"
          style={{
            paddingTop: Math.max(insets.top, 12),
            paddingLeft: insets.left,
            paddingRight: insets.right,
            paddingBottom,
          }}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
