import { phoneFilePicker, type FilePicker } from './filePicker';
import { phoneIncomingShares, type IncomingShares } from './incomingShares';
import { createPhoneMicrophone, requestBackgroundPermission, type Microphone } from './microphone';

export interface CaptureServices {
  microphone: Microphone;
  filePicker: FilePicker;
  incomingShares: IncomingShares;
}

export function createCaptureServices(): CaptureServices {
  return {
    microphone: createPhoneMicrophone(requestBackgroundPermission),
    filePicker: phoneFilePicker,
    incomingShares: phoneIncomingShares,
  };
}
