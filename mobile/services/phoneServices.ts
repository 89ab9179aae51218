import type { FirebaseApp } from 'firebase/app';
import { getFirestore } from 'firebase/firestore';
import { EmbeddedPlayer } from '../features/player/EmbeddedPlayer';
import type { AppConfig } from './config';
import { createPhoneConnectivity } from './connectivity';
import { phoneFileStore } from './fileStore';
import { createPhoneAuth } from './firebase';
import type { BaseServices } from './services';
import { phoneSharing } from './sharing';

export function createPhoneServices(app: FirebaseApp, config: AppConfig): BaseServices {
  return {
    config,
    auth: createPhoneAuth(app),
    firestore: getFirestore(app),
    files: phoneFileStore,
    connectivity: createPhoneConnectivity(),
    sharing: phoneSharing,
    EmbeddedPlayer,
  };
}
