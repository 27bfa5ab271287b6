import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { INTERFACE_EMOJI } from '../../catalogue/interfaceEmoji';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenBody } from '../../components/Screen';
import { Text } from '../../components/Text';
import { getHiddenTopicIdsWithUnreadFacts } from '../../domain/dailyPick';
import { getVisibleTopicIds } from '../../domain/topics';
import { openEditor } from '../../hooks/navigation';
import { useStateSlice } from '../../store/StoreContext';
import { QuizFooter } from './QuizFooter';

/** Today without cards: every topic is hidden, or the visible topics have nothing unread. */
export function EmptyDay(): ReactNode {
  const { t } = useTranslation();
  const pool = useStateSlice('catalogue', 'userFacts', 'topics', 'readFactIds');
  const hiddenTopicNames = getHiddenTopicIdsWithUnreadFacts(pool).map((topicId) =>
    t(`topics.${topicId}`),
  );
  const openTopics = (): void => router.navigate('/topics');

  return (
    <>
      <ScreenBody>
        {getVisibleTopicIds(pool.topics).length === 0 ? (
          <EmptyState
            emoji={INTERFACE_EMOJI.monkey}
            title={t('today.allHiddenTitle')}
            message={t('today.allHiddenMessage')}
          >
            <Button label={t('today.chooseTopics')} onPress={openTopics} />
          </EmptyState>
        ) : (
          <EmptyState
            emoji={INTERFACE_EMOJI.books}
            glow="blue"
            title={t('today.exhaustedTitle')}
            message={t('today.exhaustedMessage')}
          >
            {hiddenTopicNames.length > 0 ? (
              <>
                <Button variant="secondary" label={t('today.chooseTopics')} onPress={openTopics} />
                <Text variant="caption" color="secondaryText" isCentered>
                  {t('today.hiddenTopics', {
                    topics: hiddenTopicNames.join(t('common.listSeparator')),
                  })}
                </Text>
              </>
            ) : (
              <Button variant="secondary" label={t('library.write')} onPress={() => openEditor()} />
            )}
          </EmptyState>
        )}
      </ScreenBody>
      <QuizFooter />
    </>
  );
}
