import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../components/layout';
import { PinnedNotice } from '../../components/PinnedNotice';
import { DAILY_SET_SIZE } from '../../domain/dailyPick';
import { useSystemSettings } from '../../hooks/useSystemSettings';
import type { AppState } from '../../store/appState';
import { useAppState } from '../../store/StoreContext';
import { SPACING } from '../../theme/tokens';

/** The banner replaces the trial reminder if that notification cannot be delivered. */
function needsTrialBanner({
  isTrialEnding,
  notificationPermission,
  hasReminderError,
}: AppState): boolean {
  const isBlocked = notificationPermission !== null && notificationPermission !== 'granted';
  return isTrialEnding && (isBlocked || hasReminderError);
}

function isShortSet({ days, today }: AppState): boolean {
  const drawnCount = days.get(today)?.dailySet?.factIds.length ?? 0;
  return drawnCount > 0 && drawnCount < DAILY_SET_SIZE;
}

export function DayNotice(): ReactNode {
  const { t } = useTranslation();
  const { openSubscriptionSettings } = useSystemSettings();
  const hasTrialBanner = useAppState(needsTrialBanner);
  const hasShortSet = useAppState(isShortSet);
  if (!hasTrialBanner && !hasShortSet) return null;
  return (
    <View style={[layout.column, styles.notice]}>
      {hasTrialBanner ? (
        <PinnedNotice
          tone="primary"
          message={t('today.trialEnding')}
          action={{ label: t('subscription.manage'), onPress: openSubscriptionSettings }}
        />
      ) : (
        <PinnedNotice tone="primary" message={t('today.shortSet')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACING.md },
});
