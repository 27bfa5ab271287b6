import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TOPIC_EMOJI } from '../catalogue/interfaceEmoji';
import type { TopicId } from '../domain/topics';
import { TOPIC_GRADIENTS } from '../theme/gradients';
import { useTheme } from '../theme/ThemeContext';
import { RADII, SPACING } from '../theme/tokens';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Illustration } from './Illustration';
import { useHasLargeText } from './layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TopicTileProps extends Omit<TouchableProps, 'children' | 'style'> {
  readonly topicId: TopicId;
  readonly icon?: IconName;
  readonly caption?: string;
  /** Draws the tile without the topic's colour. */
  readonly isMuted?: boolean;
}

export function TopicTile({
  topicId,
  icon,
  caption,
  isMuted = false,
  ...props
}: TopicTileProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const textColor = isMuted ? 'secondaryText' : 'onGradient';
  return (
    <Touchable style={[styles.cell, useHasLargeText() && styles.fullWidthCell]} {...props}>
      <Gradient
        colors={isMuted ? [colors.card, colors.card] : TOPIC_GRADIENTS[topicId]}
        style={styles.tile}
      >
        <View
          style={[
            styles.disc,
            { backgroundColor: isMuted ? colors.background : colors.gradientHighlight },
          ]}
        />
        <View style={styles.topRow}>
          <View>{icon && <Icon name={icon} color={textColor} size={20} />}</View>
          <Illustration emoji={TOPIC_EMOJI[topicId]} size={50} />
        </View>
        <Text variant="strong" color={textColor}>
          {t(`topics.${topicId}`)}
        </Text>
        {caption !== undefined && (
          <Text variant="footnote" color={textColor}>
            {caption}
          </Text>
        )}
      </Gradient>
    </Touchable>
  );
}

export function TopicGrid({ children }: { readonly children: ReactNode }): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexBasis: '40%', flexGrow: 1 },
  fullWidthCell: { flexBasis: '100%' },
  tile: { flexGrow: 1, borderRadius: RADII.tile, padding: SPACING.md },
  disc: {
    position: 'absolute',
    alignSelf: 'flex-end',
    top: -44,
    marginHorizontal: -36,
    width: 120,
    height: 120,
    borderRadius: RADII.pill,
    opacity: 0.7,
  },
  topRow: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between' },
});
