import { readdirSync } from "node:fs";
import { join } from "node:path";
import { toScreen } from "../../src/ceph/viewport";
import type { ReferenceFilm } from "../dataSet";
import type { Driver } from "../driver";
import { greysAt } from "../driver/pixels";
import type { Finding } from "../findings";
import { rightReadings } from "./screens";

type Verdict = Omit<Finding, "label">;

/** Grey levels. Saving a film again changes it by about one; shifting it changes it by many. */
const SAME_ANATOMY = 3;

async function openFilm(app: Driver, path: string): Promise<void> {
  await app.press("New case");
  await app.role("textbox", "Label").fill("Awkward");
  await app.pick("Choose film", path);
}

async function greysAtLandmarks(app: Driver, film: ReferenceFilm): Promise<number[]> {
  app.filmWidth = film.width;
  const view = await app.view();
  return greysAt(
    app,
    Object.values(film.points).map((point) => toScreen(point, view)),
  );
}

async function refused(app: Driver): Promise<Verdict> {
  const cause = await app.role("heading", "This file can't be opened").locator("+ *").innerText();
  return { value: cause, met: Object.values(await app.disk()).every((rows) => rows.length === 0) };
}

/** Gives the app each file in inputs/, whose name says what must happen. All show the `original`. */
export async function checkInputs(
  install: () => Promise<Driver>,
  folder: string,
  original: ReferenceFilm,
): Promise<Finding[]> {
  const first = await install();
  await openFilm(first, original.file);
  const wanted = await greysAtLandmarks(first, original);

  async function showsOriginal(app: Driver): Promise<Verdict> {
    const greys = await greysAtLandmarks(app, original);
    const gap =
      greys.reduce((sum, grey, index) => sum + Math.abs(grey - wanted[index]!), 0) / greys.length;
    const { width, height } = (await app.disk()).films[0]!;
    return {
      value: `${width} × ${height}, ${gap.toFixed(1)} grey levels from the original at its landmarks`,
      met: width === original.width && height === original.height && gap < SAME_ANATOMY,
    };
  }
  async function readsAsOriginal(app: Driver): Promise<Verdict> {
    await app.press("Results");
    const right = await rightReadings(app, original);
    return { value: `${right} readings right`, met: right === 28 };
  }

  const findings: Finding[] = [];
  for (const kind of ["films", "cases"]) {
    const accepted = kind === "films" ? showsOriginal : readsAsOriginal;
    for (const name of readdirSync(join(folder, "inputs", kind))) {
      const app = await install();
      const path = join(folder, "inputs", kind, name);
      await (kind === "films" ? openFilm(app, path) : app.pick("Open case file", path));
      findings.push({
        label: name,
        ...(await (name.startsWith("ok-") ? accepted(app) : refused(app))),
      });
      await app.page.context().close();
    }
  }
  return findings;
}
