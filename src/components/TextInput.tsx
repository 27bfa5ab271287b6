import type { ReactNode, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { getTextDirection } from '../domain/text';
import { useLanguage } from '../i18n/LanguageProvider';
import { useTheme } from '../theme/ThemeContext';
import { getFontStyle, MAX_FONT_SCALE } from '../theme/typography';

export interface TextInputProps extends NativeTextInputProps {
  /** What a screen reader says. */
  readonly label: string;
  readonly value: string;
  readonly ref?: Ref<NativeTextInput>;
}

export function TextInput({ label, style, ...props }: TextInputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const language = useLanguage();
  const direction = props.value === '' ? language.direction : getTextDirection(props.value);
  const { lineHeight, ...fontStyle } = getFontStyle('body', language.isLatinScript);
  return (
    <NativeTextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.primary}
      // iOS scrolls a multiline input clear of the keyboard only if it does not scroll itself.
      scrollEnabled={props.multiline ? false : undefined}
      style={[
        fontStyle,
        // A line height pushes the text of a single-line input off centre on iOS.
        props.multiline && { lineHeight },
        // In a left-to-right layout, `left` and `right` are physical sides on every platform.
        { color: colors.text, direction: 'ltr', textAlign: direction === 'rtl' ? 'right' : 'left' },
        style,
      ]}
      {...props}
    />
  );
}
