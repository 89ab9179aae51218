import { createAudioPlayer } from 'expo-audio';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

/** A file outside the app's `FileStore`, readable for as long as the app runs. */
export interface ExternalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface FilePicker {
  /** Empty when the user cancels. */
  pickMedia(): Promise<ExternalFile[]>;
  /** Null when the user cancels. */
  pickSubtitles(): Promise<ExternalFile | null>;
  readText(file: ExternalFile): Promise<string>;
  /** Null when the phone's player cannot read the format. */
  readDurationSec(file: ExternalFile): Promise<number | null>;
}

export const GENERIC_MIME_TYPE = 'application/octet-stream';

/** File providers give MKV, Opus and misnamed files a generic type; the server judges by content. */
const MEDIA_MIME_TYPES = ['audio/*', 'video/*', 'application/ogg', GENERIC_MIME_TYPE];
const DURATION_TIMEOUT_MS = 4000;

async function pickFiles(type: string[], multiple: boolean): Promise<ExternalFile[]> {
  // Android would copy up to 2 GB on its main thread; its content URIs are readable as they are.
  const copyToCacheDirectory = Platform.OS === 'ios';
  const { assets } = await getDocumentAsync({ type, multiple, copyToCacheDirectory });
  return (assets ?? []).map(({ uri, name, mimeType = GENERIC_MIME_TYPE, size }) => ({
    uri,
    name,
    mimeType,
    sizeBytes: size ?? new File(uri).size,
  }));
}

function readDurationSec({ uri }: ExternalFile): Promise<number | null> {
  return new Promise((resolve) => {
    const player = createAudioPlayer({ uri });
    const timer = setTimeout(() => finishReading(null), DURATION_TIMEOUT_MS);
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) finishReading(null);
      else if (status.isLoaded && status.duration > 0) finishReading(status.duration);
    });

    function finishReading(durationSec: number | null): void {
      clearTimeout(timer);
      subscription.remove();
      player.remove();
      player.release();
      resolve(Number.isFinite(durationSec) ? durationSec : null);
    }
  });
}

export const phoneFilePicker: FilePicker = {
  pickMedia: () => pickFiles(MEDIA_MIME_TYPES, true),
  // Neither system has a reliable type for SRT.
  pickSubtitles: async () => (await pickFiles(['*/*'], false))[0] ?? null,
  readText: async ({ uri }) => new TextDecoder().decode(await new File(uri).bytes()),
  readDurationSec,
};
