import { test as base, expect } from "@playwright/test";
import { Driver } from "../../dev/driver";
import { serve } from "../../dev/web/serve";

export { expect };

export const test = base.extend({
  url: [
    async ({}, provide) => {
      const server = await serve();
      await provide(server.url);
      server.stop();
    },
    { scope: "worker" },
  ],
  /** A fresh install, at its case list. Any uncaught error fails the test. */
  async app({ page, url }, provide) {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    const app = await Driver.attach(page);
    await app.visit(url);
    await provide(app);
    expect(errors).toEqual([]);
  },
});

/** Waits until exactly these landmarks are in IndexedDB. */
export const expectStored = (app, points) =>
  expect
    .poll(async () =>
      Object.fromEntries(
        (await app.disk()).landmark_points.map(({ code, x, y }) => [code, { x, y }]),
      ),
    )
    .toEqual(points);

export const valueIn = (row) => parseFloat(row.split(": ")[1].replace("−", "-"));

/** The grey that the screen really shows at each point of the page. */
export async function greysAt({ page }, points) {
  const shot = await page.screenshot({ scale: "css" });
  return page.evaluate(
    async ([base64, spots]) => {
      const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
      await image.decode();
      const canvas = new OffscreenCanvas(image.width, image.height).getContext("2d");
      canvas.drawImage(image, 0, 0);
      return spots.map(({ x, y }) => canvas.getImageData(x, y, 1, 1).data[0]);
    },
    [shot.toString("base64"), points],
  );
}
