import { type ComponentType, memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import type { TopicId } from '../../domain/topics';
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
    </Svg>
  );
});

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
