import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFactEmoji } from '../catalogue/getFactEmoji';
import { type AnyFact, isRetired } from '../domain/fact';
import { highlightTerms } from '../domain/highlight';
import { SIZES, SPACING } from '../theme/tokens';
import { FactText, Highlights } from './FactText';
import { layout, useHasLargeText, useIsCompact } from './layout';
import { Text } from './Text';
import { Thumbnail } from './Thumbnail';
import { Touchable } from './Touchable';
import { useFactLanguage } from './useFactLanguage';
import { useSurfaceStyle } from './useSurfaceStyle';

interface FactRowProps {
  readonly fact: AnyFact;
  readonly caption: string;
  /** Search terms to mark. With any, the whole text shows, since a match can be anywhere in it. */
  readonly terms?: readonly string[];
  readonly accessory: ReactNode;
  readonly onPress: () => void;
}

export function FactRow({
  fact,
  caption,
  terms = [],
  accessory,
  onPress,
}: FactRowProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const factLanguage = useFactLanguage(fact);
  const isCompact = useIsCompact();
  const isSearchResult = terms.length > 0;
  const hasThumbnail = !hasLargeText && !(isCompact && isSearchResult);
  const previewLineCount = hasLargeText ? 4 : 2;
  const status = isRetired(fact) ? t('fact.retired') : caption;
  return (
    <View style={[useSurfaceStyle(), styles.container]}>
      <Touchable
        label={`${fact.text} ${status}`}
        accessibilityLanguage={factLanguage}
        onPress={onPress}
        style={[layout.row, styles.summary]}
      >
        {hasThumbnail && <Thumbnail topicId={fact.topicId} emoji={getFactEmoji(fact)} />}
        <View style={styles.texts}>
          <FactText
            text={fact.text}
            variant="row"
            numberOfLines={isSearchResult ? undefined : previewLineCount}
          >
            <Highlights segments={highlightTerms(fact.text, terms)} tone="primary" />
          </FactText>
          <Text variant="footnote" color={isRetired(fact) ? 'error' : 'secondaryText'}>
            <Highlights segments={highlightTerms(status, terms)} tone="primary" />
          </Text>
        </View>
      </Touchable>
      <View style={styles.accessory}>{accessory}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  summary: { flex: 1, paddingVertical: SPACING.md },
  texts: { flex: 1, gap: SPACING.xs },
  accessory: { minWidth: SIZES.touchTarget, alignItems: 'center', marginHorizontal: -SPACING.md },
});
