import { AxeBuilder } from "@axe-core/playwright";
import { DESKTOP, PHONE, PHONE_ON_ITS_SIDE, SMALL_PHONE } from "../../dev/driver/profiles";
import { anotherFilm, sampleFile } from "../../dev/driver/samples";
import { LANDMARK_CODES } from "../../src/ceph/landmarks";
import { moved, without } from "../support/heads";
import { expect, test } from "./fixtures";

const LABEL = "Wolfeschlegelsteinhausen, Maximiliane-Josephine, second film";

/** Goes through every screen, sheet and dialog, and calls `look` at each. */
async function tour(app, look) {
  const press = async (...names) => {
    await app.press(...names);
    await look(String(names.at(-1)));
  };
  const tab = async (name) => {
    await app.role("tab", name).click();
    await look(name);
  };
  await look("empty list");
  await press("New case", "Choose film");
  await app.press("Back");
  await app.openSample({ label: "Earlier", bytes: anotherFilm(1) });
  await app.press("Back");
  await app.openSample({ label: LABEL, points: moved("A", 14, 0, without("D")) });
  await app.choose("A");
  await look("tracing");
  await press("Adjust view");
  await press("Close", "Glossary");
  await press("Close", "Calibrate");
  await press("Back", "Results");
  await tab("Wits");
  await press(/^Wits appraisal/);
  await press("Back", "Export");
  await press("Share readings");
  await press("Close", "Close", "More analyses");
  await tab("McNamara");
  await press("Back", "Compare");
  await press(/^Practice film/);
  await press("Change", "Earlier");
  await tab("Readings");
  await press("Back", "Back", "Back");
  await press(`Actions for ${LABEL}`);
  await press("Rename");
  await press("Cancel", `Actions for ${LABEL}`, "Delete");
  await app.press("Cancel");
  await app.pick("Open case file", sampleFile());
  await app.button("Keep both").waitFor();
  await look("twin");
}

/** Text and controls that are cut off where no scrolling reveals them, and targets under 44 pt. */
function findFaults() {
  const root = document.querySelector("[aria-modal]") ?? document.body;
  const faults = [];
  for (const element of root.querySelectorAll(
    "[dir=auto], button, input, [role=tab], [role=radio], [role=switch]",
  )) {
    // The live line shows only the readings that fit whole.
    if (
      element.closest("[aria-hidden=true], [data-testid=live-readings]") ||
      !element.checkVisibility({ visibilityProperty: true })
    )
      continue;
    const name = element.ariaLabel ?? element.textContent;
    const box = element.getBoundingClientRect();
    const isText = element.matches(":not(input)[dir=auto]");
    if (!isText && Math.min(box.width, box.height) < 43.5) faults.push(`small: ${name}`);
    if (
      isText &&
      element.scrollWidth > element.clientWidth + 1 &&
      getComputedStyle(element).textOverflow !== "ellipsis"
    )
      faults.push(`spills: ${name}`);

    for (const [overflow, low, high] of [
      ["overflowX", "left", "right"],
      ["overflowY", "top", "bottom"],
    ]) {
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        const mode = getComputedStyle(parent)[overflow];
        if (mode === "auto" || mode === "scroll") break;
        const edge = parent.getBoundingClientRect();
        const bounds = mode !== "visible" || parent.matches("button");
        if (bounds && (box[low] < edge[low] - 1.5 || box[high] > edge[high] + 1.5))
          faults.push(`clipped: ${name}`);
      }
    }
  }
  return [...new Set(faults)];
}

/** Enlarges text alone, as a phone's font size setting does. */
function enlargeText(factor) {
  for (const element of document.querySelectorAll(
    "[dir=auto]:not([data-large], [aria-hidden=true], [aria-hidden=true] *)",
  )) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.large = "";
    element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
    if (lineHeight !== "normal") element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
  }
}

for (const [name, { axe, textScale, ...profile }] of Object.entries({
  "a phone": { ...PHONE, axe: true },
  "a desktop": { ...DESKTOP, axe: true },
  "a 320 × 568 phone": SMALL_PHONE,
  "a phone on its side": PHONE_ON_ITS_SIDE,
  "a phone with text half as large again": { ...PHONE, textScale: 1.5 },
})) {
  test.describe(`on ${name}`, () => {
    test.use({ ...profile, contextOptions: { reducedMotion: "reduce" } });

    test(`nothing is clipped or too small${axe ? ", and axe finds no violation" : ""}`, async ({
      app,
    }) => {
      const { page } = app;
      await tour(app, async (place) => {
        await page.evaluate(
          () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
        );
        if (textScale) await page.evaluate(enlargeText, textScale);
        expect.soft(await page.evaluate(findFaults), place).toEqual([]);
        if (!axe) return;
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        expect
          .soft(
            violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            place,
          )
          .toEqual([]);
      });
    });

    test("the film keeps its size from one landmark to the next", async ({ app }) => {
      await app.openSample();
      const first = await app.part("film-viewport").boundingBox();
      for (const code of LANDMARK_CODES) {
        await app.press("Next");
        expect(await app.part("film-viewport").boundingBox(), `after ${code}`).toEqual(first);
      }
    });
  });
}

test("on a phone the film has 60% of Tracing, and Results shows ten rows", async ({ app }) => {
  await app.openSample();
  expect((await app.part("film-viewport").boundingBox()).height).toBeGreaterThan(844 * 0.6);
  await app.press("Results");
  await expect(app.part(/^reading-/).nth(9)).toBeInViewport({ ratio: 1 });
});
