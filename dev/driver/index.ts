import type { BrowserContext, CDPSession, Download, Locator, Page } from "@playwright/test";
import type { Point } from "../../src/ceph/geometry";
import { placedCodes, type Points } from "../../src/ceph/landmarks";
import { toScreen, type ViewTransform } from "../../src/ceph/viewport";
import { type Disk, readDisk } from "./disk";
import { Hand } from "./hand";
import { PRACTICE, type Sample, sampleCase, sampleFile, type Upload } from "./samples";

/** The number in a row that `readings` gives. */
export const valueIn = (row: string): number => parseFloat(row.split(": ")[1]!.replace("−", "-"));

/** Works the browser version as a person would. Tests, the benchmark and the fault run share it. */
export class Driver {
  readonly hand: Hand;
  /** Of the film that is open, in image pixels. */
  filmWidth = PRACTICE.width;

  private constructor(
    readonly page: Page,
    readonly cdp: CDPSession,
  ) {
    this.hand = new Hand(cdp);
  }

  static async attach(page: Page): Promise<Driver> {
    return new Driver(page, await page.context().newCDPSession(page));
  }

  static async open(context: BrowserContext, url: string): Promise<Driver> {
    const app = await Driver.attach(await context.newPage());
    await app.visit(url);
    return app;
  }

  async visit(url = this.page.url()): Promise<void> {
    await this.page.goto(url);
    await this.button("New case").waitFor();
  }

  role(role: Parameters<Page["getByRole"]>[0], name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  button(name: string | RegExp): Locator {
    return this.role("button", name);
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  part(testId: string | RegExp): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  card(label: string): Locator {
    return this.button(/\/24/).filter({ has: this.page.getByText(label, { exact: true }) });
  }

  async press(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await this.button(name).click();
  }

  choose(code: string): Promise<void> {
    return this.role("radio", new RegExp(`^${code},`)).click();
  }

  async pick(button: string, file: string | Upload): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      this.press(button),
    ]);
    await chooser.setFiles(file);
  }

  async download(button: string): Promise<Download> {
    const [download] = await Promise.all([this.page.waitForEvent("download"), this.press(button)]);
    return download;
  }

  /** Where the film is in the page, once it has stopped moving. */
  async view(): Promise<ViewTransform> {
    const { x, y, width } = await this.part("film").evaluate(async (film) => {
      let last = "";
      for (let still = 0; still < 2;) {
        await new Promise(requestAnimationFrame);
        const now = JSON.stringify(film.getBoundingClientRect());
        still = now === last ? still + 1 : 0;
        last = now;
      }
      return JSON.parse(last) as DOMRect;
    });
    return { x, y, scale: width / this.filmWidth };
  }

  async onScreen(point: Point): Promise<Point> {
    return toScreen(point, await this.view());
  }

  async tapFilm(point: Point): Promise<void> {
    await this.hand.tap(await this.onScreen(point));
  }

  async newCase(label: string, film?: string | Upload): Promise<void> {
    await this.press("New case");
    await this.role("textbox", "Label").fill(label);
    await (film ? this.pick("Choose film", film) : this.press("Use practice film"));
    await this.view();
  }

  async openSample(sample: Sample = {}): Promise<void> {
    this.filmWidth = sampleCase(sample).film.width;
    await this.pick("Open case file", sampleFile(sample));
    await this.view();
  }

  async openCase(label: string): Promise<void> {
    await this.card(label).click();
    await this.view();
  }

  /** Taps each point in turn from S, pressing Next after it. */
  async trace(points: Points): Promise<void> {
    for (const code of placedCodes(points)) {
      await this.tapFilm(points[code]!);
      await this.press("Next");
    }
  }

  /** From the Calibration screen. */
  async calibrate({
    p1,
    p2,
    knownMm,
  }: {
    p1: Point;
    p2: Point;
    knownMm: number | string;
  }): Promise<void> {
    await this.tapFilm(p1);
    await this.tapFilm(p2);
    await this.role("textbox", "Known length (mm)").fill(String(knownMm));
    await this.press("Save calibration");
  }

  /** From Results: each row as a screen reader hears it, by the reading's id. */
  async readings(): Promise<Record<string, string>> {
    const rows: string[][] = [];
    await this.page.getByRole("tablist").waitFor();
    for (const tab of await this.page.getByRole("tab").all()) {
      await tab.click();
      rows.push(
        ...(await this.part(/^reading-/).evaluateAll((all) =>
          all.map((row) => [
            row.dataset.testid!.slice("reading-".length),
            row.firstElementChild!.ariaLabel!,
          ]),
        )),
      );
    }
    return Object.fromEntries(rows);
  }

  /** Presses Report, and gives the page that goes to the printer. */
  async report(): Promise<string> {
    await this.page.evaluate(() => document.getElementById("report")?.remove());
    await this.press("Report");
    return (await this.page.locator("#report").getAttribute("srcdoc"))!;
  }

  disk(): Promise<Disk> {
    return readDisk(this.page);
  }
}
