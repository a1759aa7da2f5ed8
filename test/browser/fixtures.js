import { test as base, expect } from "@playwright/test";
import { Driver } from "../../dev/driver";
import { serve } from "../../dev/web/serve";

export { expect };

export const test = base.extend({
  url: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern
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
