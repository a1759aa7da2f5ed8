import { CholeskyDecomposition, Matrix } from "ml-matrix";
import { add, type Point, vector } from "../geometry";
import { LANDMARK_CODES, type LandmarkCode } from "../landmarks";

/** What is fitted. Lengths are in the head's frame: facing right, S at (0, 0) and N at (1, 0). */
export interface ShapeFigures {
  mean: Record<LandmarkCode, Point>;
  /** The lower triangle, in `COVARIANCE_UNIT`s, with x and then y of each landmark in order. */
  covariance: number[][];
  /** The usual direction of S→N on a film that faces right, in radians. */
  tilt: number;
  /** How many standard deviations from its expected place make a point doubtful. */
  threshold: number;
}

export const COVARIANCE_UNIT = 1e-6;

export interface Placed extends Point {
  code: LandmarkCode;
}

export interface Estimate {
  point: Point;
  /** The standard deviation in the least certain direction. */
  spread: number;
}

/** So large that a head's position, size and tilt say nothing about its shape. */
const POSE_VARIANCE = 100;
const CACHED_SETS = 64;

const rowsOf = (indices: number[]): number[] => indices.flatMap((i) => [2 * i, 2 * i + 1]);
const rowsOfCodes = (codes: readonly LandmarkCode[]): number[] =>
  rowsOf(codes.map((code) => LANDMARK_CODES.indexOf(code)));

const blockOf = (matrix: Matrix, index: number) => ({
  xx: matrix.get(2 * index, 2 * index),
  xy: matrix.get(2 * index, 2 * index + 1),
  yy: matrix.get(2 * index + 1, 2 * index + 1),
});

/** A Gaussian over the 24 landmarks. Every point that goes in or out is in the head's frame. */
export class ShapeModel {
  readonly figures: ShapeFigures;
  private readonly covariance: Matrix;
  private readonly precisions = new Map<string, Matrix>();

  constructor(figures: ShapeFigures) {
    // Columns: how each coordinate follows a shift in x, a shift in y, a scaling and a turn.
    const motions = new Matrix(
      LANDMARK_CODES.map((code) => figures.mean[code]).flatMap(({ x, y }) => [
        [1, 0, x, -y],
        [0, 1, y, x],
      ]),
    );
    const covariance = motions.mmul(motions.transpose()).mul(POSE_VARIANCE);
    figures.covariance.forEach((values, row) =>
      values.forEach((value, column) => {
        const sum = covariance.get(row, column) + value * COVARIANCE_UNIT;
        covariance.set(row, column, sum).set(column, row, sum);
      }),
    );
    this.figures = figures;
    this.covariance = covariance;
  }

  /** The inverse covariance of these landmarks, which does not depend on where they lie. */
  precisionOf(placed: readonly Placed[]): Matrix {
    const codes = placed.map(({ code }) => code);
    const key = codes.join();
    const cached = this.precisions.get(key);
    if (cached) return cached;

    const rows = rowsOfCodes(codes);
    const factors = new CholeskyDecomposition(this.covariance.selection(rows, rows));
    const precision = factors.solve(Matrix.eye(rows.length));
    if (this.precisions.size >= CACHED_SETS) this.precisions.clear();
    this.precisions.set(key, precision);
    return precision;
  }

  /** Each point's Mahalanobis distance from where all the others expect it. */
  surprises(placed: readonly Placed[], precision = this.precisionOf(placed)): number[] {
    const pulls = this.offsets(placed).mmul(precision);
    return placed.map((_, index) => {
      const { xx, xy, yy } = blockOf(precision, index);
      const x = pulls.get(0, 2 * index);
      const y = pulls.get(0, 2 * index + 1);
      return Math.sqrt((yy * x * x - 2 * xy * x * y + xx * y * y) / (xx * yy - xy * xy));
    });
  }

  /** Where a landmark is likely to be, given at least two others. */
  predict(code: LandmarkCode, placed: readonly Placed[]): Estimate {
    const rows = rowsOfCodes([code]);
    const shared = this.covariance.selection(rows, rowsOfCodes(placed.map((p) => p.code)));
    const gain = shared.mmul(this.precisionOf(placed));
    const offsets = this.offsets(placed);
    const shift = { x: gain.getRowVector(0).dot(offsets), y: gain.getRowVector(1).dot(offsets) };
    const unexplained = this.covariance.selection(rows, rows).sub(gain.mmul(shared.transpose()));
    const { xx, xy, yy } = blockOf(unexplained, 0);
    return {
      point: add(this.figures.mean[code], shift),
      spread: Math.sqrt((xx + yy) / 2 + Math.hypot((xx - yy) / 2, xy)),
    };
  }

  /** A row, since ml-matrix allocates a typed array for every row of a column. */
  private offsets(placed: readonly Placed[]): Matrix {
    const offsets = placed.map((point) => vector(this.figures.mean[point.code], point));
    return Matrix.rowVector(offsets.flatMap(({ x, y }) => [x, y]));
  }
}

/** The precision with one landmark left out: a Schur complement, far cheaper than inverting anew. */
export function precisionWithout(precision: Matrix, index: number): Matrix {
  const dropped = rowsOf([index]);
  const kept = Array.from({ length: precision.rows - 2 }, (_, i) => (i < 2 * index ? i : i + 2));
  const shared = precision.selection(kept, dropped);
  const { xx, xy, yy } = blockOf(precision, index);
  const inverse = Matrix.from1DArray(2, 2, [yy, -xy, -xy, xx]).div(xx * yy - xy * xy);
  return precision.selection(kept, kept).sub(shared.mmul(inverse).mmul(shared.transpose()));
}
