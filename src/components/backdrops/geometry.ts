// Lengths are viewBox units. Angles are degrees, clockwise from the positive x-axis.

export type Point = readonly [x: number, y: number];
export type CircleSpec = readonly [x: number, y: number, radius: number];
export type RectSpec = readonly [x: number, y: number, width: number, height: number];
export type Transform = readonly [x: number, y: number, angle: number, scale: number];

export const BACKDROP_WIDTH = 360;
export const BACKDROP_HEIGHT = 560;
export const ILLUSTRATION_CENTER: Point = [180, 170];

export function convertToRadians(angle: number): number {
  return (angle * Math.PI) / 180;
}

export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

/** Scales and rotates the point about the origin, then translates it. */
export function transformPoint([x, y]: Point, [offsetX, offsetY, angle, scale]: Transform): Point {
  const cosine = Math.cos(convertToRadians(angle)) * scale;
  const sine = Math.sin(convertToRadians(angle)) * scale;
  return [offsetX + x * cosine - y * sine, offsetY + x * sine + y * cosine];
}

export function getPolarPoint(center: Point, radius: number, angle: number): Point {
  return transformPoint([radius, 0], [...center, angle, 1]);
}

/** Returns `pointCount` points around `center` at equal angle steps, starting at 0 degrees. */
export function samplePolarCurve(
  center: Point,
  pointCount: number,
  getRadius: (angle: number, index: number) => number,
): Point[] {
  return createRange(pointCount).map((index) => {
    const angle = (360 * index) / pointCount;
    return getPolarPoint(center, getRadius(angle, index), angle);
  });
}

export function getMidpoint([startX, startY]: Point, [endX, endY]: Point): Point {
  return [(startX + endX) / 2, (startY + endY) / 2];
}
