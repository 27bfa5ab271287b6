import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { getRecentActivity } from '../../domain/progress';
import { useLanguage } from '../../i18n/LanguageProvider';
import { useStateSlice } from '../../store/StoreContext';
import { useTheme } from '../../theme/ThemeContext';
import { RADII, SPACING } from '../../theme/tokens';

export function WeekStrip(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useLanguage();
  const { days, today } = useStateSlice('days', 'today');
  return (
    <Card style={styles.strip}>
      {getRecentActivity(days, today).map(({ date, level }) => {
        const isCompleted = level === 'completed';
        const completedFill = date === today ? colors.accent : colors.accentTint;
        return (
          <View
            key={date}
            accessible
            aria-label={`${formatDate(date, 'long')}: ${t(`progress.levels.${level}`)}`}
            style={styles.day}
          >
            <Text variant="chip" color="secondaryText">
              {formatDate(date, 'weekdayInitial')}
            </Text>
            <View
              style={[
                layout.center,
                styles.marker,
                { backgroundColor: isCompleted ? completedFill : colors.background },
              ]}
            >
              {isCompleted && (
                <Icon name="check" color={date === today ? 'card' : 'accent'} size={18} />
              )}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    gap: 0,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  day: { flex: 1, alignItems: 'center', gap: 6 },
  marker: { width: 34, height: 34, borderRadius: RADII.pill },
});
