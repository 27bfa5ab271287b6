import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { layout, useIsCompact } from '../../components/layout';
import { SaveButton } from '../../components/SaveButton';
import { CATALOGUE_LANGUAGE } from '../../config/app';
import { type AnyFact, getSpokenText, isRetired, isUserFact } from '../../domain/fact';
import { useSaveToggle } from '../../hooks/useSaveToggle';
import { useSpeech } from '../../hooks/useSpeech';
import { useAppState } from '../../store/StoreContext';
import { SPACING } from '../../theme/tokens';

interface FactActionBarProps {
  readonly fact: AnyFact;
  readonly mainButton: ButtonProps;
  readonly onShare: () => void;
}

export function FactActionBar({ fact, mainButton, onShare }: FactActionBarProps): ReactNode {
  const { t } = useTranslation();
  const locale = useAppState((state) => state.settings.locale);
  const isCompact = useIsCompact();
  const { isSaved, toggleSave } = useSaveToggle(fact.id);
  const { isSpeaking, toggleSpeech } = useSpeech(
    getSpokenText(fact),
    isUserFact(fact) ? locale : CATALOGUE_LANGUAGE,
  );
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
