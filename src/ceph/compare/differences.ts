import { MAIN_MEASUREMENTS, type Measurement } from "../measure/catalogue";
import { read, type Reading, tenths, type Tracing } from "../measure/reading";
import { amount } from "../measure/wording";

export interface Difference {
  measurement: Measurement;
  mine: Reading;
  theirs: Reading;
  /** Mine less theirs, from the rounded values. Null unless both have one. */
  difference: number | null;
  /** The landmark, or "the calibration", that explains most of it. */
  cause: string | null;
}

/** Takes each of their points in turn, and their scale, and sees which closes the gap most. */
function mainCause(
  measurement: Measurement,
  mine: Tracing,
  theirs: Tracing,
  target: number,
): string {
  const gapWith = (change: Partial<Tracing>): number => {
    const reading = read(measurement, { ...mine, ...change });
    return reading.status === "measured" ? Math.abs(reading.exact - target) : Infinity;
  };
  const trials = [
    ...measurement.uses.map((code) => ({
      cause: code,
      gap: gapWith({ landmarks: { ...mine.landmarks, [code]: theirs.landmarks[code] } }),
    })),
    ...(measurement.unit === "mm" && mine.calibration?.mmPerPx !== theirs.calibration?.mmPerPx
      ? [{ cause: "the calibration", gap: gapWith({ calibration: theirs.calibration }) }]
      : []),
  ];
  return trials.reduce((best, trial) => (trial.gap < best.gap ? trial : best)).cause;
}

export function differencesBetween(
  ours: Tracing,
  others: Tracing,
  sameFilm: boolean,
): Difference[] {
  return MAIN_MEASUREMENTS.map((measurement) => {
    const [mine, theirs] = [read(measurement, ours), read(measurement, others)];
    const pair = { measurement, mine, theirs };
    if (mine.status !== "measured" || theirs.status !== "measured")
      return { ...pair, difference: null, cause: null };
    const difference = tenths(mine.value - theirs.value);
    const cause =
      sameFilm && difference !== 0 ? mainCause(measurement, ours, others, theirs.exact) : null;
    return { ...pair, difference, cause };
  });
}

export const differenceText = ({ difference, measurement }: Difference): string =>
  difference === null ? "" : (difference > 0 ? "+" : "") + amount(difference, measurement.unit);

export const causeText = ({ cause }: Difference): string => (cause ? `mostly from ${cause}` : "");
