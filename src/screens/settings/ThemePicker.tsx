import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TOPIC_EMOJI } from '../../catalogue/interfaceEmoji';
import { Illustration } from '../../components/Illustration';
import { layout, useIsCompact } from '../../components/layout';
import { RadioIndicator, RadioRow, RowGroup } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { TopicSurface } from '../../components/TopicSurface';
import { Touchable } from '../../components/Touchable';
import { updateSettings } from '../../store/actions/settings';
import { useAppState, useAppStore } from '../../store/StoreContext';
import type { Colors } from '../../theme/colors';
import { THEMES, useTheme } from '../../theme/ThemeContext';
import { RADII, SPACING } from '../../theme/tokens';

const THEME_NAMES = ['paper', 'ink'] as const;

/** A miniature of Today in `colors`. */
function ThemePreview({
  colors,
  isSelected,
}: {
  readonly colors: Colors;
  readonly isSelected: boolean;
}): ReactNode {
  const activeColors = useTheme().colors;
  const height = useIsCompact() ? 176 : 312;
  const borderColor = isSelected ? activeColors.primary : activeColors.border;
  return (
    <View style={[styles.preview, { height, borderColor, backgroundColor: colors.background }]}>
      <View style={[styles.previewTitle, { backgroundColor: colors.text }]} />
      <TopicSurface topicId="space" style={[layout.center, styles.previewCard]}>
        <Illustration emoji={TOPIC_EMOJI.space} size={height / 4} />
      </TopicSurface>
      <View style={[styles.previewButton, { backgroundColor: colors.primary }]} />
    </View>
  );
}

export function ThemePicker(): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const selectedTheme = useAppState((state) => state.settings.theme);
  return (
    <View role="radiogroup" style={styles.picker}>
      <View style={styles.options}>
        {THEME_NAMES.map((theme) => (
          <Touchable
            key={theme}
            role="radio"
            aria-checked={theme === selectedTheme}
            label={t(`themes.${theme}`)}
            onPress={() => updateSettings(store, { theme })}
            style={styles.option}
          >
            <ThemePreview colors={THEMES[theme].colors} isSelected={theme === selectedTheme} />
            <View style={[layout.wrappingRow, layout.center]}>
              <RadioIndicator isChecked={theme === selectedTheme} />
              <Text variant="label">{t(`themes.${theme}`)}</Text>
            </View>
          </Touchable>
        ))}
      </View>
      <RowGroup>
        <RadioRow
          label={t('themes.system')}
          caption={t('themes.systemCaption')}
          isChecked={selectedTheme === 'system'}
          onPress={() => updateSettings(store, { theme: 'system' })}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.lg },
  options: { flexDirection: 'row', gap: SPACING.md },
  option: { flex: 1, gap: SPACING.sm },
  preview: { borderWidth: 3, borderRadius: RADII.card, padding: SPACING.md, gap: SPACING.sm },
  previewTitle: { width: '40%', height: 10, borderRadius: RADII.pill },
  previewCard: { flex: 1, borderRadius: RADII.thumbnail },
  previewButton: { height: 18, borderRadius: RADII.pill },
});
