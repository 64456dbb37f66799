import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { ClipboardService } from '@/services/services';

export const deviceClipboard: ClipboardService = {
  // Resolves to an empty string when an iOS user denies the paste.
  readText: () => getStringAsync(),
  writeText: async (text) => {
    await setStringAsync(text);
  },
};
