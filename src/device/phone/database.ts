import { Q, type AppSchema } from "@nozbe/watermelondb";
import SQLiteAdapter from "@nozbe/watermelondb/adapters/sqlite";
import type { ResultCallback } from "@nozbe/watermelondb/utils/fp/Result";
import type { DatabaseLayout, RowAdapter } from "..";

/** The first column of each row. */
function select(adapter: SQLiteAdapter, sql: string): Promise<unknown[]> {
  // The adapter wants the name of a table even for SQL that reads none.
  const [table = ""] = Object.keys(adapter.schema.tables);
  const description = Q.buildQueryDescription([Q.unsafeSqlQuery(sql)]);
  return new Promise((resolve, reject) =>
    adapter.unsafeQueryRaw({ table, description, associations: [] }, (result) =>
      "error" in result
        ? reject(result.error)
        : resolve(result.value.map((row) => Object.values(row)[0])),
    ),
  );
}

async function requireBlank(schema: AppSchema, dbName: string): Promise<void> {
  // A new file is at version 0, so this adapter connects to it without setting anything up.
  const reader = new KeepingAdapter({ schema: { ...schema, version: 0 }, dbName, jsi: false });
  await reader.initializingPromise;
  // Android puts a table of its own in every new file, so look for WatermelonDB's.
  const tables = await select(
    reader,
    "select name from sqlite_master where name = 'local_storage'",
  );
  if (tables.length > 0) throw new Error("The database holds data but has no version.");
}

/**
 * WatermelonDB sets up a schema by erasing the database. It does so for a new file, but also for
 * one from a newer version, one with no migration, and on iOS one that it can't read. No option
 * turns that off, and all four pass through this one method, so only the new file is let through.
 */
class KeepingAdapter extends SQLiteAdapter {
  override _setUpWithSchema(done: ResultCallback<void>): void {
    if (this.schema.version === 0) {
      done({ error: new Error("The database was written by another version of Acetate.") });
      return;
    }
    requireBlank(this.schema, this.dbName)
      .then(() => super._setUpWithSchema(done))
      .catch((error: Error) => done({ error }));
  }
}

export async function openSqlite(layout: DatabaseLayout, dbName: string): Promise<RowAdapter> {
  const adapter = new KeepingAdapter({ ...layout, dbName, jsi: false });
  await adapter.initializingPromise;

  // On iOS a query stops at a damaged page with no error, which would pass for missing rows.
  const [verdict] = await select(adapter, "pragma quick_check(1)");
  if (verdict !== "ok") throw new Error("The database is damaged.");

  return adapter;
}
