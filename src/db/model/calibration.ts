import { Model } from "@nozbe/watermelondb";
import type { Calibration } from "../../ceph/calibration";
import { isoOf } from "./columns";

export class CalibrationModel extends Model {
  static table = "calibrations";
}

export interface CalibrationRow {
  id: string;
  case_id: string;
  p1x: number;
  p1y: number;
  p2x: number;
  p2y: number;
  known_mm: number;
  mm_per_px: number;
  created_at: number;
}

export const calibrationToRow = (
  caseId: string,
  { p1, p2, knownMm, mmPerPx, createdAt }: Calibration,
): CalibrationRow => ({
  id: caseId,
  case_id: caseId,
  p1x: p1.x,
  p1y: p1.y,
  p2x: p2.x,
  p2y: p2.y,
  known_mm: knownMm,
  mm_per_px: mmPerPx,
  created_at: Date.parse(createdAt),
});

export const calibrationFromRow = (row: CalibrationRow): Calibration => ({
  p1: { x: row.p1x, y: row.p1y },
  p2: { x: row.p2x, y: row.p2y },
  knownMm: row.known_mm,
  mmPerPx: row.mm_per_px,
  createdAt: isoOf(row.created_at),
});
