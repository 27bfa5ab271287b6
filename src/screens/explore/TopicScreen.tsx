import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TOPIC_EMOJI } from '../../catalogue/interfaceEmoji';
import { Button } from '../../components/Button';
import { Illustration } from '../../components/Illustration';
import { layout, useIsCompact } from '../../components/layout';
import { NavigationHeader } from '../../components/NavigationHeader';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen, ScreenFooter } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TopicSurface } from '../../components/TopicSurface';
import type { TopicId } from '../../domain/topics';
import { goBack } from '../../hooks/navigation';
import { useReadingState } from '../../hooks/useReadingState';
import { useTheme } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { FactList, type FactListItem } from '../library/FactList';
import { TopicRoute } from './TopicRoute';

function TopicOverview({ topicId }: { readonly topicId: TopicId }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const { catalogue, readFactIds } = useReadingState();
  const facts = catalogue.activeFactsByTopic[topicId];
  const readFacts = facts.filter((fact) => readFactIds.has(fact.id));
  const items: FactListItem[] =
    readFacts.length > 0 ? [{ heading: t('explore.readFacts') }, ...readFacts] : [];

  const banner = (
    <TopicSurface topicId={topicId} style={[layout.center, layout.grow, styles.banner]}>
      <Illustration emoji={TOPIC_EMOJI[topicId]} size={isCompact ? 72 : 128} />
      <Text variant="heading" color="onGradient" isCentered>
        {t('explore.readCount', { value: readFacts.length, total: facts.length })}
      </Text>
      <ProgressBar
        value={readFacts.length}
        maxValue={facts.length}
        fillColor={colors.onGradient}
        trackColor={colors.gradientHighlight}
      />
    </TopicSurface>
  );

  return (
    <Screen>
      <NavigationHeader title={t(`topics.${topicId}`)} onBack={goBack} />
      <FactList
        items={items}
        header={banner}
        emptyState={
          <Text color="secondaryText" isCentered style={styles.emptyMessage}>
            {t('explore.nothingRead')}
          </Text>
        }
      />
      <ScreenFooter>
        <Button
          label={t('explore.readAhead')}
          onPress={() => router.navigate(`/topic/${topicId}/read`)}
        />
        <Button
          variant="secondary"
          label={t('practice.start')}
          onPress={() => router.navigate(`/topic/${topicId}/practice`)}
        />
      </ScreenFooter>
    </Screen>
  );
}

export function TopicScreen(): ReactNode {
  return (
    <TopicRoute reason="explore">{(topicId) => <TopicOverview topicId={topicId} />}</TopicRoute>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACING.md, padding: SPACING.xxl },
  emptyMessage: { padding: SPACING.lg },
});
