import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { ACCENT_COLORS, HIGHLIGHT_COLOR } from './colors';
import { ILLUSTRATION_CENTER } from './geometry';
import { createCirclePath, createSparkPath, formatPoint, mergePaths } from './paths';

const ORBIT_TRANSFORM = `translate(${formatPoint(ILLUSTRATION_CENTER)}) rotate(-24)`;

const DIM_STARS_PATH = mergePaths(createCirclePath, [
  [28, 96, 1],
  [48, 138, 1.2],
  [90, 88, 1],
  [104, 68, 1.2],
  [138, 18, 1.2],
  [158, 62, 1],
  [190, 32, 1.3],
  [246, 78, 1],
  [262, 22, 1],
  [272, 138, 1.1],
  [334, 182, 1.2],
  [296, 250, 1.2],
  [338, 272, 1],
  [226, 270, 1],
  [112, 250, 1.2],
  [34, 264, 1],
  [340, 96, 1],
]);
const BRIGHT_STARS_PATH = mergePaths(createCirclePath, [
  [28, 158, 1.9],
  [106, 118, 2],
  [236, 56, 1.9],
  [84, 186, 1.6],
  [274, 214, 1.7],
]);
const SPARKS_PATH = mergePaths(createSparkPath, [
  [62, 104, 7],
  [318, 226, 6],
  [208, 70, 4.5],
]);

export function SpaceBackdrop(): ReactNode {
  return (
    <G>
      <G fill={HIGHLIGHT_COLOR}>
        <Path d={DIM_STARS_PATH} fillOpacity={0.45} />
        <Path d={BRIGHT_STARS_PATH} fillOpacity={0.6} />
        <Path d={SPARKS_PATH} fillOpacity={0.7} />
      </G>
      <G transform={ORBIT_TRANSFORM}>
        <G fill={HIGHLIGHT_COLOR} fillOpacity={0.02} stroke={HIGHLIGHT_COLOR} strokeWidth={1.2}>
          <Ellipse rx={130} ry={52} strokeOpacity={0.17} />
          <Ellipse rx={176} ry={74} strokeOpacity={0.13} />
          <Ellipse cx={14} cy={-8} rx={226} ry={100} strokeOpacity={0.09} />
        </G>
        <Circle cx={-104} cy={-70} r={5} fill={ACCENT_COLORS.pink} />
        <Circle cx={160} cy={-30.8} r={9} fill={ACCENT_COLORS.cyan} />
      </G>
    </G>
  );
}
