import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../components/overlay/ToastProvider';
import { useServices } from '../services/ServicesContext';
import { useAppState } from '../store/StoreContext';

interface SpeechControl {
  readonly isSpeaking: boolean;
  readonly toggleSpeech: () => void;
}

/** Reads `text` aloud. Speech stops when `text` changes or the screen loses focus. */
export function useSpeech(text: string, language: string): SpeechControl {
  const { t } = useTranslation();
  const { logError, speech } = useServices();
  const showToast = useToast();
  const rate = useAppState((state) => state.settings.speechRate);
  const [spokenText, setSpokenText] = useState<string | null>(null);
  const isSpeaking = spokenText === text;

  useFocusEffect(
    useCallback(() => (isSpeaking ? () => speech.stop() : undefined), [isSpeaking, speech]),
  );

  async function startSpeech(): Promise<void> {
    setSpokenText(text);
    try {
      await speech.speak(text, { language, rate });
    } catch (error) {
      logError('Speech failed', error);
      showToast({ message: t('fact.speechFailed') });
    }
    setSpokenText(null);
  }

  return { isSpeaking, toggleSpeech: isSpeaking ? () => speech.stop() : startSpeech };
}
