import { speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import { deviceSpeech } from './speech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

function startUtterance(rate = 1) {
  const completion = deviceSpeech.speak('Honey never spoils.', { language: 'en', rate });
  return { completion, options: speak.mock.lastCall[1] };
}

beforeEach(() => jest.clearAllMocks());

describe('speak', () => {
  it('speaks one utterance in the given language, outside the app’s audio session', () => {
    startUtterance();

    expect(speak.mock.calls).toMatchObject([
      ['Honey never spoils.', { language: 'en', useApplicationAudioSession: false }],
    ]);
  });

  it.each([
    { rate: 0.5, ios: 0.5, android: 0.5 },
    { rate: 1, ios: 1, android: 1 },
    { rate: 1.3, ios: 1.1, android: 1.3 },
  ])('converts rate $rate to $ios on iOS and $android on Android', ({ rate, ...expected }) => {
    const { options } = startUtterance(rate);

    expect(options.rate).toBeCloseTo(expected[Platform.OS]);
  });

  it('empties the native queue before it speaks', () => {
    startUtterance();

    expect(stop.mock.invocationCallOrder[0]).toBeLessThan(speak.mock.invocationCallOrder[0]);
  });

  it.each(['onDone', 'onStopped'])('resolves on %s', async (callbackName) => {
    const { completion, options } = startUtterance();

    options[callbackName]();

    await expect(completion).resolves.toBeUndefined();
  });

  it('rejects on onError', async () => {
    const { completion, options } = startUtterance();

    options.onError(new Error('No speech engine'));

    await expect(completion).rejects.toThrow('No speech engine');
  });

  it('resolves the utterance that it replaces', async () => {
    const { completion } = startUtterance();

    startUtterance();

    await expect(completion).resolves.toBeUndefined();
  });

  it('does not stop the current utterance when it starts', () => {
    const { options } = startUtterance();
    stop.mockClear();

    options.onStart();

    expect(stop).not.toHaveBeenCalled();
  });
});

describe('stop', () => {
  it('resolves the utterance without a native event', async () => {
    const { completion } = startUtterance();

    deviceSpeech.stop();

    await expect(completion).resolves.toBeUndefined();
  });

  it('stops the engine again if the stopped utterance starts afterwards', () => {
    const { options } = startUtterance();
    stop.mockClear();

    deviceSpeech.stop();
    options.onStart();

    expect(stop).toHaveBeenCalledTimes(2);
  });
});
