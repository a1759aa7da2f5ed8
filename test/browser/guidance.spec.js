import { quickTrace } from "../../dev/driver/quickTrace";
import { PRACTICE, upload } from "../../dev/driver/samples";
import { add, centreOf, distance } from "../../src/ceph/geometry";
import { MAIN_MEASUREMENTS } from "../../src/ceph/measure/catalogue";
import { toImage } from "../../src/ceph/viewport";
import { firstOf, HEAD, moved, without } from "../support/heads";
import { expect, expectStored, test } from "./fixtures";

const offCentre = async (app, point) =>
  distance(await app.onScreen(point), centreOf(await app.part("film-viewport").boundingBox()));

test("Quick trace places the first point by the 4th touch and shows all 28 readings within 35", async ({
  app,
}) => {
  const effort = await quickTrace(app, { ...PRACTICE, film: upload(PRACTICE.bytes) });
  expect(effort).toEqual({ touchesToFirstPoint: 4, touches: 35, readingsSeen: 28 });
  await expectStored(app, HEAD);
});

test("in Quick trace the arrows and the loupe stay with the point just placed, and Undo returns to it", async ({
  app,
}) => {
  await app.openSample({ points: firstOf(2) });
  await app.role("switch", "Quick trace").click();
  await app.tapFilm(HEAD.Or);
  await expect(app.part("current-landmark")).toHaveText("Po · Porion");
  expect(390 / (await app.view()).scale / distance(HEAD.S, HEAD.N)).toBeCloseTo(0.8, 1);
  await expect(app.part("loupe")).toHaveCSS("opacity", "1");
  await expect(app.part("loupe")).toHaveText("Or");
  await app.press("Nudge up");
  await expectStored(app, { ...firstOf(2), Or: add(HEAD.Or, { x: 0, y: -1 }) });
  await app.press("Undo");
  await expect(app.part("current-landmark")).toHaveText("Or · Orbitale");
  expect(await offCentre(app, HEAD.Or)).toBeLessThan(1);
});

test("in Quick trace a double tap places one point, a redo moves on, and a case reopens framed", async ({
  app,
}) => {
  await app.openSample({ points: firstOf(4) });
  await app.page.keyboard.press("Tab");
  await app.role("switch", "Quick trace").press("Space");
  const at = await app.onScreen(HEAD.A);
  await app.page.clock.setFixedTime(Date.now() + 5000);
  await app.hand.tap(at);
  await app.view();
  await app.hand.tap(at);
  await app.press("Undo", "Redo");
  await expect(app.part("current-landmark")).toContainText("Point B");
  await expectStored(app, firstOf(5));
  await app.press("Back");
  await app.openCase("Sample");
  await expect.poll(() => offCentre(app, HEAD.B)).toBeLessThan(60);
});

test("choosing a landmark frames it only when zoomed in", async ({ app }) => {
  await app.openSample({ points: firstOf(8) });
  const fitted = await app.view();
  await app.choose("B");
  expect(await app.view()).toEqual(fitted);
  await app.hand.pinch({ x: 150, y: 250 }, 4);
  await app.press("Next");
  expect(await offCentre(app, HEAD.Pog)).toBeLessThan(1);
  await app.choose("PNS");
  expect(await offCentre(app, HEAD.PNS)).toBeLessThan(60);
  await expect(app.part("current-marker")).toHaveCSS("opacity", "0");
});

test("a touch during a glide stops it, and lands on what the finger sees", async ({ app }) => {
  const { clock } = app.page;
  await clock.install();
  await app.visit();
  await app.openSample({ points: firstOf(9) });
  await app.hand.pinch(await app.onScreen(HEAD.N), 5);
  const filmTop = async () => (await app.part("film").boundingBox()).y;
  const { y: start } = await app.view();

  await clock.pauseAt(Date.now() + 60_000);
  await app.choose("Go");
  await clock.runFor(64);
  const midway = await filmTop();
  await app.hand.down({ x: 60, y: 300 });
  await clock.runFor(400);
  await app.hand.up();
  await clock.resume();

  const view = await app.view();
  expect(start - midway).toBeGreaterThan(50);
  expect(await offCentre(app, HEAD.Go)).toBeGreaterThan(150);
  expect(view.y).toBeCloseTo(midway);
  const { x, y } = toImage({ x: 60, y: 300 }, view);
  await expectStored(app, {
    ...firstOf(9),
    Go: { x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) },
  });
});

test("with reduced motion the view jumps", async ({ app }) => {
  await app.page.emulateMedia({ reducedMotion: "reduce" });
  await app.page.clock.install();
  await app.visit();
  await app.openSample();
  await app.hand.pinch({ x: 150, y: 250 }, 4);
  await app.page.clock.pauseAt(Date.now() + 60_000);
  await app.choose("Me");
  await app.page.clock.runFor(32);
  const { y } = await app.part("film").boundingBox();
  await app.page.clock.resume();
  expect(await offCentre(app, HEAD.Me)).toBeLessThan(1);
  expect((await app.view()).y).toBeCloseTo(y);
});

test("a slip is marked in the checklist and on its readings, leads back, and can be dismissed for good", async ({
  app,
}) => {
  await app.openSample({ points: moved("A", 14) });
  await expect(app.role("radio", /check its place/)).toHaveAccessibleName(/^A,/);
  await app.press("Results");
  await expect(app.part("reading-steiner.snb")).not.toContainText("Check");
  await app.part("reading-steiner.sna").getByText("Check A").click();
  await expect(app.part("current-landmark")).toContainText("Point A");
  await expect(app.part("live-readings")).toContainText("SNA 95.3°");
  await app.press("Dismiss", "Nudge left");
  await expect.poll(async () => (await app.disk()).history_entries).toHaveLength(1);
  await app.visit();
  await app.openCase("Sample");
  await expect(app.role("radio", /check its place/)).toHaveCount(0);
});

test("a reading's needs lead to the first missing point", async ({ app }) => {
  await app.openSample({ points: without("Go", "Me") });
  await app.press("Results");
  await app.role("tab", "Tweed").click();
  await app.part("reading-tweed.fma").getByText("Needs: Go, Me").click();
  await expect(app.part("current-landmark")).toHaveText("Go · Gonion");
});

test("the glossary opens at the current landmark and is searchable", async ({ app }) => {
  await app.openSample();
  await app.choose("Pt");
  await app.press("Glossary");
  await expect(app.part(/^glossary-/)).toHaveCount(24);
  await expect(app.part("glossary-Pt")).toBeInViewport({ ratio: 0.99 });
  await expect(app.part("glossary-Pt")).toContainText("Ricketts: Facial axis");
  await app.role("textbox", "Search landmarks").fill("MOLAR");
  await expect(app.part(/^glossary-/)).toHaveText([/^U6/, /^L6/, /^PM/]);
});

test("the detail steps through all 28 readings, each with its own points and value on the film", async ({
  app,
}) => {
  await app.openSample();
  await app.press("Results", /^SNA/);
  for (const [index, { uses }] of MAIN_MEASUREMENTS.entries()) {
    await expect(app.text(`Reading ${index + 1} of 28`)).toBeVisible();
    await expect(app.part("canvas")).toContainText(new RegExp(`^${uses.join("")}−?\\d+\\.\\d`));
    await expect(app.text(/^Moving \w+ by 1 mm along the arrow/)).toHaveCount(1);
    await app.press("Next reading");
  }
  await app.press("Back");
  await expect(app.role("tab", "Steiner")).toBeVisible();
});
