import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { cleanInput, countCodePoints } from '../domain/text';
import { useTheme } from '../theme/ThemeContext';
import { RADII, SIZES, SPACING } from '../theme/tokens';
import { layout } from './layout';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';
import { useSurfaceStyle } from './useSurfaceStyle';

export interface TextFieldProps extends TextInputProps {
  readonly error?: string;
  readonly hint?: string;
  /** Shows a character count. Longer text is kept, so that a paste is never cut short. */
  readonly lengthLimit?: number;
}

export function TextField({ error, hint, lengthLimit, ...props }: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(cleanInput(props.value));
  const message = error ?? hint;
  return (
    <View style={styles.field}>
      <View style={styles.labelLine}>
        <Text variant="row" style={layout.shrink}>
          {props.label}
        </Text>
        {lengthLimit !== undefined && (
          <Text variant="footnote" color={length > lengthLimit ? 'error' : 'secondaryText'}>
            {t('common.countOfTotal', { value: length, total: lengthLimit })}
          </Text>
        )}
      </View>
      <TextInput
        accessibilityHint={message}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          useSurfaceStyle(),
          styles.input,
          props.multiline && styles.multilineInput,
          isFocused && { borderColor: colors.primary },
          error !== undefined && { borderColor: colors.error },
        ]}
        {...props}
      />
      {message !== undefined && (
        <Text variant="caption" color={error ? 'error' : 'secondaryText'}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  input: {
    minHeight: SIZES.touchTarget,
    borderRadius: RADII.thumbnail,
    borderWidth: 1.5,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  multilineInput: { minHeight: 116, textAlignVertical: 'top' },
});
