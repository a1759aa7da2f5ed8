/**
 * An inverse covariance, with rows for x and y of each landmark. It is held in plain arrays because
 * it is worked on after every lift, where allocating a `Matrix` costs more than the arithmetic.
 */
export type Precision = readonly (readonly number[])[];

export const sumOfProducts = (a: readonly number[], b: readonly number[]): number =>
  a.reduce((sum, value, i) => sum + value * b[i]!, 0);

/** One landmark's two rows, and its covariance given all the other landmarks. */
function partOf(precision: Precision, index: number) {
  const xRow = precision[2 * index]!;
  const yRow = precision[2 * index + 1]!;
  const a = xRow[2 * index]!;
  const b = xRow[2 * index + 1]!;
  const c = yRow[2 * index + 1]!;
  const determinant = a * c - b * b;
  return { xRow, yRow, xx: c / determinant, xy: -b / determinant, yy: a / determinant };
}

/** Each landmark's Mahalanobis distance from where all the others expect it. */
export const surprisesOf = (precision: Precision, offsets: readonly number[]): number[] =>
  Array.from({ length: precision.length / 2 }, (_, index) => {
    const { xRow, yRow, xx, xy, yy } = partOf(precision, index);
    const x = sumOfProducts(xRow, offsets);
    const y = sumOfProducts(yRow, offsets);
    return Math.sqrt(xx * x * x + 2 * xy * x * y + yy * y * y);
  });

/** Leaves one landmark out by a Schur complement, which is far cheaper than inverting anew. */
export function precisionWithout(precision: Precision, index: number): Precision {
  const { xRow, yRow, xx, xy, yy } = partOf(precision, index);
  return precision
    .filter((row) => row !== xRow && row !== yRow)
    .map((row) => {
      const x = xx * row[2 * index]! + xy * row[2 * index + 1]!;
      const y = xy * row[2 * index]! + yy * row[2 * index + 1]!;
      const reduced = row.map((value, i) => value - x * xRow[i]! - y * yRow[i]!);
      reduced.splice(2 * index, 2);
      return reduced;
    });
}
