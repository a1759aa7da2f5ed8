import { cross, vector } from "./geometry";
import { type LandmarkCode, placedCodes, type Points } from "./landmarks";

/** +1 when an upright face points right, and −1 for its mirror image. */
export type Facing = 1 | -1;

type Baseline = readonly [LandmarkCode, LandmarkCode];

const BASELINES: readonly Baseline[] = [
  ["S", "N"],
  ["Po", "Or"],
];
/** Too near a baseline to be sure which side of it they lie on. */
const NEAR_BASELINES: readonly LandmarkCode[] = ["S", "N", "Or", "Po", "Pt", "Co"];

const jawsAmong = (codes: readonly LandmarkCode[]): LandmarkCode[] =>
  codes.filter((code) => !NEAR_BASELINES.includes(code));

/** The line that tells the facing, if these landmarks hold one and a point of the jaws. */
export const baselineAmong = (codes: readonly LandmarkCode[]): Baseline | undefined =>
  jawsAmong(codes).length > 0
    ? BASELINES.find((line) => line.every((code) => codes.includes(code)))
    : undefined;

/** The facing, from the side of the baseline that the jaws lie on. `codes` must all be placed. */
export function facingOf(
  points: Points,
  codes: readonly LandmarkCode[] = placedCodes(points),
): Facing | null {
  const baseline = baselineAmong(codes);
  if (!baseline) return null;
  const back = points[baseline[0]]!;
  const forward = vector(back, points[baseline[1]]!);
  const side = jawsAmong(codes).reduce(
    (sum, code) => sum + cross(forward, vector(back, points[code]!)),
    0,
  );
  return side < 0 ? -1 : 1;
}
