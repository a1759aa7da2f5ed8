import { calibrate, parseLength } from "../ceph/calibration";
import type { OpenCase } from "../ceph/case";
import { nudged, type Point } from "../ceph/geometry";
import { placeLandmark, redo, removeLandmark, setCalibration, undo } from "../ceph/history";
import type { LandmarkCode } from "../ceph/landmarks";
import { selectActiveCase } from "./selectors";
import type { Thunk } from "./store";
import { caseEdited } from "./workSlice";

/** Changes the active case, and gives it as it then is. */
type Edit = Thunk<OpenCase>;

const edit =
  (change: (open: OpenCase, now: string) => OpenCase): Edit =>
  (dispatch, getState) => {
    const before = selectActiveCase(getState());
    if (!before) throw new Error("No case is open.");
    const after = change(before, new Date().toISOString());
    if (after !== before) dispatch(caseEdited(after));
    return after;
  };

export const selectLandmark = (code: LandmarkCode): Edit =>
  edit((open) => (open.currentLandmark === code ? open : { ...open, currentLandmark: code }));

export const place = (code: LandmarkCode, at: Point): Edit =>
  edit((open, now) => placeLandmark(open, code, at, now));

export const nudge = (code: LandmarkCode, step: Point, repeated: boolean): Edit =>
  edit((open, now) => {
    const point = open.landmarks[code];
    const at = point && nudged(point, step, open.film);
    return at ? placeLandmark(open, code, at, now, repeated) : open;
  });

export const remove = (code: LandmarkCode): Edit =>
  edit((open, now) => removeLandmark(open, code, now));
export const undoEdit = (): Edit => edit(undo);
export const redoEdit = (): Edit => edit(redo);

/** Throws a Refusal, and then changes nothing. */
export const saveCalibration = (p1: Point, p2: Point, typedLength: string): Edit =>
  edit((open, now) => setCalibration(open, calibrate(p1, p2, parseLength(typedLength), now)));

export const dismissCheck = (code: LandmarkCode): Edit =>
  edit((open) => ({
    ...open,
    dismissedChecks: { ...open.dismissedChecks, [code]: open.landmarks[code] },
  }));
