import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useTheme } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';

/** Shown in place of the plans while they load, or if billing is unavailable. */
export function BillingStatus({ isLoading }: { readonly isLoading: boolean }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = t(isLoading ? 'paywall.loading' : 'paywall.unavailableTitle');
  useAnnouncement(title);
  return (
    <Card style={[layout.center, styles.card]}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.proText} />
      ) : (
        <Icon name="circleAlert" color="proText" size={26} />
      )}
      <Text variant="strong" isCentered>
        {title}
      </Text>
      {!isLoading && (
        <Text variant="note" color="secondaryText" isCentered>
          {t('paywall.unavailableMessage')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 116, gap: SPACING.sm },
});
