import { CholeskyDecomposition, Matrix } from "ml-matrix";
import { add, type Point, vector } from "../geometry";
import { LANDMARK_CODES, type LandmarkCode } from "../landmarks";
import { type Precision, sumOfProducts, surprisesOf } from "./precision";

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

function rowsOf(code: LandmarkCode): [number, number] {
  const index = LANDMARK_CODES.indexOf(code);
  return [2 * index, 2 * index + 1];
}

const widestSpread = (xx: number, xy: number, yy: number): number =>
  Math.sqrt((xx + yy) / 2 + Math.hypot((xx - yy) / 2, xy));

/** A Gaussian over the 24 landmarks. Every point that goes in or out is in the head's frame. */
export class ShapeModel {
  readonly figures: ShapeFigures;
  private readonly covariance: Matrix;
  private readonly precisions = new Map<string, Precision>();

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
  precisionOf(placed: readonly Placed[]): Precision {
    const codes = placed.map(({ code }) => code);
    const key = codes.join();
    const cached = this.precisions.get(key);
    if (cached) return cached;

    const rows = codes.flatMap(rowsOf);
    const factors = new CholeskyDecomposition(this.covariance.selection(rows, rows));
    const precision = factors.solve(Matrix.eye(rows.length)).to2DArray();
    if (this.precisions.size >= CACHED_SETS) this.precisions.clear();
    this.precisions.set(key, precision);
    return precision;
  }

  /** How many standard deviations each point lies from where the others expect it. */
  surprises(placed: readonly Placed[], precision = this.precisionOf(placed)): number[] {
    return surprisesOf(precision, this.offsetsFromMean(placed));
  }

  /** Where a landmark is likely to be, given at least two others. */
  predict(code: LandmarkCode, placed: readonly Placed[]): Estimate {
    const placedRows = placed.flatMap((point) => rowsOf(point.code));
    const precision = this.precisionOf(placed);
    const regress = (row: number) => {
      const shared = placedRows.map((column) => this.covariance.get(row, column));
      return { row, shared, gain: precision.map((weights) => sumOfProducts(weights, shared)) };
    };
    const [xRow, yRow] = rowsOf(code);
    const x = regress(xRow);
    const y = regress(yRow);

    const offsets = this.offsetsFromMean(placed);
    const shift = { x: sumOfProducts(x.gain, offsets), y: sumOfProducts(y.gain, offsets) };
    const unexplained = (a: typeof x, b: typeof x) =>
      this.covariance.get(a.row, b.row) - sumOfProducts(a.gain, b.shared);
    return {
      point: add(this.figures.mean[code], shift),
      spread: widestSpread(unexplained(x, x), unexplained(x, y), unexplained(y, y)),
    };
  }

  private offsetsFromMean(placed: readonly Placed[]): number[] {
    const offsets: number[] = [];
    for (const point of placed) {
      const { x, y } = vector(this.figures.mean[point.code], point);
      offsets.push(x, y);
    }
    return offsets;
  }
}
