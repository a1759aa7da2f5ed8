import type { Calibration } from "./calibration";
import type { OpenCase, PlacedPoint } from "./case";
import { pinToFilm, type Point, samePoint } from "./geometry";
import type { LandmarkCode } from "./landmarks";

export const HISTORY_LIMIT = 500;

type Change =
  | {
      kind: "place" | "move" | "delete";
      code: LandmarkCode;
      before: PlacedPoint | null;
      after: PlacedPoint | null;
    }
  | { kind: "calibrate"; code: null; before: Calibration | null; after: Calibration };

export type HistoryEntry = Change & { seq: number; undone: boolean };

/** Puts one side of a change into effect. */
function apply(open: OpenCase, change: Change, side: "before" | "after", now: string): OpenCase {
  if (change.kind === "calibrate") return { ...open, calibration: change[side], updatedAt: now };
  const landmarks = { ...open.landmarks };
  const point = change[side];
  if (point) landmarks[change.code] = point;
  else delete landmarks[change.code];
  return { ...open, landmarks, updatedAt: now };
}

function record(open: OpenCase, change: Change, now: string): OpenCase {
  const seq = (open.history.at(-1)?.seq ?? 0) + 1;
  const done = open.history.filter((entry) => !entry.undone);
  const history = [...done, { ...change, seq, undone: false }].slice(-HISTORY_LIMIT);
  return { ...apply(open, change, "after", now), history };
}

/**
 * Places or moves a landmark. With `continues`, as under a held nudge arrow, the move joins the
 * move before it as one entry.
 */
export function placeLandmark(
  open: OpenCase,
  code: LandmarkCode,
  at: Point,
  now: string,
  continues = false,
): OpenCase {
  const before = open.landmarks[code] ?? null;
  const after = { ...pinToFilm(at, open.film), placedAt: now };
  if (before && samePoint(before, after)) return open;
  const last = open.history.at(-1);
  if (continues && last?.kind === "move" && last.code === code && !last.undone) {
    const joined = { ...last, after };
    return {
      ...apply(open, joined, "after", now),
      history: [...open.history.slice(0, -1), joined],
    };
  }
  return record(open, { kind: before ? "move" : "place", code, before, after }, now);
}

export function removeLandmark(open: OpenCase, code: LandmarkCode, now: string): OpenCase {
  const before = open.landmarks[code];
  return before ? record(open, { kind: "delete", code, before, after: null }, now) : open;
}

export function setCalibration(open: OpenCase, after: Calibration): OpenCase {
  const before = open.calibration;
  const unchanged =
    before?.knownMm === after.knownMm &&
    samePoint(before.p1, after.p1) &&
    samePoint(before.p2, after.p2);
  return unchanged
    ? open
    : record(open, { kind: "calibrate", code: null, before, after }, after.createdAt);
}

export const nextUndo = (history: readonly HistoryEntry[]): HistoryEntry | undefined =>
  history.findLast((entry) => !entry.undone);

export const nextRedo = (history: readonly HistoryEntry[]): HistoryEntry | undefined =>
  history.find((entry) => entry.undone);

/** Undoes or redoes an entry, and selects the landmark that it changes. */
function flip(open: OpenCase, target: HistoryEntry | undefined, now: string): OpenCase {
  if (!target) return open;
  const undone = !target.undone;
  const history = open.history.map((entry) => (entry === target ? { ...entry, undone } : entry));
  const currentLandmark = target.code ?? open.currentLandmark;
  return { ...apply(open, target, undone ? "before" : "after", now), history, currentLandmark };
}

export const undo = (open: OpenCase, now: string): OpenCase =>
  flip(open, nextUndo(open.history), now);
export const redo = (open: OpenCase, now: string): OpenCase =>
  flip(open, nextRedo(open.history), now);
