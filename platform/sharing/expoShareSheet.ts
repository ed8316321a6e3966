import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from './ShareSheet';

export const expoShareSheet: ShareSheet = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
