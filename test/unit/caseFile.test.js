import * as fc from "fast-check";
import { sampleCase } from "../../dev/driver/samples";
import { freeLabel, labelProblem, searchCases, SEXES, tidyLabel } from "../../src/ceph/case";
import { readCaseFile } from "../../src/ceph/caseFile/read";
import { writeCaseFile } from "../../src/ceph/caseFile/write";
import { fileStem } from "../../src/ceph/fileName";
import { LANDMARK_CODES } from "../../src/ceph/landmarks";
import { Refusal } from "../../src/ceph/refusal";
import { examineFilm } from "../../src/device/examineFilm";
import { newCaseFromPicker } from "../../src/redux/importing";
import { createTestDevice } from "../standIns/device";
import { png } from "../support/images";
import { run } from "../support/running";

const bytes = png(600, 700);
const ruler = { p1: { x: 50, y: 100 }, p2: { x: 50, y: 600 }, knownMm: 50 };
const fileOf = (sample) => writeCaseFile(sampleCase({ bytes, ruler, ...sample }), bytes);
const TEXT = fileOf({
  label: "Zoë 患者",
  sex: "female",
  points: { S: { x: 1.25, y: 2 }, N: { x: 600, y: 700 } },
});
const device = createTestDevice();
const read = (text) =>
  readCaseFile(Buffer.from(text), "sample", (film) => examineFilm(device, film));

function edited(change) {
  const json = JSON.parse(TEXT);
  change(json);
  return JSON.stringify(json);
}

test("any case comes back from its file unchanged", async () => {
  const coordinate = fc.nat(60_000).map((hundredths) => hundredths / 100);
  const samples = fc.record({
    label: fc
      .string({ unit: "binary", maxLength: 50 })
      .map(tidyLabel)
      .filter((label) => !labelProblem(label)),
    sex: fc.constantFrom(...SEXES),
    points: fc.dictionary(
      fc.constantFrom(...LANDMARK_CODES),
      fc.record({ x: coordinate, y: coordinate }),
    ),
    ruler: fc.constantFrom(ruler, null),
  });
  const film = await examineFilm(device, bytes);
  await fc.assert(
    fc.asyncProperty(samples, async (sample) => {
      const original = { ...sampleCase({ bytes, ...sample }), film };
      const { traced, filmBytes } = await read(writeCaseFile(original, bytes));
      expect(traced).toEqual(original);
      expect(bytes.equals(filmBytes)).toBe(true);
    }),
    { seed: 5, numRuns: 100 },
  );
});

test.each([
  [
    "a byte order mark, CRLF and indents",
    `\ufeff${JSON.stringify(JSON.parse(TEXT), null, 2).replaceAll("\n", "\r\n")}\r\n`,
  ],
  ["an unknown field", edited((json) => (json.case.clinic = "North"))],
  ["a typed-in scale", edited((json) => (json.calibration.mmPerPx = 0.3))],
  [
    "wrapped base64",
    edited(({ film }) => (film.dataBase64 = film.dataBase64.replace(/.{76}/g, "$&\n"))),
  ],
  ["a decomposed accent", TEXT.normalize("NFD")],
  ["a space in its dates", TEXT.replaceAll("T12:00", " 12:00")],
  ["a date in another zone", TEXT.replaceAll("12:00:00.000Z", "14:00:00+02:00")],
])("a file with %s reads as the clean one", async (_, text) => {
  expect(await read(text)).toEqual(await read(TEXT));
});

test.each([
  [/empty/, ""],
  [/not valid JSON/, TEXT.slice(0, -1)],
  [/not a case file/, "[1]"],
  [/not a case file/, bytes],
  [/format version 2/, edited((json) => (json.formatVersion = 2))],
  [/landmarks.0.x/, edited((json) => (json.landmarks[0].x = "1,25"))],
  [/landmarks.0.code/, edited((json) => (json.landmarks[0].code = "__proto__"))],
  [/S appears twice/, edited(({ landmarks }) => landmarks.push(landmarks[0]))],
  [/N lies outside/, edited((json) => (json.landmarks[1].x = 600.01))],
  [/601 × 700 px, but the film is 600 × 700/, edited((json) => (json.film.width = 601))],
  [/calibration can't be right.*40 px apart/, edited((json) => (json.calibration.p2y = 140))],
  [/label/, edited((json) => (json.case.label = "x".repeat(61)))],
  [/damaged/, edited(({ film }) => (film.dataBase64 = `!${film.dataBase64.slice(1)}`))],
])("refusal %#: %s", async (cause, text) => {
  await expect(read(text)).rejects.toThrow(cause);
});

test("a file that is cut short, or whose film is damaged, never creates anything", async () => {
  const app = await run();
  const whole = Buffer.from(TEXT);
  const film = { min: whole.indexOf("iVBOR"), max: whole.length - 8 };
  const flip = ([at, bit]) => Buffer.from(whole).fill(whole[at] ^ (1 << bit), at, at + 1);
  const damage = fc.oneof(
    fc.nat(whole.length - 1).map((end) => whole.subarray(0, end)),
    fc.tuple(fc.integer(film), fc.nat(7)).map(flip),
  );
  await fc.assert(
    fc.asyncProperty(damage, async (damaged) => expect(await app.openFile(damaged)).toBeNull()),
    { seed: 5, numRuns: 1000 },
  );
  expect(app.getState().notice.problem.title).toBe("This file can't be opened");
  expect([app.device.rows("cases"), app.device.rows("films"), app.device.files.size]).toEqual([
    [],
    [],
    0,
  ]);
});

test("a changed byte anywhere gives a refusal or a whole case, never a crash", async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(TEXT.indexOf("iVBOR")), fc.nat(255), async (at, value) => {
      const result = await read(Buffer.from(TEXT).fill(value, at, at + 1)).catch((error) => error);
      expect(result instanceof Refusal || Object.keys(result.traced.landmarks).length === 2).toBe(
        true,
      );
    }),
    { seed: 5, numRuns: 500 },
  );
});

test("a file's id is never used, so it can't overwrite a case", async () => {
  const app = await run();
  await app.openSample({ label: "First" });
  const { id } = app.active();
  await app.openFile(Buffer.from(fileOf({ id, label: "Second", points: {} })));
  expect((await app.repository.openCase(id)).label).toBe("First");
  expect(app.device.rows("cases")).toHaveLength(2);
});

test("a file past the limit is refused unread, and a cancelled pick changes nothing", async () => {
  const app = await run();
  await app.openFile(null);
  expect(app.getState().notice.problem).toBeNull();
  await app.openFile({ length: 61 * 1024 * 1024 });
  expect(app.getState().notice.problem.cause).toMatch(/61 MB.*up to 60 MB/);
});

test("a case file given as a film makes a blank case and a reference", async () => {
  const app = await run();
  app.device.nextPick = Buffer.from(`\ufeff\r\n${TEXT}`);
  await app.dispatch(newCaseFromPicker({ label: "Mine", sex: "unspecified" }));
  expect(app.active()).toMatchObject({
    label: "Mine",
    sex: "female",
    calibration: { mmPerPx: 0.1 },
  });
  expect(
    app
      .getState()
      .library.map(({ label, placedCount }) => [label, placedCount])
      .sort(),
  ).toEqual([
    ["Mine", 0],
    ["Zoë 患者 (reference)", 2],
  ]);
});

test.each([
  ['=1+1, "a/b" <i>', "=1+1, _a_b_ _i_"],
  ["../../etc", "_.._etc"],
  ["CON", "CON_"],
  ["...", "case"],
  ["Zoë 患者 T1", "Zoë 患者 T1"],
])("the label %s names a file %s", (label, stem) => {
  expect(fileStem(label)).toBe(stem);
});

test("a second copy's label is free and within the limit", () => {
  const long = "😀".repeat(60);
  expect(freeLabel("A", new Set(["A", "A (2)"]))).toBe("A (3)");
  expect(freeLabel(long, new Set([long]))).toBe(`${"😀".repeat(56)} (2)`);
});

test("cases are found whatever the case, accents and order of the words", () => {
  const cases = [{ label: "Zoë Núñez T1" }, { label: "Zoe Park" }];
  expect(searchCases(cases, " NUNEZ zoe")).toEqual([cases[0]]);
});
