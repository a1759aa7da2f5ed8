import type { Driver } from ".";
import { midpoint, type Point } from "../../src/ceph/geometry";
import { LANDMARK_CODES } from "../../src/ceph/landmarks";
import type { AllPoints } from "../dataSet";
import type { Upload } from "./samples";

interface Job {
  film: string | Upload;
  width: number;
  points: AllPoints;
  ruler: { p1: Point; p2: Point; knownMm: number };
}

interface Effort {
  touchesToFirstPoint: number;
  touches: number;
  readingsSeen: number;
}

/**
 * From the case list to all 28 calibrated readings with Quick trace on, counting the touches that
 * the page itself receives. The pinch on the ruler is not counted.
 */
export async function quickTrace(
  app: Driver,
  { film, width, points, ruler }: Job,
): Promise<Effort> {
  await app.newCase("Earlier");
  await app.role("switch", "Quick trace").click();
  await app.press("Back");

  const counter = await app.page.evaluateHandle(() => {
    const tally = { count: 0 };
    window.addEventListener("pointerdown", () => tally.count++, true);
    return tally;
  });
  const count = (): Promise<number> => counter.evaluate((tally) => tally.count);
  async function type(field: string, text: string): Promise<void> {
    await app.role("textbox", field).click();
    await app.page.keyboard.type(text);
  }

  await app.press("New case");
  await type("Label", "Quick");
  await app.pick("Choose film", film);
  app.filmWidth = width;
  await app.tapFilm(points.S);
  const touchesToFirstPoint = await count();
  for (const code of LANDMARK_CODES.slice(1)) await app.tapFilm(points[code]);

  await app.press("Calibrate now");
  await app.hand.pinch(await app.onScreen(midpoint(ruler.p1, ruler.p2)), 1.5);
  await app.tapFilm(ruler.p1);
  await app.tapFilm(ruler.p2);
  await type("Known length (mm)", String(ruler.knownMm));
  await app.press("Save calibration");

  await app.role("tab", "Steiner").waitFor();
  let readingsSeen = await app.button(/deviation/).count();
  for (const tab of ["Downs", "Wits", "Tweed"]) {
    await app.role("tab", tab).click();
    readingsSeen += await app.button(/deviation/).count();
  }
  return { touchesToFirstPoint, touches: (await count()) - 2, readingsSeen };
}
