import { covariance } from "ml-matrix";
import { vector } from "../../src/ceph/geometry";
import { LANDMARK_CODES, type LandmarkCode } from "../../src/ceph/landmarks";
import { listPlaced } from "../../src/ceph/shape/match";
import {
  COVARIANCE_UNIT,
  type Placed,
  type ShapeFigures,
  ShapeModel,
} from "../../src/ceph/shape/model";
import { centroid, fitPose, type Pose, tiltOf, toHead } from "../../src/ceph/shape/pose";
import type { AllPoints } from "../dataSet";
import { mapLandmarks } from "./scenarios";
import { quantile } from "../statistics";

const TYPICAL_SN_MM = 65;
/** Scatter added to each point, since a finger on a phone is less exact than the data's labels. */
const PLACING_SD_MM = 1;
/** In its place, for the points whose real variation the data does not hold. */
const ALLOWANCE_SD_MM: Partial<Record<LandmarkCode, number>> = { Ba: 4, Pt: 4, D: 3, PM: 2.7 };
/** Well under the 3% allowed, because a few hundred tracings fix so far a tail only roughly. */
const FALSE_MARK_SHARE = 0.01;
const FOLDS = 10;

const rounded = (value: number, digits: number) => Number(value.toFixed(digits));

const snPose = ({ S, N }: AllPoints): Pose => ({ origin: S, forward: vector(S, N), facing: 1 });

function alignTo(mean: AllPoints, head: AllPoints): Placed[] {
  const placed = listPlaced(head);
  const pose = fitPose(placed, mean, 1);
  if (!pose) throw new Error("A tracing has all its points in one place.");
  return toHead(placed, pose);
}

function meanOf(heads: readonly AllPoints[]): AllPoints {
  const all = heads.flatMap((head) => toHead(listPlaced(head), snPose(head)));
  return mapLandmarks((code) => {
    const { x, y } = centroid(all.filter((point) => point.code === code));
    return { x: rounded(x, 4), y: rounded(y, 4) };
  });
}

function fitGaussian(heads: readonly AllPoints[]): Omit<ShapeFigures, "threshold"> {
  const mean = meanOf(heads);
  // Aligned on all points rather than on S and N, so that those two vary and can be checked too.
  const matrix = covariance(heads.map((head) => alignTo(mean, head).flatMap(({ x, y }) => [x, y])));
  LANDMARK_CODES.flatMap((code) => [code, code]).forEach((code, row) => {
    const spread = (ALLOWANCE_SD_MM[code] ?? PLACING_SD_MM) / TYPICAL_SN_MM;
    matrix.set(row, row, matrix.get(row, row) + spread ** 2);
  });
  const rows = matrix.div(COVARIANCE_UNIT).round().to2DArray();
  return {
    tilt: rounded(quantile(heads.map(snPose).map(tiltOf), 0.5), 3),
    mean,
    covariance: rows.map((values, row) => values.slice(0, row + 1)),
  };
}

/** Cross-validated, because a model is less surprised by the heads that it was fitted to. */
function chooseThreshold(heads: readonly AllPoints[]): number {
  const worst = Array.from({ length: FOLDS }, (_, fold) => {
    const figures = fitGaussian(heads.filter((_, i) => i % FOLDS !== fold));
    const model = new ShapeModel({ ...figures, threshold: Infinity });
    return heads
      .filter((_, i) => i % FOLDS === fold)
      .map((head) => Math.max(...model.surprises(alignTo(figures.mean, head))));
  });
  return rounded(quantile(worst.flat(), 1 - FALSE_MARK_SHARE), 2);
}

export const fitShapeModel = (heads: readonly AllPoints[]): ShapeFigures => ({
  threshold: chooseThreshold(heads),
  ...fitGaussian(heads),
});
