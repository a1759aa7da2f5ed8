import type { Page } from "@playwright/test";
import type { Rows } from "../../src/db/tables";

export type Disk = { [Table in keyof Rows]: Rows[Table][] } & { files: string[] };

const readStore = <T>(
  page: Page,
  database: string,
  store: string,
  method: "getAll" | "getAllKeys",
): Promise<T[]> =>
  page.evaluate(
    ([name, storeName, read]) =>
      new Promise<T[]>((resolve, reject) => {
        const opening = indexedDB.open(name);
        opening.onerror = () => reject(opening.error);
        opening.onsuccess = () => {
          const request = opening.result.transaction(storeName).objectStore(storeName)[read]();
          request.onsuccess = () => resolve(request.result as T[]);
          opening.result.close();
        };
      }),
    [database, store, method] as const,
  );

/** What is really in IndexedDB, read without the app. */
export async function readDisk(page: Page): Promise<Disk> {
  const rows = <Table extends keyof Rows>(table: Table): Promise<Rows[Table][]> =>
    readStore(page, "acetate", table, "getAll");
  return {
    cases: await rows("cases"),
    films: await rows("films"),
    landmark_points: await rows("landmark_points"),
    calibrations: await rows("calibrations"),
    history_entries: await rows("history_entries"),
    files: await readStore<string>(page, "acetate-films", "films", "getAllKeys"),
  };
}
