import type { Browser, PageScreenshotOptions } from "@playwright/test";
import { readFileSync } from "node:fs";
import type { Size } from "../../src/ceph/geometry";

const FONT = require.resolve("@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf");

const STYLE = `<style>
  @font-face { font-family: Inter; src: url(data:font/ttf;base64,${readFileSync(FONT, "base64")}) }
  body { margin: 0 }
  svg { display: block; width: 100vw; height: 100vh }
</style>`;

export async function render(
  browser: Browser,
  svg: string,
  size: Size,
  format: PageScreenshotOptions,
): Promise<Buffer> {
  const page = await browser.newPage({ viewport: size });
  await page.setContent(STYLE + svg);
  await page.evaluate(() => document.fonts.load("1em Inter"));
  // Without a GPU, the film's hundreds of filters can outlast the default timeout.
  const image = await page.screenshot({ ...format, timeout: 300_000 });
  await page.close();
  return image;
}
