import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { type LocalTime, toLocalTime } from '../../domain/localDate';
import type { InlineTimePickerProps, TimePicker } from '../types';
import { deviceSystem } from './system';

/** The pickers exchange instants. A fixed zone keeps the native and JavaScript clocks in agreement. */
const PICKER_TIME_ZONE = 'UTC';

function toPickerValue(time: LocalTime): Date {
  return new Date(`2000-01-01T${time}:00Z`);
}

function fromPickerValue(value: Date): LocalTime {
  return toLocalTime(toZonedTime(value, PICKER_TIME_ZONE));
}

function TimeWheel({ time, languageTag, colorScheme, onChange }: InlineTimePickerProps): ReactNode {
  // An explicit `locale` discards the phone's 12- or 24-hour setting unless it has this keyword.
  const hourCycle = deviceSystem.uses24HourClock() ? 'h23' : 'h12';
  const locale = `${languageTag.replace('-', '_')}@hours=${hourCycle}`;
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      value={toPickerValue(time)}
      timeZoneName={PICKER_TIME_ZONE}
      locale={locale}
      themeVariant={colorScheme}
      onValueChange={(_event, value) => onChange(fromPickerValue(value))}
    />
  );
}

function pickTime(time: LocalTime): Promise<LocalTime | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: toPickerValue(time),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: deviceSystem.uses24HourClock(),
      onValueChange: (_event, value) => resolve(fromPickerValue(value)),
      onDismiss: () => resolve(null),
      // The dialog cannot open without a foreground activity, which counts as a dismissal.
      onError: () => resolve(null),
    });
  });
}

export const deviceTimePicker: TimePicker =
  Platform.OS === 'android' ? { kind: 'dialog', pickTime } : { kind: 'inline', Picker: TimeWheel };
