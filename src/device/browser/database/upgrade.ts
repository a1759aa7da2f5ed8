import type { AppSchema } from "@nozbe/watermelondb";
import { promisifyRequest } from "idb-keyval";
import { SETTINGS } from "./adapter";

/** Of the stores in IndexedDB. It must rise with each version of the schema too. */
export const LAYOUT_VERSION = 2;

/** Layout 1 is LokiJS's: one store, where the record `<table>.chunk.<n>` holds rows as JSON. */
const CHUNKS = "LokiIncrementalData";

function createStores(database: IDBDatabase, { tables }: AppSchema): void {
  database.createObjectStore(SETTINGS);
  for (const table of Object.values(tables)) {
    const store = database.createObjectStore(table.name, { keyPath: "id" });
    for (const { name, isIndexed } of table.columnArray)
      if (isIndexed) store.createIndex(name, name);
  }
}

async function unpackChunks(transaction: IDBTransaction): Promise<void> {
  const chunks = await promisifyRequest<{ key: string; value: string }[]>(
    transaction.objectStore(CHUNKS).getAll(),
  );
  for (const { key, value } of chunks) {
    const [table, kind] = key.split(".");
    if (kind !== "chunk") continue;
    const store = transaction.objectStore(table!);
    for (const { $loki: _, ...row } of JSON.parse(value)) {
      if (table === SETTINGS) store.put(row.value, row.key);
      else store.put(row);
    }
  }
  transaction.db.deleteObjectStore(CHUNKS);
}

/** Brings an empty or older database to this layout, within the transaction that opens it. */
export async function upgrade(
  transaction: IDBTransaction,
  from: number,
  schema: AppSchema,
): Promise<void> {
  createStores(transaction.db, schema);
  if (from === 1) await unpackChunks(transaction);
}
