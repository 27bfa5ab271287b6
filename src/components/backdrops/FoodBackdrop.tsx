import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { ACCENT_COLORS, HIGHLIGHT_COLOR, SHADE_COLOR } from './colors';
import { ILLUSTRATION_CENTER, type Point, type RectSpec, samplePolarCurve } from './geometry';
import {
  createCirclePath,
  createRectPath,
  createSplineCopiesPath,
  formatPoint,
  mergePaths,
  repeatPath,
} from './paths';

const STRIPE_WIDTH = 13;

/** Widths and heights are odd multiples of STRIPE_WIDTH, so that each edge has a stripe. */
const NAPKINS: readonly RectSpec[] = [
  [0, 85.5, 65, 169],
  [295, 85.5, 65, 169],
];

function createVerticalStripesPath([x, y, width, height]: RectSpec): string {
  return repeatPath(Math.ceil(width / STRIPE_WIDTH / 2), (index) =>
    createRectPath([x + 2 * index * STRIPE_WIDTH, y, STRIPE_WIDTH, height]),
  );
}

function createHorizontalStripesPath([x, y, width, height]: RectSpec): string {
  return repeatPath(Math.ceil(height / STRIPE_WIDTH / 2), (index) =>
    createRectPath([x, y + 2 * index * STRIPE_WIDTH, width, STRIPE_WIDTH]),
  );
}

const VERTICAL_STRIPES_PATH = mergePaths(createVerticalStripesPath, NAPKINS);
const HORIZONTAL_STRIPES_PATH = mergePaths(createHorizontalStripesPath, NAPKINS);

const PLATE_RIM_PATH = mergePaths(createCirclePath, [
  [...ILLUSTRATION_CENTER, 106],
  [...ILLUSTRATION_CENTER, 84],
]);
const PLATE_PATTERN_PATH = mergePaths(
  (center: Point) => createCirclePath([...center, 1.4]),
  samplePolarCurve(ILLUSTRATION_CENTER, 48, () => 95),
);
const PLATE_WELL_PATH = createCirclePath([...ILLUSTRATION_CENTER, 84]);

const FORK_TINE = 'a2 2 0 0 1 4 0';
const FORK_GAP = 'v26 a1.75 1.75 0 0 0 3.5 0 v-26';
const FORK_PATH = [
  `M21 106 ${repeatPath(3, () => `${FORK_TINE} ${FORK_GAP}`)} ${FORK_TINE}`,
  'v32 c0 12 -10 12 -10 24 l2.5 72 a5.75 5.75 0 0 1 -11.5 0 l2.5 -72 c0 -12 -10 -12 -10 -24 Z',
].join(' ');
const KNIFE_PATH =
  'M332 106 q0 -5 -4 -2 c-12 12 -14 44 -12 66 q1 5 8 6 l-2 58 a5.5 5.5 0 0 0 11 0 Z';

const STEAM_PATH = mergePaths(
  (start: Point) => `M${formatPoint(start)} q-7 -7 0 -14 t0 -14`,
  [
    [162, 54],
    [180, 48],
    [198, 54],
  ],
);

const HERB_OUTLINE: readonly Point[] = [
  [0, 0],
  [0, 0],
  [4, -6],
  [12, -5],
  [18, 0],
  [18, 0],
  [12, 5],
  [4, 6],
];
const HERBS_PATH = createSplineCopiesPath(HERB_OUTLINE, [
  [246, 238, -72, 1.1],
  [248, 241, -8, 0.85],
]);

export function FoodBackdrop(): ReactNode {
  return (
    <G fill={HIGHLIGHT_COLOR}>
      <G fill={SHADE_COLOR} fillOpacity={0.07}>
        <Path d={VERTICAL_STRIPES_PATH} />
        <Path d={HORIZONTAL_STRIPES_PATH} />
      </G>
      <Path
        d={STEAM_PATH}
        fill="none"
        stroke={HIGHLIGHT_COLOR}
        strokeOpacity={0.16}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Path d={PLATE_WELL_PATH} fillOpacity={0.03} />
      <Path
        d={PLATE_RIM_PATH}
        fillOpacity={0.08}
        fillRule="evenodd"
        stroke={HIGHLIGHT_COLOR}
        strokeOpacity={0.14}
        strokeWidth={1.3}
      />
      <G fillOpacity={0.22}>
        <Path d={PLATE_PATTERN_PATH} />
        <Path d={FORK_PATH} />
        <Path d={KNIFE_PATH} />
      </G>
      <Path d={HERBS_PATH} fill={ACCENT_COLORS.green} />
    </G>
  );
}
