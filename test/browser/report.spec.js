import { readFileSync } from "node:fs";
import { firstOf } from "../support/heads";
import { png } from "../support/images";
import { expect, test } from "./fixtures";

const LONG_LABEL = '=1+1, "a/b" <i>'.padEnd(60, "W");

/** How many pages the report prints on, as A4 and as Letter. */
async function pages(app) {
  const html = await app.report();
  const printer = await app.page.context().newPage();
  await printer.setContent(html);
  await expect(printer.locator("h1").first()).toHaveText(LONG_LABEL);
  const counts = [];
  for (const format of ["A4", "Letter"])
    counts.push(
      (await printer.pdf({ format })).toString("latin1").match(/\/Type \/Page\b/g).length,
    );
  await printer.close();
  return counts;
}

for (const [name, sample] of Object.entries({
  "a finished case": {},
  "an unfinished case on a tall film": { points: firstOf(1), ruler: null, bytes: png(600, 2400) },
})) {
  test(`the report of ${name} fits one page, and each extra one more`, async ({ app }) => {
    await app.openSample({ label: LONG_LABEL, ...sample });
    await app.press("Results", "Export");
    expect(await pages(app)).toEqual([1, 1]);
    await app.role("checkbox", /more analyses/).click();
    expect(await pages(app)).toEqual([2, 2]);
    await app.press("Close", "Compare", /^Practice film/, "Export");
    expect(await pages(app)).toEqual([2, 2]);
  });
}

test("a label stays text in a CSV and its name, and the list's CSV holds the same row", async ({
  app,
}) => {
  await app.openSample({ label: '=1+1, "a/b" <i>' });
  await app.press("Results", "Export");
  const one = await app.download("Save CSV");
  const text = readFileSync(await one.path(), "utf8");
  expect(one.suggestedFilename()).toBe("=1+1, _a_b_ _i_.csv");
  expect(text).toContain(`,"'=1+1, ""a/b"" <i>",`);
  await app.press("Close", "Back", "Back");
  const all = await app.download("Save CSV");
  expect(readFileSync(await all.path(), "utf8")).toBe(text);
});
