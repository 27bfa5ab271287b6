import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOPIC_EMOJI } from '../../catalogue/interfaceEmoji';
import { Illustration } from '../../components/Illustration';
import { layout, useIsCompact } from '../../components/layout';
import { TopicSurface } from '../../components/TopicSurface';
import { useTheme } from '../../theme/ThemeContext';
import { RADII } from '../../theme/tokens';

/** In drawing order. `offset` counts positions from the centre of the fan. */
const CARDS = [
  { topicId: 'food', offset: -2 },
  { topicId: 'art', offset: 2 },
  { topicId: 'animals', offset: -1 },
  { topicId: 'ocean', offset: 1 },
  { topicId: 'space', offset: 0 },
] as const;
const DEGREES_PER_CARD = 13;

export function CardFan(): ReactNode {
  const { colors } = useTheme();
  const width = useIsCompact() ? 68 : 100;
  const height = width * 1.45;
  return (
    <View aria-hidden style={[styles.fan, { height: height * 1.3 }]}>
      {CARDS.map(({ topicId, offset }) => {
        const transform = [
          { translateX: offset * width * 0.52 },
          { translateY: offset ** 2 * width * 0.08 },
          { rotate: `${offset * DEGREES_PER_CARD}deg` },
        ];
        return (
          <TopicSurface
            key={topicId}
            topicId={topicId}
            style={[
              layout.center,
              styles.card,
              { width, height, transform, borderColor: colors.background },
            ]}
          >
            <Illustration emoji={TOPIC_EMOJI[topicId]} size={width * 0.66} />
          </TopicSurface>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { alignItems: 'center' },
  card: { position: 'absolute', borderWidth: 3, borderRadius: RADII.row },
});
