import { readFileSync } from "node:fs";
import { Driver } from "../../dev/driver";
import { anotherFilm, sampleFile } from "../../dev/driver/samples";
import { fill, onStore, setQuota } from "../support/browserStorage";
import { firstOf } from "../support/heads";
import { expect, expectStored, test } from "./fixtures";

test.describe("with storage really full", () => {
  test.use({ serviceWorkers: "block" });

  test("a case can still be deleted, which makes room", async ({ page, url }) => {
    const app = await Driver.attach(page);
    await setQuota(app, url, 3_000_000);
    await app.visit(url);
    await app.openSample({ bytes: anotherFilm(1) });
    await app.visit();
    await app.newCase("Crowded");
    await fill(page);
    await app.trace(firstOf(1));
    await expect(app.text(/Not saved yet/)).toBeVisible();
    await app.press("Back", "Actions for Sample", "Delete", "Delete");
    await expectStored(app, firstOf(1));
  });

  test("the error shows, the work stays and can be saved as a file, and is stored once there is room", async ({
    page,
    url,
  }) => {
    const app = await Driver.attach(page);
    await setQuota(app, url, 3_000_000);
    await app.visit(url);
    await app.newCase("Crowded");
    await fill(page);

    await app.trace(firstOf(3));
    await expect(app.text(/Not saved yet. Storage is full/)).toBeVisible();
    await app.press("Back");
    await app.pick("Open case file", sampleFile({ bytes: anotherFilm(1) }));
    await expect(app.role("dialog", "The case can't be stored")).toContainText("Storage is full");
    await app.press("OK", "Actions for Crowded", "Trace again", "OK");
    await app.openCase("Crowded");
    await app.press("Results", "Export");
    const file = await app.download("Save case file");
    expect(JSON.parse(readFileSync(await file.path(), "utf8")).landmarks).toHaveLength(3);
    await expectStored(app, {});

    await setQuota(app, url, 100_000_000);
    await expect(app.text(/Not saved yet/)).toHaveCount(0);
    expect(await app.disk()).toMatchObject({
      cases: [{ placed_count: 3 }],
      landmark_points: { length: 3 },
      history_entries: { length: 3 },
      files: { length: 1 },
    });
  });
});

test("a second tab waits, and takes over with the first one's work", async ({
  app,
  context,
  url,
}) => {
  await app.newCase("Shared");
  const second = await Driver.attach(await context.newPage());
  await second.page.goto(url);
  await expect(second.text("Acetate is open elsewhere")).toBeVisible();
  await app.page.bringToFront();
  await app.trace(firstOf(2));
  await expectStored(app, firstOf(2));
  await app.page.close();
  await expect(second.card("Shared")).toContainText("2/24");
});

test("a database from a newer version is reported, not wiped or run from memory", async ({
  app,
  url,
}) => {
  await app.openSample();
  await app.page.goto(`${url}metadata.json`);
  await app.page.evaluate(
    () => new Promise((done) => (indexedDB.open("acetate", 99).onsuccess = () => done())),
  );
  await app.page.goto(url);
  await expect(app.text("Your cases can't be opened")).toBeVisible();
  expect(await app.disk()).toMatchObject({ cases: [{ label: "Sample" }], files: { length: 1 } });
});

test("a browser that forbids IndexedDB is told so", async ({ page, url }) => {
  await page.addInitScript(() => {
    IDBFactory.prototype.open = () => {
      throw new DOMException("Access is denied.", "SecurityError");
    };
  });
  await page.goto(url);
  await expect(page.getByText("Access is denied.")).toBeVisible();
});

test("a case whose film is missing shows its readings, and its case file brings the film back", async ({
  app,
}) => {
  await app.openSample();
  await onStore(app.page, "acetate-films", "films", "clear");
  await app.visit();
  await app.card("Sample").click();
  await expect(app.text("The film is missing")).toBeVisible();
  await app.press("Results");
  await expect(app.part("reading-steiner.sna")).toContainText("81.6°");
  await app.press("Back", "Back");
  await app.pick("Open case file", sampleFile());
  await app.press("Keep both", "Back");
  await app.openCase("Sample");
});

test("a render error shows a way back", async ({ app }) => {
  await app.openSample();
  const [row] = (await app.disk()).cases;
  await onStore(app.page, "acetate", "cases", "put", { ...row, current_landmark: "?" });
  await app.visit();
  await app.card("Sample").click();
  await expect(app.text("This screen can't be shown")).toBeVisible();
  await app.press("Back to cases");
  await expect(app.card("Sample")).toBeVisible();
});
