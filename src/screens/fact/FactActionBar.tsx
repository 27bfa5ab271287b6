import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { layout, useIsCompact } from '../../components/layout';
import { SaveButton } from '../../components/SaveButton';
import { useFactLanguage } from '../../components/useFactLanguage';
import { type AnyFact, getSpokenText, isRetired } from '../../domain/fact';
import { useSaveToggle } from '../../hooks/useSaveToggle';
import { useSpeech } from '../../hooks/useSpeech';
import { SPACING } from '../../theme/tokens';

interface FactActionBarProps {
  readonly fact: AnyFact;
  readonly mainButton: ButtonProps;
  readonly onShare: () => void;
}

export function FactActionBar({ fact, mainButton, onShare }: FactActionBarProps): ReactNode {
  const { t } = useTranslation();

  const isCompact = useIsCompact();
  const { isSaved, toggleSave } = useSaveToggle(fact.id);
  const { isSpeaking, toggleSpeech } = useSpeech(getSpokenText(fact), useFactLanguage(fact));
  return (
    <View style={[layout.wrappingRow, styles.bar, isCompact && styles.compactBar]}>
      <SaveButton isSaved={isSaved} onPress={toggleSave} />
      <IconButton
        icon="share"
        label={t('fact.share')}
        disabled={isRetired(fact)}
        onPress={onShare}
      />
      <IconButton
        icon={isSpeaking ? 'stop' : 'speaker'}
        color={isSpeaking ? 'primary' : 'text'}
        label={t(isSpeaking ? 'fact.stopReading' : 'fact.readAloud')}
        onPress={toggleSpeech}
      />
      <Button
        {...mainButton}
        endIcon={isCompact ? undefined : mainButton.endIcon}
        style={layout.grow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'center', paddingVertical: SPACING.md },
  compactBar: { paddingVertical: SPACING.sm, gap: 6 },
});
