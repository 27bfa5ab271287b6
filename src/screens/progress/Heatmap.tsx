import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { type ActivityLevel, buildHeatmap } from '../../domain/progress';
import { useLanguage } from '../../i18n/LanguageProvider';
import { useStateSlice } from '../../store/StoreContext';
import { useTheme } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';

const LEGEND_LEVELS = ['completed', 'partial'] as const;
const CELL_GAP = 3;

function HeatmapCell({ level }: { readonly level: ActivityLevel }): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = level === 'none' ? colors.background : colors.primary;
  return (
    <View style={[styles.cell, { backgroundColor }, level === 'partial' && styles.partialCell]} />
  );
}

export function Heatmap(): ReactNode {
  const { t } = useTranslation();
  const { firstWeekdayIndex } = useLanguage();
  const { days, today } = useStateSlice('days', 'today');
  const weeks = buildHeatmap(days, today, firstWeekdayIndex);
  const completedCount = weeks.flat().filter((day) => day.level === 'completed').length;
  return (
    <Card>
      <Text role="heading" variant="strong">
        {t('progress.heatmapTitle')}
      </Text>
      <View
        accessible
        role="img"
        aria-label={t('progress.heatmapLabel', { count: completedCount })}
        style={styles.weeks}
      >
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map(({ date, level }) => (
              <HeatmapCell key={date} level={level} />
            ))}
          </View>
        ))}
      </View>
      <View aria-hidden style={[layout.wrappingRow, styles.legend]}>
        {LEGEND_LEVELS.map((level) => (
          <View key={level} style={[layout.row, styles.legendEntry]}>
            <View style={styles.swatch}>
              <HeatmapCell level={level} />
            </View>
            <Text variant="footnote" color="secondaryText">
              {t(`progress.levels.${level}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  weeks: { flexDirection: 'row', gap: CELL_GAP },
  week: { flex: 1, gap: CELL_GAP },
  cell: { width: '100%', aspectRatio: 1, borderRadius: 4 },
  partialCell: { opacity: 0.45 },
  legend: { columnGap: SPACING.lg },
  legendEntry: { gap: 6 },
  swatch: { width: 12 },
});
