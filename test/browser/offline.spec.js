import { appendFileSync, cpSync } from "node:fs";
import { join } from "node:path";
import { Driver } from "../../dev/driver";
import { Installation } from "../../dev/driver/installation";
import { PRACTICE, sampleFile } from "../../dev/driver/samples";
import { serve } from "../../dev/web/serve";
import { writeServiceWorker } from "../../dev/web/serviceWorker";
import { firstOf, HEAD } from "../support/heads";
import { expect, test } from "./fixtures";

const cached = (page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe("activated");

test("after one visit a whole tracing works with the server stopped, and asks no other origin", async ({
  context,
}) => {
  const server = await serve();
  const origins = new Set();
  context.on(
    "request",
    (request) => request.url().startsWith("data:") || origins.add(new URL(request.url()).origin),
  );
  const app = await Driver.open(context, server.url);
  await cached(app.page);
  server.stop();

  await app.visit();
  await app.newCase("Offline");
  await app.trace(HEAD);
  await app.press("Calibrate");
  await app.calibrate(PRACTICE.ruler);
  await app.press("Results", "Export");
  const file = await app.download("Save case file");
  await app.visit();
  await app.pick("Open case file", await file.path());
  await app.press("Keep both");
  await expect(app.role("heading", "Offline (2)")).toBeVisible();
  expect(await app.page.evaluate(() => [...document.fonts].map(({ status }) => status))).toEqual([
    "loaded",
    "loaded",
    "loaded",
  ]);
  expect([...origins]).toEqual([new URL(server.url).origin]);
});

test("the page may send nothing, even to its own server", async ({ app }) => {
  const blocked = await app.page.evaluate(
    () =>
      new Promise((report) => {
        document.addEventListener("securitypolicyviolation", (event) =>
          report(event.violatedDirective),
        );
        fetch("/manifest.webmanifest").then(
          () => report("sent"),
          () => {},
        );
      }),
  );
  expect(blocked).toBe("connect-src");
});

test("Chromium finds it installable", async ({ url }) => {
  const installation = new Installation(url);
  const { app, kill } = await installation.launch();
  await cached(app.page);
  expect(await app.cdp.send("Page.getInstallabilityErrors")).toEqual({ installabilityErrors: [] });
  await kill();
  installation.remove();
});

test("a new version waits to be asked, and loses no work", async ({ context }, info) => {
  const folder = info.outputPath("site");
  cpSync("dist", folder, { recursive: true });
  const server = await serve(folder);
  const app = await Driver.open(context, server.url);
  await cached(app.page);
  appendFileSync(join(folder, "index.html"), '<meta name="newer" />');
  await writeServiceWorker(folder);

  await app.visit();
  await expect(app.text("A new version is ready.")).toBeVisible();
  await app.newCase("Under way");
  await app.trace(firstOf(2));
  await expect(app.page.locator("meta[name=newer]")).toHaveCount(0);
  await app.tapFilm(HEAD.Or);
  await app.press("Update");
  await expect(app.page.locator("meta[name=newer]")).toHaveCount(1);
  await expect(app.card("Under way")).toContainText("3/24");
  server.stop();
});

test.describe("on a first visit", () => {
  test.use({ serviceWorkers: "block" });

  test("a case that is opened before its screens have loaded shows once they have", async ({
    page,
    url,
  }) => {
    const app = await Driver.attach(page);
    const held = new Promise((hold) => page.route(/laterScreens/, hold));
    await page.goto(url, { waitUntil: "commit" });
    await app.pick("Open case file", sampleFile());
    await expect(app.role("progressbar", "Loading")).toBeVisible();
    await (await held).continue();
    await expect(app.text("24/24 · Calibrated")).toBeVisible();
  });

  test("screens that fail to load are reported, and load when tried again", async ({
    page,
    url,
  }) => {
    const app = await Driver.attach(page);
    await page.route(/laterScreens/, (route) => route.abort(), { times: 1 });
    await app.visit(url);
    await app.press("New case");
    await expect(app.text("Acetate has not finished loading")).toBeVisible();
    await app.press("Try again", "Use practice film");
    await expect(app.part("film")).toBeVisible();
  });
});
