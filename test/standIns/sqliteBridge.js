import nodeBridge from "@nozbe/watermelondb/adapters/sqlite/sqlite-node/DatabaseBridge";
import Sqlite from "better-sqlite3";
import { existsSync } from "node:fs";
import { Platform } from "react-native";

const call = (method, ...args) =>
  new Promise((resolve, reject) =>
    nodeBridge[method](...args, resolve, (code, message, error) => reject(error)),
  );

const onIos = (codes, answer) => (error) => {
  if (Platform.OS === "ios" && codes.includes(error.code)) return answer;
  throw error;
};

/** WatermelonDB's native module, on its own Node driver and the database file at `path()`. */
export const createSqliteBridge = (path) => ({
  initialize(tag, name, version) {
    if (Platform.OS === "android" && !existsSync(path())) {
      new Sqlite(path()).exec("create table android_metadata (locale text)").close();
    }
    // iOS takes a file that it can't read for one at version 0.
    return call("initialize", tag, path(), version).catch(
      onIos(["SQLITE_NOTADB", "SQLITE_CORRUPT"], { code: version === 0 ? "ok" : "schema_needed" }),
    );
  },
  setUpWithSchema: (tag, name, sql, version) => call("setUpWithSchema", tag, path(), sql, version),
  setUpWithMigrations: (tag, name, sql, from, to) =>
    call("setUpWithMigrations", tag, path(), sql, from, to),
  batch: (...args) => call("batch", ...args),
  batchJSON: (tag, json) => call("batch", tag, JSON.parse(json)),
  getLocal: (...args) => call("getLocal", ...args),
  // iOS ends a query at a damaged page as if there were no more rows.
  unsafeQueryRaw: (...args) => call("unsafeQueryRaw", ...args).catch(onIos(["SQLITE_CORRUPT"], [])),
});
