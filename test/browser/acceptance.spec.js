import { Driver, valueIn } from "../../dev/driver";
import { Installation } from "../../dev/driver/installation";
import { TABLET } from "../../dev/driver/profiles";
import { PRACTICE, upload } from "../../dev/driver/samples";
import { firstOf, HEAD } from "../support/heads";
import { expect, expectStored, test } from "./fixtures";

const span = (px, knownMm) => ({ p1: { x: 600, y: 400 }, p2: { x: 600 + px, y: 400 }, knownMm });

test("1. Empty start", async ({ app }) => {
  await expect(app.text("No cases yet")).toBeVisible();
  await expect(app.button("Open case file")).toBeVisible();
  const asked = await app.page.evaluate(() =>
    Promise.all(
      ["camera", "microphone", "geolocation"].map(
        async (name) => (await navigator.permissions.query({ name })).state,
      ),
    ),
  );
  expect(asked).toEqual(["prompt", "prompt", "prompt"]);
});

test("2. Pixel-exact nudge", async ({ app }) => {
  await app.newCase("Nudge");
  await app.tapFilm({ x: 1000, y: 800 });
  for (let count = 0; count < 3; count++) await app.button("Nudge right").tap();
  await expectStored(app, { S: { x: 1003, y: 800 } });
});

test("3. Gesture separation", async ({ app }) => {
  await app.openSample();
  const before = await app.view();
  await app.hand.drag([
    [
      { x: 140, y: 300 },
      { x: 180, y: 360 },
    ],
    [
      { x: 240, y: 300 },
      { x: 280, y: 360 },
    ],
  ]);
  expect(await app.view()).toEqual({
    x: expect.closeTo(before.x + 40),
    y: expect.closeTo(before.y + 60),
    scale: expect.closeTo(before.scale, 5),
  });
  await expect(app.button("Undo")).toBeDisabled();
  await expectStored(app, HEAD);
});

test("4. No mm without calibration", async ({ app }) => {
  await app.newCase("Uncalibrated", upload(PRACTICE.bytes));
  await app.trace(HEAD);
  await expectStored(app, HEAD);
  await app.press("Results");
  await expect(app.part("reading-steiner.sna")).toContainText("81.6°");
  await expect(app.part("reading-steiner.u1NaMm")).toContainText("Calibrate to see mm");
  await app.role("tab", "Wits").click();
  await expect(app.part("reading-wits.aoBoMm")).toContainText("Calibrate to see mm");
});

test("5. Bad reference rejected", async ({ app }) => {
  await app.openSample({ ruler: null });
  await app.press("Calibrate");
  await app.calibrate(span(40, 10));
  await expect(app.page.getByRole("alert")).toContainText("40 px apart and must be at least 100");
  await app.press("Back", "Discard");
  await expect(app.text("24/24 · Not calibrated")).toBeVisible();
  expect((await app.disk()).calibrations).toEqual([]);
});

test("6. Valid calibration", async ({ app }) => {
  await app.openSample({ ruler: null });
  await app.press("Calibrate");
  await app.calibrate(span(500, 50));
  await expect
    .poll(async () => (await app.disk()).calibrations)
    .toMatchObject([{ mm_per_px: 0.1 }]);
  await app.press("Results");
  await expect(app.part("reading-steiner.u1NaMm")).toContainText("2.9 mm");
});

test("7. Undo/redo", async ({ app }) => {
  const [first, second] = [
    { x: 1200, y: 700 },
    { x: 900, y: 1100 },
  ];
  await app.newCase("History");
  await app.press("Next");
  await app.tapFilm(first);
  await app.tapFilm(second);
  await expectStored(app, { N: second });
  await app.press("Undo");
  await expectStored(app, { N: first });
  await app.press("Redo");
  await expectStored(app, { N: second });
});

test("8. Device independence", async ({ app: phone, browser, url }) => {
  await phone.newCase("Travelling");
  await phone.trace(HEAD);
  await phone.press("Calibrate");
  await phone.calibrate(PRACTICE.ruler);
  await phone.press("Results");
  const onPhone = await phone.readings();
  expect(Object.values(onPhone).map(valueIn).filter(Number.isFinite)).toHaveLength(28);
  await phone.press("Export");
  const file = await phone.download("Save case file");
  expect(file.suggestedFilename()).toBe("Travelling.acetate.json");

  const profile = await browser.newContext(TABLET);
  const tablet = await Driver.open(profile, url);
  await tablet.pick("Open case file", await file.path());
  await tablet.press("Results");
  expect(await tablet.readings()).toEqual(onPhone);
  await profile.close();
});

test("9. Autosave", async ({ url }) => {
  const installation = new Installation(url);
  const before = await installation.launch();
  await before.app.newCase("Interrupted");
  await before.app.trace(firstOf(10));
  // The deadline itself is tested on fake timers, and in the fault run.
  await expectStored(before.app, firstOf(10));
  await before.kill();

  const { app, kill } = await installation.launch();
  await app.openCase("Interrupted");
  await expect(app.text("10/24")).toBeVisible();
  await expectStored(app, firstOf(10));
  await kill();
  installation.remove();
});

test("10. Tweed identity", async ({ app }) => {
  await app.openSample();
  await app.press("Results");
  const rows = await app.readings();
  const sum =
    valueIn(rows["tweed.fma"]) + valueIn(rows["tweed.impa"]) + valueIn(rows["tweed.fmia"]);
  expect(Math.abs(sum - 180)).toBeLessThan(0.101);
});

test("11. Wits norm by sex", async ({ app }) => {
  await app.press("New case");
  await app.role("radio", "Female").click();
  await app.press("Use practice film", "Results");
  await app.role("tab", "Wits").click();
  await expect(app.part("reading-wits.aoBoMm").getByText(/±/)).toHaveText("female 0 mm ± 1.8");
  await app.press("Change sex");
  await app.role("radio", "Male").click();
  await app.press("Save");
  await expect(app.part("reading-wits.aoBoMm").getByText(/±/)).toHaveText("male −1 mm ± 1.9");
});

test("12. Share text", async ({ app }) => {
  await app.page.evaluate(
    () => void (navigator.share = async (shared) => void (window.shared = shared)),
  );
  await app.openSample({ label: "Shared" });
  await app.press("Results", "Export", "Share readings");
  const { title, text } = await app.page.evaluate(() => window.shared);
  expect(title).toBe("Shared");
  expect(text.split("\n")).toEqual(
    Array(28).fill(
      expect.stringMatching(/^.+: -?\d+\.\d(°| mm) \(norm .+, deviation [+-]?\d+\.\d\)$/),
    ),
  );
});
