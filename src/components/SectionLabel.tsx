import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLanguage } from '../i18n/LanguageProvider';
import { SPACING } from '../theme/tokens';
import { Text, type TextProps } from './Text';

interface OverlineProps extends TextProps {
  readonly children: string;
}

/** Upper-cased by the app's language, not the phone's: Turkish "i" becomes "İ". */
export function Overline({ children, ...props }: OverlineProps): ReactNode {
  const { tag } = useLanguage();
  return (
    <Text variant="overline" color="secondaryText" aria-label={children} {...props}>
      {children.toLocaleUpperCase(tag)}
    </Text>
  );
}

export function SectionLabel({ children }: { readonly children: string }): ReactNode {
  return (
    <Overline role="heading" style={styles.label}>
      {children}
    </Overline>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACING.sm, marginBottom: -SPACING.xs },
});
