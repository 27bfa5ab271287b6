import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { Button, type ButtonProps } from '../Button';
import { Heading } from '../Heading';
import { Text } from '../Text';
import { Overlay } from './OverlayProvider';

interface DialogProps {
  readonly title: string;
  readonly message: string;
  readonly confirmButton: ButtonProps;
  /** Defaults to "Cancel". */
  readonly cancelLabel?: string;
  readonly onCancel: () => void;
  readonly children?: ReactNode;
}

/** A question, open for as long as it is mounted. It cannot be cancelled while its action runs. */
export function Dialog({
  title,
  message,
  confirmButton,
  cancelLabel,
  onCancel,
  children,
}: DialogProps): ReactNode {
  const { t } = useTranslation();

  function handleDismiss(): void {
    if (!confirmButton.isBusy) onCancel();
  }

  return (
    <Overlay placement="dialog" onDismiss={handleDismiss}>
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <Heading isCentered>{title}</Heading>
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
        {children}
        <View style={styles.buttons}>
          <Button {...confirmButton} />
          <Button
            variant="plain"
            label={cancelLabel ?? t('common.cancel')}
            isDisabled={confirmButton.isBusy}
            onPress={onCancel}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.xxl, paddingBottom: SPACING.md, gap: SPACING.md },
  buttons: { marginTop: SPACING.sm, gap: SPACING.xs },
});
