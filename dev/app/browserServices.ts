import { createConnectivity } from '@cuebook/mobile/services/connectivity';
import type { BaseServices, Services } from '@cuebook/mobile/services/services';
import type { Sharing } from '@cuebook/mobile/services/sharing';
import { router } from 'expo-router';
import { browserLocalPersistence, initializeAuth, signInWithCustomToken } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import type { StackAddresses } from '../stack/stackAddresses';
import { connectEmulators, createDevConfig, createEmulatorApp } from './stackConnection';
import { createAccountStandIns } from './standIns/accountStandIns';
import { createBrowserFileStore } from './standIns/browserFileStore';
import { createBrowserCaptureServices } from './standIns/captureStandIns';
import { createBrowserExportServices } from './standIns/exportStandIns';
import { createSamplePlayer, RefusingPlayer } from './standIns/samplePlayer';

const browserSharing: Sharing = {
  async shareFile(uri) {
    Object.assign(document.createElement('a'), {
      href: uri,
      download: decodeURIComponent(uri.split('/').at(-1) ?? ''),
    }).click();
  },
  shareText: (text) => navigator.clipboard.writeText(text),
};

/** react-native-web ignores `thumbColor` on a switch that is on, and draws focus rings that phones lack. */
const PREVIEW_CSS = `
  div:has(> input[role='switch']) > div:nth-child(2) { background-color: white !important; }
  input, textarea { outline: none; }`;

export function createBrowserServices(addresses: StackAddresses): Services {
  document.head.append(
    Object.assign(document.createElement('style'), { textContent: PREVIEW_CSS }),
  );
  const app = createEmulatorApp();
  const base: BaseServices = {
    config: createDevConfig(addresses),
    auth: initializeAuth(app, { persistence: browserLocalPersistence }),
    firestore: getFirestore(app),
    files: createBrowserFileStore(),
    // The stack is on this machine, so it is reachable even when the browser reports no network.
    connectivity: createConnectivity(true),
    sharing: browserSharing,
    EmbeddedPlayer: createSamplePlayer(addresses.sampleVideo, RefusingPlayer),
  };
  connectEmulators(base, addresses);
  for (const type of ['online', 'offline'])
    addEventListener(type, () => base.connectivity.setState({ isOnline: type === 'online' }));

  const services = {
    ...base,
    ...createAccountStandIns(),
    ...createBrowserCaptureServices(base),
    ...createBrowserExportServices(addresses.printerUrl),
  };
  // Screenshot scripts drive the preview through this object.
  Object.assign(globalThis, {
    cuebookPreview: {
      services,
      router,
      signIn: (token: string) => signInWithCustomToken(base.auth, token),
    },
  });
  return services;
}
