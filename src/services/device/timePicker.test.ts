import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { deviceTimePicker } from './timePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

function openDialog() {
  const selection = deviceTimePicker.pickTime('08:30');
  return { selection, options: DateTimePickerAndroid.open.mock.lastCall[0] };
}

/** Returns the props of the native picker. */
function renderWheel(onChange = jest.fn()) {
  const props = { time: '08:30', languageTag: 'en-GB', colorScheme: 'dark', onChange };
  render(createElement(deviceTimePicker.Picker, props));
  return DateTimePicker.mock.lastCall[0];
}

beforeEach(() => {
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);
});

if (Platform.OS === 'android') {
  describe('the dialog', () => {
    it('opens at the given time, in UTC', () => {
      expect(openDialog().options).toMatchObject({
        mode: 'time',
        value: new Date('2000-01-01T08:30:00Z'),
        timeZoneName: 'UTC',
      });
    });

    it.each([true, false])('sets is24Hour to the system setting %s', (uses24hourClock) => {
      getCalendars.mockReturnValue([{ uses24hourClock }]);

      expect(openDialog().options.is24Hour).toBe(uses24hourClock);
    });

    it.each(['00:00', '12:05', '23:59'])('resolves to the selected time %s', async (time) => {
      const { selection, options } = openDialog();

      options.onValueChange({}, new Date(`2000-01-01T${time}:00Z`));

      expect(await selection).toBe(time);
    });

    it.each(['onDismiss', 'onError'])('resolves to null on %s', async (callbackName) => {
      const { selection, options } = openDialog();

      options[callbackName]();

      expect(await selection).toBeNull();
    });
  });
} else {
  describe('the wheel', () => {
    it('shows the given time, in UTC', () => {
      expect(renderWheel()).toMatchObject({
        mode: 'time',
        value: new Date('2000-01-01T08:30:00Z'),
        timeZoneName: 'UTC',
      });
    });

    it('uses the app’s colour scheme', () => {
      expect(renderWheel().themeVariant).toBe('dark');
    });

    it.each([
      [true, 'en_GB@hours=h23'],
      [false, 'en_GB@hours=h12'],
    ])('maps uses24hourClock %s to the locale %s', (uses24hourClock, expected) => {
      getCalendars.mockReturnValue([{ uses24hourClock }]);

      expect(renderWheel().locale).toBe(expected);
    });

    it('calls onChange with the selected time', () => {
      const onChange = jest.fn();

      renderWheel(onChange).onValueChange({}, new Date('2000-01-01T21:05:00Z'));

      expect(onChange).toHaveBeenCalledWith('21:05');
    });
  });
}
