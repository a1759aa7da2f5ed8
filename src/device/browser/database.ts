import { type AppSchema, appSchema, tableSchema } from "@nozbe/watermelondb";
import LokiJSAdapter from "@nozbe/watermelondb/adapters/lokijs";
import IncrementalIndexedDBAdapter from "lokijs/src/incremental-indexeddb-adapter";
import type { DatabaseConnection, DatabaseLayout } from "..";

interface Loki {
  saveDatabase(done: (failure?: unknown) => void): void;
}

/** Loki passes on IndexedDB's events in place of their errors. */
const errorOf = (failure: unknown): unknown =>
  failure instanceof Event
    ? ((failure.target as IDBRequest).error ?? new Error("The browser's storage failed."))
    : failure;

/**
 * Left alone, Loki takes a failed read for an empty database and runs from memory without
 * IndexedDB, and WatermelonDB deletes a database that is empty, newer or has no migration.
 */
class GuardedStorage extends IncrementalIndexedDBAdapter {
  private holdsData = true;

  loadDatabase(name: string, done: (result: unknown) => void): void {
    super.loadDatabase(name, (result) => {
      this.holdsData = result !== null;
      done(errorOf(result));
    });
  }

  deleteDatabase(_: string, done: (result?: unknown) => void): void {
    done(
      this.holdsData ? new Error("The database is from another version of Acetate.") : undefined,
    );
  }
}

/** Loki rewrites a whole index with each save, which costs more than the scans that it spares. */
const withoutIndexes = ({ version, tables }: AppSchema): AppSchema =>
  appSchema({
    version,
    tables: Object.values(tables).map(({ name, columnArray }) =>
      tableSchema({
        name,
        columns: columnArray.map((column) => ({ ...column, isIndexed: false })),
      }),
    ),
  });

export function openIndexedDb({ schema, migrations }: DatabaseLayout): Promise<DatabaseConnection> {
  return new Promise((resolve, reject) => {
    const extraLokiOptions = {
      // Loki's autosave comes late and fails silently.
      autosave: false,
      adapter: new GuardedStorage({ lazyCollections: Object.keys(schema.tables) }),
    };
    const adapter = new LokiJSAdapter({
      dbName: "acetate",
      schema: withoutIndexes(schema),
      migrations,
      useWebWorker: false,
      useIncrementalIndexedDB: true,
      extraLokiOptions,
      onSetUpError: reject,
    });
    const connect = (loki: Loki): void =>
      resolve({
        adapter,
        commit: () =>
          new Promise((saved, failed) =>
            loki.saveDatabase((failure) => (failure ? failed(errorOf(failure)) : saved())),
          ),
      });
    adapter.unsafeExecute({ loki: connect }, () => {});
  });
}
