import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { ACCENT_COLORS, HIGHLIGHT_COLOR } from './colors';
import { getPolarPoint, type Point } from './geometry';
import { createCirclePath, formatPoint, mergePaths } from './paths';

interface Neuron {
  readonly center: Point;
  readonly radius: number;
  /** End points of the dendrites, in clockwise order. */
  readonly terminals: readonly Point[];
}

const DENDRITE_BEND_ANGLE = 16;

const NEURONS: readonly Neuron[] = [
  {
    center: [58, 116],
    radius: 24,
    terminals: [
      [124, 74],
      [112, 146],
      [44, 180],
      [-12, 134],
      [14, 74],
    ],
  },
  {
    center: [62, 232],
    radius: 17,
    terminals: [
      [44, 180],
      [114, 204],
      [132, 268],
      [26, 274],
      [-8, 212],
    ],
  },
  {
    center: [190, 48],
    radius: 18,
    terminals: [
      [150, -8],
      [240, 10],
      [248, 76],
      [178, 96],
      [124, 74],
    ],
  },
  {
    center: [302, 122],
    radius: 21,
    terminals: [
      [248, 76],
      [334, 78],
      [372, 144],
      [316, 184],
      [250, 148],
    ],
  },
  {
    center: [294, 236],
    radius: 16,
    terminals: [
      [316, 184],
      [368, 226],
      [328, 276],
      [230, 270],
      [248, 204],
    ],
  },
];

/** The angle at which a dendrite leaves the cell body before it curves towards its terminal. */
function getDendriteAngle([x, y]: Point, [terminalX, terminalY]: Point): number {
  return (Math.atan2(terminalY - y, terminalX - x) * 180) / Math.PI + DENDRITE_BEND_ANGLE;
}

function createCellBodyPath({ center, radius, terminals }: Neuron): string {
  const tips = terminals.map((terminal) =>
    formatPoint(getPolarPoint(center, radius, getDendriteAngle(center, terminal))),
  );
  return `M${[...tips, tips[0]].join(` Q${formatPoint(center)} `)} Z`;
}

function createDendritesPath({ center, radius, terminals }: Neuron): string {
  return mergePaths((terminal: Point) => {
    const angle = getDendriteAngle(center, terminal);
    const start = getPolarPoint(center, radius, angle);
    const control = getPolarPoint(center, 2 * radius, angle);
    return `M${formatPoint(start)} Q${formatPoint(control)} ${formatPoint(terminal)}`;
  }, terminals);
}

function createNucleusPath({ center, radius }: Neuron): string {
  return createCirclePath([...center, radius / 5]);
}

const CELL_BODIES_PATH = mergePaths(createCellBodyPath, NEURONS);
const DENDRITES_PATH = mergePaths(createDendritesPath, NEURONS);
const NUCLEI_PATH = mergePaths(createNucleusPath, NEURONS);
const SYNAPSES_PATH = mergePaths(
  (center: Point) => createCirclePath([...center, 2.6]),
  NEURONS.flatMap((neuron) => neuron.terminals),
);

export function MindBackdrop(): ReactNode {
  return (
    <G>
      <G stroke={HIGHLIGHT_COLOR} strokeOpacity={0.16} strokeWidth={1.4} strokeLinejoin="round">
        <Path d={CELL_BODIES_PATH} fill={HIGHLIGHT_COLOR} fillOpacity={0.1} />
        <Path d={DENDRITES_PATH} fill="none" />
      </G>
      <Path d={NUCLEI_PATH} fill={HIGHLIGHT_COLOR} fillOpacity={0.26} />
      <Path d={SYNAPSES_PATH} fill={HIGHLIGHT_COLOR} fillOpacity={0.32} />
      <Circle cx={248} cy={76} r={12} fill={ACCENT_COLORS.yellow} fillOpacity={0.16} />
      <Circle cx={248} cy={76} r={5} fill={ACCENT_COLORS.yellow} />
      <Circle cx={44} cy={180} r={10} fill={ACCENT_COLORS.cyan} fillOpacity={0.16} />
      <Circle cx={44} cy={180} r={4} fill={ACCENT_COLORS.cyan} />
    </G>
  );
}
