import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { INTERFACE_EMOJI } from '../../catalogue/interfaceEmoji';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HeroIllustration } from '../../components/HeroIllustration';
import { layout, useIsCompact } from '../../components/layout';
import { RowGroup } from '../../components/ListRow';
import { useToast } from '../../components/overlay/ToastProvider';
import { Text } from '../../components/Text';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useLanguage } from '../../i18n/LanguageProvider';
import { enableReminder } from '../../store/actions/settings';
import { useAppState, useAppStore } from '../../store/StoreContext';
import { ReminderTimeRow } from '../settings/ReminderRows';
import { StepLayout, type StepProps } from './StepLayout';

export function ReminderStep({ onNext }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useLanguage();
  const store = useAppStore();
  const showToast = useToast();
  const isCompact = useIsCompact();
  const time = useAppState((state) => state.settings.reminderTime);
  const enableTask = useAsyncTask(async () => {
    if (!(await enableReminder(store))) {
      const isDenied = store.getState().notificationPermission === 'denied';
      showToast({ message: t(isDenied ? 'onboarding.reminderDenied' : 'reminder.failed') });
    }
    onNext();
  });

  const footer = (
    <>
      <Button
        label={t('onboarding.enableReminder', { time: formatTime(time) })}
        isBusy={enableTask.isRunning}
        onPress={enableTask.run}
      />
      <Button variant="plain" label={t('onboarding.skip')} onPress={onNext} />
    </>
  );

  return (
    <StepLayout
      title={t('onboarding.reminderTitle')}
      message={t('onboarding.reminderMessage')}
      footer={footer}
    >
      {!isCompact && (
        <View style={[layout.grow, layout.center]}>
          <HeroIllustration emoji={INTERFACE_EMOJI.bell} />
        </View>
      )}
      <Card aria-hidden style={layout.row}>
        <BrandMark size={44} />
        <View style={layout.fill}>
          <Text variant="strong">{t('notifications.dailyTitle')}</Text>
          <Text variant="caption" color="secondaryText">
            {t('notifications.dailyBody')}
          </Text>
        </View>
      </Card>
      <RowGroup>
        <ReminderTimeRow />
      </RowGroup>
    </StepLayout>
  );
}
