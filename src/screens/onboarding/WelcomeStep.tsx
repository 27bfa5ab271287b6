import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { FeatureList } from '../../components/FeatureList';
import { useIsCompact } from '../../components/layout';
import { ScreenBody, ScreenFooter } from '../../components/Screen';
import { Text } from '../../components/Text';
import { APP_NAME } from '../../config/app';
import { SPACING } from '../../theme/tokens';
import { RestoreButton } from '../backup/RestoreButton';
import { CardFan } from './CardFan';
import type { StepProps } from './StepLayout';

export function WelcomeStep({ onNext }: StepProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  return (
    <>
      <ScreenBody>
        <View style={styles.hero}>
          <CardFan />
          <Text
            role="heading"
            variant={isCompact ? 'title' : 'display'}
            content={APP_NAME}
            isCentered
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {APP_NAME}
          </Text>
          <Text variant={isCompact ? 'strong' : 'heading'} color="secondaryText" isCentered>
            {t('onboarding.tagline')}
          </Text>
        </View>
        <FeatureList
          iconColor="primary"
          features={[
            { icon: 'bookOpen', label: t('onboarding.features.sources') },
            { icon: 'target', label: t('onboarding.features.quiz') },
            { icon: 'shield', label: t('onboarding.features.privacy') },
          ]}
        />
      </ScreenBody>
      <ScreenFooter>
        <Button label={t('onboarding.start')} onPress={onNext} />
        <RestoreButton variant="plain" />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs },
});
