import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { INTERFACE_EMOJI } from '../../catalogue/interfaceEmoji';
import { Card } from '../../components/Card';
import { Gradient } from '../../components/Gradient';
import { Illustration } from '../../components/Illustration';
import { layout, useHasLargeText } from '../../components/layout';
import { Text } from '../../components/Text';
import type { ProgressTotals } from '../../domain/progress';
import { useLanguage } from '../../i18n/LanguageProvider';
import { useAppState } from '../../store/StoreContext';
import { STREAK_GRADIENT } from '../../theme/gradients';
import { RADII, SPACING } from '../../theme/tokens';

const NO_VALUE = '–';

export function ProgressSummary({ totals }: { readonly totals: ProgressTotals }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLanguage();
  const hasLargeText = useHasLargeText();
  const streak = useAppState((state) => state.streak);
  const { readCount, quizAccuracy, masteredCount } = totals;
  const tiles = [
    { label: t('progress.factsRead'), value: formatNumber(readCount) },
    {
      label: t('progress.quizAccuracy'),
      value: quizAccuracy === null ? NO_VALUE : formatNumber(quizAccuracy, 'percent'),
    },
    { label: t('progress.mastered'), value: formatNumber(masteredCount) },
  ];

  return (
    <>
      <Gradient accessible colors={STREAK_GRADIENT} style={[layout.row, styles.streak]}>
        {!hasLargeText && <Illustration emoji={INTERFACE_EMOJI.flame} size={64} />}
        <View style={layout.fill}>
          <Text variant="title" color="onGradient">
            {t('progress.currentStreak', { count: streak.current })}
          </Text>
          <Text color="onGradient">{t('progress.bestStreak', { count: streak.best })}</Text>
        </View>
      </Gradient>
      <View style={layout.wrappingRow}>
        {tiles.map(({ label, value }) => (
          <Card
            key={label}
            accessible
            aria-label={`${label}: ${value}`}
            style={[styles.tile, hasLargeText && styles.fullWidthTile]}
          >
            <Text variant="headline" numberOfLines={1} adjustsFontSizeToFit>
              {value}
            </Text>
            <Text variant="footnote" color="secondaryText">
              {label}
            </Text>
          </Card>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  streak: { borderRadius: RADII.card, padding: SPACING.xl, gap: SPACING.lg },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignSelf: 'stretch',
    gap: 0,
    paddingVertical: SPACING.md,
    paddingHorizontal: 10,
  },
  fullWidthTile: { flexBasis: '100%' },
});
