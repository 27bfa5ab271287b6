import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SIZES } from '../theme/tokens';
import { IconButton } from './IconButton';
import { layout } from './layout';

interface StepBarProps {
  readonly previousLabel: string;
  /** Undefined on the first step. */
  readonly onPrevious?: () => void;
  readonly action?: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
  /** The position indicator, which stays centred. */
  readonly children: ReactNode;
}

export function StepBar({
  previousLabel,
  onPrevious,
  action,
  style,
  children,
}: StepBarProps): ReactNode {
  return (
    <View style={[layout.column, styles.bar, style]}>
      <View style={styles.start}>
        {onPrevious && (
          <IconButton
            icon="chevronStart"
            color="secondaryText"
            isPlain
            label={previousLabel}
            onPress={onPrevious}
          />
        )}
      </View>
      {children}
      <View style={styles.end}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 0,
  },
  start: { flex: 1, alignItems: 'flex-start' },
  end: { flex: 1, alignItems: 'flex-end' },
});
