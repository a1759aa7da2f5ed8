import { polar } from "../figure";
import { distance, type Size } from "../geometry";
import type { LandmarkCode, Points } from "../landmarks";
import type { Measurement } from "./catalogue";
import { geometryGap, headFor, type Tracing } from "./reading";
import { amount, type ShownUnit } from "./wording";

const TYPICAL_SN_MM = 65;
const TYPICAL_FILM_HEIGHT_MM = 220;
const DIRECTIONS = 72;

export interface Sensitivity {
  code: LandmarkCode;
  /** The way that it moves, in radians on the film. */
  angle: number;
  /** Signed, in `unit`. */
  change: number;
  unit: ShownUnit;
  /** The size of the slip, where there is no calibration to make it 1 mm. */
  stepPx: number | null;
}

/** About how many pixels make a millimetre, for use where there is no calibration. */
export function roughPxPerMm({ S, N }: Points, film: Size): number {
  return (S && N && distance(S, N) / TYPICAL_SN_MM) || film.height / TYPICAL_FILM_HEIGHT_MM;
}

/** The 1 mm slip, of any one landmark in any direction, that changes a reading most. */
export function sensitivity(
  measurement: Measurement,
  { landmarks, calibration }: Tracing,
  film: Size,
): Sensitivity | null {
  if (geometryGap(measurement, landmarks)) return null;
  const { term, unit } = measurement;
  const step = calibration ? 1 / calibration.mmPerPx : roughPxPerMm(landmarks, film);
  const head = headFor(measurement, landmarks);
  const before = term.value(head);

  let worst = { code: measurement.uses[0]!, angle: 0, change: 0 };
  for (const code of measurement.uses) {
    const points = { ...landmarks };
    for (let turn = 0; turn < DIRECTIONS; turn++) {
      const angle = (2 * Math.PI * turn) / DIRECTIONS;
      points[code] = polar(landmarks[code]!, angle, step);
      let change = term.value({ points, facing: head.facing }) - before;
      if (unit === "deg") change -= 360 * Math.round(change / 360);
      // The margin settles a tie, as between the two ends of a tooth, alike on every engine.
      if (Math.abs(change) > Math.abs(worst.change) + 1e-9) worst = { code, angle, change };
    }
  }
  if (!calibration) return { ...worst, unit: unit === "mm" ? "px" : unit, stepPx: step };
  return {
    ...worst,
    change: unit === "mm" ? worst.change / step : worst.change,
    unit,
    stepPx: null,
  };
}

export function sensitivityText({ code, change, unit, stepPx }: Sensitivity): string {
  const step = stepPx === null ? "1 mm" : `${amount(stepPx, "px")} (about 1 mm)`;
  const verb = change < 0 ? "lowers" : "raises";
  return `Moving ${code} by ${step} along the arrow ${verb} this reading by ${amount(Math.abs(change), unit)}. No other slip of that size changes it more.`;
}
