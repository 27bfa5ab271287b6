import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { Heading } from '../Heading';
import { IconButton } from '../IconButton';
import { layout } from '../layout';
import { Overlay } from './OverlayProvider';

interface SheetProps {
  readonly title: string;
  readonly onClose: () => void;
  /** A `SheetBody`, then an optional `SheetFooter`. */
  readonly children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Overlay placement="sheet" onDismiss={onClose}>
      <View style={[layout.row, styles.header]}>
        <Heading style={layout.fill}>{title}</Heading>
        <IconButton
          icon="close"
          color="secondaryText"
          isPlain
          label={t('common.close')}
          onPress={onClose}
          style={styles.closeButton}
        />
      </View>
      {children}
    </Overlay>
  );
}

export function SheetBody({ children }: { readonly children: ReactNode }): ReactNode {
  return (
    <ScrollView
      contentContainerStyle={styles.section}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}

export function SheetFooter({ children }: { readonly children: ReactNode }): ReactNode {
  return <View style={styles.section}>{children}</View>;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  closeButton: { marginHorizontal: -SPACING.md },
  section: {
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
    gap: SPACING.md,
  },
});
