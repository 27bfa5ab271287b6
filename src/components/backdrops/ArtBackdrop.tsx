import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { ACCENT_COLORS, HIGHLIGHT_COLOR } from './colors';
import { ILLUSTRATION_CENTER, type Point } from './geometry';
import {
  createCirclePath,
  createRectPath,
  createSplineCopiesPath,
  formatPoint,
  mergePaths,
  repeatPath,
} from './paths';

const STAVE_LINE_COUNT = 5;
const STAVE_LINE_SPACING = 11;
const STEM_HEIGHT = 30;

const NOTE_HEAD_OUTLINE: readonly Point[] = [
  [-7, -5],
  [7, -5],
  [7, 5],
  [-7, 5],
];
const NOTES: readonly Point[] = [
  [30, 198],
  [60, 182],
  [284, 146],
  [322, 122],
  [84, 108],
];

function createNoteHeadPath(center: Point): string {
  return createSplineCopiesPath(NOTE_HEAD_OUTLINE, [[...center, -22, 1]]);
}

function createStemPath([x, y]: Point): string {
  return createRectPath([x + 4.8, y - STEM_HEIGHT - 1, 2, STEM_HEIGHT]);
}

const STAVE_PATH = repeatPath(
  STAVE_LINE_COUNT,
  (index) => `M-10 ${196 + index * STAVE_LINE_SPACING} c60 -52 120 -40 190 -42 s130 -30 190 -84`,
);

/** All subpaths wind clockwise, so their overlaps are filled once. */
const NOTES_PATH = [
  mergePaths(createNoteHeadPath, NOTES),
  mergePaths(createStemPath, NOTES),
  'M34.8 166 l32 -16 v6 l-32 16 Z',
  'M290.8 115 c1 8 14 9 8 23 c1 -9 -4 -11 -8 -13 Z',
  'M90.8 77 c1 8 14 9 8 23 c1 -9 -4 -11 -8 -13 Z',
].join(' ');

const BRISTLE_WIDTH = 11;
const BRUSH_TRANSFORM = `translate(${formatPoint(ILLUSTRATION_CENTER)}) rotate(-18)`;

type BristleSpan = readonly [startX: number, endX: number];

/** Adjacent lines overlap by one unit, which joins them into one brush stroke without seams. */
function createBrushStrokePath(topY: number, spans: readonly BristleSpan[]): string {
  return spans
    .map(([startX, endX], index) => `M${startX} ${topY + index * (BRISTLE_WIDTH - 1)} H${endX}`)
    .join(' ');
}

const BRUSH_STROKES_PATH = [
  createBrushStrokePath(-124, [
    [6, 104],
    [-14, 128],
    [-2, 112],
    [-22, 92],
  ]),
  createBrushStrokePath(66, [
    [-6, 128],
    [-52, 150],
    [-30, 122],
    [-44, 138],
  ]),
].join(' ');
const DROPLETS_PATH = mergePaths(createCirclePath, [
  [296, 256, 6],
  [332, 236, 3],
  [82, 250, 7],
  [58, 266, 3],
  [276, 70, 4],
]);

export function ArtBackdrop(): ReactNode {
  return (
    <G>
      <Path
        d={BRUSH_STROKES_PATH}
        transform={BRUSH_TRANSFORM}
        fill="none"
        stroke={HIGHLIGHT_COLOR}
        strokeOpacity={0.075}
        strokeWidth={BRISTLE_WIDTH}
        strokeLinecap="round"
      />
      <Path
        d={STAVE_PATH}
        fill="none"
        stroke={HIGHLIGHT_COLOR}
        strokeOpacity={0.18}
        strokeWidth={1.2}
      />
      <G fill={HIGHLIGHT_COLOR}>
        <Path d={DROPLETS_PATH} fillOpacity={0.1} />
        <Path d={NOTES_PATH} fillOpacity={0.27} />
      </G>
      <Circle cx={318} cy={264} r={4} fill={ACCENT_COLORS.cyan} />
      <Circle cx={34} cy={116} r={5.5} fill={ACCENT_COLORS.yellow} />
    </G>
  );
}
