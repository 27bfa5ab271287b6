import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { ACCENT_COLORS, HIGHLIGHT_COLOR, SHADE_COLOR } from './colors';
import {
  type CircleSpec,
  convertToRadians,
  createRange,
  ILLUSTRATION_CENTER,
  type Point,
  samplePolarCurve,
} from './geometry';
import { createCirclePath, createSparkPath, createSplineCopiesPath, mergePaths } from './paths';

interface Rosette {
  readonly center: Point;
  readonly radius: number;
  readonly amplitude: number;
  readonly lobeCount: number;
  readonly strandCount: number;
}

const POINTS_PER_LOBE = 4;

/** A guilloche: sine waves around a circle, evenly shifted in phase. */
function createRosettePath({ center, radius, amplitude, lobeCount, strandCount }: Rosette): string {
  const strand = samplePolarCurve(
    [0, 0],
    lobeCount * POINTS_PER_LOBE,
    (angle) => radius + amplitude * Math.sin(convertToRadians(angle * lobeCount)),
  );
  const angleStep = 360 / lobeCount / strandCount;
  return createSplineCopiesPath(
    strand,
    createRange(strandCount).map((index) => [...center, index * angleStep, 1]),
  );
}

const CENTER_ROSETTE_PATH = createRosettePath({
  center: ILLUSTRATION_CENTER,
  radius: 98,
  amplitude: 21,
  lobeCount: 12,
  strandCount: 5,
});
const SIDE_ROSETTES_PATH = mergePaths(createRosettePath, [
  { center: [0, 170], radius: 40, amplitude: 17, lobeCount: 7, strandCount: 4 },
  { center: [360, 170], radius: 40, amplitude: 17, lobeCount: 7, strandCount: 4 },
]);
const MEDALLIONS_PATH = mergePaths(createCirclePath, [
  [...ILLUSTRATION_CENTER, 77],
  [0, 170, 21],
  [360, 170, 21],
]);
const COINS: readonly CircleSpec[] = [
  [52, 88, 12],
  [308, 254, 11],
  [252, 42, 8],
];
const COINS_PATH = mergePaths(createCirclePath, COINS);
const COIN_RIMS_PATH = mergePaths(
  createCirclePath,
  COINS.map(([x, y, radius]) => [x, y, radius - 3.5]),
);
const SPARKS_PATH = mergePaths(createSparkPath, [
  [304, 88, 10],
  [54, 252, 7.5],
]);

export function MoneyBackdrop(): ReactNode {
  return (
    <G>
      <Path d={COINS_PATH} fill={HIGHLIGHT_COLOR} fillOpacity={0.1} />
      <G fill="none" stroke={HIGHLIGHT_COLOR} strokeWidth={0.9}>
        <Path d={MEDALLIONS_PATH} fill={SHADE_COLOR} fillOpacity={0.08} strokeOpacity={0.14} />
        <Path d={CENTER_ROSETTE_PATH} strokeOpacity={0.17} />
        <Path d={SIDE_ROSETTES_PATH} strokeOpacity={0.12} />
        <Path d={COIN_RIMS_PATH} strokeOpacity={0.22} />
      </G>
      <Path d={SPARKS_PATH} fill={ACCENT_COLORS.yellow} />
    </G>
  );
}
