import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { useSystemSettings } from '../../hooks/useSystemSettings';
import { useAppState } from '../../store/StoreContext';
import { SPACING } from '../../theme/tokens';

/** Replaces the trial reminder when notifications are not allowed. */
export function TrialBanner(): ReactNode {
  const { t } = useTranslation();
  const { openSubscriptionSettings } = useSystemSettings();
  const isVisible = useAppState(
    ({ isTrialEnding, notificationPermission }) =>
      isTrialEnding && notificationPermission !== null && notificationPermission !== 'granted',
  );
  if (!isVisible) return null;
  return (
    <View style={[layout.column, styles.banner]}>
      <Notice
        tone="primary"
        message={t('today.trialEnding')}
        action={{ label: t('subscription.manage'), onPress: openSubscriptionSettings }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.md },
});
