import type { Calibration } from "./calibration";
import { dayText } from "./dates";
import type { Point, Size } from "./geometry";
import type { HistoryEntry } from "./history";
import { LANDMARK_CODES, type LandmarkCode, placedCodes, type Points } from "./landmarks";

export const FORMAT_VERSION = 1;
export const MAX_LABEL_LENGTH = 60;
export const SEXES = ["male", "female", "unspecified"] as const;

export type Sex = (typeof SEXES)[number];
export type FilmMime = "image/jpeg" | "image/png";
/** How the stored pixels are turned to stand upright, numbered as in EXIF. */
export type Orientation = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8;

/** A film's id comes from its hash, so cases on one film share it. Its size is the upright size. */
export interface Film extends Size {
  id: string;
  /** A name within the film store, whose own location can change. */
  filePath: string;
  mime: FilmMime;
  sha256: string;
  orientation: Orientation;
}

export interface PlacedPoint extends Point {
  placedAt: string;
}

export interface CaseDetails {
  label: string;
  sex: Sex;
}

/** Everything about a case but its history. Dates are ISO strings. */
export interface Case extends CaseDetails {
  id: string;
  createdAt: string;
  updatedAt: string;
  currentLandmark: LandmarkCode;
  film: Film;
  landmarks: Partial<Record<LandmarkCode, PlacedPoint>>;
  calibration: Calibration | null;
  /** Where each landmark lay when its placement check was dismissed. */
  dismissedChecks: Points;
}

/** A case that is being worked on. */
export interface OpenCase extends Case {
  /** Oldest first; undone entries are at the end. */
  history: HistoryEntry[];
}

export interface CaseSummary extends CaseDetails {
  id: string;
  updatedAt: string;
  filmId: string;
  placedCount: number;
  calibrated: boolean;
}

export const blankCase = (id: string, details: CaseDetails, film: Film, now: string): Case => ({
  id,
  label: details.label,
  sex: details.sex,
  createdAt: now,
  updatedAt: now,
  currentLandmark: "S",
  film,
  landmarks: {},
  calibration: null,
  dismissedChecks: {},
});

export const withDetails = (open: OpenCase, { label, sex }: CaseDetails, now: string): OpenCase =>
  open.label === label && open.sex === sex ? open : { ...open, label, sex, updatedAt: now };

export const summarise = (traced: Case): CaseSummary => ({
  id: traced.id,
  label: traced.label,
  sex: traced.sex,
  updatedAt: traced.updatedAt,
  filmId: traced.film.id,
  placedCount: placedCodes(traced.landmarks).length,
  calibrated: traced.calibration !== null,
});

/** A label as it is stored: whole characters on one line, with no space at either end. */
export const tidyLabel = (typed: string): string =>
  typed
    .normalize()
    .replace(/[\u0000-\u001f\u007f\u2028\u2029\ud800-\udfff]+/gu, " ")
    .trim();

/** Why a tidied label can't be used, or null if it can. */
export function labelProblem(label: string): string | null {
  const length = [...label].length;
  if (length === 0) return "Enter a label for this case.";
  if (length > MAX_LABEL_LENGTH) {
    return `A label can have up to ${MAX_LABEL_LENGTH} characters; this one has ${length}.`;
  }
  return null;
}

/** Adds a suffix, shortening the label to make room for it. */
export const withSuffix = (label: string, suffix: string): string =>
  `${[...label]
    .slice(0, MAX_LABEL_LENGTH - suffix.length - 1)
    .join("")
    .trimEnd()} ${suffix}`;

/** The label itself if it is free, or else the first free one of "label (2)", "label (3)"… */
export function freeLabel(label: string, taken: ReadonlySet<string>): string {
  let free = label;
  for (let copy = 2; taken.has(free); copy++) free = withSuffix(label, `(${copy})`);
  return free;
}

/** "12/24 · Calibrated". */
export const progressText = ({ placedCount, calibrated }: CaseSummary): string =>
  `${placedCount}/${LANDMARK_CODES.length} · ${calibrated ? "Calibrated" : "Not calibrated"}`;

export const summaryText = (summary: CaseSummary): string =>
  `${dayText(summary.updatedAt)} · ${progressText(summary)}`;

const folded = (text: string): string =>
  text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();

/** The cases whose label holds every word of the query, whatever its case and accents. */
export function searchCases(cases: CaseSummary[], query: string): CaseSummary[] {
  const words = folded(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return cases;
  return cases.filter(({ label }) => words.every((word) => folded(label).includes(word)));
}
