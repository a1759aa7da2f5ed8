import { Database, type DatabaseAdapter, Q } from "@nozbe/watermelondb";
import type { BatchOperation } from "@nozbe/watermelondb/adapters/type";
import { sanitizedRaw } from "@nozbe/watermelondb/RawRecord";
import type { RowAdapter } from "../device";
import { CalibrationModel, type CalibrationRow } from "./model/calibration";
import { CaseModel, type CaseRow } from "./model/case";
import { FilmModel, type FilmRow } from "./model/film";
import { type EntryRow, HistoryEntryModel } from "./model/historyEntry";
import { LandmarkPointModel, type PointRow } from "./model/landmarkPoint";

export interface Rows {
  cases: CaseRow;
  films: FilmRow;
  landmark_points: PointRow;
  calibrations: CalibrationRow;
  history_entries: EntryRow;
}

/** A row that is created (no `before`), updated, or deleted (no `after`). */
export interface RowChange {
  table: keyof Rows;
  before?: { id: string };
  after?: { id: string };
}

export interface Tables {
  /** Every row, or those with one of these values in an indexed column. In no particular order. */
  select<Table extends keyof Rows>(
    table: Table,
    among?: { id: string[] } | { case_id: string[] },
  ): Promise<Rows[Table][]>;
  /** All or nothing, and on disk when it resolves. */
  write(changes: RowChange[]): Promise<void>;
  getSetting<T>(key: string): Promise<T | void>;
  setSetting<T>(key: string, value: T): Promise<void>;
}

/**
 * Reads and writes plain rows, never Model instances. WatermelonDB keeps every instance for good,
 * and leaves them changed after a batch has failed.
 */
export function openTables(adapter: RowAdapter): Tables {
  const database = new Database({
    adapter: adapter as DatabaseAdapter,
    modelClasses: [CaseModel, FilmModel, LandmarkPointModel, CalibrationModel, HistoryEntryModel],
  });

  function operation({ table, before, after }: RowChange): BatchOperation {
    if (!after) return ["destroyPermanently", table, before!.id];
    return [before ? "update" : "create", table, sanitizedRaw(after, database.get(table).schema)];
  }
  return {
    select(table, among) {
      const where = Object.entries(among ?? {}).map(([column, values]) =>
        Q.where(column, Q.oneOf(values)),
      );
      return database.get(table).query(where).unsafeFetchRaw();
    },
    write: (changes) => database.adapter.batch(changes.map(operation)),
    getSetting: (key) => database.localStorage.get(key),
    setSetting: (key, value) => database.localStorage.set(key, value),
  };
}
