import { Model } from "@nozbe/watermelondb";
import { type Case, type CaseSummary, FORMAT_VERSION, type Sex, summarise } from "../../ceph/case";
import type { LandmarkCode } from "../../ceph/landmarks";
import { type Flag, isoOf } from "./columns";

export class CaseModel extends Model {
  static table = "cases";
}

export interface CaseRow {
  id: string;
  label: string;
  sex: Sex;
  created_at: number;
  updated_at: number;
  film_id: string;
  current_landmark: LandmarkCode;
  format_version: number;
  dismissed_checks: string;
  placed_count: number;
  calibrated: Flag;
}

export function caseToRow(traced: Case): CaseRow {
  const { id, label, sex, filmId, placedCount, calibrated } = summarise(traced);
  return {
    id,
    label,
    sex,
    created_at: Date.parse(traced.createdAt),
    updated_at: Date.parse(traced.updatedAt),
    film_id: filmId,
    current_landmark: traced.currentLandmark,
    format_version: FORMAT_VERSION,
    dismissed_checks: JSON.stringify(traced.dismissedChecks),
    placed_count: placedCount,
    calibrated,
  };
}

export const summaryFromRow = (row: CaseRow): CaseSummary => ({
  id: row.id,
  label: row.label,
  sex: row.sex,
  updatedAt: isoOf(row.updated_at),
  filmId: row.film_id,
  placedCount: row.placed_count,
  calibrated: Boolean(row.calibrated),
});

export const caseFromRow = (
  row: CaseRow,
  parts: Pick<Case, "film" | "landmarks" | "calibration">,
): Case => ({
  id: row.id,
  label: row.label,
  sex: row.sex,
  createdAt: isoOf(row.created_at),
  updatedAt: isoOf(row.updated_at),
  currentLandmark: row.current_landmark,
  dismissedChecks: JSON.parse(row.dismissed_checks),
  ...parts,
});
