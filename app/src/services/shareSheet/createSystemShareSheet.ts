import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Files } from '../files/Files';
import type { ShareSheet } from './ShareSheet';

export function createSystemShareSheet(files: Files): ShareSheet {
  return {
    async shareFile(path, mime) {
      // Android reads `mimeType`; iOS infers the type from the file name's extension.
      await shareAsync(await files.getUri(path), { mimeType: mime });
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
