import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { ComponentType } from 'react';
import type { EmbeddedPlayerProps } from '../features/player/EmbeddedPlayer';
import type { AccountServices } from './accountServices';
import type { CaptureServices } from './captureServices';
import type { AppConfig } from './config';
import type { Connectivity } from './connectivity';
import type { ExportServices } from './exportServices';
import type { FileStore } from './fileStore';
import type { Sharing } from './sharing';

export interface BaseServices {
  config: AppConfig;
  auth: Auth;
  firestore: Firestore;
  files: FileStore;
  connectivity: Connectivity;
  sharing: Sharing;
  EmbeddedPlayer: ComponentType<EmbeddedPlayerProps>;
}

/** Everything that an entry point chooses. */
export type Services = BaseServices & AccountServices & CaptureServices & ExportServices;
