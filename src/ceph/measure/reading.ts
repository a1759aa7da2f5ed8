import type { Sex } from "../case";
import { facingOf } from "../facing";
import { clamp, magnitude } from "../geometry";
import type { LandmarkCode, Points } from "../landmarks";
import type { Measurement } from "./catalogue";
import { directionOf } from "./lines";
import type { Head } from "./vocabulary";

/** In pixels: less than the smallest gap between two stored points or their midpoints. */
const COINCIDENT = 0.001;

/** All that readings depend on. A `Case` is one. */
export interface Tracing {
  landmarks: Points;
  calibration: { mmPerPx: number } | null;
  sex: Sex;
}

export interface Norm {
  /** Null where one norm serves everyone. */
  sex: "male" | "female" | null;
  mean: number;
  sd: number;
}

export type Gap =
  | { status: "missing"; codes: LandmarkCode[] }
  | { status: "coincident"; names: string[]; codes: LandmarkCode[] }
  | { status: "uncalibrated" };

interface Measured {
  status: "measured";
  exact: number;
  /** To one decimal. Deviations and the flag come from this, so that a row agrees with itself. */
  value: number;
  flagged: boolean;
}

export type Reading = { measurement: Measurement; norms: Norm[] } & (Measured | Gap);

/**
 * To one decimal, halves away from zero, and never −0. The first rounding drops the last digits,
 * in which JavaScript engines differ.
 */
export const tenths = (value: number): number =>
  (Math.sign(value) * Math.round(Math.round(Math.abs(value) * 1e8) / 1e7)) / 10 + 0;

export const deviation = (value: number, norm: Norm): number => tenths(value - norm.mean);

/** How far from the norm a chart reaches, in half-widths of the reference range. */
export const STANDING_LIMIT = 3;

/** Where a value lies on a chart: 0 at the norm, and ±1 at the edges of the reference range or ranges. */
export function standing({ value, norms }: Reading & Measured): number {
  const low = Math.min(...norms.map(({ mean, sd }) => mean - sd));
  const high = Math.max(...norms.map(({ mean, sd }) => mean + sd));
  return clamp((2 * value - low - high) / (high - low), -STANDING_LIMIT, STANDING_LIMIT);
}

function normsFor({ norm, sd, normFemale, sdFemale = sd }: Measurement, sex: Sex): Norm[] {
  if (normFemale === undefined) return [{ sex: null, mean: norm, sd }];
  const both: Norm[] = [
    { sex: "male", mean: norm, sd },
    { sex: "female", mean: normFemale, sd: sdFemale },
  ];
  return both.filter((each) => sex === "unspecified" || each.sex === sex);
}

/** Why a measurement's geometry can't be built on these points, or null if it can. */
export function geometryGap(measurement: Measurement, points: Points): Gap | null {
  const codes = measurement.requires.filter((code) => !points[code]);
  if (codes.length > 0) return { status: "missing", codes };
  const flat = measurement.lines.find(
    (line) => magnitude(directionOf(line.at(points))) < COINCIDENT,
  );
  return flat
    ? { status: "coincident", names: flat.ends.map((end) => end.name), codes: flat.codes }
    : null;
}

/** The facing comes from the measurement's own landmarks, so no other can change its value. */
export const headFor = (measurement: Measurement, points: Points): Head => ({
  points,
  facing: facingOf(points, measurement.requires) ?? 1,
});

export function read(measurement: Measurement, { landmarks, calibration, sex }: Tracing): Reading {
  const norms = normsFor(measurement, sex);
  const gap = geometryGap(measurement, landmarks);
  if (gap) return { measurement, norms, ...gap };
  const scale = measurement.unit === "mm" ? calibration?.mmPerPx : 1;
  if (scale === undefined) return { measurement, norms, status: "uncalibrated" };
  const exact = measurement.term.value(headFor(measurement, landmarks)) * scale;
  const value = tenths(exact);
  const flagged = norms.every((norm) => Math.abs(deviation(value, norm)) > norm.sd);
  return { measurement, norms, status: "measured", exact, value, flagged };
}

export const readAll = (measurements: readonly Measurement[], tracing: Tracing): Reading[] =>
  measurements.map((measurement) => read(measurement, tracing));
