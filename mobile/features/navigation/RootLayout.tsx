import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastHost } from '../../components/Toast';
import { AccountProvider, useOptionalAccount } from '../../providers/AccountProvider';
import { FONT_ASSETS } from '../../theme/fonts';
import { useColors } from '../../theme/useColors';
import { useLinkAfterSignIn } from './useLinkAfterSignIn';

void SplashScreen.preventAutoHideAsync();

function RootStack(): ReactElement {
  const isSignedIn = useOptionalAccount() !== null;
  useLinkAfterSignIn(isSignedIn);
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(app)" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in/index" options={{ animation: 'fade' }} />
        <Stack.Screen name="sign-in/code" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { background } = useColors();
  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
      <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
        <StatusBar style="auto" />
        <ToastHost />
        <AccountProvider>
          <RootStack />
        </AccountProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
