import { chromium, type Browser } from "@playwright/test";
import { createHash } from "node:crypto";
import { mkdirSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { palette } from "../../src/assets/colors";
import { LANDMARK_CODES } from "../../src/ceph/landmarks";
import { launchOptions } from "../chromium";
import { film } from "./film";
import { FILM, toPixels } from "./frame";
import { LANDMARKS } from "./landmarks";
import { logo } from "./logo";
import { RULER } from "./markings";
import { render } from "./render";

// Launchers may crop to a circle: 61% of an adaptive icon's width, and 80% of a maskable one's.
const ICONS = [
  { path: "src/assets/images/icon.png", side: 1024, svg: logo(0.66, palette.screen) },
  { path: "src/assets/images/adaptiveIcon.png", side: 1024, svg: logo(0.45) },
  { path: "src/assets/images/splash.png", side: 1024, svg: logo(0.7) },
  { path: "src/assets/images/favicon.png", side: 48, svg: logo(0.875, palette.screen) },
  { path: "public/icon-192.png", side: 192, svg: logo(0.6, palette.screen) },
  { path: "public/icon-512.png", side: 512, svg: logo(0.6, palette.screen) },
];

/** The glossary shows crops of a smaller copy. */
const GLOSSARY_SIZE = { width: FILM.width * 0.6, height: FILM.height * 0.6 };

function save(path: string, contents: string | Buffer): void {
  const file = join(__dirname, "../..", path);
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, contents);
}

const json = (value: unknown): string => `${JSON.stringify(value, null, 2)}\n`;

async function drawPracticeFilm(browser: Browser): Promise<void> {
  const jpeg = await render(browser, film(), FILM, { type: "jpeg", quality: 81 });
  const facts = {
    ...FILM,
    sha256: createHash("sha256").update(jpeg).digest("hex"),
    ruler: { ...RULER, p1: toPixels(RULER.p1), p2: toPixels(RULER.p2) },
    points: Object.fromEntries(LANDMARK_CODES.map((code) => [code, toPixels(LANDMARKS[code])])),
  };
  save(
    "src/assets/images/skull.jpg",
    await render(browser, film(), GLOSSARY_SIZE, { type: "jpeg", quality: 75 }),
  );
  save("src/assets/practiceFilm/facts.json", json(facts));
  save("src/assets/practiceFilm/image.json", json({ dataBase64: jpeg.toString("base64") }));
}

async function drawIcons(browser: Browser): Promise<void> {
  for (const { path, side, svg } of ICONS) {
    save(path, await render(browser, svg, { width: side, height: side }, { omitBackground: true }));
  }
}

async function main(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  try {
    await drawIcons(browser);
    await drawPracticeFilm(browser);
  } finally {
    await browser.close();
  }
}

void main();
