import { add, distance, times, unit, vector, type Point } from "../../src/ceph/geometry";

/** A point that a curve passes through. */
interface Knot extends Point {
  tangent?: Point;
}

/** A curve, sampled finely enough to draw with straight segments. */
export type Curve = readonly Point[];

const STEP_MM = 0.25;

export const direction = (degrees: number): Point => ({
  x: Math.cos((degrees * Math.PI) / 180),
  y: Math.sin((degrees * Math.PI) / 180),
});

export const corner = (point: Point): Knot => ({ ...point, tangent: { x: 0, y: 0 } });

/**
 * Fixes the curve's heading at a point (0 is right, 90 is down), which is what makes a landmark
 * the lowest, foremost or deepest point of its outline.
 */
export const heading = (point: Point, degrees: number): Knot => ({
  ...point,
  tangent: direction(degrees),
});

function readKnots(text: readonly string[], named: Knot[]): Knot[] {
  return text.flatMap((part, index) => [
    ...(part.match(/\S+/g) ?? []).map((word) => {
      const match = /^(-?[\d.]+),(-?[\d.]+)(!?)$/.exec(word);
      if (!match) throw new Error(`"${word}" is not a point.`);
      const point = { x: Number(match[1]), y: Number(match[2]) };
      return match[3] ? corner(point) : point;
    }),
    ...named.slice(index, index + 1),
  ]);
}

function spline(knots: Knot[], closed: boolean): Curve {
  const knot = (index: number): Knot => (closed ? knots.at(index % knots.length)! : knots[index]!);
  const chord = (index: number) => unit(vector(knot(index), knot(index + 1)));
  const spans = closed ? knots.length : knots.length - 1;
  const tangent = (index: number): Point => {
    const fixed = knot(index).tangent;
    if (fixed) return fixed;
    if (!closed && index === 0) return chord(0);
    if (!closed && index === spans) return chord(spans - 1);
    return unit(add(chord(index - 1), chord(index)));
  };

  const samples: Point[] = [];
  for (let index = 0; index < spans; index++) {
    const [from, to] = [knot(index), knot(index + 1)];
    const length = distance(from, to);
    const steps = Math.ceil(length / STEP_MM);
    for (let step = 0; step < steps; step++) {
      const t = step / steps;
      const hermiteTerms = [
        times(vector(from, to), t * t * (3 - 2 * t)),
        times(tangent(index), length * t * (1 - t) ** 2),
        times(tangent(index + 1), length * t * t * (t - 1)),
      ];
      samples.push(hermiteTerms.reduce(add, from));
    }
  }
  return [...samples, knot(spans)];
}

/** A smooth open curve through points written as line`0,0 4,2! ${N}`, where "!" marks a corner. */
export const line = (text: TemplateStringsArray, ...named: Knot[]): Curve =>
  spline(readKnots(text, named), false);

/** As `line`, but closed. */
export const loop = (text: TemplateStringsArray, ...named: Knot[]): Curve =>
  spline(readKnots(text, named), true);

export const oval = (x: number, y: number, radiusX: number, radiusY: number): Curve =>
  Array.from({ length: 61 }, (_, index) => {
    const spoke = direction(index * 6);
    return { x: x + spoke.x * radiusX, y: y + spoke.y * radiusY };
  });

/** Moves each sample sideways by an amount that depends on its share of the way and its mm. */
export const offset = (curve: Curve, amount: (share: number, mm: number) => number): Curve =>
  curve.map((point, index) => {
    const along = unit(vector(curve[index - 1] ?? point, curve[index + 1] ?? point));
    const sideways = amount(index / (curve.length - 1), index * STEP_MM);
    return add(point, times({ x: -along.y, y: along.x }, sideways));
  });

export const pathData = (curve: Curve): string =>
  `M${curve.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join(" ")}`;
