import type { ReactNode } from 'react';
import { type StyleProp, Text as NativeText, View, type ViewStyle } from 'react-native';

import { CATALOGUE_LANGUAGE } from '../config/app';
import type { TextSegment } from '../domain/highlight';
import { getTextDirection } from '../domain/text';
import { useTheme } from '../theme/ThemeContext';
import { Text, type TextProps } from './Text';

interface HighlightsProps {
  readonly segments: readonly TextSegment[];
  readonly tone: 'primary' | 'success';
}

/** The content of a `Text`, with the matching `segments` marked. */
export function Highlights({ segments, tone }: HighlightsProps): ReactNode {
  const { colors } = useTheme();
  const matchStyle = { color: colors[tone], backgroundColor: colors[`${tone}Tint`] };
  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <NativeText key={index} style={matchStyle}>
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
}

interface FactTextProps extends Omit<TextProps, 'style'> {
  readonly text: string;
  readonly style?: StyleProp<ViewStyle>;
}

/**
 * A fact, question or choice, which keeps its own direction and font in every interface language.
 * `children`, if given, is a marked-up form of `text`.
 */
export function FactText({ text, style, children = text, ...props }: FactTextProps): ReactNode {
  const direction = getTextDirection(text);
  return (
    <View style={[{ direction }, style]}>
      <Text content={text} accessibilityLanguage={CATALOGUE_LANGUAGE} {...props}>
        {children}
      </Text>
    </View>
  );
}
