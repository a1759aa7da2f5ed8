import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import type { OpenCase } from "../ceph/case";
import type { LandmarkCode } from "../ceph/landmarks";
import { landmarksToCheck } from "../ceph/placementChecks";
import type { RootState } from "./store";
import { isUnsaved } from "./workSlice";

export const selectActiveCase = ({ work }: RootState): OpenCase | undefined =>
  work.activeId ? work.held[work.activeId]?.edited : undefined;

export const selectHasUnsavedCases = ({ work }: RootState): boolean =>
  Object.values(work.held).some(isUnsaved);

export const selectLandmarksToCheck = createSelector(
  [
    (state: RootState) => selectActiveCase(state)?.landmarks,
    (state: RootState) => selectActiveCase(state)?.dismissedChecks,
    (state: RootState) => selectActiveCase(state)?.film,
  ],
  (landmarks, dismissedChecks, film): LandmarkCode[] =>
    landmarks && dismissedChecks && film
      ? landmarksToCheck({ landmarks, dismissedChecks, film })
      : [],
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);
