import type { AppConfig } from '@cuebook/mobile/services/config';
import type { BaseServices } from '@cuebook/mobile/services/services';
import { initializeApp, type FirebaseApp } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { PROJECT_ID, type StackAddresses } from '../stack/stackAddresses';

/** `name` separates the stored sign-ins of several apps in one process. */
export function createEmulatorApp(name?: string): FirebaseApp {
  return initializeApp({ apiKey: 'emulator', projectId: PROJECT_ID }, name);
}

export function createDevConfig({ apiUrl }: StackAddresses): AppConfig {
  return {
    apiUrl,
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
  };
}

export function connectEmulators(
  { auth, firestore }: Pick<BaseServices, 'auth' | 'firestore'>,
  { host, authPort, firestorePort }: StackAddresses,
): void {
  connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, firestorePort);
}
