import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { ACCENT_COLORS, HIGHLIGHT_COLOR } from './colors';
import { type Point, type RectSpec } from './geometry';
import { createCirclePath, mergePaths } from './paths';

const CORNER_RADIUS = 13;

/** The tail is at the bottom of the edge at `x`. A negative `width` mirrors the bubble. */
function createBubblePath([x, y, width, height]: RectSpec): string {
  const direction = Math.sign(width);
  const cornerWidth = direction * CORNER_RADIUS;
  const arc = `a${CORNER_RADIUS} ${CORNER_RADIUS} 0 0 ${direction > 0 ? 1 : 0}`;
  return [
    `M${x} ${y + CORNER_RADIUS} ${arc} ${cornerWidth} ${-CORNER_RADIUS}`,
    `H${x + width - cornerWidth} ${arc} ${cornerWidth} ${CORNER_RADIUS}`,
    `V${y + height - CORNER_RADIUS} ${arc} ${-cornerWidth} ${CORNER_RADIUS}`,
    `H${x + cornerWidth + direction * 12} l${direction * -14} 9 l${direction * 2} -9`,
    `${arc} ${-cornerWidth} ${-CORNER_RADIUS} Z`,
  ].join(' ');
}

function createQuoteMarkPath([x, y]: Point): string {
  return `M${x} ${y} q0 -13 12 -17 l1.5 3 q-6 3 -6.5 7 a7 7 0 1 1 -7 7 Z`;
}

const FILLED_BUBBLES_PATH = mergePaths(createBubblePath, [
  [100, 82, -78, 44],
  [270, 160, 70, 42],
  [190, 32, 50, 28],
]);
const OUTLINED_BUBBLES_PATH = mergePaths(createBubblePath, [
  [262, 84, 62, 40],
  [86, 186, -60, 36],
]);
const TEXT_LINES_PATH = 'M38 98 h46 M38 110 h28 M285 175 h18 m8 0 h14 M285 187 h28 M204 46 h22';
const WAVEFORM_PATH = [4, 12, 20, 9, 15, 4]
  .map((height, index) => `M${277 + index * 6.4} ${104 - height / 2} v${height}`)
  .join(' ');
const TYPING_DOTS_PATH = mergePaths(createCirclePath, [
  [43, 204, 3.5],
  [56, 204, 3.5],
]);
const QUOTE_MARKS_PATH = mergePaths(createQuoteMarkPath, [
  [124, 72],
  [143, 72],
]);
const CLOSING_QUOTE_TRANSFORM = 'rotate(180 210 158)';

export function LanguageBackdrop(): ReactNode {
  return (
    <G>
      <G fill={HIGHLIGHT_COLOR}>
        <Path d={FILLED_BUBBLES_PATH} fillOpacity={0.09} />
        <Path d={TYPING_DOTS_PATH} fillOpacity={0.3} />
        <Path d={QUOTE_MARKS_PATH} fillOpacity={0.15} />
        <Path d={QUOTE_MARKS_PATH} fillOpacity={0.15} transform={CLOSING_QUOTE_TRANSFORM} />
      </G>
      <G fill="none" stroke={HIGHLIGHT_COLOR} strokeLinecap="round" strokeLinejoin="round">
        <Path d={OUTLINED_BUBBLES_PATH} strokeOpacity={0.2} strokeWidth={1.4} />
        <Path d={TEXT_LINES_PATH} strokeOpacity={0.18} strokeWidth={4} />
        <Path d={WAVEFORM_PATH} stroke={ACCENT_COLORS.cyan} strokeOpacity={0.8} strokeWidth={2.4} />
      </G>
      <Circle cx={69} cy={204} r={3.8} fill={ACCENT_COLORS.yellow} />
    </G>
  );
}
