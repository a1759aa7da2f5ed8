import { Model } from "@nozbe/watermelondb";
import type { PlacedPoint } from "../../ceph/case";
import type { LandmarkCode } from "../../ceph/landmarks";
import { isoOf } from "./columns";

export class LandmarkPointModel extends Model {
  static table = "landmark_points";
}

export interface PointRow {
  id: string;
  case_id: string;
  code: LandmarkCode;
  x: number;
  y: number;
  placed_at: number;
}

export const pointToRow = (caseId: string, code: LandmarkCode, point: PlacedPoint): PointRow => ({
  id: `${caseId}_${code}`,
  case_id: caseId,
  code,
  x: point.x,
  y: point.y,
  placed_at: Date.parse(point.placedAt),
});

export const pointFromRow = (row: PointRow): PlacedPoint => ({
  x: row.x,
  y: row.y,
  placedAt: isoOf(row.placed_at),
});
