import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { getDailyCards } from '../../domain/dailySet';
import { useLanguage } from '../../i18n/LanguageProvider';
import { refreshDailySet } from '../../store/actions/day';
import { useAppState, useAppStore, useStateSlice } from '../../store/StoreContext';
import { CompletedDay } from './CompletedDay';
import { DailyReader } from './DailyReader';
import { DayNotice } from './DayNotice';
import { EmptyDay } from './EmptyDay';
import { StreakButton } from './StreakButton';

function DayContent(): ReactNode {
  const cards = getDailyCards(
    useStateSlice('catalogue', 'userFacts', 'today', 'days', 'readFactIds'),
  );
  if (cards.unread.length > 0) return <DailyReader cards={cards} />;
  return cards.read.length > 0 ? <CompletedDay facts={cards.read} /> : <EmptyDay />;
}

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLanguage();
  const store = useAppStore();
  const today = useAppState((state) => state.today);

  // An empty set is drawn again, since a topic or a user fact may have been added meanwhile.
  useFocusEffect(useCallback(() => refreshDailySet(store), [store]));

  return (
    <Screen isTab>
      <TabHeader
        title={t('today.title')}
        caption={formatDate(today, 'long')}
        action={<StreakButton />}
      />
      <DayNotice />
      <DayContent key={today} />
    </Screen>
  );
}
