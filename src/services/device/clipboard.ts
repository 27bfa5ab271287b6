import { setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '../types';

export const deviceClipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};
