import { File } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import { GENERIC_MIME_TYPE, type ExternalFile } from './filePicker';

export interface IncomingShare {
  text: string;
  files: ExternalFile[];
}

/** What another app sent through the system share sheet. */
export interface IncomingShares {
  read(): Promise<IncomingShare>;
  /** Also deletes the system's copies of the shared files. */
  clear(): void;
}

export const phoneIncomingShares: IncomingShares = {
  async read() {
    const payloads = getSharedPayloads();
    // Resolving would request a shared URL from whatever host it names, so only files are resolved.
    if (payloads.every(({ shareType }) => shareType === 'text' || shareType === 'url')) {
      return { text: payloads.map(({ value }) => value).join(' '), files: [] };
    }
    const files = (await getResolvedSharedPayloadsAsync()).flatMap((payload) => {
      const uri = payload.contentUri;
      if (!uri?.startsWith('file:')) return [];
      const { name, size } = new File(uri);
      const mimeType = payload.contentMimeType ?? GENERIC_MIME_TYPE;
      return [{ uri, name: payload.originalName ?? name, mimeType, sizeBytes: size }];
    });
    return { text: '', files };
  },
  clear: clearSharedPayloads,
};
