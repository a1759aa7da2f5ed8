import { readFileSync } from "node:fs";
import { Driver } from "../../dev/driver";
import { expect, expectStored, test } from "./fixtures";

const sample = (name) => JSON.parse(readFileSync(`test/formats/${name}.json`, "utf8"));

test("a version 1 database opens whole in a browser", async ({ page, url }) => {
  await page.goto(`${url}metadata.json`);
  await page.evaluate(
    async ([chunks, filmName, filmBase64]) => {
      const create = (name, fill) =>
        new Promise((done) => {
          const opening = indexedDB.open(name, 1);
          opening.onupgradeneeded = () => fill(opening.result);
          opening.onsuccess = () => done(opening.result.close());
        });
      await create("acetate", (database) => {
        const store = database.createObjectStore("LokiIncrementalData", { keyPath: "key" });
        for (const chunk of chunks) store.put(chunk);
      });
      const film = new Blob([Uint8Array.from(atob(filmBase64), (letter) => letter.charCodeAt(0))]);
      await create("acetate-films", (database) =>
        database.createObjectStore("films").put(film, `bare-${filmName}`),
      );
    },
    [
      sample("browser-database-1"),
      sample("expected").film.filePath,
      sample("case-file-1.acetate").film.dataBase64,
    ],
  );
  const app = await Driver.attach(page);
  await app.visit(url);
  await app.openCase("Zoë 患者 T1");
  await expect(app.text("3/24 · Calibrated")).toBeVisible();
  await app.press("Redo");
  await expectStored(app, {
    S: { x: 100.25, y: 120 },
    N: { x: 418, y: 90.5 },
    A: { x: 410, y: 350 },
  });
});
