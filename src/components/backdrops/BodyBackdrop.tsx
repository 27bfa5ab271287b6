import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { ACCENT_COLORS, HIGHLIGHT_COLOR } from './colors';
import { ILLUSTRATION_CENTER, type Point, type Transform } from './geometry';
import { createCirclePath, createSplineCopiesPath, mergePaths } from './paths';

const CELL_OUTLINE: readonly Point[] = [
  [22, -4],
  [17, 16],
  [-3, 22],
  [-22, 11],
  [-20, -12],
  [4, -23],
];
const NUCLEUS_OUTLINE: readonly Point[] = [
  [12, -3],
  [4, 8],
  [-7, 0],
  [2, -12],
];
const CELLS: readonly Transform[] = [
  [52, 96, 10, 1.15],
  [102, 74, 140, 0.55],
  [298, 98, 200, 1.1],
  [248, 52, 70, 0.7],
  [322, 226, 300, 0.45],
  [176, 30, 250, 0.45],
  [70, 246, 100, 0.8],
  [268, 262, 20, 0.5],
];
const CELLS_PATH = createSplineCopiesPath(CELL_OUTLINE, CELLS);
const NUCLEI_PATH = createSplineCopiesPath(NUCLEUS_OUTLINE, CELLS);
const PLATELETS_PATH = mergePaths(createCirclePath, [
  [41, 103, 2],
  [50, 110, 1.5],
  [308, 92, 1.8],
  [301, 86, 1.3],
  [20, 150, 2.5],
  [138, 54, 2],
  [210, 58, 2.5],
  [32, 232, 2],
  [326, 254, 2.5],
]);

const INNER_HALO_PATH = createCirclePath([...ILLUSTRATION_CENTER, 82]);
const OUTER_HALO_PATH = createCirclePath([...ILLUSTRATION_CENTER, 100]);

const LEFT_PULSE_PATH = 'M0 176 h14 q6 -13 12 0 h8 l5 9 l10 -52 l11 72 l7 -29 h8 q7 -15 14 0 h13';
const RIGHT_PULSE_PATH = 'M258 176 h16 l5 8 l9 -46 l10 64 l7 -26 h6 q6 -13 12 0 h12';

export function BodyBackdrop(): ReactNode {
  return (
    <G>
      <G fill={HIGHLIGHT_COLOR}>
        <Path d={OUTER_HALO_PATH} fillOpacity={0.03} />
        <Path d={INNER_HALO_PATH} fillOpacity={0.04} />
        <Path
          d={CELLS_PATH}
          fillOpacity={0.05}
          stroke={HIGHLIGHT_COLOR}
          strokeOpacity={0.16}
          strokeWidth={1.4}
        />
        <Path d={NUCLEI_PATH} fillOpacity={0.13} />
        <Path d={PLATELETS_PATH} fillOpacity={0.2} />
      </G>
      <G
        fill="none"
        stroke={HIGHLIGHT_COLOR}
        strokeOpacity={0.3}
        strokeWidth={2}
        strokeLinejoin="round"
      >
        <Path d={LEFT_PULSE_PATH} />
        <Path d={RIGHT_PULSE_PATH} />
      </G>
      <Circle cx={338} cy={176} r={10} fill={ACCENT_COLORS.pink} fillOpacity={0.18} />
      <Circle cx={338} cy={176} r={4.5} fill={ACCENT_COLORS.pink} />
    </G>
  );
}
