import type { SettingValues } from '@cuebook/functions/settings';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { DEV_DIRECTORY } from './paths';
import type { StackAddresses } from './stackAddresses';

/** Keeps the Firebase and Expo tools from contacting anything but the stack. */
export const LOOPBACK_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  NO_UPDATE_NOTIFIER: '1',
};

export function getEmulatorEnvironment({
  host,
  authPort,
  firestorePort,
}: Pick<StackAddresses, 'host' | 'authPort' | 'firestorePort'>): Record<string, string> {
  return {
    ...LOOPBACK_ENVIRONMENT,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${authPort}`,
    FIRESTORE_EMULATOR_HOST: `${host}:${firestorePort}`,
  };
}

export function getStackEnvironment(addresses: StackAddresses): Record<string, string> {
  return { ...getEmulatorEnvironment(addresses), CUEBOOK_STACK: JSON.stringify(addresses) };
}

/** The contents of `dev/.env`, in which a model's address replaces its stand-in. */
export function readModelSettings(): SettingValues {
  const path = join(DEV_DIRECTORY, '.env');
  return existsSync(path) ? parseEnv(readFileSync(path, 'utf8')) : {};
}
