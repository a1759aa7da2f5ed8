import type { Matrix } from "ml-matrix";
import { magnitude } from "../geometry";
import { LANDMARK_CODES, type LandmarkCode, type Points } from "../landmarks";
import { type Estimate, type Placed, precisionWithout, type ShapeModel } from "./model";
import { type Facing, fitPose, type Pose, tiltOf, toFilm, toHead } from "./pose";

/** The points of a tracing that agree with one another, and the head that they outline. */
export interface Match {
  pose: Pose;
  trusted: Placed[];
}

interface Trial extends Match {
  precision: Matrix;
  surprises: number[];
  worst: number;
}

/** Where points are about equally suspect, as any three are, S and N are the last to be blamed. */
const BLAME_ON_S_AND_N = 0.98;
/** Where both facings fit, a tilt of this many radians counts as one standard deviation. */
const TILT_SPREAD = 0.5;
/** Points on one upright line fit both facings alike, and most films face right. */
const COST_OF_FACING_LEFT = 0.5;

export const listPlaced = (points: Points): Placed[] =>
  LANDMARK_CODES.flatMap((code) => {
    const point = points[code];
    return point ? [{ code, x: point.x, y: point.y }] : [];
  });

/**
 * Sets the most surprising point aside until the rest agree. Both facings are tried in step, so
 * the one that explains more points wins and a stray point cannot flip the head.
 */
export function matchHead(points: Points, model: ShapeModel): Match | null {
  const placed = listPlaced(points);
  if (placed.length < 2) return null;

  const precision = model.precisionOf(placed);
  let attempts = [attempt(placed, precision, 1, model), attempt(placed, precision, -1, model)];
  while (attempts.length > 0) {
    const trials = attempts.filter((trial) => trial !== null);
    const [best] = trials
      .filter(({ worst }) => worst <= model.figures.threshold)
      .sort((a, b) => costOf(a, model) - costOf(b, model));
    if (best) return best;
    attempts = trials.map((trial) => withoutSuspect(trial, model));
  }
  return null;
}

/** Where a landmark is on the film, or else where the trusted points expect it, in pixels. */
export function locate(code: LandmarkCode, { pose, trusted }: Match, model: ShapeModel): Estimate {
  const known = trusted.find((point) => point.code === code);
  if (known) return { point: known, spread: 0 };
  const { point, spread } = model.predict(code, toHead(trusted, pose));
  return { point: toFilm(point, pose), spread: spread * magnitude(pose.forward) };
}

function attempt(
  trusted: Placed[],
  precision: Matrix,
  facing: Facing,
  model: ShapeModel,
): Trial | null {
  const pose = fitPose(trusted, model.figures.mean, facing);
  if (!pose) return null;
  // Any two points fit some head exactly.
  const surprises = trusted.length > 2 ? model.surprises(toHead(trusted, pose), precision) : [];
  return { pose, trusted, precision, surprises, worst: Math.max(0, ...surprises) };
}

function withoutSuspect({ pose, trusted, precision, surprises }: Trial, model: ShapeModel) {
  const blame = trusted.map(
    ({ code }, i) => (surprises[i] ?? 0) * (code === "S" || code === "N" ? BLAME_ON_S_AND_N : 1),
  );
  const suspect = blame.indexOf(Math.max(...blame));
  // Only coordinates large enough to overflow leave no suspect.
  if (suspect < 0) return null;
  const rest = trusted.filter((_, i) => i !== suspect);
  return attempt(rest, precisionWithout(precision, suspect), pose.facing, model);
}

function costOf({ pose, worst }: Trial, model: ShapeModel): number {
  const lean = (tiltOf(pose) - model.figures.tilt) / TILT_SPREAD;
  return worst ** 2 + lean ** 2 + (pose.facing < 0 ? COST_OF_FACING_LEFT : 0);
}
