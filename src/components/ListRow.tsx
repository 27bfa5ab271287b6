import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { RADII, SPACING } from '../theme/tokens';
import { Card } from './Card';
import { Icon } from './Icon';
import { layout, useHasLargeText } from './layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  readonly caption?: string;
  /** The setting's current value. */
  readonly value?: string;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
}

export function ListRow({
  label,
  caption,
  value,
  leading,
  trailing,
  style,
  ...props
}: ListRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      label={[label, value, caption].filter(Boolean).join(', ')}
      style={[layout.row, styles.row, style]}
      {...props}
    >
      {!hasLargeText && leading}
      <View style={layout.fill}>
        <View style={styles.titleLine}>
          <Text variant="label" style={layout.shrink}>
            {label}
          </Text>
          {value !== undefined && (
            <Text variant="note" color="secondaryText" style={layout.shrink}>
              {value}
            </Text>
          )}
        </View>
        {caption !== undefined && (
          <Text variant="caption" color="secondaryText">
            {caption}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

/** A row that opens a screen or a sheet. */
export function LinkRow(props: ListRowProps): ReactNode {
  return (
    <ListRow trailing={<Icon name="chevronEnd" color="secondaryText" size={18} />} {...props} />
  );
}

interface CheckableRowProps extends ListRowProps {
  readonly isChecked: boolean;
}

export function RadioIndicator({ isChecked }: { readonly isChecked: boolean }): ReactNode {
  return (
    <Icon
      name={isChecked ? 'circleCheck' : 'circle'}
      color={isChecked ? 'primary' : 'switchTrack'}
      size={24}
    />
  );
}

export function RadioRow({ isChecked, ...props }: CheckableRowProps): ReactNode {
  return (
    <ListRow
      role="radio"
      aria-checked={isChecked}
      trailing={<RadioIndicator isChecked={isChecked} />}
      {...props}
    />
  );
}

/** The switch is drawn here because the native one ignores the app's layout direction. */
export function SwitchRow({ isChecked, ...props }: CheckableRowProps): ReactNode {
  const { colors } = useTheme();
  const indicator = (
    <View
      style={[
        styles.track,
        isChecked && styles.checkedTrack,
        { backgroundColor: isChecked ? colors.primary : colors.switchTrack },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.switchThumb }]} />
    </View>
  );
  return <ListRow role="switch" aria-checked={isChecked} trailing={indicator} {...props} />;
}

export function RowGroup({ children }: { readonly children: ReactNode }): ReactNode {
  return <Card style={styles.group}>{children}</Card>;
}

const styles = StyleSheet.create({
  group: { paddingVertical: 2, paddingHorizontal: 14, gap: 0 },
  row: { minHeight: 54, paddingVertical: SPACING.sm },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  track: { width: 50, padding: 2, borderRadius: RADII.pill, alignItems: 'flex-start' },
  checkedTrack: { alignItems: 'flex-end' },
  thumb: { width: 26, height: 26, borderRadius: RADII.pill },
});
