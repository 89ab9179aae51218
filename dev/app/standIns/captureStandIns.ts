import type { CaptureServices } from '@cuebook/mobile/services/captureServices';
import { phoneFilePicker, type ExternalFile } from '@cuebook/mobile/services/filePicker';
import type { IncomingShares } from '@cuebook/mobile/services/incomingShares';
import { createPhoneMicrophone } from '@cuebook/mobile/services/microphone';
import type { BaseServices } from '@cuebook/mobile/services/services';
import { createBrowserMicrophone } from './browserMicrophone';

/** Neither Expo Go nor a browser appears in the system share sheet. */
const noIncomingShares: IncomingShares = {
  read: async () => ({ text: '', files: [] }),
  clear: () => undefined,
};

function readBrowserDurationSec({ uri }: ExternalFile): Promise<number | null> {
  return new Promise((resolve) => {
    const audio = new Audio(uri);
    audio.onloadedmetadata = () => resolve(Number.isFinite(audio.duration) ? audio.duration : null);
    audio.onerror = () => resolve(null);
  });
}

export function createExpoGoCaptureServices(_base: BaseServices): CaptureServices {
  return {
    // Background recording needs the config plugin, which Expo Go does not apply.
    microphone: createPhoneMicrophone(async () => false),
    filePicker: phoneFilePicker,
    incomingShares: noIncomingShares,
  };
}

export function createBrowserCaptureServices({ files }: BaseServices): CaptureServices {
  return {
    microphone: createBrowserMicrophone(files),
    filePicker: {
      ...phoneFilePicker,
      readText: async ({ uri }) => (await fetch(uri)).text(),
      readDurationSec: readBrowserDurationSec,
    },
    incomingShares: noIncomingShares,
  };
}
