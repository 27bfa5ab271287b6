import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../theme/tokens';

const PAGES = ['terms', 'privacy'] as const;

export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[layout.wrappingRow, styles.links]}>
      {PAGES.map((page) => (
        <Touchable
          key={page}
          role="link"
          label={t(`${page}.title`)}
          onPress={() => router.navigate(`/${page}`)}
          style={layout.center}
        >
          <Text variant="chip" color="primary">
            {t(`${page}.title`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    justifyContent: 'center',
    columnGap: SPACING.xxl,
    marginTop: 'auto',
    marginBottom: -SPACING.md,
  },
});
