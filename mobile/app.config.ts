import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';
import { parseAppSettings, SETTING_NAMES } from './services/config';
import { COLORS } from './theme/tokens';

const APP_ID = 'app.cuebook';
const MAX_SHARED_FILE_COUNT = 20;

const settings = Object.fromEntries(SETTING_NAMES.map((name) => [name, process.env[name]]));

/**
 * The JavaScript bundles hold no settings, so `expo export` works without them. Generating the
 * native projects embeds them, and fails here when one is missing or an address is not HTTPS.
 */
const withRequiredSettings: ConfigPlugin = (config) =>
  withInfoPlist(withAndroidManifest(config, requireSettings), requireSettings);

function requireSettings<ModConfig>(config: ModConfig): ModConfig {
  parseAppSettings(settings);
  return config;
}

/** Google's URL scheme is the iOS client ID with its dot-separated parts reversed. */
const googleUrlScheme = settings.GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.');

const config: ExpoConfig = {
  name: 'Cuebook',
  slug: 'cuebook',
  scheme: 'cuebook',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  // iPads still rotate. On a phone in landscape, the player would leave no room for the notes.
  orientation: 'portrait',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptiveIcon.png',
      backgroundColor: COLORS.light.accentFill,
    },
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    'expo-router',
    'expo-apple-authentication',
    [
      'expo-splash-screen',
      {
        image: './assets/splashIcon.png',
        imageWidth: 120,
        backgroundColor: COLORS.light.background,
        dark: { backgroundColor: COLORS.dark.background },
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: 'Cuebook uses the microphone only while you record.',
        enableBackgroundRecording: true,
        enableBackgroundPlayback: true,
      },
    ],
    ['expo-video', { supportsBackgroundPlayback: true }],
    [
      'expo-notifications',
      {
        icon: './assets/notificationIcon.png',
        color: COLORS.light.accentFill,
        defaultChannel: 'processing',
      },
    ],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          activationRule: {
            supportsText: true,
            supportsWebUrlWithMaxCount: 1,
            supportsMovieWithMaxCount: MAX_SHARED_FILE_COUNT,
            supportsFileWithMaxCount: MAX_SHARED_FILE_COUNT,
          },
        },
        android: {
          enabled: true,
          singleShareMimeTypes: ['text/plain', 'audio/*', 'video/*'],
          multipleShareMimeTypes: ['audio/*', 'video/*'],
        },
      },
    ],
  ],
  extra: settings,
};
if (googleUrlScheme)
  config.plugins?.push([
    '@react-native-google-signin/google-signin',
    { iosUrlScheme: googleUrlScheme },
  ]);

export default withRequiredSettings(config);
