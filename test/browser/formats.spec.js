import { readFileSync } from "node:fs";
import { Driver } from "../../dev/driver";
import { Installation } from "../../dev/driver/installation";
import { createDatabase, fill, onStore, setQuota } from "../support/browserStorage";
import { expect, expectStored, test as base } from "./fixtures";

const sample = (name) => JSON.parse(readFileSync(`test/formats/${name}.json`, "utf8"));
const CHUNKS = sample("browser-database-1");
const written = (table) => JSON.parse(CHUNKS.find(({ key }) => key === `${table}.chunk.0`).value);

/** A browser that holds the samples' film, and has not yet run the app. */
const test = base.extend({
  async app({ page, url }, provide) {
    const app = await Driver.attach(page);
    await setQuota(app, url, 3_000_000);
    await page.goto(`${url}metadata.json`);
    const film = { base64: sample("case-file-1.acetate").film.dataBase64 };
    const records = [[film, `bare-${sample("expected").film.filePath}`]];
    await createDatabase(page, "acetate-films", 1, { films: { records } });
    await provide(app);
  },
});
test.use({ serviceWorkers: "block" });

const storeLayout1 = ({ page }, chunks = CHUNKS) =>
  createDatabase(page, "acetate", 1, {
    LokiIncrementalData: { keyPath: "key", records: chunks.map((chunk) => [chunk]) },
  });
const onChunks = ({ page }, ...call) => onStore(page, "acetate", "LokiIncrementalData", ...call);

async function expectWhole(app, url) {
  await app.visit(url);
  const { files: _, ...tables } = await app.disk();
  for (const [table, rows] of Object.entries(tables)) {
    expect(new Set(rows)).toEqual(new Set(written(table).map(({ $loki: _, ...row }) => row)));
  }
  await app.openCase("Zoë 患者 T1");
  await expect(app.text("3/24 · Calibrated")).toBeVisible();
  await app.press("Redo");
  await expectStored(app, {
    S: { x: 100.25, y: 120 },
    N: { x: 418, y: 90.5 },
    A: { x: 410, y: 350 },
  });
}

test("a layout 2 database opens whole", async ({ app, url }) => {
  await createDatabase(app.page, "acetate", 2, sample("browser-database-2"));
  await expectWhole(app, url);
  await expect(app.role("switch", "Quick trace")).toBeChecked();
});

test("a layout 1 database opens whole, with its preferences", async ({ app, url }) => {
  const preferences = [{ key: "preferences", value: '{"quickTrace":true}', $loki: 100 }];
  await storeLayout1(app, [
    ...CHUNKS,
    { key: "local_storage.chunk.1", value: JSON.stringify(preferences) },
  ]);
  await expectWhole(app, url);
  await expect(app.role("switch", "Quick trace")).toBeChecked();
});

test("an upgrade that has no room changes nothing, and works once it has", async ({ app, url }) => {
  await storeLayout1(app);
  await fill(app.page);
  await app.page.goto(url);
  await expect(app.text("Storage is full")).toBeVisible();
  expect(await onChunks(app, "getAll")).toEqual(CHUNKS);
  await setQuota(app, url, 100_000_000);
  await expectWhole(app, url);
});

test("an upgrade that meets damage changes nothing, and works once that is mended", async ({
  app,
  url,
}) => {
  const sound = CHUNKS.find(({ key }) => key === "landmark_points.chunk.0");
  await storeLayout1(app);
  await onChunks(app, "put", { ...sound, value: sound.value.slice(0, -9) });
  await app.page.goto(url);
  await expect(app.text("Your cases can't be opened")).toBeVisible();
  await onChunks(app, "put", sound);
  await expectWhole(app, url);
});

base("an upgrade that is killed part way loses nothing", async ({ url }) => {
  const rows = Array.from({ length: 20_000 }, (_, seq) => ({ id: `x_${seq}`, case_id: "x", seq }));
  const installation = new Installation(url);
  const first = await installation.launch(async (app) => {
    await app.page.goto(`${url}metadata.json`);
    await storeLayout1(app, [
      ...CHUNKS,
      { key: "history_entries.chunk.1", value: JSON.stringify(rows) },
    ]);
    await app.page.goto(url);
    await app.text("Updating your cases").waitFor();
  });
  await first.kill();

  const { app, kill } = await installation.launch();
  await expect(app.card("Zoë 患者 T1")).toBeVisible();
  expect(await onStore(app.page, "acetate", "history_entries", "count")).toBe(
    rows.length + written("history_entries").length,
  );
  await kill();
  installation.remove();
});
