import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { ACCENT_COLORS, HIGHLIGHT_COLOR, SHADE_COLOR } from './colors';
import {
  getPolarPoint,
  ILLUSTRATION_CENTER,
  type Point,
  type Transform,
  transformPoint,
} from './geometry';
import {
  createAreaPath,
  createPolygonPath,
  createRectPath,
  createSparkPath,
  mergePaths,
  repeatPath,
} from './paths';

const RAY_COUNT = 10;
const RAY_ANGLE = 12;
const RAY_LENGTH = 260;

/** The rays are symmetric about the vertical axis and omit the sector that contains the text. */
const RAYS_PATH = repeatPath(RAY_COUNT, (index) => {
  const startAngle = -90 + (2 * index - RAY_COUNT + 0.5) * RAY_ANGLE;
  return createPolygonPath([
    ILLUSTRATION_CENTER,
    getPolarPoint(ILLUSTRATION_CENTER, RAY_LENGTH, startAngle),
    getPolarPoint(ILLUSTRATION_CENTER, RAY_LENGTH, startAngle + RAY_ANGLE),
  ]);
});

const CONFETTI_OUTLINE: readonly Point[] = [
  [-5, -2.5],
  [5, -2.5],
  [5, 2.5],
  [-5, 2.5],
];

function createConfettiPath(transform: Transform): string {
  return createPolygonPath(CONFETTI_OUTLINE.map((point) => transformPoint(point, transform)));
}

const WHITE_CONFETTI_PATH = mergePaths(createConfettiPath, [
  [32, 96, 30, 1],
  [104, 84, -50, 0.9],
  [150, 34, 60, 0.8],
  [214, 58, -24, 1],
  [262, 30, 40, 0.8],
  [332, 132, -60, 1],
  [282, 186, 24, 0.9],
  [326, 226, -30, 1],
  [30, 222, 70, 0.9],
  [84, 148, 14, 0.8],
]);
const YELLOW_CONFETTI_PATH = createConfettiPath([284, 96, -36, 1.3]);
const CYAN_CONFETTI_PATH = createConfettiPath([72, 184, 40, 1.15]);
const SPARKS_PATH = mergePaths(createSparkPath, [
  [70, 110, 7],
  [178, 58, 5],
  [312, 172, 7],
  [92, 236, 5],
  [250, 78, 4],
]);
const STREAMERS_PATH = [
  'M28 140 q10 0 8 8 t6 9 t6 10',
  'M326 76 q-9 2 -6 9 t-4 10 t-4 9',
  'M276 220 q8 -3 9 4 t8 5 t8 6',
].join(' ');
const PODIUM_PATH = createAreaPath('M0 286 H56 V262 H132 V244 H228 V270 H304 V286 H360');
const PODIUM_TOPS_PATH = mergePaths(createRectPath, [
  [56, 262, 76, 3],
  [132, 244, 96, 3],
  [228, 270, 76, 3],
]);

export function RecordsBackdrop(): ReactNode {
  return (
    <G>
      <G fill={HIGHLIGHT_COLOR}>
        <Path d={RAYS_PATH} fillOpacity={0.05} />
        <Path d={WHITE_CONFETTI_PATH} fillOpacity={0.26} />
        <Path d={SPARKS_PATH} fillOpacity={0.45} />
      </G>
      <Path
        d={STREAMERS_PATH}
        fill="none"
        stroke={HIGHLIGHT_COLOR}
        strokeOpacity={0.26}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
      <Path d={PODIUM_PATH} fill={SHADE_COLOR} fillOpacity={0.14} />
      <Path d={PODIUM_TOPS_PATH} fill={HIGHLIGHT_COLOR} fillOpacity={0.14} />
      <Path d={YELLOW_CONFETTI_PATH} fill={ACCENT_COLORS.yellow} />
      <Path d={CYAN_CONFETTI_PATH} fill={ACCENT_COLORS.cyan} />
    </G>
  );
}
