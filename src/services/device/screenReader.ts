import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from '../types';

export const deviceScreenReader: ScreenReader = {
  // Without `queue`, VoiceOver drops an announcement made while it reads the pressed control.
  announce: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  focus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
