import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { INTERFACE_EMOJI } from '../../catalogue/interfaceEmoji';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { computeProgressTotals } from '../../domain/progress';
import { goBack, openToday } from '../../hooks/navigation';
import { useReadingState } from '../../hooks/useReadingState';
import { useStateSlice } from '../../store/StoreContext';
import { Heatmap } from './Heatmap';
import { ProgressSummary } from './ProgressSummary';
import { TopicBreakdown } from './TopicBreakdown';

export function ProgressScreen(): ReactNode {
  const { t } = useTranslation();
  const totals = computeProgressTotals({ ...useReadingState(), ...useStateSlice('reviewItems') });
  return (
    <Page title={t('progress.title')} onBack={goBack}>
      {totals.readCount === 0 ? (
        <EmptyState
          emoji={INTERFACE_EMOJI.seedling}
          title={t('progress.emptyTitle')}
          message={t('progress.emptyMessage')}
        >
          <Button label={t('library.openToday')} onPress={openToday} />
        </EmptyState>
      ) : (
        <>
          <ProgressSummary totals={totals} />
          <Heatmap />
          <TopicBreakdown progressByTopic={totals.progressByTopic} />
          <Text variant="caption" color="secondaryText" isCentered>
            {t('progress.masteredHint')}
          </Text>
        </>
      )}
    </Page>
  );
}
