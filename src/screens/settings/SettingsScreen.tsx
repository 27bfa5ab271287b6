import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '../../components/IconBadge';
import { LinkRow, RowGroup } from '../../components/ListRow';
import { Sheet, SheetBody } from '../../components/overlay/Sheet';
import { Screen, ScreenBody } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { TabHeader } from '../../components/TabHeader';
import { getQueuedFlags } from '../../domain/flags';
import { getVisibleTopicIds, TOPIC_IDS } from '../../domain/topics';
import { useOpenOverlay } from '../../hooks/useOpenOverlay';
import { useLanguage } from '../../i18n/LanguageProvider';
import { eraseUserData } from '../../store/actions/userData';
import { useAppState, useAppStore } from '../../store/StoreContext';
import { ReplaceDataDialog } from '../backup/ReplaceDataDialog';
import { LanguageSheet } from './LanguageSheet';
import { ReminderRows } from './ReminderRows';
import { SpeechRateSheet, useSpeechRateLabel } from './SpeechRateSheet';
import { SubscriptionBanner } from './SubscriptionBanner';
import { ThemePicker } from './ThemePicker';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const store = useAppStore();
  const speechRateLabel = useSpeechRateLabel();
  const theme = useAppState((state) => state.settings.theme);
  const visibleTopicCount = useAppState((state) => getVisibleTopicIds(state.topics).length);
  const queuedFlagCount = useAppState((state) => getQueuedFlags(state.flags).length);
  const [overlay, setOverlay] = useOpenOverlay<'theme' | 'language' | 'speech' | 'erase'>();
  const closeOverlay = (): void => setOverlay(null);

  return (
    <Screen isTab>
      <TabHeader title={t('settings.title')} />
      <ScreenBody>
        <SubscriptionBanner />
        <SectionLabel>{t('settings.dailySection')}</SectionLabel>
        <RowGroup>
          <LinkRow
            label={t('topicSettings.title')}
            value={t('common.countOfTotal', { value: visibleTopicCount, total: TOPIC_IDS.length })}
            leading={<IconBadge icon="grid" color="indigo" />}
            onPress={() => router.navigate('/topics')}
          />
          <ReminderRows />
        </RowGroup>
        <SectionLabel>{t('settings.readingSection')}</SectionLabel>
        <RowGroup>
          <LinkRow
            label={t('settings.theme')}
            value={t(`themes.${theme}`)}
            leading={<IconBadge icon="palette" color="magenta" />}
            onPress={() => setOverlay('theme')}
          />
          <LinkRow
            label={t('settings.language')}
            value={language.name}
            leading={<IconBadge icon="languages" color="blue" />}
            onPress={() => setOverlay('language')}
          />
          <LinkRow
            label={t('speech.title')}
            value={speechRateLabel}
            leading={<IconBadge icon="speaker" color="teal" />}
            onPress={() => setOverlay('speech')}
          />
        </RowGroup>
        <SectionLabel>{t('settings.dataSection')}</SectionLabel>
        <RowGroup>
          <LinkRow
            label={t('flagQueue.title')}
            value={language.formatNumber(queuedFlagCount)}
            leading={<IconBadge icon="flag" color="slate" />}
            onPress={() => router.navigate('/flags')}
          />
          <LinkRow
            label={t('backup.title')}
            leading={<IconBadge icon="archive" color="green" />}
            onPress={() => router.navigate('/backup')}
          />
          <LinkRow
            label={t('erase.title')}
            leading={<IconBadge icon="trash" color="red" />}
            onPress={() => setOverlay('erase')}
          />
        </RowGroup>
        <RowGroup>
          <LinkRow
            label={t('about.title')}
            leading={<IconBadge icon="info" color="slate" />}
            onPress={() => router.navigate('/about')}
          />
        </RowGroup>
      </ScreenBody>
      {overlay === 'theme' && (
        <Sheet title={t('settings.theme')} onClose={closeOverlay}>
          <SheetBody>
            <ThemePicker />
          </SheetBody>
        </Sheet>
      )}
      {overlay === 'language' && <LanguageSheet onClose={closeOverlay} />}
      {overlay === 'speech' && <SpeechRateSheet onClose={closeOverlay} />}
      {overlay === 'erase' && (
        <ReplaceDataDialog
          title={t('erase.confirmTitle')}
          message={t('erase.confirmMessage')}
          confirmLabel={t('erase.confirm')}
          replaceData={() => eraseUserData(store)}
          onCancel={closeOverlay}
        />
      )}
    </Screen>
  );
}
