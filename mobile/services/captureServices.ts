import { phoneFilePicker, type FilePicker } from './filePicker';
import { phoneIncomingShares, type IncomingShares } from './incomingShares';
import { phoneMicrophone, type Microphone } from './microphone';

export interface CaptureServices {
  microphone: Microphone;
  filePicker: FilePicker;
  incomingShares: IncomingShares;
}

export function createCaptureServices(): CaptureServices {
  return {
    microphone: phoneMicrophone,
    filePicker: phoneFilePicker,
    incomingShares: phoneIncomingShares,
  };
}
