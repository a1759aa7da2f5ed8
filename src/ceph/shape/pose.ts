import { add, cross, dot, magnitude, type Point, times, vector } from "../geometry";
import type { Placed, ShapeFigures } from "./model";

/** +1 when the face points right. */
export type Facing = 1 | -1;

/** How the head's frame lies on a film. */
export interface Pose {
  origin: Point;
  /** The frame's unit x vector, in film pixels. */
  forward: Point;
  facing: Facing;
}

export const toFilm = ({ x, y }: Point, { origin, forward, facing }: Pose): Point => ({
  x: origin.x + x * forward.x - facing * y * forward.y,
  y: origin.y + x * forward.y + facing * y * forward.x,
});

export function toHead(placed: readonly Placed[], { origin, forward, facing }: Pose): Placed[] {
  const axis = times(forward, 1 / dot(forward, forward));
  return placed.map((point) => {
    const offset = vector(origin, point);
    return { code: point.code, x: dot(axis, offset), y: facing * cross(axis, offset) };
  });
}

export const centroid = (points: readonly Point[]): Point =>
  times(points.reduce(add, { x: 0, y: 0 }), 1 / points.length);

/** Lays the mean head over the points by least squares. Null unless they give it a size. */
export function fitPose(
  placed: readonly Placed[],
  mean: ShapeFigures["mean"],
  facing: Facing,
): Pose | null {
  const filmCentre = centroid(placed);
  const headCentre = centroid(placed.map(({ code }) => mean[code]));
  let sum = { x: 0, y: 0 };
  let weight = 0;
  for (const point of placed) {
    const { x, y } = vector(headCentre, mean[point.code]);
    const inHead = { x, y: facing * y };
    const onFilm = vector(filmCentre, point);
    sum = add(sum, { x: dot(inHead, onFilm), y: cross(inHead, onFilm) });
    weight += dot(inHead, inHead);
  }
  const forward = times(sum, 1 / weight);
  const size = magnitude(forward);
  if (!Number.isFinite(size) || size < 1e-6) return null;
  const origin = toFilm(times(headCentre, -1), { origin: filmCentre, forward, facing });
  return { origin, forward, facing };
}

/** The direction of S→N in radians, as if the film faced right. */
export const tiltOf = ({ forward, facing }: Pose): number =>
  Math.atan2(forward.y, facing * forward.x);
