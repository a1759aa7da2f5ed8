import { chromium } from "@playwright/test";
import { basename } from "node:path";
import { launchOptions } from "../chromium";
import { readFilms, readTracings, type ReferenceFilm } from "../dataSet";
import { Driver } from "../driver";
import { PHONE } from "../driver/profiles";
import { printFindings } from "../findings";
import { evaluateShapeModel } from "../shapeModel/evaluate";
import { serve } from "../web/serve";
import { checkDistances, checkReadings } from "./arithmetic";
import { checkInputs } from "./inputs";
import { checkQuickTrace, checkTracing } from "./screens";

async function main(folder: string): Promise<void> {
  const tracings = readTracings(folder);
  const films = readFilms(folder);
  const named = (name: string): ReferenceFilm => films.find(({ file }) => basename(file) === name)!;

  const server = await serve();
  const browser = await chromium.launch(launchOptions);
  const install = async (): Promise<Driver> =>
    Driver.open(await browser.newContext(PHONE), server.url);
  const findings = [
    ...checkReadings(tracings),
    checkDistances(films),
    await checkTracing(await install(), named("average.jpg")),
    await checkQuickTrace(await install(), named("average.jpg")),
    await checkQuickTrace(await install(), named("steep.jpg")),
    ...(await checkInputs(install, folder, named("coarse.jpg"))),
  ];
  await browser.close();
  server.stop();

  printFindings(findings);
  if (!evaluateShapeModel(tracings) || findings.some(({ met }) => !met)) process.exitCode = 1;
}

const folder = process.argv[2];
if (!folder)
  throw new Error("Usage: npm run check:data -- <folder that holds cephalograms/ and inputs/>");
void main(folder);
