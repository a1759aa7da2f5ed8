import { chromium } from "@playwright/test";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Driver } from ".";
import { launchOptions } from "../chromium";
import { PHONE } from "./profiles";

/** A browser whose storage is really on disk, and outlives it. */
export class Installation {
  private folder = mkdtempSync(join(tmpdir(), "acetate-"));

  constructor(private url: string) {}

  /** `kill` ends every process of the browser at once, with no chance to save. */
  async launch(
    enter = (app: Driver): Promise<void> => app.visit(this.url),
  ): Promise<{ app: Driver; kill(): Promise<void> }> {
    const context = await chromium.launchPersistentContext(this.folder, {
      ...launchOptions,
      ...PHONE,
    });
    const app = await Driver.attach(await context.newPage());
    await enter(app);
    const browser = await context.browser()!.newBrowserCDPSession();
    const { processInfo } = await browser.send("SystemInfo.getProcessInfo");

    async function kill(): Promise<void> {
      const closed = new Promise((resolve) => context.once("close", resolve));
      // A helper process may have ended by itself.
      await Promise.allSettled(processInfo.map(async ({ id }) => process.kill(id, "SIGKILL")));
      await closed;
    }
    return { app, kill };
  }

  remove(): void {
    rmSync(this.folder, { recursive: true, force: true, maxRetries: 5 });
  }
}
