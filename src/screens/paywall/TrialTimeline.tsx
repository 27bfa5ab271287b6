import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { addLocalDays, getLocalDate } from '../../domain/localDate';
import type { Product } from '../../domain/products';
import { useLanguage } from '../../i18n/LanguageProvider';
import { useServices } from '../../services/ServicesContext';
import { SPACING } from '../../theme/tokens';

export function TrialTimeline({ product }: { readonly product: Product }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDate, formatPrice } = useLanguage();
  const endDate = addLocalDays(
    getLocalDate(clock.getNow(), clock.getTimeZone()),
    product.trialDays,
  );
  const price = formatPrice(product.price, product.currencyCode);
  const steps = [
    { icon: 'lockOpen', date: t('common.today'), event: t('paywall.timeline.start') },
    {
      icon: 'bell',
      date: formatDate(addLocalDays(endDate, -1), 'short'),
      event: t('paywall.timeline.reminder'),
    },
    {
      icon: 'creditCard',
      date: formatDate(endDate, 'short'),
      event: t('paywall.timeline.billing', { price }),
    },
  ] as const;

  return (
    <View style={styles.timeline}>
      {steps.map(({ icon, date, event }) => (
        <View key={icon} accessible style={layout.row}>
          <Icon name={icon} color="secondaryText" size={18} />
          <Text variant="row" style={styles.date}>
            {date}
          </Text>
          <Text variant="note" color="secondaryText" style={layout.fill}>
            {event}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: 6, paddingHorizontal: SPACING.sm },
  date: { minWidth: 88 },
});
