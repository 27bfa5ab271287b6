import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FactText } from '../../components/FactText';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { useSurfaceStyle } from '../../components/useSurfaceStyle';
import { getTextDirection } from '../../domain/text';
import { useLanguage } from '../../i18n/LanguageProvider';
import { useTheme } from '../../theme/ThemeContext';
import { RADII } from '../../theme/tokens';

const CHOICE_LETTERS = 'ABCD';

export const RESULT_STYLES = {
  correct: { color: 'success', icon: 'check', outlineIcon: 'circleCheck' },
  wrong: { color: 'error', icon: 'close', outlineIcon: 'circleX' },
} as const;

export type AnswerResult = keyof typeof RESULT_STYLES;

interface QuizChoiceProps {
  readonly index: number;
  readonly text: string;
  /** The language of `text`. */
  readonly language: string;
  /** Set once the question is answered, on the correct choice and on a wrongly selected one. */
  readonly result: AnswerResult | undefined;
  readonly isSelected: boolean;
  readonly isDisabled: boolean;
  readonly onPress: () => void;
}

export function QuizChoice({
  index,
  text,
  language,
  result,
  isSelected,
  isDisabled,
  onPress,
}: QuizChoiceProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { tag } = useLanguage();
  const mark = result && RESULT_STYLES[result];
  return (
    <Touchable
      label={result ? t(`quiz.choiceLabels.${result}`, { choice: text }) : text}
      accessibilityLanguage={result ? tag : language}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        useSurfaceStyle(),
        layout.row,
        styles.choice,
        mark && { borderColor: colors[mark.color], backgroundColor: colors[`${mark.color}Tint`] },
      ]}
    >
      <View style={[layout.row, layout.fill, { direction: getTextDirection(text) }]}>
        <View
          style={[
            layout.center,
            styles.marker,
            { backgroundColor: colors[mark?.color ?? 'primaryTint'] },
          ]}
        >
          {mark ? (
            <Icon name={mark.icon} color="card" size={18} />
          ) : (
            <FactText text={CHOICE_LETTERS.charAt(index)} variant="chip" color="primary" />
          )}
        </View>
        <FactText
          text={text}
          variant="label"
          color={isDisabled && !mark ? 'secondaryText' : 'text'}
          style={layout.fill}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: { borderWidth: 1.5, paddingHorizontal: 14, paddingVertical: 6 },
  marker: { minWidth: 30, minHeight: 30, borderRadius: RADII.pill },
});
