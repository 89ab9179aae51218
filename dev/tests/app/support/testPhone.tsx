import { ServicesContext } from '@cuebook/mobile/providers/ServicesProvider';
import { createConnectivity } from '@cuebook/mobile/services/connectivity';
import { createPhoneAuth } from '@cuebook/mobile/services/firebase';
import { EmbeddedPlayer } from '@cuebook/mobile/features/player/EmbeddedPlayer';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, render } from '@testing-library/react-native/pure';
import { ExpoRoot } from 'expo-router';
import { deleteApp } from 'firebase/app';
import { signInWithCustomToken } from 'firebase/auth';
import {
  disableNetwork,
  enableNetwork,
  initializeFirestore,
  setLogLevel,
} from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { connectEmulators, createDevConfig, createEmulatorApp } from '../../../app/stackConnection';
import { createAccountStandIns } from '../../../app/standIns/accountStandIns';
import { createSamplePlayer } from '../../../app/standIns/samplePlayer';
import { createCaptureDoubles } from './captureDoubles';
import { createExportDoubles } from './exportDoubles';
import { createNodeFileStore } from './nodeFileStore';
import { stack } from './testBackend';

const ROUTE_DIRECTORY = join(__dirname, '../../../../mobile/app');

/** What Metro's `require.context` gives `registerApp`. */
const routeContext = Object.assign((key) => jest.requireActual(join(ROUTE_DIRECTORY, key)), {
  keys: () =>
    readdirSync(ROUTE_DIRECTORY, { recursive: true })
      .filter((path) => /\.tsx?$/.test(path))
      .map((path) => `./${path}`),
});

setLogLevel('silent');
const phones = [];
const directories = [];

// The stack updates the app at any time, which no `act` call can wrap.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
afterEach(async () => {
  for (const phone of phones.splice(0)) await phone.quit();
  await AsyncStorage.clear();
});
afterAll(() =>
  directories.forEach((directory) =>
    rmSync(directory, { recursive: true, force: true, maxRetries: 3 }),
  ),
);

/** Lets `quit` wait for the writes that the closing app still has under way. */
function trackOperations({ getUri, ...operations }) {
  const runningOperations = new Set();
  const trackedOperations = Object.entries(operations).map(([name, operation]) => [
    name,
    (...parameters) => {
      const running = operation(...parameters).finally(() => runningOperations.delete(running));
      runningOperations.add(running);
      return running;
    },
  ]);
  async function waitUntilIdle() {
    do {
      await Promise.allSettled(runningOperations);
      await setImmediate();
    } while (runningOperations.size > 0);
  }
  return { files: { getUri, ...Object.fromEntries(trackedOperations) }, waitUntilIdle };
}

/**
 * A phone with the real app, connected to the stack. Its files, AsyncStorage and sign-in survive
 * `quit` and `launch`. `overrides` replaces services.
 */
export function createTestPhone(overrides = {}) {
  const appName = randomUUID();
  const directory = mkdtempSync(join(tmpdir(), 'cuebook-phone-'));
  directories.push(directory);
  const { files, waitUntilIdle: waitUntilFilesAreIdle } = trackOperations(
    createNodeFileStore(directory),
  );
  const base = {
    config: createDevConfig(stack),
    files,
    connectivity: createConnectivity(true),
    sharing: {
      shareFile: jest.fn(async () => undefined),
      shareText: jest.fn(async () => undefined),
    },
    EmbeddedPlayer: createSamplePlayer(stack.sampleVideo, EmbeddedPlayer),
  };
  const deviceServices = {
    ...base,
    ...createAccountStandIns(),
    ...createCaptureDoubles(base),
    ...createExportDoubles(base),
    ...overrides,
  };
  let firebaseApp = null;

  const phone = {
    services: deviceServices,
    /** Starts the app at `url`, signing in to `account` first if one is given. */
    async launch({ account = null, url = '/' } = {}) {
      firebaseApp = createEmulatorApp(appName);
      // xhr2 reveals a response only when it ends, so a streamed one would stall.
      const firestore = initializeFirestore(firebaseApp, { experimentalForceLongPolling: true });
      const firebase = { auth: createPhoneAuth(firebaseApp), firestore };
      connectEmulators(firebase, stack);
      phone.services = { ...deviceServices, ...firebase };
      if (!base.connectivity.getState().isOnline) await disableNetwork(firebase.firestore);
      if (account) await signInWithCustomToken(firebase.auth, account.customToken);
      render(
        <ServicesContext value={phone.services}>
          <ExpoRoot context={routeContext} location={url} />
        </ServicesContext>,
      );
    },
    async quit() {
      cleanup();
      if (firebaseApp) await deleteApp(firebaseApp);
      firebaseApp = null;
      await waitUntilFilesAreIdle();
    },
    /** Offline, Firestore is disconnected and the app is told so. */
    async setOnline(isOnline) {
      if (firebaseApp) await (isOnline ? enableNetwork : disableNetwork)(phone.services.firestore);
      act(() => base.connectivity.setState({ isOnline }));
    },
  };
  phones.push(phone);
  return phone;
}

export async function launchApp(options, overrides) {
  const phone = createTestPhone(overrides);
  await phone.launch(options);
  return phone;
}
