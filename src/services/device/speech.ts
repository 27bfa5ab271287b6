import { speak, stop } from 'expo-speech';

import type { Speech } from '../types';

export const deviceSpeech: Speech = {
  async speak(text, { language, rate }) {
    // expo-speech queues an utterance behind the current one.
    await stop();
    return new Promise((resolve, reject) => {
      speak(text, {
        language,
        rate,
        // The app's own audio session is muted by the iOS silent switch.
        useApplicationAudioSession: false,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    });
  },
  stop: () => void stop(),
};
