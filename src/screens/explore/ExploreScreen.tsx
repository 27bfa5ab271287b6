import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { ProBanner } from '../../components/ProBanner';
import { Screen, ScreenBody } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { TopicGrid, TopicTile } from '../../components/TopicTile';
import { computeProgressByTopic } from '../../domain/progress';
import { TOPIC_IDS } from '../../domain/topics';
import { useReadingState } from '../../hooks/useReadingState';
import { useAppState } from '../../store/StoreContext';

export function ExploreScreen(): ReactNode {
  const { t } = useTranslation();
  const isPro = useAppState((state) => state.isPro);
  const progressByTopic = computeProgressByTopic(useReadingState());
  return (
    <Screen isTab>
      <TabHeader
        title={t('explore.title')}
        action={
          <IconButton
            icon="search"
            label={t('search.everyFact')}
            onPress={() => router.navigate('/search')}
          />
        }
      />
      <ScreenBody>
        {!isPro && (
          <ProBanner
            label={t('explore.upsellTitle')}
            caption={t('explore.upsellCaption')}
            onPress={() => router.navigate('/paywall')}
          />
        )}
        <TopicGrid>
          {TOPIC_IDS.map((topicId) => {
            const { readCount, factCount } = progressByTopic[topicId];
            const caption = t('explore.readCount', { value: readCount, total: factCount });
            const label = `${t(`topics.${topicId}`)}, ${caption}`;
            return (
              <TopicTile
                key={topicId}
                topicId={topicId}
                label={isPro ? label : `${label}, ${t('explore.locked')}`}
                caption={caption}
                icon={isPro ? undefined : 'lock'}
                onPress={() => router.navigate(`/topic/${topicId}`)}
              />
            );
          })}
        </TopicGrid>
      </ScreenBody>
    </Screen>
  );
}
