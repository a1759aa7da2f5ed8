import { add, boundingBox, type Point, type Size } from "../../src/ceph/geometry";
import { LANDMARK_CODES, type LandmarkCode, type Points } from "../../src/ceph/landmarks";
import type { AllPoints, ReferenceTracing } from "../dataSet";
import { type Random, shuffled } from "./statistics";

export const pick = (points: Points, codes: readonly LandmarkCode[]): Points =>
  Object.fromEntries(codes.map((code) => [code, points[code]]));

export const mapLandmarks = (pointOf: (code: LandmarkCode) => Point) =>
  Object.fromEntries(LANDMARK_CODES.map((code) => [code, pointOf(code)])) as AllPoints;

/** S and N, which framing waits for, and then the rest at random. */
export const randomOrder = (random: Random): LandmarkCode[] => [
  ...LANDMARK_CODES.slice(0, 2),
  ...shuffled(LANDMARK_CODES.slice(2), random),
];

/** The tracings come without films, so each is centred on one twice as wide and high as it is. */
export function onFilm(points: AllPoints): { points: AllPoints; film: Size } {
  const { x, y, width, height } = boundingBox(Object.values(points));
  const shift = { x: width / 2 - x, y: height / 2 - y };
  return {
    points: mapLandmarks((code) => add(points[code], shift)),
    film: { width: 2 * width, height: 2 * height },
  };
}

export const mirrored = (points: AllPoints): AllPoints =>
  mapLandmarks((code) => ({ x: -points[code].x, y: points[code].y }));

const turn = ({ x, y }: Point, angle: number): Point => ({
  x: x * Math.cos(angle) - y * Math.sin(angle),
  y: x * Math.sin(angle) + y * Math.cos(angle),
});

export const turned = (points: AllPoints, angle: number): AllPoints =>
  mapLandmarks((code) => turn(points[code], angle));

/** The tracing with one point moved by `mm` in a random direction. */
export function slipped(
  { points, mmPerPx }: Pick<ReferenceTracing, "points" | "mmPerPx">,
  code: LandmarkCode,
  mm: number,
  random: Random,
): AllPoints {
  const slip = turn({ x: mm / mmPerPx, y: 0 }, 2 * Math.PI * random());
  return { ...points, [code]: add(points[code], slip) };
}

export const strayMm = (random: Random): number => 20 + 80 * random();
