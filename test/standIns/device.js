import logger from "@nozbe/watermelondb/utils/common/logger";
import Sqlite from "better-sqlite3";
import { imageMeta } from "image-meta";
import { createHash, randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { openSqlite } from "../../src/device/phone/database";

logger.silence();
const folder = mkdtempSync(join(tmpdir(), "acetate-"));
afterAll(() => rmSync(folder, { recursive: true, force: true }));

/** A device whose database is a real SQLite file, with films in memory and a scripted picker. */
export function createTestDevice() {
  const path = join(folder, `${randomUUID()}.db`);
  const files = new Map();

  function withFile(work) {
    const file = new Sqlite(path);
    try {
      return work(file);
    } finally {
      file.close();
    }
  }

  const device = {
    path,
    files,
    sent: [],
    nextPick: null,
    rows: (table) => withFile((file) => file.prepare(`select * from ${table}`).all()),
    run: (sql) => withFile((file) => file.exec(sql)),
    /** Makes SQLite itself abort each write to a table, part way through its batch. */
    failWrites(table) {
      for (const verb of ["insert", "update", "delete"]) {
        device.run(
          `create trigger no_${verb} before ${verb} on ${table} begin select raise(abort, 'database or disk is full'); end`,
        );
      }
      return () =>
        device.run("drop trigger no_insert; drop trigger no_update; drop trigger no_delete");
    },

    claimStorage: async () => {},
    openDatabase: async (layout) => (device.adapter = await openSqlite(layout, path)),
    films: {
      put: async (name, bytes) => void files.set(name, bytes),
      read: async (name) => files.get(name) ?? null,
      show: async (name) => (files.has(name) ? `file:///${name}` : null),
      remove: async (name) => void files.delete(name),
      list: async () => [...files.keys()],
    },
    onBackground: (listener) => (device.goToBackground = listener),
    newId: randomUUID,
    sha256: async (bytes) => createHash("sha256").update(bytes).digest("hex"),
    imageSize: async (bytes) => imageMeta(bytes),
    pickFile: async (_, maxBytes) =>
      device.nextPick && {
        size: device.nextPick.length,
        bytes: device.nextPick.length > maxBytes ? null : new Uint8Array(device.nextPick),
      },
    sendFile: async (file) => void device.sent.push(file),
    shareText: async (title, text) => device.sent.push({ title, text }) > 0,
    sendReport: async (name, html) => void device.sent.push({ name, html }),
  };
  return device;
}
