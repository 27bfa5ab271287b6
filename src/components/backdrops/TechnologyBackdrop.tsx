import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { ACCENT_COLORS, HIGHLIGHT_COLOR, SHADE_COLOR } from './colors';
import { type Point } from './geometry';
import { createCirclePath, createRectPath, mergePaths, repeatPath } from './paths';

const PAD_RADIUS = 4;
const PIN_COUNT = 7;
const PIN_SPACING = 18;

/** Each trace ends on the outline of one of PADS or outside the viewBox. */
const TRACES_PATH = [
  'M90 116 h-14 l-24 -24 h-18',
  'M90 134 h-24 l-14 -14 H0',
  'M90 152 h-48',
  'M90 188 h-28 l-12 -12 H0',
  'M90 206 h-36 l-14 14 h-14',
  'M90 224 h-14 l-18 18 v18',
  'M270 116 h10 l16 -16 v-16',
  'M270 134 h26 l24 -24 H360',
  'M270 170 h22 l16 -16 h18',
  'M270 188 H360',
  'M270 206 h36 l26 26 H360',
  'M270 224 h12 l18 18 v16',
  'M144 80 v-20',
  'M162 80 v-38 l-12 -12 V0',
  'M180 80 v-52',
  'M198 80 v-28 l16 -16 V0',
  'M216 80 v-14 l24 -24 v-10',
].join(' ');

const PADS: readonly Point[] = [
  [30, 92],
  [38, 152],
  [22, 220],
  [58, 264],
  [296, 80],
  [330, 154],
  [300, 262],
  [144, 56],
  [180, 24],
  [240, 28],
];
const PADS_PATH = mergePaths((center: Point) => createCirclePath([...center, PAD_RADIUS]), PADS);

const PINS_PATH = repeatPath(PIN_COUNT, (index) => {
  const offset = index * PIN_SPACING;
  return mergePaths(createRectPath, [
    [90, 113 + offset, 8, 6],
    [262, 113 + offset, 8, 6],
    [123 + offset, 80, 6, 8],
    [123 + offset, 252, 6, 8],
  ]);
});

export function TechnologyBackdrop(): ReactNode {
  return (
    <G>
      <G fill="none" stroke={HIGHLIGHT_COLOR} strokeOpacity={0.15} strokeWidth={1.5}>
        <Rect x={98} y={88} width={164} height={164} rx={18} fill={SHADE_COLOR} fillOpacity={0.1} />
        <Path d={TRACES_PATH} strokeLinejoin="round" />
        <Path d={PADS_PATH} strokeOpacity={0.3} />
      </G>
      <Path d={PINS_PATH} fill={HIGHLIGHT_COLOR} fillOpacity={0.15} />
      <Circle cx={330} cy={154} r={11} fill={ACCENT_COLORS.cyan} fillOpacity={0.14} />
      <Circle cx={330} cy={154} r={5} fill={ACCENT_COLORS.cyan} />
      <Circle cx={22} cy={220} r={4.8} fill={ACCENT_COLORS.green} />
    </G>
  );
}
