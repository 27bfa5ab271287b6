import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { getNetworkStateAsync } from 'expo-network';
import { openBrowserAsync } from 'expo-web-browser';
import { AccessibilityInfo, AppState, BackHandler, Linking, Platform } from 'react-native';

import { createDeviceServices } from './createDeviceServices';
import { NETWORK_TIMEOUT_MS } from './network';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: null }));
jest.mock('expo-haptics');
jest.mock('expo-mail-composer');
jest.mock('expo-network');
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: {},
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-web-browser');
jest.mock('react-native-view-shot', () => ({}));

const { billing, browser, clipboard, haptics, mail, network, screenReader, system } =
  createDeviceServices();

describe('billing', () => {
  it.each([
    ['getProducts', []],
    ['purchase', ['weekly']],
    ['purchase', ['yearly']],
    ['restore', []],
  ])('rejects %s with the arguments %j', async (methodName, parameters) => {
    await expect(billing[methodName](...parameters)).rejects.toThrow('no store billing adapter');
  });

  it('never grants Pro, also after a purchase and a restore', async () => {
    const listener = jest.fn();
    billing.onChange(listener);

    await Promise.allSettled([billing.purchase('weekly'), billing.restore()]);

    expect(await billing.getEntitlement()).toMatchObject({ pro: false, expiresAt: null });
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('browser', () => {
  it('rejects if the phone has no browser', async () => {
    openBrowserAsync.mockRejectedValue(new Error('No matching browser activity found'));

    await expect(browser.openPage('https://example.com')).rejects.toThrow('No matching browser');
  });
});

describe('buildInfo', () => {
  it.each([
    [{ flagEmail: 'flags@example.com' }, 'flags@example.com'],
    [{}, null],
  ])('maps the configuration %j to the flagEmail %s', (extra, flagEmail) => {
    Constants.expoConfig = { version: '1.2.3', extra };

    expect(createDeviceServices().buildInfo).toEqual({ appVersion: '1.2.3', flagEmail });
  });
});

describe('clipboard', () => {
  it('copies the text', async () => {
    await clipboard.copyText('https://example.com');

    expect(setStringAsync).toHaveBeenCalledWith('https://example.com');
  });
});

describe('haptics', () => {
  it.each([
    ['light', impactAsync],
    ['medium', impactAsync],
    ['success', notificationAsync],
  ])('plays the %s effect', (effect, playFeedback) => {
    playFeedback.mockResolvedValue();

    haptics.play(effect);

    expect(playFeedback).toHaveBeenLastCalledWith(effect);
  });
});

describe('mail', () => {
  const MESSAGE = { recipient: 'flags@example.com', subject: 'Flag', body: '1 < 2' };

  beforeEach(() => {
    isAvailableAsync.mockResolvedValue(true);
    composeAsync.mockResolvedValue({ status: 'sent' });
  });

  it('composes a plain-text message', async () => {
    await mail.compose(MESSAGE);

    expect(composeAsync).toHaveBeenLastCalledWith({
      recipients: ['flags@example.com'],
      subject: 'Flag',
      body: '1 < 2',
      isHtml: false,
    });
  });

  it.each([
    ['sent', 'composed'],
    ['saved', 'composed'],
    ['cancelled', 'cancelled'],
    ['undetermined', 'cancelled'],
  ])('maps the status %s to %s', async (status, expected) => {
    composeAsync.mockResolvedValue({ status });

    expect(await mail.compose(MESSAGE)).toBe(expected);
  });

  it('is unavailable without a mail account', async () => {
    isAvailableAsync.mockResolvedValue(false);

    expect(await mail.compose(MESSAGE)).toBe('unavailable');
  });

  it('is unavailable if composeAsync rejects', async () => {
    composeAsync.mockRejectedValue(new Error('Another mail composing is in progress'));

    expect(await mail.compose(MESSAGE)).toBe('unavailable');
  });
});

describe('network', () => {
  afterEach(() => jest.useRealTimers());

  it.each([
    [{ type: 'WIFI', isConnected: true, isInternetReachable: true }, true],
    [{ type: 'WIFI', isConnected: true, isInternetReachable: false }, false],
    [{ type: 'NONE', isConnected: false }, false],
    [{ type: 'UNKNOWN', isConnected: false, isInternetReachable: false }, true],
    [{}, true],
  ])('maps the state %j to isOnline %s', async (state, expected) => {
    getNetworkStateAsync.mockResolvedValue(state);

    expect(await network.isOnline()).toBe(expected);
  });

  it('is online if getNetworkStateAsync rejects', async () => {
    getNetworkStateAsync.mockRejectedValue(new Error('Unable to access network information'));

    expect(await network.isOnline()).toBe(true);
  });

  it('is online if getNetworkStateAsync exceeds the timeout', async () => {
    jest.useFakeTimers();
    getNetworkStateAsync.mockReturnValue(new Promise(() => undefined));

    const result = network.isOnline();
    jest.advanceTimersByTime(NETWORK_TIMEOUT_MS);

    expect(await result).toBe(true);
  });
});

describe('screenReader', () => {
  it('queues an announcement behind the current speech', () => {
    screenReader.announce('Saved');

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Saved', {
      queue: true,
    });
  });
});

describe('system', () => {
  it('opens the subscription page of the platform’s store', async () => {
    await system.openSubscriptionSettings();

    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://apps.apple.com/account/subscriptions',
        android: 'https://play.google.com/store/account/subscriptions',
      }),
    );
  });

  it.each([
    ['active', 1],
    ['inactive', 0],
    ['background', 0],
  ])('for the app state %s, calls the onResume listener %d times', (state, callCount) => {
    const listener = jest.fn();
    system.onResume(listener);
    const [, emitChange] = AppState.addEventListener.mock.lastCall;

    emitChange(state);

    expect(listener).toHaveBeenCalledTimes(callCount);
  });

  it('consumes a back press that it passes to the onBackPress listener', () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const listener = jest.fn();
    system.onBackPress(listener);
    const [, emitBackPress] = addEventListener.mock.lastCall;

    expect(emitBackPress()).toBe(true);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
