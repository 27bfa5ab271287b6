import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type AnyFact, isUserFact } from '../domain/fact';
import { getDisplayUrl } from '../domain/sourceUrl';
import { useLanguage } from '../i18n/LanguageProvider';
import { useTheme } from '../theme/ThemeContext';
import { RADII, SPACING } from '../theme/tokens';
import { FactText } from './FactText';
import { getPublisherName } from './getPublisherName';
import { Icon } from './Icon';
import { layout, useHasLargeText, useIsCompact } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A longer title gets a line of its own, above the checked date. */
const MAX_INLINE_TITLE_LENGTH = 14;

interface SourceLinkProps {
  readonly fact: AnyFact;
  readonly onOpen: (url: string) => void;
}

/** A card's publisher, page title and checked date. It is a link if the fact has a URL. */
export function SourceLink({ fact, onOpen }: SourceLinkProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useLanguage();
  const hasLargeText = useHasLargeText();
  const isCompact = useIsCompact();
  const { sourceUrl } = fact;
  const publisher = getPublisherName(fact, t);
  const title = fact.sourceTitle ?? (sourceUrl && getDisplayUrl(sourceUrl));
  const checkedLabel = isUserFact(fact)
    ? undefined
    : t('fact.checked', { date: formatDate(fact.checkedAt, 'medium') });
  // A small phone has room for the title or the date, not both.
  const hasTitleLine = title !== undefined && !(isCompact && checkedLabel);
  const isTitleInline = hasTitleLine && !hasLargeText && title.length <= MAX_INLINE_TITLE_LENGTH;
  const panelStyle = [layout.row, styles.panel, { backgroundColor: colors.gradientHighlight }];

  const details = (
    <View style={styles.details}>
      <FactText text={publisher} variant="strong" color="onGradient" style={styles.line} />
      <View style={[styles.line, isTitleInline && styles.captionRow]}>
        {hasTitleLine && (
          <FactText
            text={title}
            variant="footnote"
            color="onGradientSecondary"
            numberOfLines={1}
            style={layout.shrink}
          />
        )}
        {checkedLabel !== undefined && (
          <Text variant="footnote" color="onGradientSecondary" style={layout.fixed}>
            {isTitleInline ? `· ${checkedLabel}` : checkedLabel}
          </Text>
        )}
      </View>
    </View>
  );

  if (sourceUrl === undefined) return <View style={panelStyle}>{details}</View>;
  return (
    <Touchable
      role="link"
      label={[t('fact.sourceLabel', { publisher }), title, checkedLabel].filter(Boolean).join('. ')}
      onPress={() => onOpen(sourceUrl)}
      style={panelStyle}
    >
      {details}
      <Icon name="arrowOut" color="onGradient" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADII.thumbnail, paddingHorizontal: 14, paddingVertical: SPACING.sm },
  details: { flex: 1, alignItems: 'flex-start' },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  line: { maxWidth: '100%' },
});
