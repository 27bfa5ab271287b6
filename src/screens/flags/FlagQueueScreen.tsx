import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { INTERFACE_EMOJI } from '../../catalogue/interfaceEmoji';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { getQueuedFlags } from '../../domain/flags';
import { goBack, openToday } from '../../hooks/navigation';
import { useAppState } from '../../store/StoreContext';
import { QueuedFlagCard } from './QueuedFlagCard';
import { useSendFlag } from './useSendFlag';

export function FlagQueueScreen(): ReactNode {
  const { t } = useTranslation();
  const sendFlag = useSendFlag();
  const reports = useAppState((state) => getQueuedFlags(state.flags));

  // Only one report is retried: Android never reports a cancelled composer, so a series of
  // composers could not be stopped.
  const retryOldestReport = useEffectEvent(() => {
    if (reports[0]) void sendFlag(reports[0]);
  });
  useEffect(() => retryOldestReport(), []);

  return (
    <Page title={t('flagQueue.title')} onBack={goBack}>
      {reports.length === 0 ? (
        <EmptyState
          emoji={INTERFACE_EMOJI.mailbox}
          glow="blue"
          title={t('flagQueue.emptyTitle')}
          message={t('flagQueue.emptyMessage')}
        >
          <Button label={t('common.backToToday')} onPress={openToday} />
        </EmptyState>
      ) : (
        <Text color="secondaryText">{t('flagQueue.intro')}</Text>
      )}
      {reports.map((report) => (
        <QueuedFlagCard key={report.id} report={report} />
      ))}
    </Page>
  );
}
