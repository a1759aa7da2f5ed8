import type { Case, OpenCase } from "../ceph/case";
import { calibrationFromRow } from "./model/calibration";
import { caseFromRow } from "./model/case";
import { filmFromRow } from "./model/film";
import { entryFromRow } from "./model/historyEntry";
import { pointFromRow } from "./model/landmarkPoint";
import type { Tables } from "./tables";

export async function readCases(tables: Tables, ids: string[]): Promise<Case[]> {
  const [rows, points, calibrations] = await Promise.all([
    tables.select("cases", { id: ids }),
    tables.select("landmark_points", { case_id: ids }),
    tables.select("calibrations", { case_id: ids }),
  ]);
  const filmIds = rows.map((row) => row.film_id);
  const filmRows = await tables.select("films", { id: filmIds });
  const films = new Map(filmRows.map((row) => [row.id, filmFromRow(row)]));

  const cases = new Map(
    rows.map((row) => [
      row.id,
      caseFromRow(row, { film: films.get(row.film_id)!, landmarks: {}, calibration: null }),
    ]),
  );
  for (const row of points) cases.get(row.case_id)!.landmarks[row.code] = pointFromRow(row);
  for (const row of calibrations) cases.get(row.case_id)!.calibration = calibrationFromRow(row);
  return ids.flatMap((id) => cases.get(id) ?? []);
}

export async function readOpenCase(tables: Tables, id: string): Promise<OpenCase | null> {
  const [[traced], entries] = await Promise.all([
    readCases(tables, [id]),
    tables.select("history_entries", { case_id: [id] }),
  ]);
  const history = entries.map(entryFromRow).sort((a, b) => a.seq - b.seq);
  return traced ? { ...traced, history } : null;
}
