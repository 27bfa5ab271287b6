import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { INTERFACE_EMOJI } from '../../catalogue/interfaceEmoji';
import { Heading } from '../../components/Heading';
import { HeroIllustration } from '../../components/HeroIllustration';
import { useIsTablet } from '../../components/layout';
import { Text } from '../../components/Text';
import { APP_NAME, PRO_NAME } from '../../config/app';
import { useAppState } from '../../store/StoreContext';
import { SPACING } from '../../theme/tokens';

export type PaywallReason = 'general' | 'saves' | 'explore' | 'practice' | 'search';

export function PaywallPitch({ reason }: { readonly reason: PaywallReason }): ReactNode {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  // A cached subscription reaches the paywall only after its offline grace period.
  const isUnverified = useAppState((state) => state.entitlement.willRenew);
  return (
    <View style={[styles.pitch, isTablet && styles.tabletPitch]}>
      <HeroIllustration emoji={INTERFACE_EMOJI.crown} size={isTablet ? 128 : 70} />
      <Text variant="title" content={APP_NAME} isCentered style={styles.name}>
        {APP_NAME}{' '}
        <Text variant="title" content={APP_NAME} color="proText">
          {PRO_NAME}
        </Text>
      </Text>
      <Heading variant="label" color="secondaryText" isCentered>
        {t(isUnverified ? 'subscription.unverified' : `paywall.reasons.${reason}`)}
      </Heading>
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { gap: 2 },
  tabletPitch: { marginTop: 'auto', marginBottom: SPACING.lg },
  name: { marginTop: -SPACING.md },
});
