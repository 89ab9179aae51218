import { createFakeMicrophone } from '../../support/fakeMicrophone';

/** Tests set what the picker and the share sheet return. A file carries its own `durationSec` and `text`. */
export function createCaptureDoubles({ files }) {
  return {
    microphone: createFakeMicrophone(files),
    filePicker: {
      pickMedia: jest.fn(async () => []),
      pickSubtitles: jest.fn(async () => null),
      readText: async (file) => file.text,
      readDurationSec: async (file) => file.durationSec ?? null,
    },
    incomingShares: { read: jest.fn(async () => ({ text: '', files: [] })), clear: jest.fn() },
  };
}
