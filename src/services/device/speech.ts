import { speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import type { Speech } from '../types';

/** Above a rate of 1, iOS speeds up about three times as much as the rate says. */
const IOS_RATE_SLOPE = 3;

let resolveCurrentUtterance: (() => void) | null = null;

function toNativeRate(rate: number): number {
  return Platform.OS === 'ios' && rate > 1 ? 1 + (rate - 1) / IOS_RATE_SLOPE : rate;
}

function stopSpeech(): void {
  // No event reports the end of an utterance that is stopped before it starts.
  resolveCurrentUtterance?.();
  resolveCurrentUtterance = null;
  void stop();
}

export const deviceSpeech: Speech = {
  speak(text, { language, rate }) {
    // expo-speech queues an utterance behind the current one.
    stopSpeech();
    return new Promise((resolve, reject) => {
      resolveCurrentUtterance = resolve;
      speak(text, {
        language,
        rate: toNativeRate(rate),
        // The app's own audio session is muted by the iOS silent switch.
        useApplicationAudioSession: false,
        // While Android's engine initializes, `stop` leaves the utterance in the queue.
        onStart() {
          if (resolveCurrentUtterance !== resolve) stopSpeech();
        },
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    });
  },
  stop: stopSpeech,
};
