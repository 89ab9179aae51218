import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native/pure';

configure({ asyncUtilTimeout: 30_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
// The preset's mock never calls `onDismiss`, which iOS does once a hidden modal is gone.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const React = require('react');
  function Modal({ visible = true, ...props }) {
    const reportDismissal = React.useEffectEvent(() => props.onDismiss?.());
    React.useEffect(() => {
      if (!visible && process.env.EXPO_OS === 'ios') reportDismissal();
    }, [visible]);
    return visible ? React.createElement('Modal', { visible, ...props }) : null;
  }
  return { __esModule: true, default: Modal };
});
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `cuebook://${path}`,
  useLinkingURL: () => null,
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => undefined),
}));
jest.mock('expo-font', () => ({
  useFonts: () => [true, null],
  loadAsync: () => new Promise(() => undefined),
  isLoaded: () => true,
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
}));

jest.mock('expo-audio', () => ({
  createAudioPlayer: (source) => require('./fakePlayers').createFakePlayer(source, 'audio'),
  setAudioModeAsync: async () => undefined,
}));

jest.mock('expo-video', () => ({
  VideoView: require('react-native').View,
  useVideoPlayer(source, setUpPlayer) {
    const { useEffect, useMemo } = require('react');
    const player = useMemo(() => {
      const newPlayer = require('./fakePlayers').createFakePlayer(source, 'video');
      setUpPlayer(newPlayer);
      return newPlayer;
    }, [source.uri]);
    useEffect(() => player.remove, [player]);
    return player;
  },
}));

// Without layout, FlashList would render every row of a long list.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const getViewport = () => ({ x: 0, y: 0, width: 390, height: 700 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: getViewport,
    measureFirstChildLayout: getViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 90 }),
  };
});
