import { valueIn } from "../../dev/driver";
import { greysAt } from "../../dev/driver/pixels";
import { DESKTOP } from "../../dev/driver/profiles";
import { upload } from "../../dev/driver/samples";
import { add, centreOf, distance } from "../../src/ceph/geometry";
import { HEAD, without } from "../support/heads";
import { png } from "../support/images";
import { expect, expectStored, test } from "./fixtures";

const centre = async (app, testId) => centreOf(await app.part(testId).boundingBox());

async function zoomFully(app, point) {
  const about = await app.onScreen(point);
  for (const factor of [4, 4, 2]) await app.hand.pinch(about, factor);
  return about;
}

test("a pinch with a late second finger, lifted one by one, and a cancelled touch edit nothing", async ({
  app,
}) => {
  const { hand } = app;
  await app.openSample();
  await hand.down({ x: 150, y: 300 });
  await hand.move({ x: 140, y: 290 });
  await app.page.waitForTimeout(120);
  await hand.down({ x: 250, y: 400 }, 1);
  await hand.move({ x: 100, y: 250 }, { x: 300, y: 450 });
  await hand.up(1);
  await hand.move({ x: 90, y: 200 });
  await hand.up(0);
  await hand.down({ x: 150, y: 300 });
  await hand.cancel();
  await expect(app.button("Fit to view")).toBeEnabled();
  await expect(app.button("Undo")).toBeDisabled();
});

test("a pinch with one finger beside the film places nothing, whichever lands first", async ({
  app,
}) => {
  await app.openSample();
  const onFilm = [
    { x: 200, y: 200 },
    { x: 200, y: 260 },
  ];
  const onHeader = [
    { x: 200, y: 40 },
    { x: 200, y: 10 },
  ];
  await app.hand.drag([onFilm, onHeader]);
  await app.hand.drag([onHeader, onFilm]);
  await expect(app.button("Undo")).toBeDisabled();
  await app.hand.drag([onFilm]);
  await expect(app.button("Undo")).toBeEnabled();
});

test("the chin stays under a pinch to 16×, and a point placed there survives turning the phone", async ({
  app,
}) => {
  await app.newCase("Chin");
  const fitted = await app.view();
  const about = await zoomFully(app, HEAD.Pog);
  expect((await app.view()).scale / fitted.scale).toBeCloseTo(16);
  expect(distance(await app.onScreen(HEAD.Pog), about)).toBeLessThan(0.1);

  await app.tapFilm(HEAD.Pog);
  await app.hand.drag([[add(about, { x: 10, y: 10 }), add(about, { x: 49, y: 10 })]]);
  const dragged = add(HEAD.Pog, { x: 10, y: 0 });
  await app.press("Fit to view");
  await app.page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(async () => (await app.view()).scale).toBeCloseTo(390 / 2000);
  expect(distance(await centre(app, "current-marker"), await app.onScreen(dragged))).toBeLessThan(
    0.1,
  );
  await expectStored(app, { S: dragged });
});

test("single pixels show where they lie at 16×, and 2.5 times larger in the loupe", async ({
  app,
}) => {
  app.filmWidth = 1247;
  await app.newCase("Stripes", upload(png(1247, 1301, { shade: (x) => (x % 2) * 255 })));
  const spot = { x: 1001.5, y: 900 };
  // A browser keeps the loupe's picture as it first drew it, which must not be at a loss.
  await app.hand.down(await app.onScreen(spot));
  await app.view();
  await app.hand.cancel();
  const about = await zoomFully(app, spot);
  const { scale } = await app.view();
  await app.hand.down(about);
  await app.view();
  const loupe = await centre(app, "loupe");
  expect(distance(loupe, add(about, { x: 0, y: -90 }))).toBeLessThan(0.1);

  const row = (from, step) => [-1, 0, 1, 2].map((pixel) => add(from, { x: pixel * step, y: 30 }));
  const greys = await greysAt(app, [...row(about, scale), ...row(loupe, 2.5 * scale)]);
  expect(greys.map((grey) => (grey > 200 ? "#" : grey < 55 ? "." : "?")).join("")).toBe(".#.#.#.#");
});

test("brightness, contrast and invert change the film and the loupe alike", async ({ app }) => {
  await app.newCase("Grey", upload(png(1600, 2000, { shade: () => 170 })));
  async function expectGrey(grey) {
    await app.press("Close");
    await app.hand.down({ x: 200, y: 350 });
    for (const shown of await greysAt(app, [
      { x: 60, y: 400 },
      { x: 225, y: 285 },
    ]))
      expect(Math.abs(shown - grey)).toBeLessThan(3);
    await app.hand.cancel();
  }
  const twoSteps = 3 ** 0.2;
  await app.press("Adjust view", "More contrast", "More contrast");
  await expectGrey((170 - 127.5) * twoSteps + 127.5);
  await app.press(
    "Adjust view",
    "Reset",
    "Less contrast",
    "Less contrast",
    "Less brightness",
    "Less brightness",
  );
  await app.role("checkbox", "Invert").click();
  await expectGrey((85 / twoSteps - 127.5) / twoSteps + 127.5);
  await expect(app.button("Undo")).toBeDisabled();
});

test("a tap on a placed landmark selects it, and a held arrow is one step of history", async ({
  app,
}) => {
  await app.openSample();
  await app.tapFilm(add(HEAD.Go, { x: 20, y: 0 }));
  await expect(app.part("current-landmark")).toHaveText("Go · Gonion");
  await app.hand.down(centreOf(await app.button("Nudge down").boundingBox()));
  await expect
    .poll(async () => (await app.disk()).landmark_points.find(({ code }) => code === "Go").y)
    .toBeGreaterThan(HEAD.Go.y + 4);
  await app.hand.up();
  await app.press("Undo");
  await expect(app.button("Undo")).toBeDisabled();
  await expectStored(app, HEAD);
});

test("a removed landmark is still gone after a restart, and undo brings it back", async ({
  app,
}) => {
  await app.openSample();
  await app.choose("Go");
  await app.press("Remove landmark");
  await expectStored(app, without("Go"));
  await app.visit();
  await app.openCase("Sample");
  await expect(app.text("23/24")).toBeVisible();
  await app.press("Undo");
  await expectStored(app, HEAD);
});

test("a new known length scales lengths alone, warns of an odd S–N, and can be undone", async ({
  app,
}) => {
  async function readings(knownMm) {
    if (knownMm) {
      await app.press("Calibrate");
      await app.role("textbox", "Known length (mm)").fill(knownMm);
      await app.press("Save calibration");
    }
    await app.press("Results");
    const rows = await app.readings();
    await app.press("Back");
    return [valueIn(rows["steiner.sna"]), valueIn(rows["steiner.slMm"])];
  }
  await app.openSample();
  const [angle, length] = await readings();
  expect(await readings(" 40,0 mm")).toEqual([angle, expect.closeTo(length * 0.8, 0.7)]);
  await readings("٢٥");
  await expect(app.text(/S–N measures 34.8 mm/)).toBeVisible();
  await app.press("Undo", "Undo");
  expect(await readings()).toEqual([angle, length]);
});

test("two taps mark both ends afresh on a calibrated case, and undoing that is announced", async ({
  app,
}) => {
  await app.openSample();
  await app.press("Calibrate");
  await app.calibrate({ p1: { x: 300, y: 1500 }, p2: { x: 800, y: 1500 }, knownMm: 50 });
  await expect.poll(async () => (await app.disk()).calibrations[0].mm_per_px).toBe(0.1);
  await app.press("Undo");
  await expect(app.text("The calibration was undone")).toBeVisible();
});

test.describe("with a mouse and keyboard", () => {
  test.use(DESKTOP);

  test("a click places, keys nudge and step, and undo and redo have their usual keys", async ({
    app,
  }) => {
    const { mouse, keyboard } = app.page;
    await app.newCase("Desk");
    const { x, y } = await app.onScreen({ x: 600, y: 800 });
    await mouse.click(x, y);
    await app.press("Nudge left");
    for (const key of [
      "ArrowUp",
      "ArrowUp",
      "Control+z",
      "Control+z",
      "Control+Shift+Z",
      "Enter",
      "Enter",
      "Shift+Enter",
    ])
      await keyboard.press(key);
    await expect(app.part("current-landmark")).toHaveText("N · Nasion");
    await expectStored(app, { S: { x: 599, y: 799 } });
    await expect(app.part("reading-steiner.sna")).toContainText("Needs: N, A");
  });

  test("the wheel zooms about the cursor, and right-drag and space-drag pan without placing", async ({
    app,
  }) => {
    const { mouse, keyboard } = app.page;
    const spot = { x: 600, y: 800 };
    await app.newCase("Desk");
    const fitted = await app.view();
    const at = await app.onScreen(spot);
    await mouse.move(at.x, at.y);
    await mouse.wheel(0, -400);
    await expect.poll(async () => (await app.view()).scale).toBeGreaterThan(fitted.scale * 2);

    for (const button of ["right", "left"]) {
      await mouse.move(400, 300);
      if (button === "left") await keyboard.down("Space");
      await mouse.down({ button });
      await mouse.move(430, 320, { steps: 3 });
      await mouse.up({ button });
    }
    await keyboard.up("Space");
    expect(distance(await app.onScreen(spot), add(at, { x: 60, y: 40 }))).toBeLessThan(1.5);
    await expect(app.button("Undo")).toBeDisabled();
    await mouse.click(400, 300);
    await expect(app.button("Undo")).toBeEnabled();
  });

  test("equal spans across and down give one scale, and each case keeps its own", async ({
    app,
  }) => {
    const p1 = { x: 400, y: 400 };
    for (const [label, p2] of [
      ["Across", { x: 900, y: 400 }],
      ["Down", { x: 400, y: 900 }],
    ]) {
      await app.newCase(label);
      await expect(app.text("0/24 · Not calibrated")).toBeVisible();
      await app.press("Calibrate");
      await app.calibrate({ p1, p2, knownMm: 50 });
      await expect(app.text("0/24 · Calibrated")).toBeVisible();
      await app.press("Back");
    }
    await expect
      .poll(async () => (await app.disk()).calibrations.map((row) => row.mm_per_px))
      .toEqual([0.1, 0.1]);
  });
});
