import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../theme/tokens';
import { layout, useHasLargeText } from './layout';
import { Overline } from './SectionLabel';
import { Text } from './Text';

interface TabHeaderProps {
  readonly title: string;
  readonly caption?: string;
  readonly action?: ReactNode;
}

export function TabHeader({ title, caption, action }: TabHeaderProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View style={[layout.column, layout.row, styles.header]}>
      <View style={layout.fill}>
        {caption !== undefined && !hasLargeText && <Overline numberOfLines={1}>{caption}</Overline>}
        <Text
          role="heading"
          variant={hasLargeText ? 'heading' : 'title'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {title}
        </Text>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.touchTarget, marginBottom: SPACING.md },
});
