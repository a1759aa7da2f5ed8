import { pageScript } from "../../dev/bench/probe";
import { greysAt } from "../../dev/driver/pixels";
import { anotherFilm, PRACTICE, sampleFile, upload } from "../../dev/driver/samples";
import { add, centreOf } from "../../src/ceph/geometry";
import { firstOf, HEAD, moved } from "../support/heads";
import { png, withOrientation } from "../support/images";
import { expect, expectStored, test } from "./fixtures";

const labels = async (app) => (await app.disk()).cases.map(({ label }) => label).sort();

async function addSamples(app, ...samples) {
  for (const [index, sample] of samples.entries()) {
    await app.openSample({ bytes: anotherFilm(index), ...sample });
    await app.press("Back");
  }
}

test("a long press renames, a swipe deletes after asking, and search narrows the list", async ({
  app,
}) => {
  await addSamples(app, { label: "Ada" }, { label: "Zoë" });
  await app.hand.down(centreOf(await app.card("Ada").boundingBox()));
  await app.role("textbox", "Label").waitFor();
  await app.hand.up();
  await app.role("textbox", "Label").fill("<b>Bea</b>");
  await app.press("Save");
  await expect(app.card("<b>Bea</b>")).toBeVisible();

  await app.role("textbox", "Search cases").fill("zoe");
  await expect(app.button(/24\/24/)).toHaveCount(1);
  const from = centreOf(await app.card("Zoë").boundingBox());
  await app.hand.drag([[from, add(from, { x: -140, y: 0 })]]);
  await expect(app.text("Delete this case?")).toBeVisible();
  expect(await labels(app)).toContain("Zoë");
  await app.press("Delete");
  await expect.poll(() => labels(app)).toEqual(["<b>Bea</b>"]);
  await expect.poll(async () => (await app.disk()).files).toHaveLength(1);
});

test("a case opens after a swipe that was cancelled", async ({ app }) => {
  await addSamples(app, {});
  const from = centreOf(await app.card("Sample").boundingBox());
  await app.hand.drag([[from, add(from, { x: -140, y: 0 })]]);
  await app.press("Cancel");
  await expect.poll(async () => centreOf(await app.card("Sample").boundingBox())).toEqual(from);
  await app.openCase("Sample");
  await expect(app.button("Results")).toBeVisible();
});

async function seed({ page }, url, count) {
  await page.goto(`${url}metadata.json`);
  await page.evaluate(pageScript("library.ts", "library"));
  await page.evaluate(
    (job) => window.library.seed(...job),
    [count, PRACTICE.bytes.toString("base64"), { width: 1600, height: 2000 }],
  );
}

async function scrollDownTo(app, last) {
  for (let number = 10; number <= last; number += 10) {
    await app.card(`Case ${number}`).scrollIntoViewIfNeeded();
  }
}

test("a long list goes on loading as it is scrolled, even with no idle time", async ({
  app,
  url,
}) => {
  await seed(app, url, 60);
  await app.page.addInitScript(() => (window.requestIdleCallback = () => 1));
  await app.visit(url);
  await scrollDownTo(app, 60);
  await expect(app.card("Case 60")).toBeInViewport();
});

test("a long list can be scrolled to its end in one go, and a search starts at its top", async ({
  app,
  url,
}) => {
  await seed(app, url, 150);
  await app.visit(url);
  await app.card("Case 1").hover();
  await app.page.mouse.wheel(0, 20_000);
  await expect(app.card("Case 150")).toBeInViewport();
  await app.role("textbox", "Search cases").fill("2");
  await expect(app.card("Case 2")).toBeInViewport();
});

test("a case that is opened as the list scrolls leaves no blank patch in it", async ({
  app,
  url,
}) => {
  await seed(app, url, 80);
  await app.visit(url);
  await app.openCase("Case 1");
  await app.press("Back");
  await scrollDownTo(app, 60);
  await app.card("Case 60").evaluate(async (card) => {
    const list = [...document.querySelectorAll("div")].find(({ scrollTop }) => scrollTop > 0);
    card.click();
    while (card.checkVisibility()) {
      list.scrollTop += 2;
      await new Promise(requestAnimationFrame);
    }
  });
  await app.page.waitForTimeout(400);
  await app.press("Back");
  await app.page.waitForTimeout(400);
  await expect(app.card("Case 60")).toBeInViewport();
});

test("the list reads no history or film bytes, and a case reads only its own", async ({
  app,
  url,
}) => {
  await seed(app, url, 5);
  await app.page.addInitScript(() => {
    window.rowsRead = {};
    for (const { prototype } of [IDBObjectStore, IDBIndex]) {
      for (const method of ["get", "getAll"]) {
        const read = prototype[method];
        prototype[method] = function (key) {
          const { name } = this.objectStore ?? this;
          const request = read.call(this, key);
          request.addEventListener("success", () => {
            window.rowsRead[name] =
              (window.rowsRead[name] ?? 0) + [request.result ?? []].flat().length;
          });
          return request;
        };
      }
    }
  });
  const rowsRead = () => app.page.evaluate("rowsRead");
  await app.visit(url);
  await expect.poll(rowsRead).toEqual({ local_storage: 0, cases: 5, films: 5 });
  await app.openCase("Case 2");
  expect(await rowsRead()).toMatchObject({
    landmark_points: 24,
    calibrations: 1,
    history_entries: 60,
  });
});

test("the backup notice is shown until it is acknowledged", async ({ app }) => {
  await addSamples(app, {});
  await app.press("Got it");
  await app.openCase("Sample");
  await app.press("Remove landmark");
  await expect.poll(async () => (await app.disk()).history_entries).toHaveLength(1);
  await app.press("Undo");
  await expectStored(app, HEAD);
  await app.visit();
  await expect(app.text(/your backup/)).toHaveCount(0);
});

test("a film that is already here can be kept beside its twin, or replace a chosen one", async ({
  app,
}) => {
  await addSamples(app, { bytes: PRACTICE.bytes });
  await app.pick("Open case file", sampleFile({ points: firstOf(5) }));
  await app.press("Keep both");
  await expect(app.role("heading", "Sample (2)")).toBeVisible();
  await app.press("Back");
  await app.pick("Open case file", sampleFile({ label: "Third" }));
  await expect(app.role("radio", "Sample (2)")).toContainText("Jan 2027 · 5/24");
  await expect(app.button("Replace")).toBeDisabled();
  await app.role("radio", "Sample (2)").click();
  await app.press("Replace");
  await expect.poll(() => labels(app)).toEqual(["Sample", "Third"]);
});

test("a refused file names its cause, creates nothing and keeps what was typed", async ({
  app,
}) => {
  await app.pick("Open case file", upload(sampleFile().buffer.subarray(0, 999)));
  await expect(app.role("dialog", "This file can't be opened")).toContainText("cut short");
  await app.press("OK", "New case");
  await app.role("textbox", "Label").fill("Kept");
  await app.pick("Choose film", upload(png(599, 800)));
  await expect(app.text("too small: 599 × 800 px")).toBeVisible();
  await app.press("OK");
  await expect(app.role("textbox", "Label")).toHaveValue("Kept");
  expect(await app.disk()).toMatchObject({ cases: [], films: [], files: [] });
});

test("films stand upright in all eight orientations", async ({ app }) => {
  // Where EXIF puts the stored top left corner: top left, top right, bottom right or bottom left.
  for (const [index, corner] of [0, 1, 2, 3, 0, 1, 2, 3].entries()) {
    const [width, height] = index < 4 ? [600, 800] : [800, 600];
    app.filmWidth = width;
    await app.newCase(
      `${index}`,
      upload(
        png(600, 800, { orientation: index + 1, shade: (x, y) => (x < 99 && y < 99 ? 250 : 100) }),
      ),
    );
    const corners = [
      [9, 9],
      [width - 9, 9],
      [width - 9, height - 30],
      [9, height - 30],
    ];
    const greys = await greysAt(
      app,
      await Promise.all(corners.map(([x, y]) => app.onScreen({ x, y }))),
    );
    expect(greys).toEqual([0, 1, 2, 3].map((each) => (each === corner ? 250 : 100)));
    await app.press("Back");
  }
  await app.newCase("JPEG", upload(withOrientation(PRACTICE.bytes, 6)));
  const { films } = await app.disk();
  expect(films.find(({ mime }) => mime === "image/jpeg")).toMatchObject({
    width: 2000,
    height: 1600,
  });
});

test("a double tap does its work once, and its second half lands on nothing", async ({ app }) => {
  let now = Date.now();
  /** The page's clock stands still between the two taps, however slow this computer is. */
  async function doubleTap(control, meanwhile) {
    await app.page.clock.setFixedTime((now += 5000));
    const at = centreOf(await control.boundingBox());
    await app.hand.tap(at);
    await meanwhile?.();
    await app.hand.tap(at);
  }
  await doubleTap(app.button("New case"));
  await doubleTap(app.button("Use practice film"));
  await app.press("Results");
  await doubleTap(app.button("Back"), () => app.view());
  await app.press("Back");
  await doubleTap(app.card("Practice"), () => app.view());
  await app.view();
  await expect(app.button("Undo")).toBeDisabled();
  expect(await labels(app)).toEqual(["Practice"]);
});

test("the browser's Back button steps back through the screens", async ({ app }) => {
  await app.openSample();
  await app.press("Results");
  await app.role("tab", "Wits").click();
  await app.page.goBack();
  await expect(app.button("Calibrate")).toBeVisible();
  await app.page.goBack();
  await expect(app.card("Sample")).toBeVisible();
  await app.openCase("Sample");
  await app.page.goBack();
  await expect(app.card("Sample")).toBeVisible();
});

test.describe("Compare", () => {
  test("a teacher's file is traced blind, and then compared", async ({ app }) => {
    await app.newCase("Mine", sampleFile({ label: "Teacher" }));
    await expect(app.text("0/24 · Calibrated")).toBeVisible();
    await app.trace(moved("N", 0, -2.1, firstOf(5)));
    await app.press("Results", "Compare", "Teacher (reference)");
    await expect(app.text("Mean distance 0.4 mm. 4 of 5 within 2 mm.")).toBeVisible();
    await expect(app.part(/^offset-/).first()).toHaveText("N2.1 mm higher");

    const { scale } = await app.view();
    await app.part("offset-N").click();
    await expect(app.part("offset-N")).toContainText("Climb the nasal bone");
    expect((await app.view()).scale).toBeGreaterThan(2 * scale);
    await app.role("tab", "Readings").click();
    await expect(app.part("difference-steiner.sna")).toContainText("mostly from N");
  });

  test("Trace again keeps the film and the calibration, and the drawing is a reference", async ({
    app,
  }) => {
    await addSamples(app, { bytes: PRACTICE.bytes });
    await app.press("Actions for Sample", "Trace again");
    await expect(app.text("0/24 · Calibrated")).toBeVisible();
    await app.tapFilm(add(HEAD.S, { x: 9, y: 0 }));
    await app.press("Results", "Compare", "Practice film's landmarks (a drawing)");
    await expect(app.part("offset-S")).toContainText("1.0 mm further forward");
    expect((await app.disk()).files).toHaveLength(1);
  });

  test("two films are superimposed and shared, and neither case changes", async ({
    app,
    context,
  }) => {
    await context.grantPermissions(["clipboard-read", "clipboard-write"]);
    await addSamples(app, { label: "Before" });
    await app.openSample({ label: "After", points: moved("B Pog Gn Me Go D L1T L1A L6", 4) });
    const before = await app.disk();
    await app.press("Results", "Compare", "Before");
    await expect(app.part("offset-Pog")).toContainText("4.0 mm further forward");
    await app.role("radio", "Mandibular").click();
    await expect(app.part("offset-Pog")).toContainText("0.0 mm");
    await app.press("Export", "Share comparison", "Copy");
    await expect(app.text("Copied.")).toBeVisible();
    expect(await app.page.evaluate(() => navigator.clipboard.readText())).toContain(
      "S: 4.0 mm further back",
    );
    expect(await app.disk()).toEqual(before);
  });
});
