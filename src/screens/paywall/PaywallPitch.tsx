import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { INTERFACE_EMOJI } from '../../catalogue/interfaceEmoji';
import { FeatureList } from '../../components/FeatureList';
import { Heading } from '../../components/Heading';
import { HeroIllustration } from '../../components/HeroIllustration';
import { Text } from '../../components/Text';
import { APP_NAME, PRO_NAME } from '../../config/app';
import { SPACING } from '../../theme/tokens';

export type PaywallReason = 'general' | 'saves' | 'explore' | 'practice' | 'search';

export function PaywallPitch({ reason }: { readonly reason: PaywallReason }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.pitch}>
      <HeroIllustration emoji={INTERFACE_EMOJI.crown} size={72} />
      <Text variant="title" contentDirection="ltr" isCentered style={styles.name}>
        {APP_NAME}{' '}
        <Text variant="title" contentDirection="ltr" color="proText">
          {PRO_NAME}
        </Text>
      </Text>
      <Heading variant="label" color="secondaryText" isCentered>
        {t(`paywall.reasons.${reason}`)}
      </Heading>
    </View>
  );
}

export function ProFeatures(): ReactNode {
  const { t } = useTranslation();
  return (
    <FeatureList
      iconColor="proText"
      features={[
        { icon: 'bookOpen', label: t('paywall.features.explore') },
        { icon: 'target', label: t('paywall.features.practice') },
        { icon: 'search', label: t('search.everyFact') },
        { icon: 'bookmark', label: t('paywall.features.saves') },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pitch: { gap: 2 },
  name: { marginTop: -SPACING.md },
});
