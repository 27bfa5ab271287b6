import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { IconBadge } from '../../components/IconBadge';
import { LinkRow, RowGroup } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { APP_NAME } from '../../config/app';
import { goBack } from '../../hooks/navigation';
import { useServices } from '../../services/ServicesContext';
import { useAppState } from '../../store/StoreContext';
import { SPACING } from '../../theme/tokens';
import { TextSection } from './TextSection';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices().buildInfo;
  const { activeFacts, packVersion } = useAppState((state) => state.catalogue);
  return (
    <Page title={t('about.title')} onBack={goBack}>
      <View style={styles.identity}>
        <BrandMark size={112} />
        <Text variant="title" content={APP_NAME}>
          {APP_NAME}
        </Text>
        <Text variant="label" isCentered>
          {t('about.factCount', { count: activeFacts.length })}
        </Text>
        <Text variant="caption" color="secondaryText" isCentered>
          {t('about.versions', { appVersion, packVersion })}
        </Text>
      </View>
      <TextSection title={t('about.methodTitle')} body={t('about.methodBody')} />
      <RowGroup>
        <LinkRow
          label={t('privacy.title')}
          leading={<IconBadge icon="shield" color="green" />}
          onPress={() => router.navigate('/privacy')}
        />
        <LinkRow
          label={t('terms.title')}
          leading={<IconBadge icon="fileText" color="blue" />}
          onPress={() => router.navigate('/terms')}
        />
        <LinkRow
          label={t('licences.title')}
          leading={<IconBadge icon="scale" color="slate" />}
          onPress={() => router.navigate('/licences')}
        />
      </RowGroup>
    </Page>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs, marginBottom: SPACING.sm },
});
