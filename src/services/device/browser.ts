import { openBrowserAsync } from 'expo-web-browser';

import type { Browser } from '../types';

export const deviceBrowser: Browser = {
  async openPage(url) {
    await openBrowserAsync(url);
  },
};
