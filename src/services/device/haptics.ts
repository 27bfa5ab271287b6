import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { HapticEffect, Haptics } from '../types';

const EFFECTS: Readonly<Record<HapticEffect, () => Promise<void>>> = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const deviceHaptics: Haptics = {
  // The call rejects on a device without a vibration motor, where there is nothing to report.
  play: (effect) => void EFFECTS[effect]().catch(() => undefined),
};
