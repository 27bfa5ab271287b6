import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { RowGroup, SwitchRow } from '../../components/ListRow';
import { useToast } from '../../components/overlay/ToastProvider';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { getTopicWeight, getVisibleTopicIds, TOPIC_IDS, type TopicId } from '../../domain/topics';
import { goBack } from '../../hooks/navigation';
import { useLanguage } from '../../i18n/LanguageProvider';
import { resetTopics, setTopicHidden, setTopics } from '../../store/actions/topics';
import { useAppState, useAppStore } from '../../store/StoreContext';
import { SIZES } from '../../theme/tokens';

export function TopicSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLanguage();
  const store = useAppStore();
  const showToast = useToast();
  const topics = useAppState((state) => state.topics);

  function toggleTopic(topicId: TopicId): void {
    setTopicHidden(store, topicId, !topics[topicId].hidden);
    const areAllHidden = getVisibleTopicIds(store.getState().topics).length === 0;
    showToast(areAllHidden ? { message: t('today.allHiddenTitle') } : null);
  }

  function resetWithUndo(): void {
    resetTopics(store);
    showToast({
      message: t('topicSettings.resetToast'),
      action: { label: t('common.undo'), onPress: () => setTopics(store, topics) },
    });
  }

  return (
    <Page title={t('topicSettings.title')} onBack={goBack}>
      <Text color="secondaryText">{t('topicSettings.intro')}</Text>
      <RowGroup>
        {TOPIC_IDS.map((topicId) => {
          const topic = topics[topicId];
          const weight = getTopicWeight(topic);
          return (
            <SwitchRow
              key={topicId}
              label={t(`topics.${topicId}`)}
              caption={
                weight < 1
                  ? t('topicSettings.reduced', { percent: formatNumber(1 - weight, 'percent') })
                  : undefined
              }
              leading={<Thumbnail topicId={topicId} size={SIZES.smallThumbnail} />}
              isChecked={!topic.hidden}
              onPress={() => toggleTopic(topicId)}
            />
          );
        })}
      </RowGroup>
      <Button variant="secondary" label={t('topicSettings.reset')} onPress={resetWithUndo} />
    </Page>
  );
}
