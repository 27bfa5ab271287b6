import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getFactEmoji } from '../catalogue/getFactEmoji';
import { type AnyFact, isRetired } from '../domain/fact';
import { SPACING } from '../theme/tokens';
import { getFactVariant } from '../theme/typography';
import { Chip } from './Chip';
import { FactText } from './FactText';
import { FlexibleIllustration } from './FlexibleIllustration';
import { IconButton } from './IconButton';
import { layout, useIsCompact, useIsTablet } from './layout';
import { SourceLink } from './SourceLink';
import { TopicSurface } from './TopicSurface';
import { useFactLanguage } from './useFactLanguage';
import { useScreenReaderFocus } from './useScreenReaderFocus';

interface FactCardProps {
  readonly fact: AnyFact;
  /** True for the card in front, which takes the screen reader's focus. */
  readonly isCurrent: boolean;
  readonly onOpenMenu: () => void;
  readonly onOpenSource: (url: string) => void;
}

export function FactCard({ fact, isCurrent, onOpenMenu, onOpenSource }: FactCardProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const regularVariant = useIsTablet() ? 'tabletFact' : getFactVariant(fact.text);
  const factLanguage = useFactLanguage(fact);
  const textRef = useScreenReaderFocus(isCurrent ? fact.id : null);
  return (
    <TopicSurface topicId={fact.topicId} style={layout.fill}>
      <ScrollView
        contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
        alwaysBounceVertical={false}
        indicatorStyle="white"
        persistentScrollbar
      >
        <View style={styles.header}>
          <Chip label={t(`topics.${fact.topicId}`)} />
          <IconButton
            icon="ellipsis"
            color="onGradient"
            isPlain
            label={t('fact.moreActions')}
            onPress={onOpenMenu}
            style={styles.menuButton}
          />
        </View>
        <FlexibleIllustration emoji={getFactEmoji(fact)} />
        {isRetired(fact) && (
          <View style={layout.row}>
            <Chip label={t('fact.retired')} fill="errorTint" color="error" />
          </View>
        )}
        <FactText
          ref={textRef}
          accessibilityLanguage={factLanguage}
          text={fact.text}
          variant={isCompact ? 'compactFact' : regularVariant}
          color="onGradient"
        />
        <SourceLink fact={fact} onOpen={onOpenSource} />
      </ScrollView>
    </TopicSurface>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.xl, paddingTop: SPACING.sm, gap: SPACING.lg },
  compactContent: { padding: 14, paddingTop: 0, gap: SPACING.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -SPACING.lg,
  },
  menuButton: { marginHorizontal: -SPACING.sm },
});
