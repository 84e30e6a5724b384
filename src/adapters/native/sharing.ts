import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../sharing';

export const nativeSharing: Sharing = {
  shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
