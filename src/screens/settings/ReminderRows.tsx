import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '../../components/IconBadge';
import { LinkRow, SwitchRow } from '../../components/ListRow';
import { useOpenOverlay } from '../../hooks/useOpenOverlay';
import { useSystemSettings } from '../../hooks/useSystemSettings';
import { useLanguage } from '../../i18n/LanguageProvider';
import { enableReminder, updateSettings } from '../../store/actions/settings';
import { useAppState, useAppStore, useStateSlice } from '../../store/StoreContext';
import { ReminderTimePicker } from './ReminderTimePicker';

export function ReminderTimeRow(): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useLanguage();
  const time = useAppState((state) => state.settings.reminderTime);
  const [overlay, setOverlay] = useOpenOverlay<'timePicker'>();
  return (
    <>
      <LinkRow
        label={t('reminder.time')}
        value={formatTime(time)}
        leading={<IconBadge icon="clock" color="gold" />}
        onPress={() => setOverlay('timePicker')}
      />
      {overlay && <ReminderTimePicker onClose={() => setOverlay(null)} />}
    </>
  );
}

export function ReminderRows(): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const { openAppSettings } = useSystemSettings();
  const { settings, notificationPermission, hasReminderError } = useStateSlice(
    'settings',
    'notificationPermission',
    'hasReminderError',
  );
  const isDenied = notificationPermission === 'denied';
  const errorCaption = hasReminderError ? t('reminder.failed') : undefined;

  async function toggleReminder(): Promise<void> {
    if (settings.reminderOn) {
      updateSettings(store, { reminderOn: false });
      return;
    }
    const isEnabled = await enableReminder(store);
    // A first refusal only shows the caption; a tap on that caption opens the system settings.
    if (!isEnabled && isDenied) openAppSettings();
  }

  return (
    <>
      <SwitchRow
        label={t('reminder.title')}
        caption={isDenied ? t('reminder.denied') : errorCaption}
        leading={<IconBadge icon="bell" color="orange" />}
        isChecked={settings.reminderOn}
        onPress={toggleReminder}
      />
      {settings.reminderOn && <ReminderTimeRow />}
    </>
  );
}
