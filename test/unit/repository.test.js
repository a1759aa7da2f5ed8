import { anotherFilm, PRACTICE, sampleCase } from "../../dev/driver/samples";
import { placeLandmark, removeLandmark, undo } from "../../src/ceph/history";
import { openRepository } from "../../src/db";
import { examineFilm } from "../../src/device/examineFilm";
import { start } from "../../src/redux/start";
import { createTestDevice } from "../standIns/device";
import { withOrientation } from "../support/images";

const NOW = "2027-01-05T08:00:00.123Z";
const TABLES = ["cases", "films", "landmark_points", "calibrations", "history_entries"];
let device, repository;

const counts = () => [...TABLES.map((table) => device.rows(table).length), device.files.size];
const add = (id, bytes = PRACTICE.bytes, replaces = undefined) =>
  repository.addCases({ cases: [sampleCase({ id, bytes })], filmBytes: bytes, replaces });
const afterRestart = async (id) => (await openRepository(device)).openCase(id);

function withMoves(open, count) {
  for (let x = 1; x <= count; x++) open = placeLandmark(open, "S", { x, y: 0.25 }, NOW);
  return open;
}

beforeEach(async () => {
  device = createTestDevice();
  repository = await openRepository(device);
  await add("a");
});

test("a case and its history come back whole after a restart", async () => {
  const stored = await repository.openCase("a");
  expect(stored).toEqual({ ...sampleCase({ id: "a" }), history: [] });
  const edited = undo(withMoves(removeLandmark(stored, "Go", NOW), 2), NOW);
  await repository.saveCase(edited, stored);
  expect(await afterRestart("a")).toEqual(edited);
  expect(await repository.listCases()).toMatchObject([
    { id: "a", placedCount: 23, calibrated: true, updatedAt: NOW },
  ]);
});

test("history is trimmed to its last 500 entries", async () => {
  const stored = await repository.openCase("a");
  const full = withMoves(stored, 500);
  await repository.saveCase(full, stored);
  await repository.saveCase(withMoves(full, 20), full);
  const { history } = await afterRestart("a");
  expect([history.length, history[0].seq, history.at(-1).seq]).toEqual([500, 21, 520]);
});

test("deleting removes every row, and the film only with its last case", async () => {
  await add("b");
  const stored = await repository.openCase("a");
  await repository.saveCase(withMoves(stored, 3), stored);
  await repository.deleteCase("a");
  expect(counts()).toEqual([1, 1, 24, 1, 0, 1]);
  await repository.deleteCase("b");
  await repository.saveCase(withMoves(stored, 4), stored);
  expect(counts()).toEqual([0, 0, 0, 0, 0, 0]);
});

test("replacing keeps the film that both cases use", async () => {
  await add("b", PRACTICE.bytes, "a");
  expect(device.rows("cases")[0].id).toBe("b");
  expect(counts()).toEqual([1, 1, 24, 1, 0, 1]);
});

test.each([
  ["add", () => add("b", anotherFilm(1)), 2],
  ["replace", () => add("b", PRACTICE.bytes, "a"), 1],
  ["delete", () => repository.deleteCase("a"), 0],
])("a failed %s changes nothing, and works when tried again", async (_, write, casesAfter) => {
  const before = [counts(), await repository.openCase("a")];
  const mend = device.failWrites("landmark_points");
  await expect(write()).rejects.toMatchObject({ message: expect.stringContaining("full") });
  expect([counts(), await repository.openCase("a")]).toEqual(before);
  mend();
  await write();
  expect([device.rows("cases").length, device.files.size]).toEqual([casesAfter, casesAfter]);
});

test("a database that really has no room stores the edit once it has", async () => {
  const limit = (pages) =>
    new Promise((done) =>
      device.adapter.unsafeExecute({ sqls: [[`pragma max_page_count = ${pages}`, []]] }, done),
    );
  const stored = await repository.openCase("a");
  const edited = withMoves(stored, 300);
  await limit(1);
  await expect(repository.saveCase(edited, stored)).rejects.toMatchObject({ code: "SQLITE_FULL" });
  expect(await repository.openCase("a")).toEqual(stored);
  await limit(10_000);
  await repository.saveCase(edited, stored);
  expect(await afterRestart("a")).toEqual(edited);
});

test("a film that no case names is swept away at the next start", async () => {
  device.files.set("left-by-a-kill.jpg", PRACTICE.bytes);
  await (await start(device)).repository.listCases();
  expect([...device.files.keys()]).toEqual([sampleCase().film.filePath]);
});

test("a turned film keeps its original bytes, and is shown without its tag", async () => {
  const filmBytes = withOrientation(PRACTICE.bytes, 6);
  const film = await examineFilm(device, filmBytes);
  expect(film).toMatchObject({ width: PRACTICE.height, height: PRACTICE.width, orientation: 6 });
  await repository.addCases({ cases: [{ ...sampleCase({ id: "b" }), film }], filmBytes });
  const uri = await repository.showFilm(film);
  expect(filmBytes.equals(await repository.readFilm(film))).toBe(true);
  expect(PRACTICE.bytes.equals(device.files.get(uri.replace("file:///", "")))).toBe(true);
});
