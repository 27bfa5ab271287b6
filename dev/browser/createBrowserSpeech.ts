import type { Speech } from '../../src/services/types';

const MS_PER_CHARACTER = 60;

/** Speaks through `speech`. A browser with no voices stays silent for as long as speech would last. */
export function createBrowserSpeech(speech: Speech): Speech {
  let endUtterance: (() => void) | undefined;
  return {
    speak(text, options) {
      return new Promise((resolve, reject) => {
        endUtterance = resolve;
        if (speechSynthesis.getVoices().length > 0) {
          speech.speak(text, options).then(resolve, reject);
        } else setTimeout(resolve, (text.length * MS_PER_CHARACTER) / options.rate);
      });
    },
    stop() {
      // Resolved first, because a browser reports a stopped utterance as an error.
      endUtterance?.();
      speech.stop();
    },
  };
}
