import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { HIGHLIGHT_COLOR, SHADE_COLOR } from './colors';
import { type Point } from './geometry';
import {
  createAreaPath,
  createCirclePath,
  createPolygonPath,
  createSplineCopiesPath,
  mergePaths,
} from './paths';

const WIDE_RAYS_PATH = mergePaths(createPolygonPath, [
  [
    [62, 0],
    [118, 0],
    [-14, 300],
  ],
  [
    [146, 0],
    [210, 0],
    [154, 262],
  ],
  [
    [250, 0],
    [304, 0],
    [338, 256],
  ],
]);
const NARROW_RAYS_PATH = mergePaths(createPolygonPath, [
  [
    [80, 0],
    [106, 0],
    [20, 220],
  ],
  [
    [164, 0],
    [194, 0],
    [158, 220],
  ],
  [
    [264, 0],
    [288, 0],
    [322, 210],
  ],
]);

const BUBBLES_PATH = mergePaths(createCirclePath, [
  [76, 122, 5.5],
  [56, 158, 9.5],
  [44, 208, 4.5],
  [64, 222, 2.5],
  [276, 72, 4.5],
  [294, 110, 12.5],
  [314, 152, 6.5],
]);
const BUBBLE_HIGHLIGHTS_PATH = 'M286 109 a8 8 0 0 1 7 -7 M50.5 157 a5.5 5.5 0 0 1 4.5 -4.5';

const FISH_OUTLINE: readonly Point[] = [
  [11, 0],
  [11, 0],
  [3, -7],
  [-6, -1],
  [-6, -1],
  [-11, -4],
  [-11, -4],
  [-9, 0],
  [-11, 4],
  [-11, 4],
  [-6, 1],
  [-6, 1],
  [3, 7],
];
const FISH_PATH = createSplineCopiesPath(FISH_OUTLINE, [
  [288, 214, 190, 1],
  [318, 206, 190, 0.75],
  [314, 226, 190, 0.85],
]);

const BACK_WAVE_PATH = createAreaPath('M-20 246 q35 -22 70 0 t70 0 t70 0 t70 0 t70 0 t70 0');
const FRONT_WAVE_PATH = createAreaPath('M-55 272 q35 -20 70 0 t70 0 t70 0 t70 0 t70 0 t70 0');

export function OceanBackdrop(): ReactNode {
  return (
    <G>
      <G fill={HIGHLIGHT_COLOR}>
        <Path d={WIDE_RAYS_PATH} fillOpacity={0.055} />
        <Path d={NARROW_RAYS_PATH} fillOpacity={0.03} />
        <Path d={FISH_PATH} fillOpacity={0.16} />
      </G>
      <G stroke={HIGHLIGHT_COLOR} strokeWidth={1.4} strokeLinecap="round">
        <Path d={BUBBLES_PATH} fill={HIGHLIGHT_COLOR} fillOpacity={0.08} strokeOpacity={0.3} />
        <Path d={BUBBLE_HIGHLIGHTS_PATH} fill="none" strokeOpacity={0.45} />
      </G>
      <Path d={BACK_WAVE_PATH} fill={SHADE_COLOR} fillOpacity={0.09} />
      <Path d={FRONT_WAVE_PATH} fill={SHADE_COLOR} fillOpacity={0.11} />
    </G>
  );
}
