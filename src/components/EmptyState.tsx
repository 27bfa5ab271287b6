import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../theme/tokens';
import { HeroIllustration, type HeroIllustrationProps } from './HeroIllustration';
import { useHasLargeText } from './layout';
import { TapGuard } from './TapGuard';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface EmptyStateProps extends HeroIllustrationProps {
  readonly title: string;
  readonly message: string;
  /** The buttons for the next step. */
  readonly children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  children,
  ...illustration
}: EmptyStateProps): ReactNode {
  const hasLargeText = useHasLargeText();
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <HeroIllustration {...illustration} />
      <Text role="heading" variant={hasLargeText ? 'button' : 'heading'} isCentered>
        {title}
      </Text>
      <Text color="secondaryText" isCentered>
        {message}
      </Text>
      <TapGuard style={styles.actions}>{children}</TapGuard>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZES.maxDialogWidth,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
  actions: {
    alignSelf: 'center',
    minWidth: 240,
    maxWidth: '100%',
    gap: SPACING.sm,
    marginTop: SPACING.md,
  },
});
