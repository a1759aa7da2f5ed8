import type { LaunchOptions } from "@playwright/test";
import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome", "chrome.exe"];

function findChromium(): string {
  const found =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? "")
      .split(delimiter)
      .flatMap((folder: string) => NAMES.map((name) => join(folder, name)))
      .find(existsSync);
  if (!found) throw new Error("Chromium was not found. Put it on PATH or set CHROMIUM_PATH.");
  return found;
}

export const launchOptions: LaunchOptions = {
  executablePath: findChromium(),
  args: ["--disable-quic", "--disable-background-networking", "--disable-component-update"],
};
