import { add, type Point } from "../src/ceph/geometry";
import type { LandmarkCode, Points } from "../src/ceph/landmarks";

export const mapPoints = <All extends Points>(
  points: All,
  change: (point: Point, code: LandmarkCode) => Point,
): All =>
  Object.fromEntries(
    Object.entries(points).map(([code, point]) => [code, change(point, code as LandmarkCode)]),
  ) as All;

interface Pose {
  mirrored?: boolean;
  radians?: number;
  scale?: number;
  shift?: Point;
}

/** The same head as it would lie on another film. */
export const posed = <All extends Points>(
  points: All,
  { mirrored, radians = 0, scale = 1, shift = { x: 0, y: 0 } }: Pose,
): All =>
  mapPoints(points, (point) => {
    const [x, y] = [(mirrored ? -point.x : point.x) * scale, point.y * scale];
    const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
    return add(shift, { x: x * cos - y * sin, y: x * sin + y * cos });
  });
