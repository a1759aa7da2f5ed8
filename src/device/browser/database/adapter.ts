import type { AppSchema } from "@nozbe/watermelondb";
import type { BatchOperation } from "@nozbe/watermelondb/adapters/type";
import type { SerializedQuery } from "@nozbe/watermelondb/Query";
import { fromPromise } from "@nozbe/watermelondb/utils/fp/Result";
import { promisifyRequest } from "idb-keyval";
import type { RowAdapter } from "../..";

export const SETTINGS = "local_storage";

/** Finds every row, or those whose id or indexed column is among some values. */
function lookUps(store: IDBObjectStore, { description }: SerializedQuery): IDBRequest<unknown[]>[] {
  // Every query ends by leaving out rows that are marked as deleted. Here a deleted row is gone.
  const [clause, ...others] = [...description.where.slice(0, -1), ...description.sortBy];
  if (!clause) return [store.getAll()];
  if (clause.type !== "where" || clause.comparison.operator !== "oneOf" || others.length > 0)
    throw new Error(`No index of ${store.name} answers this query.`);
  const index = clause.left === "id" ? store : store.index(clause.left);
  const { values } = clause.comparison.right as { values: string[] };
  return [...new Set(values)].map((value) => index.getAll(value));
}

/**
 * Connects WatermelonDB to IndexedDB, a record to a row. Its own browser adapter, LokiJS, loads
 * every case's history at the start, and each save takes longer the more cases there are.
 */
export function createAdapter(database: IDBDatabase, schema: AppSchema): RowAdapter {
  const reader = (name: string): IDBObjectStore => database.transaction(name).objectStore(name);

  const select = async (query: SerializedQuery): Promise<unknown[]> =>
    (await Promise.all(lookUps(reader(query.table), query).map(promisifyRequest))).flat();

  const write = (work: (transaction: IDBTransaction) => void): Promise<void> =>
    new Promise((stored, failed) => {
      const transaction = database.transaction(database.objectStoreNames, "readwrite");
      transaction.oncomplete = () => stored();
      transaction.onabort = () => failed(transaction.error);
      work(transaction);
      // Or else the browser would wait to hear from the page again, and the page may be closing.
      transaction.commit();
    });

  const batch = (operations: BatchOperation[]): Promise<void> =>
    write((transaction) => {
      for (const [, table, rowOrId] of operations) {
        const store = transaction.objectStore(table);
        if (typeof rowOrId === "string") store.delete(rowOrId);
        else store.put(rowOrId);
      }
    });

  const setLocal = (key: string, value: string): Promise<void> =>
    write((transaction) => transaction.objectStore(SETTINGS).put(value, key));

  return {
    schema,
    unsafeQueryRaw: (query, done) => fromPromise(select(query), done),
    batch: (operations, done) => fromPromise(batch(operations), done),
    getLocal: (key, done) => fromPromise(promisifyRequest(reader(SETTINGS).get(key)), done),
    setLocal: (key, value, done) => fromPromise(setLocal(key, value), done),
  };
}
