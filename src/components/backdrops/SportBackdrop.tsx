import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { ACCENT_COLORS, HIGHLIGHT_COLOR, SHADE_COLOR } from './colors';
import { getPolarPoint, type Point } from './geometry';
import { createCirclePath, createPolylinePath, repeatPath } from './paths';

const LANE_COUNT = 4;
const LANE_WIDTH = 11;
const INNER_RADIUS = 70;
const BEND_CENTER: Point = [220, 170];

/** `laneOffset` counts lanes from the inner edge: 0.5 is the middle of the first lane. */
function getLaneRadius(laneOffset: number): number {
  return INNER_RADIUS + laneOffset * LANE_WIDTH;
}

function getBendPoint(laneOffset: number, angle: number): Point {
  return getPolarPoint(BEND_CENTER, getLaneRadius(laneOffset), angle);
}

function createLaneLinePath(laneOffset: number): string {
  const [x, y] = BEND_CENTER;
  const radius = getLaneRadius(laneOffset);
  return `M-80 ${y - radius} H${x} a${radius} ${radius} 0 0 1 0 ${2 * radius} H-80`;
}

const TRACK_PATH = createLaneLinePath(LANE_COUNT / 2);
const LANE_LINES_PATH = repeatPath(LANE_COUNT + 1, createLaneLinePath);
const START_LINES_PATH = repeatPath(LANE_COUNT, (laneIndex) => {
  const angle = 66 - laneIndex * 14;
  return createPolylinePath([getBendPoint(laneIndex, angle), getBendPoint(laneIndex + 1, angle)]);
});
const YELLOW_RUNNER_PATH = createCirclePath([...getBendPoint(2.5, -52), 4.5]);
const CYAN_RUNNER_PATH = createCirclePath([...getBendPoint(3.5, -14), 4.5]);

export function SportBackdrop(): ReactNode {
  return (
    <G fill="none">
      <Path
        d={TRACK_PATH}
        stroke={SHADE_COLOR}
        strokeOpacity={0.09}
        strokeWidth={LANE_COUNT * LANE_WIDTH}
      />
      <Path d={LANE_LINES_PATH} stroke={HIGHLIGHT_COLOR} strokeOpacity={0.15} strokeWidth={1.3} />
      <Path d={START_LINES_PATH} stroke={HIGHLIGHT_COLOR} strokeOpacity={0.3} strokeWidth={2} />
      <Path d={YELLOW_RUNNER_PATH} fill={ACCENT_COLORS.yellow} />
      <Path d={CYAN_RUNNER_PATH} fill={ACCENT_COLORS.cyan} />
    </G>
  );
}
