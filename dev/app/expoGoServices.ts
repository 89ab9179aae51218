import { createExportServices } from '@cuebook/mobile/services/exportServices';
import { createPhoneServices } from '@cuebook/mobile/services/phoneServices';
import type { Services } from '@cuebook/mobile/services/services';
import type { StackAddresses } from '../stack/stackAddresses';
import { connectEmulators, createDevConfig, createEmulatorApp } from './stackConnection';
import { createAccountStandIns } from './standIns/accountStandIns';
import { createExpoGoCaptureServices } from './standIns/captureStandIns';
import { createSamplePlayer } from './standIns/samplePlayer';

export function createExpoGoServices(addresses: StackAddresses): Services {
  const base = createPhoneServices(createEmulatorApp(), createDevConfig(addresses));
  connectEmulators(base, addresses);
  return {
    ...base,
    EmbeddedPlayer: createSamplePlayer(addresses.sampleVideo, base.EmbeddedPlayer),
    ...createAccountStandIns(),
    ...createExpoGoCaptureServices(base),
    ...createExportServices(),
  };
}
