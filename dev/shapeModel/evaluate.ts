import type { ReferenceTracing } from "../dataSet";
import { measureFalseMarks, measureMixUps, measureSlips } from "./measureChecks";
import { measureFraming } from "./measureFraming";
import { printFindings } from "../findings";
import { heldOutPart, withAppPm } from "./sample";
import { seededRandom } from "../statistics";

const SEED = 20250731;

/**
 * Takes the whole data set, prints how the bundled model does on the part left out of its fit, and
 * says whether every goal is met.
 */
export function evaluateShapeModel(tracings: readonly ReferenceTracing[]): boolean {
  const published = heldOutPart(tracings);
  const heldOut = published.map(withAppPm);
  const findings = [
    ...measureFraming(heldOut, seededRandom(SEED)),
    ...measureSlips(heldOut, seededRandom(SEED)),
    ...measureMixUps(heldOut),
    ...measureFalseMarks(published, seededRandom(SEED)),
  ];
  console.log(`Shape model, on ${heldOut.length} tracings left out of the fit`);
  printFindings(findings);
  return findings.every(({ met }) => met !== false);
}
