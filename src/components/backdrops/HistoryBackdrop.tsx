import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { ACCENT_COLORS, HIGHLIGHT_COLOR, SHADE_COLOR } from './colors';
import { BACKDROP_WIDTH, getPolarPoint, type Point } from './geometry';
import { createAreaPath, createPolylinePath, mergePaths, repeatPath } from './paths';

interface Arch {
  readonly center: Point;
  readonly radius: number;
  readonly thickness: number;
  readonly stoneCount: number;
}

const FLOOR_Y = 254;
const PIER_STONE_HEIGHT = 26;
const MEANDER_UNIT_WIDTH = 20;

const ARCHES: readonly Arch[] = [
  { center: [180, 150], radius: 86, thickness: 18, stoneCount: 11 },
  { center: [22, 176], radius: 34, thickness: 12, stoneCount: 7 },
  { center: [338, 176], radius: 34, thickness: 12, stoneCount: 7 },
];

function createOpeningPath({ center: [x, y], radius }: Arch): string {
  return `M${x - radius} ${FLOOR_Y} V${y} a${radius} ${radius} 0 0 1 ${2 * radius} 0 V${FLOOR_Y}`;
}

function createMasonryPath(arch: Arch): string {
  return mergePaths(createOpeningPath, [arch, { ...arch, radius: arch.radius + arch.thickness }]);
}

function createJointsPath({ center, radius, thickness, stoneCount }: Arch): string {
  const [x, y] = center;
  const radialJoints = repeatPath(stoneCount - 1, (index) => {
    const angle = (-180 * (index + 1)) / stoneCount;
    return createPolylinePath([
      getPolarPoint(center, radius, angle),
      getPolarPoint(center, radius + thickness, angle),
    ]);
  });
  const pierJoints = repeatPath(Math.floor((FLOOR_Y - y) / PIER_STONE_HEIGHT), (index) => {
    const jointY = y + index * PIER_STONE_HEIGHT;
    return `M${x - radius} ${jointY} h${-thickness} M${x + radius} ${jointY} h${thickness}`;
  });
  return `${radialJoints} ${pierJoints}`;
}

const OPENINGS_PATH = mergePaths(createOpeningPath, ARCHES);
const MASONRY_PATH = mergePaths(createMasonryPath, ARCHES);
const JOINTS_PATH = mergePaths(createJointsPath, ARCHES);
const FLOOR_PATH = createAreaPath(`M0 ${FLOOR_Y} H${BACKDROP_WIDTH}`);
const MEANDER_PATH = repeatPath(
  BACKDROP_WIDTH / MEANDER_UNIT_WIDTH,
  (index) => `M${index * MEANDER_UNIT_WIDTH} 277 h2.5 v-15 h15 v10 h-5 v-5 h-5 v10 h12.5`,
);
const BIRDS_PATH = 'M292 92 q6 -5 11 2 q5 -7 11 -4 M318 108 q4 -4 8 1 q4 -5 8 -3';

export function HistoryBackdrop(): ReactNode {
  return (
    <G>
      <Path d={OPENINGS_PATH} fill={SHADE_COLOR} fillOpacity={0.08} />
      <Path d={FLOOR_PATH} fill={SHADE_COLOR} fillOpacity={0.14} />
      <G fill="none" stroke={HIGHLIGHT_COLOR} strokeOpacity={0.12} strokeWidth={1.2}>
        <Path d={MASONRY_PATH} fill={HIGHLIGHT_COLOR} fillOpacity={0.06} fillRule="evenodd" />
        <Path d={JOINTS_PATH} />
        <Path d={MEANDER_PATH} strokeWidth={1.5} />
        <Path d={BIRDS_PATH} strokeOpacity={0.32} strokeWidth={1.5} strokeLinecap="round" />
      </G>
      <Circle cx={52} cy={94} r={15} fill={ACCENT_COLORS.yellow} fillOpacity={0.12} />
      <Circle cx={52} cy={94} r={7.5} fill={ACCENT_COLORS.yellow} />
    </G>
  );
}
