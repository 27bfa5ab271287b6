import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { RADII, SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

export interface NoticeProps {
  readonly tone: 'primary' | 'error';
  readonly message: string;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

/** A message that stays in the layout while its cause lasts. An error is announced. */
export function Notice({ tone, message, action }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(tone === 'error' ? message : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={tone === 'error' ? 'circleAlert' : 'info'} color={tone} size={20} />
      <View style={layout.fill}>
        <Text variant="note">{message}</Text>
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <Text variant="strong" color={tone}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md, borderRadius: RADII.row },
  action: { justifyContent: 'center', marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
