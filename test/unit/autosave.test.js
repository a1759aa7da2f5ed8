import * as fc from "fast-check";
import { anotherFilm } from "../../dev/driver/samples";
import { deleteCase, openCase } from "../../src/redux/cases";
import { nudge, place, redoEdit, remove, saveCalibration, undoEdit } from "../../src/redux/editing";
import { saveCaseFile, saveLibraryCsv } from "../../src/redux/exporting";
import { preferencesChanged } from "../../src/redux/preferencesSlice";
import { run } from "../support/running";

const RIGHT = { x: 1, y: 0 };
let app;
const onDisk = () =>
  app.device
    .rows("landmark_points")
    .map(({ code, x }) => `${code} ${x}`)
    .sort();

beforeEach(async () => {
  jest.useFakeTimers();
  app = await run();
  await app.openSample({ points: {}, ruler: null });
});
afterEach(() => jest.useRealTimers());

test("every edit is on disk within 300 ms, however many follow it", async () => {
  for (let x = 1; x <= 40; x++) {
    app.dispatch(place("S", { x, y: 5 }));
    await jest.advanceTimersByTimeAsync(25);
    const stored = app.device.rows("landmark_points")[0]?.x ?? 0;
    expect((x - stored) * 25).toBeLessThan(300);
  }
  await jest.advanceTimersByTimeAsync(275);
  expect(onDisk()).toEqual(["S 40"]);
});

test("going to the background saves with no timer, even an edit made during the write", async () => {
  app.dispatch(place("S", { x: 1, y: 5 }));
  const saving = app.device.goToBackground();
  app.dispatch(place("N", { x: 2, y: 5 }));
  await saving;
  expect(onDisk()).toEqual(["N 2", "S 1"]);
});

test("while writes fail, work is kept across cases, can be exported, and is stored in the end", async () => {
  const first = app.active().id;
  await app.openSample({ bytes: anotherFilm(1), points: {} });
  const mend = app.device.failWrites("history_entries");
  app.dispatch(place("N", { x: 2, y: 5 }));
  const second = app.active().id;
  await app.dispatch(openCase(first));
  app.dispatch(place("S", { x: 1234.5, y: 5 }));
  await jest.advanceTimersByTimeAsync(10_000);
  expect(app.getState().notice.saveFailure).toMatch(/Storage is full/);
  expect(onDisk()).toEqual([]);

  await app.dispatch(openCase(second));
  await app.dispatch(saveCaseFile(app.active(), "send"));
  await Promise.all([
    app.dispatch(saveLibraryCsv("send", () => {})),
    jest.advanceTimersByTimeAsync(10),
  ]);
  expect(JSON.parse(app.device.sent[0].text).landmarks).toMatchObject([{ code: "N", x: 2 }]);
  expect(app.device.sent[1].text).toContain(",1234.5,5,");

  mend();
  await jest.advanceTimersByTimeAsync(2000);
  expect(onDisk()).toEqual(["N 2", "S 1234.5"]);
  expect(app.getState().notice.saveFailure).toBeNull();
});

test("the notice goes when the case that could not be saved is deleted", async () => {
  app.device.failWrites("history_entries");
  app.dispatch(place("S", { x: 1, y: 5 }));
  await app.saveNow();
  await app.dispatch(deleteCase(app.active().id));
  await jest.advanceTimersByTimeAsync(2000);
  expect(app.getState().notice.saveFailure).toBeNull();
});

test("a held arrow is one history entry, and separate nudges are one each", () => {
  app.dispatch(place("S", { x: 10, y: 5 }));
  for (const repeated of [false, false, true, true, true])
    app.dispatch(nudge("S", RIGHT, repeated));
  expect(app.active().history.map(({ kind, after }) => `${kind} ${after.x}`)).toEqual([
    "place 10",
    "move 11",
    "move 15",
  ]);
});

test("Quick trace is off at first, and remembered", async () => {
  expect(app.getState().preferences.edited.quickTrace).toBe(false);
  app.dispatch(preferencesChanged({ quickTrace: true }));
  await jest.advanceTimersByTimeAsync(300);
  expect((await run(app.device)).getState().preferences.edited.quickTrace).toBe(true);
});

test("any run of edits, undos, redos, failed saves and restarts matches a list of states", async () => {
  const steps = fc.array(
    fc.record({
      act: fc.constantFrom(
        "place",
        "place",
        "nudge",
        "remove",
        "calibrate",
        "undo",
        "undo",
        "redo",
        "save",
        "fail",
        "restart",
      ),
      code: fc.constantFrom("S", "N"),
      size: fc.integer({ min: 10, max: 13 }),
    }),
    { maxLength: 30, size: "max" },
  );
  await fc.assert(
    fc.asyncProperty(steps, async (all) => {
      await app.openSample({ points: {}, ruler: null });
      const { id } = app.active();
      let [states, at] = [[{}], 0];
      const change = (key, value) => {
        if (states[at][key] !== value)
          [states, at] = [[...states.slice(0, at + 1), { ...states[at], [key]: value }], at + 1];
      };
      const acts = {
        place: (code, x) => [app.dispatch(place(code, { x, y: 1 })), change(code, x)],
        nudge: (code) => [
          app.dispatch(nudge(code, RIGHT, false)),
          change(code, states[at][code] && states[at][code] + 1),
        ],
        remove: (code) => [app.dispatch(remove(code)), change(code, undefined)],
        calibrate: (_, mm) => [
          app.dispatch(saveCalibration({ x: 0, y: 0 }, { x: 200, y: 0 }, `${mm}`)),
          change("mm", mm),
        ],
        undo: () => [app.dispatch(undoEdit()), (at = Math.max(at - 1, 0))],
        redo: () => [app.dispatch(redoEdit()), (at = Math.min(at + 1, states.length - 1))],
        save: () => app.saveNow(),
        async fail() {
          const mend = app.device.failWrites("history_entries");
          await app.saveNow();
          mend();
        },
        async restart() {
          await app.saveNow();
          app = await run(app.device);
          await app.dispatch(openCase(id));
        },
      };
      for (const { act, code, size } of [...all, { act: "restart" }]) {
        await acts[act](code, size);
        const { landmarks, calibration, history } = app.active();
        expect({ S: landmarks.S?.x, N: landmarks.N?.x, mm: calibration?.knownMm }).toEqual(
          states[at],
        );
        expect(history).toHaveLength(states.length - 1);
      }
    }),
    { seed: 9, numRuns: 40 },
  );
}, 60_000);
