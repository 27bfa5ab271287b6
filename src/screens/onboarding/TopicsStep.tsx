import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { TopicGrid, TopicTile } from '../../components/TopicTile';
import { getVisibleTopicIds, TOPIC_IDS } from '../../domain/topics';
import { setTopicHidden } from '../../store/actions/topics';
import { useAppState, useAppStore } from '../../store/StoreContext';
import { StepLayout, type StepProps } from './StepLayout';

export function TopicsStep({ onNext }: StepProps): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const topics = useAppState((state) => state.topics);
  const count = getVisibleTopicIds(topics).length;
  const buttonLabel =
    count > 0 ? t('onboarding.continueWithTopics', { count }) : t('onboarding.noTopics');
  return (
    <StepLayout
      title={t('onboarding.topicsTitle')}
      message={t('onboarding.topicsMessage')}
      footer={<Button label={buttonLabel} isDisabled={count === 0} onPress={onNext} />}
    >
      <TopicGrid>
        {TOPIC_IDS.map((topicId) => {
          const { hidden } = topics[topicId];
          return (
            <TopicTile
              key={topicId}
              role="checkbox"
              aria-checked={!hidden}
              label={t(`topics.${topicId}`)}
              topicId={topicId}
              icon={hidden ? 'circle' : 'circleCheck'}
              isMuted={hidden}
              onPress={() => setTopicHidden(store, topicId, !hidden)}
            />
          );
        })}
      </TopicGrid>
    </StepLayout>
  );
}
