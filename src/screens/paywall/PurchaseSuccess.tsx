import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { INTERFACE_EMOJI } from '../../catalogue/interfaceEmoji';
import { Button } from '../../components/Button';
import { Heading } from '../../components/Heading';
import { HeroIllustration } from '../../components/HeroIllustration';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useSubscriptionStatus } from '../../hooks/useSubscriptionStatus';
import { requestNotificationPermission } from '../../store/actions/settings';
import { useAppState, useAppStore } from '../../store/StoreContext';
import { SPACING } from '../../theme/tokens';
import { ProFeatures } from './ProFeatures';

export function PurchaseSuccess({ onContinue }: { readonly onContinue: () => void }): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const subscriptionStatus = useSubscriptionStatus();
  const isInTrial = useAppState((state) => state.entitlement.inTrial);
  const canNotify = useAppState((state) => state.notificationPermission !== 'denied');

  useEffect(() => {
    if (isInTrial) void requestNotificationPermission(store);
  }, [isInTrial, store]);

  return (
    <Screen>
      <ScreenBody>
        <View style={styles.content}>
          <HeroIllustration emoji={INTERFACE_EMOJI.crown} />
          <Heading variant="title" isCentered>
            {t('paywall.successTitle')}
          </Heading>
          <Text variant="label" color="proText" isCentered>
            {subscriptionStatus}
          </Text>
          <ProFeatures />
          {isInTrial && (
            <Text variant="note" color="secondaryText" isCentered>
              {t(canNotify ? 'paywall.reminderByNotification' : 'paywall.reminderByBanner')}
            </Text>
          )}
        </View>
      </ScreenBody>
      <ScreenFooter>
        <Button variant="pro" label={t('common.continue')} onPress={onContinue} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
});
