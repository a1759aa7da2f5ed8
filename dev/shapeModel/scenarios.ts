import { polar } from "../../src/ceph/figure";
import { boundingBox, type Point, type Size } from "../../src/ceph/geometry";
import { LANDMARK_CODES, type LandmarkCode, type Points } from "../../src/ceph/landmarks";
import type { AllPoints, ReferenceTracing } from "../dataSet";
import { posed } from "../poses";
import { type Random, shuffled } from "../statistics";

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
    points: posed(points, { shift }),
    film: { width: 2 * width, height: 2 * height },
  };
}

export const mirrored = (points: AllPoints): AllPoints => posed(points, { mirrored: true });
export const turned = (points: AllPoints, radians: number): AllPoints => posed(points, { radians });

/** The tracing with one point moved by `mm` in a random direction. */
export function slipped(
  { points, mmPerPx }: Pick<ReferenceTracing, "points" | "mmPerPx">,
  code: LandmarkCode,
  mm: number,
  random: Random,
): AllPoints {
  return { ...points, [code]: polar(points[code], 2 * Math.PI * random(), mm / mmPerPx) };
}

export const strayMm = (random: Random): number => 20 + 80 * random();
