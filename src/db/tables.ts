import { Database, type Q } from "@nozbe/watermelondb";
import type { BatchOperation } from "@nozbe/watermelondb/adapters/type";
import { sanitizedRaw } from "@nozbe/watermelondb/RawRecord";
import type { DatabaseConnection } from "../device";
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
  select<Table extends keyof Rows>(table: Table, ...where: Q.Clause[]): Promise<Rows[Table][]>;
  /** All or nothing, and on disk when it resolves. */
  write(changes: RowChange[]): Promise<void>;
  getSetting<T>(key: string): Promise<T | void>;
  setSetting<T>(key: string, value: T): Promise<void>;
}

/**
 * Reads and writes plain rows, never Model instances. WatermelonDB keeps every instance for good,
 * and leaves them changed after a batch has failed.
 */
export function openTables({ adapter, commit }: DatabaseConnection): Tables {
  const database = new Database({
    adapter,
    modelClasses: [CaseModel, FilmModel, LandmarkPointModel, CalibrationModel, HistoryEntryModel],
  });

  function operation({ table, before, after }: RowChange): BatchOperation {
    if (!after) return ["destroyPermanently", table, before!.id];
    return [before ? "update" : "create", table, sanitizedRaw(after, database.get(table).schema)];
  }
  const batch = (changes: RowChange[]): Promise<void> =>
    database.adapter.batch(changes.map(operation));

  return {
    select: (table, ...where) => database.get(table).query(where).unsafeFetchRaw(),

    async write(changes) {
      await batch(changes);
      try {
        await commit();
      } catch (error) {
        // In a browser the batch is already in memory, and would reach the disk with the next one.
        await batch(
          changes.map(({ table, before, after }) => ({ table, before: after, after: before })),
        );
        throw error;
      }
    },

    getSetting: (key) => database.localStorage.get(key),

    async setSetting(key, value) {
      await database.localStorage.set(key, value);
      await commit();
    },
  };
}
