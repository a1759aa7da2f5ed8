import type { Case } from "./case";
import { distance } from "./geometry";
import type { LandmarkCode } from "./landmarks";
import { roughPxPerMm } from "./measure/sensitivity";
import { doubtfulLandmarks } from "./shape/checks";

/** A dismissed check stays dismissed while its point is refined, but not if it is placed anew. */
const DISMISSAL_REACH_MM = 3;

export function landmarksToCheck({
  landmarks,
  dismissedChecks,
  film,
}: Pick<Case, "landmarks" | "dismissedChecks" | "film">): LandmarkCode[] {
  const reach = DISMISSAL_REACH_MM * roughPxPerMm(landmarks, film);
  return doubtfulLandmarks(landmarks).filter((code) => {
    const dismissedAt = dismissedChecks[code];
    return !dismissedAt || distance(dismissedAt, landmarks[code]!) > reach;
  });
}
