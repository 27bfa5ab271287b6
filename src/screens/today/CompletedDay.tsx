import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { INTERFACE_EMOJI } from '../../catalogue/interfaceEmoji';
import { Chip } from '../../components/Chip';
import { Heading } from '../../components/Heading';
import { HeroIllustration } from '../../components/HeroIllustration';
import { useIsCompact } from '../../components/layout';
import { ScreenBody } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { DAILY_SET_SIZE } from '../../domain/dailyPick';
import type { AnyFact } from '../../domain/fact';
import { findMilestone } from '../../domain/streak';
import { useAppState } from '../../store/StoreContext';
import { SPACING } from '../../theme/tokens';
import { FactThumbnails } from './FactThumbnails';
import { QuizFooter } from './QuizFooter';
import { StreakSummary } from './StreakSummary';
import { WeekStrip } from './WeekStrip';

export function CompletedDay({ facts }: { readonly facts: readonly AnyFact[] }): ReactNode {
  const { t } = useTranslation();
  const streak = useAppState((state) => state.streak);
  const isCompact = useIsCompact();
  const milestone = findMilestone(streak);

  return (
    <>
      <ScreenBody>
        <View style={styles.hero}>
          <HeroIllustration
            emoji={milestone ? INTERFACE_EMOJI.trophy : INTERFACE_EMOJI.flame}
            glow="flame"
            size={isCompact ? 88 : 108}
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
        <FactThumbnails facts={facts} />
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
});
