import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { ACCENT_COLORS, HIGHLIGHT_COLOR } from './colors';
import { createRange, getPolarPoint, type Point } from './geometry';
import { createCirclePath, createPolygonPath, createPolylinePath, mergePaths } from './paths';

type LatticeCell = readonly [column: number, row: number];
type LatticeVertex = readonly [column: number, row: number, angle: number];

const HEXAGON_RADIUS = 24;
const INNER_BOND_RADIUS = 18;
const COLUMN_WIDTH = HEXAGON_RADIUS * 1.5;
const ROW_HEIGHT = HEXAGON_RADIUS * Math.sqrt(3);

/** Odd columns are offset downwards by half a row. */
function getVertexPoint([column, row, angle]: LatticeVertex, radius = HEXAGON_RADIUS): Point {
  const center: Point = [column * COLUMN_WIDTH, (row + (column % 2) / 2) * ROW_HEIGHT];
  return getPolarPoint(center, radius, angle);
}

function createHexagonPath(cell: LatticeCell): string {
  return createPolygonPath(createRange(6).map((index) => getVertexPoint([...cell, index * 60])));
}

function createInnerBondPath([column, row, angle]: LatticeVertex): string {
  return createPolylinePath([
    getVertexPoint([column, row, angle], INNER_BOND_RADIUS),
    getVertexPoint([column, row, angle + 60], INNER_BOND_RADIUS),
  ]);
}

function createAtomsPath(radius: number, vertices: readonly LatticeVertex[]): string {
  return vertices.map((vertex) => createCirclePath([...getVertexPoint(vertex), radius])).join(' ');
}

const DIM_LATTICE_PATH = mergePaths(createHexagonPath, [
  [0, 3],
  [0, 4],
  [0, 5],
  [0, 6],
  [1, 2],
  [2, 6],
  [4, 0],
  [5, 0],
  [6, 0],
  [6, 1],
  [10, 3],
  [10, 4],
  [10, 5],
  [10, 6],
  [9, 5],
]);
const BRIGHT_LATTICE_PATH = mergePaths(createHexagonPath, [
  [2, 3],
  [1, 3],
  [1, 4],
  [1, 5],
  [7, 1],
  [8, 2],
  [9, 2],
  [9, 3],
  [9, 4],
  [8, 5],
]);
const FILLED_CELLS_PATH = mergePaths(createHexagonPath, [
  [1, 3],
  [0, 5],
  [2, 6],
  [5, 0],
  [8, 2],
  [9, 4],
  [10, 3],
]);
const INNER_BONDS_PATH = mergePaths(createInnerBondPath, [
  [1, 4, 60],
  [1, 4, 180],
  [1, 4, 300],
  [2, 3, 180],
  [7, 1, 240],
  [9, 2, 0],
  [9, 2, 120],
  [9, 2, 240],
  [8, 5, 60],
]);
const ATOMS_PATH = createAtomsPath(3, [
  [2, 3, 240],
  [2, 3, 60],
  [1, 3, 180],
  [1, 4, 0],
  [1, 5, 120],
  [7, 1, 180],
  [7, 1, 300],
  [8, 2, 120],
  [9, 3, 0],
  [9, 3, 180],
  [9, 4, 60],
]);
const GREEN_ATOM_PATH = createAtomsPath(6, [[9, 2, 180]]);
const YELLOW_ATOM_PATH = createAtomsPath(5, [[1, 5, 0]]);

export function ScienceBackdrop(): ReactNode {
  return (
    <G>
      <Path d={FILLED_CELLS_PATH} fill={HIGHLIGHT_COLOR} fillOpacity={0.06} />
      <G fill="none" stroke={HIGHLIGHT_COLOR} strokeWidth={1.4} strokeLinecap="round">
        <Path d={DIM_LATTICE_PATH} strokeOpacity={0.06} />
        <Path d={BRIGHT_LATTICE_PATH} strokeOpacity={0.16} />
        <Path d={INNER_BONDS_PATH} strokeOpacity={0.2} />
      </G>
      <Path d={ATOMS_PATH} fill={HIGHLIGHT_COLOR} fillOpacity={0.34} />
      <Path d={GREEN_ATOM_PATH} fill={ACCENT_COLORS.green} />
      <Path d={YELLOW_ATOM_PATH} fill={ACCENT_COLORS.yellow} />
    </G>
  );
}
