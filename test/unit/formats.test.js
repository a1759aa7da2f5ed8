import { readFileSync } from "node:fs";
import { openCase } from "../../src/redux/cases";
import expected from "../formats/expected.json";
import { createTestDevice } from "../standIns/device";
import { run } from "../support/running";

// Each sample was written by the release that brought in its version, and is never edited.

test("a version 1 database opens whole", async () => {
  const device = createTestDevice();
  device.run(readFileSync("test/formats/database-1.sql", "utf8"));
  const app = await run(device);
  await app.dispatch(openCase(expected.id));
  expect(app.active()).toEqual(expected);
  expect(app.getState().preferences.edited.quickTrace).toBe(true);
});

test("a version 1 case file opens whole", async () => {
  const app = await run();
  await app.openFile(readFileSync("test/formats/case-file-1.acetate.json"));
  expect(app.active()).toEqual({
    ...expected,
    id: expect.any(String),
    history: [],
    dismissedChecks: {},
  });
});
