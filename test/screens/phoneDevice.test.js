import { appSchema, tableSchema } from "@nozbe/watermelondb";
import { addColumns, schemaMigrations } from "@nozbe/watermelondb/Schema/migrations";
import logger from "@nozbe/watermelondb/utils/common/logger";
import Sqlite from "better-sqlite3";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { AppState, Image, NativeModules, Platform, Share } from "react-native";
import { createSqliteBridge } from "../standIns/sqliteBridge";

// `File` and `Directory` are real, over the in-memory native module that Expo ships for Jest.
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-crypto", () => {
  const { randomUUID, webcrypto } = require("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "SHA-256" },
    digest: (algorithm, bytes) => webcrypto.subtle.digest(algorithm, bytes),
    randomUUID,
  };
});

let databasePath;
// WatermelonDB looks for its native module as it loads.
NativeModules.WMDatabaseBridge = createSqliteBridge(() => databasePath);
const { createPhoneDevice } = require("../../src/device/phone");

const BYTES = Uint8Array.of(1, 2, 3, 4);
const onAndroid = Platform.OS === "android";

const filesIn = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : entry.name));

function fillDiskMidway() {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, "write").mockImplementationOnce(function (content) {
    write.call(this, content.slice(0, 2));
    if (!onAndroid || typeof content === "string") throw new Error("No space left on device");
  });
}

let device;

beforeEach(() => {
  jest.useFakeTimers();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
  device = createPhoneDevice();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.resetAllMocks();
  jest.restoreAllMocks();
});

describe("the database", () => {
  const NOTE = { name: "note", type: "string" };
  const layout = (version, migrations = []) => ({
    schema: appSchema({
      version,
      tables: [tableSchema({ name: "cases", columns: [{ name: "label", type: "string" }] })],
    }),
    migrations: schemaMigrations({ migrations }),
  });
  const migrationTo = (toVersion, table = "cases") => ({
    toVersion,
    steps: [addColumns({ table, columns: [NOTE] })],
  });

  function withFile(work) {
    const sqlite = new Sqlite(databasePath);
    const result = work(sqlite);
    sqlite.close();
    return result;
  }
  const labels = () => withFile((file) => file.prepare("select label from cases").pluck().all());
  const setVersion = (version) => withFile((file) => file.pragma(`user_version = ${version}`));
  const changeBytes = (change) => writeFileSync(databasePath, change(readFileSync(databasePath)));

  let folder;

  beforeEach(async () => {
    logger.silence();
    folder = mkdtempSync(join(tmpdir(), "acetate-phone-"));
    databasePath = join(folder, "acetate.db");
    await device.openDatabase(layout(1));
    withFile((file) => file.exec("insert into cases (id, label) values ('a', 'Kept')"));
  });

  afterEach(() => rmSync(folder, { recursive: true }));

  test("keeps its rows when it is opened again, and when it is migrated", async () => {
    await device.openDatabase(layout(1));
    await device.openDatabase(layout(2, [migrationTo(2)]));
    expect(labels()).toEqual(["Kept"]);
    expect(withFile((file) => file.pragma("user_version", { simple: true }))).toBe(2);
  });

  test.each([
    ["from a newer version", () => setVersion(2), layout(1)],
    ["that has lost its version", () => setVersion(0), layout(1)],
    ["with no migration", () => {}, layout(3, [migrationTo(3)])],
    ["whose migration fails", () => {}, layout(2, [migrationTo(2, "absent")])],
    ["with a damaged header", () => changeBytes((bytes) => bytes.fill(7, 0, 100)), layout(1)],
    [
      "with a damaged page",
      () => changeBytes((bytes) => bytes.fill(7, bytes.length - 4096)),
      layout(1),
    ],
    ["that is cut short", () => changeBytes((bytes) => bytes.subarray(0, 8192)), layout(1)],
  ])("one %s is reported and left as it is", async (_, spoil, wanted) => {
    spoil();
    const before = readFileSync(databasePath);
    await expect(device.openDatabase(wanted)).rejects.toBeDefined();
    expect(readFileSync(databasePath).equals(before)).toBe(true);
  });
});

describe("films", () => {
  test("are kept in the documents folder across starts, until they are removed", async () => {
    await device.films.put("a", BYTES, "image/png");
    const { films } = createPhoneDevice();
    expect(await films.list()).toEqual(["a"]);
    expect(await films.read("a")).toEqual(BYTES);
    expect(await films.show("a")).toBe(`${Paths.document.uri}films/a`);
    await films.remove("a");
    expect(await films.list()).toEqual([]);
  });

  test("a missing one is no error", async () => {
    expect(await device.films.list()).toEqual([]);
    expect(await device.films.read("a")).toBeNull();
    expect(await device.films.show("a")).toBeNull();
    await device.films.remove("a");
  });

  test("a full disk stores nothing, and a second try works", async () => {
    fillDiskMidway();
    await expect(device.films.put("a", BYTES, "image/png")).rejects.toThrow("No space");
    expect(await device.films.list()).toEqual([]);
    await device.films.put("a", BYTES, "image/png");
    expect(await device.films.read("a")).toEqual(BYTES);
  });

  test("a stored one is replaced only by a whole one", async () => {
    await device.films.put("a", BYTES, "image/png");
    fillDiskMidway();
    await expect(device.films.put("a", Uint8Array.of(7, 8, 9), "image/png")).rejects.toThrow();
    expect(await device.films.read("a")).toEqual(BYTES);
    await device.films.put("a", Uint8Array.of(7, 8, 9), "image/png");
    expect(await device.films.read("a")).toEqual(Uint8Array.of(7, 8, 9));
  });

  test("what a killed write leaves is listed under another name, and can be removed", async () => {
    jest.spyOn(File.prototype, "move").mockReturnValueOnce(new Promise(() => {}));
    device.films.put("a", BYTES, "image/png");

    const { films } = createPhoneDevice();
    expect(await films.read("a")).toBeNull();
    expect(await films.list()).toEqual(["a.partial"]);
    await films.remove("a.partial");
    expect(filesIn(Paths.document)).toEqual([]);
  });
});

describe("an image's size", () => {
  test("is read from a new path each time, which is then cleared", async () => {
    const getSize = jest
      .spyOn(Image, "getSize")
      .mockImplementation(async (uri) => ({ width: new File(uri).size, height: 3000 }));
    expect(await device.imageSize(BYTES, "image/jpeg")).toEqual({ width: 4, height: 3000 });
    await device.imageSize(BYTES, "image/jpeg");
    expect(new Set(getSize.mock.calls.flat()).size).toBe(2);
    expect(filesIn(Paths.cache)).toEqual([]);
  });

  test("is refused if the image can't be read", async () => {
    jest.spyOn(Image, "getSize").mockImplementation(async () => {
      if (onAndroid) throw new Error("Failed to get the size of the image");
      return { width: 0, height: 0 };
    });
    await expect(device.imageSize(BYTES, "image/png")).rejects.toThrow();
    expect(filesIn(Paths.cache)).toEqual([]);
  });
});

describe("picking a file", () => {
  function pick(size) {
    const file = new File(
      onAndroid
        ? "content://com.android.externalstorage.documents/document/primary%3AFilms%2Fa%20%231.jpg"
        : "file:///mock/tmp/app.acetate.tracer-Inbox/a%20%231.jpg",
    );
    file.create({ intermediates: true, overwrite: true });
    file.write(BYTES);
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri, size }] });
    return file;
  }

  test("reads it, then deletes iOS's copy and never Android's original", async () => {
    const file = pick(4);
    expect(await device.pickFile("filmOrCaseFile", 4)).toEqual({ size: 4, bytes: BYTES });
    expect(file.exists).toBe(onAndroid);
    expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(false);
  });

  test("does not read one over the limit", async () => {
    const file = pick(4);
    const read = jest.spyOn(File.prototype, "bytes");
    expect(await device.pickFile("caseFile", 3)).toEqual({ size: 4, bytes: null });
    expect(read).not.toHaveBeenCalled();
    expect(file.exists).toBe(onAndroid);
  });

  test("holds one of unknown size to the limit", async () => {
    pick(null);
    expect(await device.pickFile("caseFile", 3)).toEqual({ size: 4, bytes: null });
  });

  test("clears the copy when reading fails", async () => {
    const file = pick(4);
    jest.spyOn(File.prototype, "bytes").mockRejectedValue(new Error("Unreadable"));
    await expect(device.pickFile("caseFile", 4)).rejects.toThrow("Unreadable");
    expect(file.exists).toBe(onAndroid);
  });

  test("gives null when cancelled", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await device.pickFile("caseFile", 4)).toBeNull();
  });
});

describe("sharing", () => {
  const CASE_FILE = { name: "A.acetate.json", mime: "application/json", text: '{"é":1}' };
  // What java.net.URI accepts in a path. iOS escapes anything else again, percent signs included.
  const STRICT_URI = /^file:\/\/([\w\-.!~*'():@&=+$,;/]|%[0-9A-F]{2})+$/;
  const shared = () => new File(shareAsync.mock.lastCall[0]);

  function printed() {
    const pdf = new File(Paths.cache, "Print", "1234.pdf");
    pdf.create({ intermediates: true });
    pdf.write("%PDF");
    return { uri: pdf.uri, numberOfPages: 1 };
  }

  test.each(["Case #3 + 50% = (a, b)", "T1 [before] {x} ^`;&'", "100%25", "Müller 李 مريم 🦷"])(
    "keeps the name %s",
    async (label) => {
      const name = `${label}.acetate.json`;
      await device.sendFile({ ...CASE_FILE, name });
      expect(shareAsync).toHaveBeenCalledWith(
        expect.stringMatching(STRICT_URI),
        expect.objectContaining({ mimeType: "application/json" }),
      );
      expect(shared().name).toBe(name);
      expect(await shared().text()).toBe(CASE_FILE.text);
    },
  );

  test("leaves each copy for the receiving app, and clears it after an hour", async () => {
    await device.sendFile(CASE_FILE);
    const first = shared();
    jest.advanceTimersByTime(59 * 60_000);
    await device.sendFile({ ...CASE_FILE, text: "later" });
    expect(await first.text()).toBe(CASE_FILE.text);
    jest.advanceTimersByTime(60_000);
    expect([first.exists, shared().exists]).toEqual([false, true]);
  });

  test("clears the last run's copies at start", async () => {
    await device.sendFile(CASE_FILE);
    printed();
    createPhoneDevice();
    expect(filesIn(Paths.cache)).toEqual([]);
  });

  test("shares and leaves nothing if the copy can't be written", async () => {
    fillDiskMidway();
    await expect(device.sendFile(CASE_FILE)).rejects.toThrow("No space");
    expect(shareAsync).not.toHaveBeenCalled();
    expect(filesIn(Paths.cache)).toEqual([]);
  });

  test("a report goes out as a named A4 PDF", async () => {
    printToFileAsync.mockImplementation(async () => printed());
    await device.sendReport("T1 [before] #2", "<p>Report</p>");
    expect(printToFileAsync).toHaveBeenCalledWith({
      html: "<p>Report</p>",
      width: 595,
      height: 842,
      margins: { top: 28, right: 28, bottom: 28, left: 28 },
      textZoom: 100,
    });
    expect(shareAsync.mock.lastCall[1].mimeType).toBe("application/pdf");
    expect(await shared().text()).toBe("%PDF");
    expect(filesIn(Paths.cache)).toEqual(["T1 [before] #2.pdf"]);
  });

  test("text goes out under its title", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "dismissedAction" });
    expect(await device.shareText("Case A", "SNA 82")).toBe(true);
    const [content, options] = share.mock.lastCall;
    expect(content.message).toBe("SNA 82");
    expect(onAndroid ? content.title : options.subject).toBe("Case A");
  });

  test("only Android offers to save to a folder", () => {
    expect(device.saveToFolder !== undefined).toBe(onAndroid);
  });

  if (onAndroid) {
    describe("saving to a folder", () => {
      let folder;
      let picker;

      beforeEach(() => {
        folder = new Directory("content://documents/tree/Cases/");
        folder.create({ intermediates: true });
        picker = jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(folder);
      });

      afterEach(() => folder.delete());

      test("writes the file there", async () => {
        expect(await device.saveToFolder(CASE_FILE)).toBe(true);
        expect(await new File(folder, CASE_FILE.name).text()).toBe(CASE_FILE.text);
      });

      test("leaves no half-written file", async () => {
        fillDiskMidway();
        await expect(device.saveToFolder(CASE_FILE)).rejects.toThrow("No space");
        expect(filesIn(folder)).toEqual([]);
      });

      test("tells a cancelled picker from a failed one", async () => {
        picker.mockRejectedValueOnce({ code: "ERR_PICKER_CANCELLED" });
        expect(await device.saveToFolder(CASE_FILE)).toBe(false);
        picker.mockRejectedValueOnce(new Error("No activity"));
        await expect(device.saveToFolder(CASE_FILE)).rejects.toThrow("No activity");
      });
    });
  }
});

test("hashes in lower-case hex, with leading zeros", async () => {
  expect(await device.sha256(new TextEncoder().encode("abc"))).toBe(
    "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
  );
});

test("tells at once when the app leaves the foreground", () => {
  const remove = jest.fn();
  const subscribe = jest.spyOn(AppState, "addEventListener").mockReturnValue({ remove });
  const listener = jest.fn();
  const unsubscribe = device.onBackground(listener);
  ["inactive", "background", "active"].forEach(subscribe.mock.lastCall[1]);
  expect(listener).toHaveBeenCalledTimes(2);
  unsubscribe();
  expect(remove).toHaveBeenCalled();
});
