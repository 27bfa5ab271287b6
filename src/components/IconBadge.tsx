import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BADGE_COLORS } from '../theme/colors';
import { RADII } from '../theme/tokens';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { layout } from './layout';

interface IconBadgeProps {
  readonly icon: IconName;
  readonly color: keyof typeof BADGE_COLORS;
}

export function IconBadge({ icon, color }: IconBadgeProps): ReactNode {
  return (
    <View style={[layout.center, styles.badge, { backgroundColor: BADGE_COLORS[color] }]}>
      <Icon name={icon} color="onGradient" size={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: 32, height: 32, borderRadius: RADII.badge },
});
