import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout';
import { Sheet, SheetBody, SheetFooter } from '../../components/overlay/Sheet';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { CATALOGUE_LANGUAGE } from '../../config/app';
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from '../../domain/settings';
import { useSpeech } from '../../hooks/useSpeech';
import { useLanguage } from '../../i18n/LanguageProvider';
import { updateSettings } from '../../store/actions/settings';
import { useAppState, useAppStore } from '../../store/StoreContext';
import { useTheme } from '../../theme/ThemeContext';

const STEPS_PER_UNIT = 10;
/** In English for every locale, because it previews the voice that reads the facts. */
const SAMPLE_TEXT = 'This is how your five facts a day will sound.';

export function useSpeechRateLabel(): string {
  const { t } = useTranslation();
  const { formatNumber } = useLanguage();
  const rate = useAppState((state) => state.settings.speechRate);
  return t('speech.rate', { rate: formatNumber(rate, 'decimal') });
}

export function SpeechRateSheet({ onClose }: { readonly onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const store = useAppStore();
  const rate = useAppState((state) => state.settings.speechRate);
  const rateLabel = useSpeechRateLabel();
  const { isSpeaking, toggleSpeech } = useSpeech(SAMPLE_TEXT, CATALOGUE_LANGUAGE);
  useAnnouncement(rateLabel);

  function changeRate(stepCount: number): void {
    const steppedRate = (Math.round(rate * STEPS_PER_UNIT) + stepCount) / STEPS_PER_UNIT;
    updateSettings(store, {
      speechRate: Math.min(MAX_SPEECH_RATE, Math.max(MIN_SPEECH_RATE, steppedRate)),
    });
  }

  return (
    <Sheet title={t('speech.title')} onClose={onClose}>
      <SheetBody>
        <View style={layout.row}>
          <IconButton
            icon="minus"
            label={t('speech.slower')}
            isRepeatable
            disabled={rate <= MIN_SPEECH_RATE}
            onPress={() => changeRate(-1)}
          />
          <Text variant="title" isCentered style={layout.fill}>
            {rateLabel}
          </Text>
          <IconButton
            icon="plus"
            label={t('speech.faster')}
            isRepeatable
            disabled={rate >= MAX_SPEECH_RATE}
            onPress={() => changeRate(1)}
          />
        </View>
        <ProgressBar
          value={rate - MIN_SPEECH_RATE}
          maxValue={MAX_SPEECH_RATE - MIN_SPEECH_RATE}
          fillColor={colors.primary}
          trackColor={colors.border}
        />
      </SheetBody>
      <SheetFooter>
        <Button
          variant="secondary"
          label={t(isSpeaking ? 'fact.stopReading' : 'speech.playSample')}
          endIcon={isSpeaking ? 'stop' : 'speaker'}
          onPress={toggleSpeech}
        />
      </SheetFooter>
    </Sheet>
  );
}
