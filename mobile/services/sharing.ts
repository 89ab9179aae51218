import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** The system share sheet. */
export interface Sharing {
  /** The receiving app shows the last segment of `uri` as the file name. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export const phoneSharing: Sharing = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
