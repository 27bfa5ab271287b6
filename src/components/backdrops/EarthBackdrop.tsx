import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { ACCENT_COLORS, HIGHLIGHT_COLOR, SHADE_COLOR } from './colors';
import { type CircleSpec, createRange, type Point, samplePolarCurve } from './geometry';
import { createAreaPath, createPolylinePath, createSplinePath, mergePaths } from './paths';

const CONTOUR_POINT_COUNT = 18;
const CONTOUR_LEVEL_COUNT = 7;

/** The centre and the outermost contour radius of each hill. */
const HILLS: readonly CircleSpec[] = [
  [38, 150, 84],
  [320, 136, 86],
  [180, 4, 74],
];

/** One smooth displacement field for all contours, so that they never intersect. */
function displacePoint([x, y]: Point): Point {
  return [x + 9 * Math.sin(y / 21) + 4 * Math.sin((x + y) / 17), y + 8 * Math.sin(x / 19)];
}

function createContoursPath(levelIndex: number): string {
  const scale = (levelIndex + 1) / CONTOUR_LEVEL_COUNT;
  const contours = HILLS.map(([x, y, radius]) =>
    samplePolarCurve([x, y], CONTOUR_POINT_COUNT, () => radius * scale).map(displacePoint),
  );
  return mergePaths(createSplinePath, contours);
}

const CONTOUR_PATHS = createRange(CONTOUR_LEVEL_COUNT).map(createContoursPath);

const BACK_RIDGE_PATH = createAreaPath(
  createPolylinePath([
    [0, 262],
    [30, 244],
    [54, 258],
    [92, 228],
    [140, 266],
    [214, 262],
    [262, 230],
    [284, 248],
    [318, 228],
    [360, 258],
  ]),
);
const FRONT_RIDGE_PATH = createAreaPath(
  createPolylinePath([
    [0, 276],
    [20, 284],
    [58, 266],
    [104, 284],
    [166, 258],
    [226, 284],
    [280, 264],
    [326, 282],
    [360, 268],
  ]),
);
const YELLOW_SUMMIT_PATH = 'M325.5 123 l5.5 9.5 h-11 Z';
const ORANGE_SUMMIT_PATH = 'M41 151.5 l4.5 8 h-9 Z';

export function EarthBackdrop(): ReactNode {
  return (
    <G>
      <G fill={HIGHLIGHT_COLOR} fillOpacity={0.014} stroke={HIGHLIGHT_COLOR} strokeOpacity={0.13}>
        {CONTOUR_PATHS.map((path, levelIndex) => (
          <Path key={levelIndex} d={path} strokeWidth={levelIndex % 3 === 1 ? 1.7 : 0.9} />
        ))}
      </G>
      <Path d={BACK_RIDGE_PATH} fill={SHADE_COLOR} fillOpacity={0.1} />
      <Path d={FRONT_RIDGE_PATH} fill={SHADE_COLOR} fillOpacity={0.12} />
      <Path d={YELLOW_SUMMIT_PATH} fill={ACCENT_COLORS.yellow} />
      <Path d={ORANGE_SUMMIT_PATH} fill={ACCENT_COLORS.orange} />
    </G>
  );
}
