import Constants from 'expo-constants';
import { initializeApp } from 'firebase/app';
import { registerApp } from './registerApp';
import { createPhoneAccountServices } from './services/accountServices';
import { createCaptureServices } from './services/captureServices';
import { parseAppSettings } from './services/config';
import { createExportServices } from './services/exportServices';
import { createPhoneServices } from './services/phoneServices';

const settings = parseAppSettings(Constants.expoConfig?.extra);
const firebaseApp = initializeApp({
  apiKey: settings.FIREBASE_API_KEY,
  projectId: settings.FIREBASE_PROJECT_ID,
});

registerApp({
  ...createPhoneServices(firebaseApp, {
    apiUrl: settings.API_URL,
    termsUrl: settings.TERMS_URL,
    privacyUrl: settings.PRIVACY_URL,
  }),
  ...createPhoneAccountServices(settings),
  ...createCaptureServices(),
  ...createExportServices(),
});
