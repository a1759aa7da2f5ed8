import { chromium } from "@playwright/test";
import { add } from "../src/ceph/geometry";
import { launchOptions } from "./chromium";
import { Driver } from "./driver";
import { PHONE } from "./driver/profiles";
import { PRACTICE } from "./driver/samples";
import { mapPoints } from "./poses";
import { seededRandom } from "./statistics";
import { serve } from "./web/serve";

/** Makes the README's pictures, on the practice film with each point a little off. */
async function main(): Promise<void> {
  const server = await serve();
  const browser = await chromium.launch(launchOptions);
  const app = await Driver.open(
    await browser.newContext({ ...PHONE, deviceScaleFactor: 2 }),
    server.url,
  );
  async function shoot(name: string): Promise<void> {
    await app.page.waitForTimeout(500);
    await app.page.screenshot({ path: `docs/images/${name}.jpg`, quality: 82 });
  }
  const random = seededRandom(20);
  const slip = (): number => 30 * (random() - 0.5);
  const points = mapPoints(PRACTICE.points, (point) => add(point, { x: slip(), y: slip() }));

  await app.openSample({ label: "Practice", sex: "female" });
  await app.choose("U1T");
  await app.hand.down(await app.onScreen(PRACTICE.points.U1T));
  await shoot("tracing");
  await app.hand.cancel();
  await app.press("Back", "Actions for Practice", "Delete", "Delete");
  await app.openSample({ label: "Practice", sex: "female", points });
  await app.press("Results");
  await shoot("results");
  await app.press(/^SNB/);
  await shoot("detail");
  await app.press("Back", "Compare", /^Practice film/);
  await shoot("compare");
  await browser.close();
  server.stop();
}

void main();
