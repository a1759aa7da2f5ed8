import { basename } from "node:path";
import type { ReferenceFilm } from "../dataSet";
import { type Driver, valueIn } from "../driver";
import { quickTrace } from "../driver/quickTrace";
import type { Finding } from "../findings";

/** From Results: how many rows show the film's expected reading, to their one decimal. */
export async function rightReadings(app: Driver, { expected }: ReferenceFilm): Promise<number> {
  const rows = Object.entries(await app.readings());
  return rows.filter(([id, row]) => Math.abs(valueIn(row) - expected[id]!) < 0.0506).length;
}

export async function checkTracing(app: Driver, film: ReferenceFilm): Promise<Finding> {
  app.filmWidth = film.width;
  await app.newCase("Reference", film.file);
  await app.trace(film.points);
  await app.press("Calibrate");
  await app.calibrate(film.ruler!);
  await app.press("Results");
  const right = await rightReadings(app, film);
  return {
    label: `${basename(film.file)}, traced by touch`,
    value: `${right} readings right`,
    met: right === 28,
  };
}

export async function checkQuickTrace(app: Driver, film: ReferenceFilm): Promise<Finding> {
  const { touchesToFirstPoint, touches, readingsSeen } = await quickTrace(app, {
    ...film,
    film: film.file,
    ruler: film.ruler!,
  });
  const right = await rightReadings(app, film);
  return {
    label: `${basename(film.file)}, by Quick trace`,
    value: `first point at touch ${touchesToFirstPoint}, ${readingsSeen} readings in ${touches} touches, ${right} right`,
    met: touchesToFirstPoint <= 4 && touches <= 35 && readingsSeen === 28 && right === 28,
  };
}
