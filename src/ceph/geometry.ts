/** A position or a vector. On a film, the origin is the top left and y runs down. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle, from its top left corner. */
export interface Box extends Point, Size {}

export const vector = (from: Point, to: Point): Point => ({ x: to.x - from.x, y: to.y - from.y });
export const add = (a: Point, b: Point): Point => ({ x: a.x + b.x, y: a.y + b.y });
export const times = (a: Point, factor: number): Point => ({ x: a.x * factor, y: a.y * factor });
export const dot = (a: Point, b: Point): number => a.x * b.x + a.y * b.y;
export const cross = (a: Point, b: Point): number => a.x * b.y - a.y * b.x;
export const magnitude = (a: Point): number => Math.sqrt(dot(a, a));
export const unit = (a: Point): Point => times(a, 1 / magnitude(a));
export const distance = (a: Point, b: Point): number => magnitude(vector(a, b));
export const midpoint = (a: Point, b: Point): Point => times(add(a, b), 0.5);
/** The point so far along the way from one to another: 0 at the first and 1 at the second. */
export const between = (from: Point, to: Point, part: number): Point =>
  add(from, times(vector(from, to), part));
export const heading = (a: Point): number => Math.atan2(a.y, a.x);
/** A quarter turn, clockwise on a film. */
export const perpendicular = (a: Point): Point => ({ x: -a.y, y: a.x });
/** Radians from one direction to another, clockwise on a film. */
export const angleBetween = (a: Point, b: Point): number => Math.atan2(cross(a, b), dot(a, b));
export const samePoint = (a: Point, b: Point): boolean => a.x === b.x && a.y === b.y;

export const clamp = (value: number, low: number, high: number): number =>
  Math.min(Math.max(value, low), high);

export function boundingBox(points: readonly Point[]): Box {
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

export const centreOf = (box: Box): Point => ({
  x: box.x + box.width / 2,
  y: box.y + box.height / 2,
});
export const diagonal = (size: Size): number => Math.hypot(size.width, size.height);
export const grown = (box: Box, by: number): Box => ({
  x: box.x - by,
  y: box.y - by,
  width: box.width + 2 * by,
  height: box.height + 2 * by,
});
export const contains = (box: Box, { x, y }: Point): boolean =>
  x >= box.x && y >= box.y && x <= box.x + box.width && y <= box.y + box.height;
export const boxOf = ({ width, height }: Size): Box => ({ x: 0, y: 0, width, height });
export const cornersOf = (box: Box): Point[] => [
  { x: box.x, y: box.y },
  { x: box.x + box.width, y: box.y + box.height },
];

/** A position as it is stored: inside the film, to 0.01 px. */
export const pinToFilm = (point: Point, film: Size): Point => ({
  x: Math.round(clamp(point.x, 0, film.width) * 100) / 100,
  y: Math.round(clamp(point.y, 0, film.height) * 100) / 100,
});

/** A point moved by a whole step, or null if that would take it off the film. */
export function nudged(point: Point, step: Point, film: Size): Point | null {
  const moved = add(point, step);
  return contains(boxOf(film), moved) ? pinToFilm(moved, film) : null;
}
