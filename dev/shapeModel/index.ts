import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { format, resolveConfig } from "prettier";
import { readTracings } from "../dataSet";
import { fitShapeModel } from "./fit";
import { fittedPart, withAppPm } from "./sample";

const OUTPUT = join(__dirname, "../../src/assets/shapeModel.json");
const CREDIT =
  "Fitted to the Aariz data set (CC BY 4.0), whose landmarks were placed by orthodontists at " +
  "Riphah International University. Khalid et al., Scientific Data 12, 1336 (2025).";

async function main(folder: string): Promise<void> {
  const heads = fittedPart(readTracings(folder)).map((tracing) => withAppPm(tracing).points);
  const figures = fitShapeModel(heads);
  const style = { ...(await resolveConfig(OUTPUT)), filepath: OUTPUT };
  writeFileSync(OUTPUT, await format(JSON.stringify({ credit: CREDIT, ...figures }), style));
  console.log(`Fitted to ${heads.length} tracings. The threshold is ${figures.threshold} SD.`);
}

const folder = process.argv[2];
if (folder) {
  void main(folder);
} else {
  console.error("Usage: npm run fit -- <folder that holds cephalograms/tracings.json>");
  process.exitCode = 1;
}
