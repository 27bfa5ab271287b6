import { type ComponentType, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Sheet, SheetFooter } from '../../components/overlay/Sheet';
import type { LocalTime } from '../../domain/localDate';
import { useLanguage } from '../../i18n/LanguageProvider';
import type { InlineTimePickerProps } from '../../services/types';
import { updateSettings } from '../../store/actions/settings';
import { useAppState, useAppStore } from '../../store/StoreContext';
import { useTheme } from '../../theme/ThemeContext';

interface InlinePickerFormProps {
  readonly Picker: ComponentType<InlineTimePickerProps>;
  readonly initialTime: LocalTime;
  readonly onSubmit: (time: LocalTime) => void;
}

function InlinePickerForm({ Picker, initialTime, onSubmit }: InlinePickerFormProps): ReactNode {
  const { t } = useTranslation();
  const { tag } = useLanguage();
  const { colorScheme } = useTheme();
  const [time, setTime] = useState(initialTime);
  return (
    <>
      <View style={layout.center}>
        <Picker time={time} languageTag={tag} colorScheme={colorScheme} onChange={setTime} />
      </View>
      <SheetFooter>
        <Button label={t('common.done')} onPress={() => onSubmit(time)} />
      </SheetFooter>
    </>
  );
}

/** Opens the platform's time picker on mount, and stores the chosen reminder time. */
export function ReminderTimePicker({ onClose }: { readonly onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const { timePicker } = store.services;
  const currentTime = useAppState((state) => state.settings.reminderTime);

  function submitTime(reminderTime: LocalTime | null): void {
    if (reminderTime !== null) updateSettings(store, { reminderTime });
    onClose();
  }

  const openDialog = useEffectEvent(() => {
    if (timePicker.kind === 'dialog') void timePicker.pickTime(currentTime).then(submitTime);
  });
  useEffect(() => openDialog(), []);

  if (timePicker.kind === 'dialog') return null;
  return (
    <Sheet title={t('reminder.pickerTitle')} onClose={onClose}>
      <InlinePickerForm
        Picker={timePicker.Picker}
        initialTime={currentTime}
        onSubmit={submitTime}
      />
    </Sheet>
  );
}
