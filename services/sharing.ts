import { File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

export interface SharingService {
  shareText(message: string): Promise<void>;
  shareFile(uri: string, mime: string): Promise<void>;
  /** Opens the system's viewer, or the share sheet when no app can show the file. */
  previewFile(uri: string, mime: string): Promise<void>;
}

export const deviceSharing: SharingService = {
  async shareText(message) {
    // expo-sharing rejects links on Android, and Share discards its `url` field there.
    await Share.share({ message });
  },
  shareFile: (uri, mimeType) => Sharing.shareAsync(uri, { mimeType }),
  async previewFile(uri, mimeType) {
    const file = new File(uri);
    if (await file.canPreview({ mimeType })) return file.preview({ mimeType });
    return Sharing.shareAsync(uri, { mimeType });
  },
};
