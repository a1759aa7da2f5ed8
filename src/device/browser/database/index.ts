import type { Device } from "../..";
import { createAdapter } from "./adapter";
import { LAYOUT_VERSION, upgrade } from "./upgrade";

/** A database that is newer, or whose upgrade fails or is cut short, stays as it was. */
export const openIndexedDb: Device["openDatabase"] = ({ schema }, onUpgrading) =>
  new Promise((resolve, reject) => {
    const opening = indexedDB.open("acetate", LAYOUT_VERSION);
    opening.onsuccess = () => {
      const database = opening.result;
      // A page that the browser keeps for its Back button must not hold up a later version.
      database.onversionchange = () => database.close();
      resolve(createAdapter(database, schema));
    };
    opening.onerror = () => reject(opening.error);
    opening.onupgradeneeded = ({ oldVersion }) => {
      if (oldVersion > 0) onUpgrading?.();
      const transaction = opening.transaction!;
      transaction.onabort = () => reject(transaction.error);
      upgrade(transaction, oldVersion, schema).catch((error: unknown) => {
        reject(error);
        transaction.abort();
      });
    };
  });
