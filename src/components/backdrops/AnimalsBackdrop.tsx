import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { ACCENT_COLORS, HIGHLIGHT_COLOR, SHADE_COLOR } from './colors';
import { type Point, type Transform, transformPoint } from './geometry';
import {
  createAreaPath,
  createCirclePath,
  createPolylinePath,
  createSplineCopiesPath,
  mergePaths,
  repeatPath,
} from './paths';

const LEAF_OUTLINE: readonly Point[] = [
  [0, 0],
  [0, 0],
  [9, -9],
  [26, -8],
  [42, 0],
  [42, 0],
  [26, 8],
  [9, 9],
];
const LEAF_PAIR_COUNT = 4;
const LEAF_PAIR_SPACING = 25;
const LEAF_ANGLES = [-48, 48];

const PAW_PAD_OUTLINE: readonly Point[] = [
  [-3, -4],
  [3, -4],
  [10, 6],
  [5, 10],
  [0, 7],
  [-5, 10],
  [-10, 6],
];
const PAW_TOES: readonly Transform[] = [
  [-10, -4, -28, 0.9],
  [-4, -11, -10, 1],
  [4, -11, 10, 1],
  [10, -4, 28, 0.9],
];
const TOE_OUTLINE: readonly Point[] = [
  [-3, -4.5],
  [3, -4.5],
  [3.4, 4.5],
  [-3.4, 4.5],
];

function createLeavesPath(branch: Transform): string {
  const [, , branchAngle, branchScale] = branch;
  return repeatPath(LEAF_PAIR_COUNT, (index) => {
    const origin = transformPoint([(index + 1) * LEAF_PAIR_SPACING, 0], branch);
    const scale = branchScale * (1 - index * 0.07);
    const angles = index === LEAF_PAIR_COUNT - 1 ? [...LEAF_ANGLES, 0] : LEAF_ANGLES;
    const leaves = angles.map((angle): Transform => [...origin, branchAngle + angle, scale]);
    return createSplineCopiesPath(LEAF_OUTLINE, leaves);
  });
}

function createStemPath(branch: Transform): string {
  const [x, y] = branch;
  return createPolylinePath([
    [x, y],
    transformPoint([LEAF_PAIR_COUNT * LEAF_PAIR_SPACING, 0], branch),
  ]);
}

function createPawPrintsPath(transforms: readonly Transform[]): string {
  const toeOutlines = PAW_TOES.map((toe) => TOE_OUTLINE.map((point) => transformPoint(point, toe)));
  return [PAW_PAD_OUTLINE, ...toeOutlines]
    .map((outline) => createSplineCopiesPath(outline, transforms))
    .join(' ');
}

const FRONT_BRANCHES: readonly Transform[] = [
  [-8, 250, -66, 1.05],
  [368, 272, -122, 0.85],
];
const BACK_BRANCHES: readonly Transform[] = [
  [-22, 170, -48, 0.95],
  [384, 214, -118, 0.9],
];
const FRONT_LEAVES_PATH = mergePaths(createLeavesPath, FRONT_BRANCHES);
const FRONT_STEMS_PATH = mergePaths(createStemPath, FRONT_BRANCHES);
const BACK_LEAVES_PATH = mergePaths(createLeavesPath, BACK_BRANCHES);
const BACK_STEMS_PATH = mergePaths(createStemPath, BACK_BRANCHES);
const PAW_PRINTS_PATH = createPawPrintsPath([
  [288, 126, -20, 0.95],
  [254, 92, -36, 0.9],
  [246, 52, -46, 0.85],
  [202, 50, -58, 0.8],
  [178, 20, -62, 0.75],
]);

const FIREFLIES: readonly Point[] = [
  [84, 226],
  [306, 90],
];
const FIREFLIES_PATH = mergePaths((center: Point) => createCirclePath([...center, 3]), FIREFLIES);

const BACK_HILL_PATH = createAreaPath('M0 268 C80 226 160 244 230 262 S330 268 360 256');
const FRONT_HILL_PATH = createAreaPath('M0 274 C70 292 130 282 200 266 S320 262 360 284');

export function AnimalsBackdrop(): ReactNode {
  return (
    <G>
      <G fill={SHADE_COLOR} fillOpacity={0.1}>
        <Path d={BACK_LEAVES_PATH} />
        <Path d={BACK_STEMS_PATH} stroke={SHADE_COLOR} strokeOpacity={0.1} strokeWidth={1.6} />
        <Path d={BACK_HILL_PATH} />
        <Path d={FRONT_HILL_PATH} />
      </G>
      <Path d={FRONT_LEAVES_PATH} fill={HIGHLIGHT_COLOR} fillOpacity={0.11} />
      <Path d={FRONT_STEMS_PATH} stroke={HIGHLIGHT_COLOR} strokeOpacity={0.16} strokeWidth={1.6} />
      <Path d={PAW_PRINTS_PATH} fill={HIGHLIGHT_COLOR} fillOpacity={0.15} />
      <Path
        d={FIREFLIES_PATH}
        fill={ACCENT_COLORS.yellow}
        stroke={ACCENT_COLORS.yellow}
        strokeOpacity={0.18}
        strokeWidth={6}
      />
    </G>
  );
}
