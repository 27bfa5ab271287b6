import { type ComponentType, memo, type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import type { TopicId } from '../../domain/topics';
import { TOPIC_GRADIENTS } from '../../theme/gradients';
import { AnimalsBackdrop } from './AnimalsBackdrop';
import { ArtBackdrop } from './ArtBackdrop';
import { BodyBackdrop } from './BodyBackdrop';
import { EarthBackdrop } from './EarthBackdrop';
import { FoodBackdrop } from './FoodBackdrop';
import { BACKDROP_HEIGHT, BACKDROP_WIDTH } from './geometry';
import { HistoryBackdrop } from './HistoryBackdrop';
import { LanguageBackdrop } from './LanguageBackdrop';
import { LawsBackdrop } from './LawsBackdrop';
import { MindBackdrop } from './MindBackdrop';
import { MoneyBackdrop } from './MoneyBackdrop';
import { OceanBackdrop } from './OceanBackdrop';
import { RecordsBackdrop } from './RecordsBackdrop';
import { ScienceBackdrop } from './ScienceBackdrop';
import { SpaceBackdrop } from './SpaceBackdrop';
import { SportBackdrop } from './SportBackdrop';
import { TechnologyBackdrop } from './TechnologyBackdrop';

const VIEW_BOX = `0 0 ${BACKDROP_WIDTH} ${BACKDROP_HEIGHT}`;

const BACKDROPS: Readonly<Record<TopicId, ComponentType>> = {
  space: SpaceBackdrop,
  animals: AnimalsBackdrop,
  body: BodyBackdrop,
  history: HistoryBackdrop,
  science: ScienceBackdrop,
  earth: EarthBackdrop,
  ocean: OceanBackdrop,
  food: FoodBackdrop,
  language: LanguageBackdrop,
  mind: MindBackdrop,
  technology: TechnologyBackdrop,
  art: ArtBackdrop,
  sport: SportBackdrop,
  money: MoneyBackdrop,
  laws: LawsBackdrop,
  records: RecordsBackdrop,
};

interface TopicBackdropProps {
  readonly topicId: TopicId;
}

/** A transparent decorative layer that fills its parent. The parent draws the topic's gradient. */
export const TopicBackdrop = memo(function TopicBackdrop({
  topicId,
}: TopicBackdropProps): ReactNode {
  const Backdrop = BACKDROPS[topicId];
  const fadeId = useId();
  const [, fadeColor] = TOPIC_GRADIENTS[topicId];
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={VIEW_BOX}
      preserveAspectRatio="xMidYMin slice"
      style={styles.backdrop}
      aria-hidden
    >
      <Backdrop />
      {/* Dims the lower part, so that its lines do not compete with a long fact's text. */}
      <Defs>
        <LinearGradient id={fadeId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.12" stopColor={fadeColor} stopOpacity={0} />
          <Stop offset="0.48" stopColor={fadeColor} stopOpacity={0.45} />
          <Stop offset="1" stopColor={fadeColor} stopOpacity={0.7} />
        </LinearGradient>
      </Defs>
      <Rect width={BACKDROP_WIDTH} height={BACKDROP_HEIGHT} fill={`url(#${fadeId})`} />
    </Svg>
  );
});

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
