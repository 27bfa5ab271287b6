import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getFactEmoji } from '../../catalogue/getFactEmoji';
import { INTERFACE_EMOJI } from '../../catalogue/interfaceEmoji';
import { Chip } from '../../components/Chip';
import { Heading } from '../../components/Heading';
import { HeroIllustration } from '../../components/HeroIllustration';
import { useIsCompact } from '../../components/layout';
import { ScreenBody } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { CATALOGUE_LANGUAGE } from '../../config/app';
import { DAILY_SET_SIZE } from '../../domain/dailyPick';
import type { AnyFact } from '../../domain/fact';
import { findMilestone } from '../../domain/streak';
import { openFact } from '../../hooks/navigation';
import { useAppState } from '../../store/StoreContext';
import { SIZES, SPACING } from '../../theme/tokens';
import { QuizFooter } from './QuizFooter';
import { ShortSetNotice } from './ShortSetNotice';
import { StreakSummary } from './StreakSummary';
import { WeekStrip } from './WeekStrip';

export function CompletedDay({ facts }: { readonly facts: readonly AnyFact[] }): ReactNode {
  const { t } = useTranslation();
  const streak = useAppState((state) => state.streak);
  const isCompact = useIsCompact();
  const milestone = findMilestone(streak);
  const contentWidth =
    Math.min(useWindowDimensions().width, SIZES.maxContentWidth) - 2 * SPACING.lg;
  const thumbnailSize = (contentWidth + SPACING.md) / DAILY_SET_SIZE - SPACING.md;

  return (
    <>
      <ScreenBody>
        <View style={styles.hero}>
          <HeroIllustration
            emoji={milestone ? INTERFACE_EMOJI.trophy : INTERFACE_EMOJI.flame}
            glow="flame"
          />
          <Heading variant={isCompact ? 'heading' : 'title'} isCentered>
            {t('today.done')}
          </Heading>
          <StreakSummary streak={streak} />
          {milestone && (
            <Chip label={t(`today.milestones.${milestone}`)} fill="accentTint" color="accent" />
          )}
        </View>
        <WeekStrip />
        <SectionLabel>
          {t(facts.length === DAILY_SET_SIZE ? 'today.fiveFacts' : 'today.facts')}
        </SectionLabel>
        <View style={styles.thumbnails}>
          {facts.map((fact) => (
            <Touchable
              key={fact.id}
              label={fact.text}
              accessibilityLanguage={CATALOGUE_LANGUAGE}
              onPress={() => openFact(fact.id)}
            >
              <Thumbnail topicId={fact.topicId} emoji={getFactEmoji(fact)} size={thumbnailSize} />
            </Touchable>
          ))}
        </View>
        <ShortSetNotice />
      </ScreenBody>
      <QuizFooter />
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 0.6,

    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  thumbnails: { flexDirection: 'row', gap: SPACING.md },
});
