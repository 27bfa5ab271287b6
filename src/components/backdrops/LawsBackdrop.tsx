import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { ACCENT_COLORS, HIGHLIGHT_COLOR, SHADE_COLOR } from './colors';
import { BACKDROP_WIDTH, ILLUSTRATION_CENTER, samplePolarCurve } from './geometry';
import {
  createAreaPath,
  createCirclePath,
  createRectPath,
  createSplinePath,
  mergePaths,
  repeatPath,
} from './paths';

const COLUMN_CENTERS_X = [42, 318];
const FLUTE_COUNT = 3;
const SEAL_SCALLOP_COUNT = 28;

function createColumnPath(centerX: number): string {
  return mergePaths(createRectPath, [
    [centerX - 23, 80, 46, 6],
    [centerX - 18, 88, 36, 6],
    [centerX - 15, 96, 30, 148],
    [centerX - 18, 246, 36, 6],
    [centerX - 23, 254, 46, 8],
  ]);
}

function createFlutesPath(centerX: number): string {
  return repeatPath(FLUTE_COUNT, (index) => `M${centerX + (index - 1) * 8} 105 v130`);
}

const COLUMNS_PATH = mergePaths(createColumnPath, COLUMN_CENTERS_X);
const FLUTES_PATH = mergePaths(createFlutesPath, COLUMN_CENTERS_X);
const PEDIMENT_PATH = 'M14 78 v-7 h32 L180 18 L314 71 h32 v7 Z M82 68 H278 L180 29 Z';
const SEAL_PATH = createSplinePath(
  samplePolarCurve(ILLUSTRATION_CENTER, 2 * SEAL_SCALLOP_COUNT, (_angle, index) =>
    index % 2 === 0 ? 88 : 78,
  ),
);
const SEAL_RING_PATH = createCirclePath([...ILLUSTRATION_CENTER, 73]);
const UPPER_STEP_PATH = createAreaPath(`M0 264 H${BACKDROP_WIDTH}`);
const LOWER_STEP_PATH = createAreaPath(`M0 276 H${BACKDROP_WIDTH}`);

export function LawsBackdrop(): ReactNode {
  return (
    <G>
      <G fill={HIGHLIGHT_COLOR}>
        <Path d={PEDIMENT_PATH} fillOpacity={0.07} fillRule="evenodd" />
        <Path d={COLUMNS_PATH} fillOpacity={0.09} />
      </G>
      <G fill="none" stroke={HIGHLIGHT_COLOR} strokeLinecap="round" strokeWidth={1.3}>
        <Path d={FLUTES_PATH} stroke={SHADE_COLOR} strokeOpacity={0.11} strokeWidth={3} />
        <Path d={SEAL_PATH} fill={HIGHLIGHT_COLOR} fillOpacity={0.05} strokeOpacity={0.15} />
        <Path d={SEAL_RING_PATH} strokeOpacity={0.1} />
      </G>
      <Path d={UPPER_STEP_PATH} fill={SHADE_COLOR} fillOpacity={0.08} />
      <Path d={LOWER_STEP_PATH} fill={SHADE_COLOR} fillOpacity={0.08} />
      <Circle cx={180} cy={52} r={10} fill={ACCENT_COLORS.yellow} fillOpacity={0.14} />
      <Circle cx={180} cy={52} r={5} fill={ACCENT_COLORS.yellow} />
    </G>
  );
}
