import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSurfaceStyle } from '../../components/useSurfaceStyle';
import { useLanguage } from '../../i18n/LanguageProvider';
import { useAppState } from '../../store/StoreContext';
import { RADII, SPACING } from '../../theme/tokens';

export function StreakButton(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLanguage();
  const dayCount = useAppState((state) => state.streak.current);
  const color = dayCount > 0 ? 'accent' : 'secondaryText';
  return (
    <Touchable
      label={t('today.streak', { count: dayCount })}
      accessibilityHint={t('today.streakHint')}
      onPress={() => router.navigate('/progress')}
      style={[useSurfaceStyle(), layout.row, styles.pill]}
    >
      <Icon name="flame" color={color} size={20} />
      <Text variant="button" color={color}>
        {formatNumber(dayCount)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: RADII.pill, gap: SPACING.xs, paddingHorizontal: 14 },
});
