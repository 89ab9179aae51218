import '@expo/metro-runtime';

import { registerApp } from '@cuebook/mobile/registerApp';
import { Platform } from 'react-native';
import { createBrowserServices } from './browserServices';
import { createExpoGoServices } from './expoGoServices';

// Not expo-constants: Metro caches its value for the browser, and the ports change with each start.
const addressesJson = process.env.EXPO_PUBLIC_CUEBOOK_STACK;
if (!addressesJson) throw new Error('EXPO_PUBLIC_CUEBOOK_STACK is not set; use `npm run dev`');
const addresses = JSON.parse(addressesJson);

registerApp(
  Platform.OS === 'web' ? createBrowserServices(addresses) : createExpoGoServices(addresses),
);
