import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../theme/tokens';
import { IconButton } from './IconButton';
import { layout, useHasLargeText } from './layout';
import { Text } from './Text';

export interface NavigationHeaderProps {
  readonly title?: string;
  /** A task, such as a quiz, shows Close in place of Back. */
  readonly isTask?: boolean;
  readonly onBack: () => void;
  readonly action?: ReactNode;
}

export function NavigationHeader({
  title,
  isTask = false,
  onBack,
  action,
}: NavigationHeaderProps): ReactNode {
  const { t } = useTranslation();
  // Large text shrinks to fit one line, since two would break a long word.
  const lineCount = useHasLargeText() ? 1 : 2;
  return (
    <View style={[layout.column, layout.row, styles.header]}>
      <IconButton
        icon={isTask ? 'close' : 'chevronStart'}
        label={t(isTask ? 'common.close' : 'common.back')}
        onPress={onBack}
      />
      <View style={layout.fill}>
        {title !== undefined && (
          <Text
            role="heading"
            variant="button"
            isCentered
            numberOfLines={lineCount}
            adjustsFontSizeToFit
          >
            {title}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.md },
  action: { minWidth: SIZES.touchTarget, flexShrink: 1 },
});
