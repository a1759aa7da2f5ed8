import { readFileSync } from "node:fs";
import { Driver } from "../../dev/driver";
import { anotherFilm, sampleFile } from "../../dev/driver/samples";
import { firstOf, HEAD } from "../support/heads";
import { expect, expectStored, test } from "./fixtures";

/** Rewrites the records of an IndexedDB store behind the app's back. */
const tamper = (page, database, store, [from, to] = []) =>
  page.evaluate(
    (job) =>
      new Promise((done) => {
        indexedDB.open(job.database).onsuccess = ({ target: { result: connection } }) => {
          const transaction = connection.transaction(job.store, "readwrite");
          transaction.oncomplete = () => done(connection.close());
          transaction.objectStore(job.store).openCursor().onsuccess = ({
            target: { result: cursor },
          }) => {
            if (job.from)
              cursor?.update({
                ...cursor.value,
                value: cursor.value.value.replace(job.from, job.to),
              });
            else cursor?.delete();
            cursor?.continue();
          };
        };
      }),
    { database, store, from, to },
  );
const editDatabase = (page, from, to) => tamper(page, "acetate", "LokiIncrementalData", [from, to]);

test.describe("with storage really full", () => {
  test.use({ serviceWorkers: "block" });

  /** Stores incompressible ballast until not even a few bytes more will go in. */
  const fill = (page) =>
    page.evaluate(async () => {
      const opening = indexedDB.open("ballast");
      opening.onupgradeneeded = () =>
        opening.result.createObjectStore("ballast", { autoIncrement: true });
      await new Promise((opened) => (opening.onsuccess = opened));
      for (let size = 65_536, tries = 0; size >= 16 && tries < 2000; tries++) {
        const transaction = opening.result.transaction("ballast", "readwrite");
        transaction.objectStore("ballast").add(crypto.getRandomValues(new Uint8Array(size)));
        const { type } = await new Promise(
          (ended) => (transaction.oncomplete = transaction.onabort = ended),
        );
        if (type === "abort") size /= 2;
      }
      opening.result.close();
    });

  test("a case can still be deleted, which makes room", async ({ page, url }) => {
    const app = await Driver.attach(page);
    await app.cdp.send("Storage.overrideQuotaForOrigin", {
      origin: new URL(url).origin,
      quotaSize: 3_000_000,
    });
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
    const setQuota = (quotaSize) =>
      app.cdp.send("Storage.overrideQuotaForOrigin", { origin: new URL(url).origin, quotaSize });
    await setQuota(3_000_000);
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

    await setQuota(100_000_000);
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

for (const [name, [sound, spoilt]] of Object.entries({
  "from a newer version": ['"value":"1"', '"value":"99"'],
  "that is damaged": ['"label":', '"label"?'],
})) {
  test(`a database ${name} is reported and never wiped`, async ({ app }) => {
    await app.openSample();
    await editDatabase(app.page, sound, spoilt);
    await app.page.reload();
    await expect(app.text("Your cases can't be opened")).toBeVisible();
    await editDatabase(app.page, spoilt, sound);
    await app.visit();
    await app.openCase("Sample");
    await expectStored(app, HEAD);
  });
}

test("a database that IndexedDB will not open is reported, not wiped or run from memory", async ({
  app,
}) => {
  await app.openSample();
  await app.page.evaluate(
    () => new Promise((done) => (indexedDB.open("acetate", 2).onsuccess = () => done())),
  );
  await app.page.reload();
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
  await tamper(app.page, "acetate-films", "films");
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
  await editDatabase(app.page, '"current_landmark":"S"', '"current_landmark":"?"');
  await app.visit();
  await app.card("Sample").click();
  await expect(app.text("This screen can't be shown")).toBeVisible();
  await app.press("Back to cases");
  await expect(app.card("Sample")).toBeVisible();
});
