import { useDeferredValue } from "react";
import type { Case } from "../ceph/case";
import type { LandmarkCode } from "../ceph/landmarks";
import { landmarksToCheck } from "../ceph/placementChecks";
import { lruMemoize } from "@reduxjs/toolkit";

const latestChecks = lruMemoize(
  landmarksToCheck,
  (a: Case, b: Case) => a.landmarks === b.landmarks && a.dismissedChecks === b.dismissedChecks,
);

/** The landmarks whose placement is in doubt. They are worked out after an edit has been drawn. */
export function useLandmarksToCheck(traced: Case): LandmarkCode[] {
  const drawn = useDeferredValue<Case | null>(traced, null);
  return drawn ? latestChecks(drawn) : [];
}
