import { createContext, type ReactNode, type Ref, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { getTextDirection, needsSystemFont } from '../domain/text';
import { useLanguage } from '../i18n/LanguageProvider';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';
import { getFontStyle, MAX_FONT_SCALE, type TextVariant } from '../theme/typography';

/** False inside an image, whose text must not follow the system's text size. */
export const FontScalingContext = createContext(true);

export interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  readonly isCentered?: boolean;
  /** Text that is not in the interface language. It then sets the direction and the font. */
  readonly content?: string;
  readonly ref?: Ref<NativeText>;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  content,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const language = useLanguage();
  const isLatinScript = content ? !needsSystemFont(content) : language.isLatinScript;
  return (
    <NativeText
      allowFontScaling={use(FontScalingContext)}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      accessibilityLanguage={language.tag}
      style={[
        getFontStyle(variant, isLatinScript),
        // With a fixed line height, iOS can shrink such text to its minimum size.
        props.adjustsFontSizeToFit && { lineHeight: undefined },
        {
          color: colors[color],
          // React Native treats `left` as the start edge, and iOS needs it stated.
          textAlign: isCentered ? 'center' : 'left',
          writingDirection: content ? getTextDirection(content) : language.direction,
        },
        style,
      ]}
      {...props}
    />
  );
}
