import { magnitude } from "../geometry";
import { LANDMARK_CODES, type LandmarkCode, type Points } from "../landmarks";
import type { Estimate, Placed, ShapeModel } from "./model";
import { type Facing, fitPose, type Pose, tiltOf, toFilm, toHead } from "./pose";
import { type Precision, precisionWithout } from "./precision";

/** The points of a tracing that agree with one another, and the head that they outline. */
export interface Match {
  pose: Pose;
  trusted: Placed[];
}

interface Guess {
  trusted: Placed[];
  precision: Precision;
  facing: Facing;
  /** Whether S and N are to be kept, however surprising. */
  anchored: boolean;
}

interface Trial extends Guess, Match {
  surprises: number[];
  worst: number;
}

// These choose among trials that explain equally many points, in squared standard deviations.
const COST_PER_SQUARED_RADIAN = 4;
const COST_OF_FACING_LEFT = 0.5;
const COST_OF_DOUBTING_AN_ANCHOR = 2;

const isAnchor = ({ code }: Placed): boolean => code === "S" || code === "N";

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

  const whole = { trusted: placed, precision: model.precisionOf(placed), anchored: false };
  let guesses: Guess[] = [
    { ...whole, facing: 1 },
    { ...whole, facing: -1 },
  ];
  while (guesses.length > 0) {
    const trials = guesses.map((guess) => tryOut(guess, model)).filter((trial) => trial !== null);
    const [best] = trials
      .filter(({ worst }) => worst <= model.figures.threshold)
      .sort((a, b) => costOf(a, model) - costOf(b, model));
    if (best) return best;
    guesses = trials.flatMap(nextGuesses);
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

function tryOut(guess: Guess, model: ShapeModel): Trial | null {
  const { trusted, precision, facing } = guess;
  const pose = fitPose(trusted, model.figures.mean, facing);
  if (!pose) return null;
  // Any two points fit some head exactly.
  const surprises = trusted.length > 2 ? model.surprises(toHead(trusted, pose), precision) : [];
  const worst = Math.max(0, ...surprises);
  return Number.isNaN(worst) ? null : { ...guess, pose, surprises, worst };
}

/** Among few points, two strays can make S or N look the worst, so keeping those is tried too. */
function nextGuesses({ trusted, precision, facing, anchored, surprises }: Trial): Guess[] {
  const without = (index: number, keepAnchors: boolean): Guess => ({
    trusted: trusted.filter((_, i) => i !== index),
    precision: precisionWithout(precision, index),
    facing,
    anchored: keepAnchors,
  });
  const suspect = indexOfMax(surprises);
  const otherSuspect = indexOfMax(
    trusted.map((point, i) => (isAnchor(point) ? -1 : surprises[i]!)),
  );
  if (anchored || suspect === otherSuspect) return [without(otherSuspect, anchored)];
  return [without(suspect, false), without(otherSuspect, true)];
}

const indexOfMax = (values: number[]): number => values.indexOf(Math.max(...values));

const costOf = ({ pose, trusted, worst }: Trial, model: ShapeModel): number =>
  worst ** 2 +
  COST_PER_SQUARED_RADIAN * (tiltOf(pose) - model.figures.tilt) ** 2 +
  (pose.facing < 0 ? COST_OF_FACING_LEFT : 0) +
  COST_OF_DOUBTING_AN_ANCHOR * (2 - trusted.filter(isAnchor).length);
