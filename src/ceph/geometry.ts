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

/** A position as it is stored: inside the film, to 0.01 px. */
export const pinToFilm = (point: Point, film: Size): Point => ({
  x: Math.round(clamp(point.x, 0, film.width) * 100) / 100,
  y: Math.round(clamp(point.y, 0, film.height) * 100) / 100,
});
