import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { SHARE_IMAGE_SIZE } from '../../config/app';
import type { Sharing } from '../types';
import { shareFile } from './files';

const IMAGE_FILE_NAME = 'handful-fact.png';

export const deviceSharing: Sharing = {
  async shareImage(view) {
    // The size is in points on iOS, and in pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const image = await captureRef(view, {
      format: 'png',
      // view-shot's own file has a random name, and `deleteCachedFiles` would not delete it.
      result: 'base64',
      width: SHARE_IMAGE_SIZE.width / pixelsPerUnit,
      height: SHARE_IMAGE_SIZE.height / pixelsPerUnit,
    });
    await shareFile(IMAGE_FILE_NAME, image, 'png');
  },
};
