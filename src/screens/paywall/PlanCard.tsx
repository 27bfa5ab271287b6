import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { useHasLargeText } from '../../components/layout';
import { Overline } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSurfaceStyle } from '../../components/useSurfaceStyle';
import { getWeeklyPrice, type Product } from '../../domain/products';
import { useLanguage } from '../../i18n/LanguageProvider';
import { useTheme } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';

const BADGE_HEIGHT = 28;

interface PlanCardProps {
  readonly product: Product;
  /** 0 to 1. */
  readonly saving: number;
  readonly isSelected: boolean;
  readonly onSelect: () => void;
}

export function PlanCard({ product, saving, isSelected, onSelect }: PlanCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber, formatPrice } = useLanguage();
  const hasLargeText = useHasLargeText();
  const name = t(`paywall.plans.${product.planId}.name`);
  const price = formatPrice(product.price, product.currencyCode);
  const weeklyPrice = t(`paywall.plans.${product.planId}.perWeek`, {
    price: formatPrice(getWeeklyPrice(product), product.currencyCode),
  });

  function getBadge(): string | undefined {
    if (product.trialDays > 0) return t('paywall.trialBadge', { count: product.trialDays });
    return saving > 0
      ? t('paywall.savingBadge', { percent: formatNumber(saving, 'percent') })
      : undefined;
  }

  const badge = getBadge();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={[name, price, weeklyPrice, badge].filter(Boolean).join(', ')}
      onPress={onSelect}
      style={[
        useSurfaceStyle(),
        styles.card,
        hasLargeText && styles.fullWidthCard,
        isSelected && { borderColor: colors.pro, backgroundColor: colors.proTint },
      ]}
    >
      <View style={styles.badge}>
        {badge !== undefined && (
          <Chip
            label={badge}
            fill={isSelected ? 'pro' : 'border'}
            color={isSelected ? 'onPro' : 'text'}
          />
        )}
      </View>
      <Overline isCentered>{name}</Overline>
      <Text variant="headline" numberOfLines={1} adjustsFontSizeToFit>
        {price}
      </Text>
      <Text variant="caption" color="secondaryText" isCentered>
        {weeklyPrice}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    alignSelf: 'stretch',
    alignItems: 'center',
    borderWidth: 2,
    marginTop: BADGE_HEIGHT / 2,
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  fullWidthCard: { flexBasis: '100%' },
  badge: {
    minHeight: BADGE_HEIGHT,
    maxWidth: '100%',
    marginTop: -BADGE_HEIGHT / 2,
    marginBottom: 6,
  },
});
