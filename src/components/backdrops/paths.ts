// Each SVG element is a native view, so repeated shapes are merged into one path string.

import {
  BACKDROP_HEIGHT,
  type CircleSpec,
  createRange,
  getMidpoint,
  type Point,
  type RectSpec,
  type Transform,
  transformPoint,
} from './geometry';

export function formatPoint([x, y]: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function mergePaths<Item>(
  createPath: (item: Item) => string,
  items: readonly NoInfer<Item>[],
): string {
  return items.map((item) => createPath(item)).join(' ');
}

export function repeatPath(count: number, createPath: (index: number) => string): string {
  return mergePaths(createPath, createRange(count));
}

export function createCirclePath([x, y, radius]: CircleSpec): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${formatPoint([x - radius, y])} ${arc} ${2 * radius} 0 ${arc} ${-2 * radius} 0 Z`;
}

export function createRectPath([x, y, width, height]: RectSpec): string {
  return `M${x} ${y} h${width} v${height} h${-width} Z`;
}

export function createPolylinePath(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join(' L')}`;
}

export function createPolygonPath(points: readonly Point[]): string {
  return `${createPolylinePath(points)} Z`;
}

/** A closed quadratic B-spline. A control point listed twice in succession is a sharp corner. */
export function createSplinePath(controlPoints: readonly Point[]): string {
  const segments = controlPoints.map((point, index) => {
    const previousPoint = controlPoints.at(index - 1) ?? point;
    const nextPoint = controlPoints[(index + 1) % controlPoints.length] ?? point;
    const curve = `Q${formatPoint(point)} ${formatPoint(getMidpoint(point, nextPoint))}`;
    return index === 0 ? `M${formatPoint(getMidpoint(previousPoint, point))} ${curve}` : curve;
  });
  return `${segments.join(' ')} Z`;
}

/** One copy of the spline of `controlPoints` for each of `transforms`. */
export function createSplineCopiesPath(
  controlPoints: readonly Point[],
  transforms: readonly Transform[],
): string {
  return transforms
    .map((transform) => controlPoints.map((point) => transformPoint(point, transform)))
    .map(createSplinePath)
    .join(' ');
}

/** A four-point star. */
export function createSparkPath([x, y, radius]: CircleSpec): string {
  const curve = `Q${x} ${y}`;
  return [
    `M${x} ${y - radius} ${curve} ${x + radius} ${y} ${curve} ${x} ${y + radius}`,
    `${curve} ${x - radius} ${y} ${curve} ${x} ${y - radius} Z`,
  ].join(' ');
}

/** Closes a full-width, left-to-right `topEdge` along the bottom of the viewBox. */
export function createAreaPath(topEdge: string): string {
  return `${topEdge} V${BACKDROP_HEIGHT} H0 Z`;
}
