import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { SHARE_IMAGE_SIZE } from '../../config/app';
import type { Sharing } from '../types';

export const deviceSharing: Sharing = {
  async shareImage(view) {
    // The size is in points on iOS, and in pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const uri = await captureRef(view, {
      format: 'png',
      width: SHARE_IMAGE_SIZE.width / pixelsPerUnit,
      height: SHARE_IMAGE_SIZE.height / pixelsPerUnit,
    });
    await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
};
