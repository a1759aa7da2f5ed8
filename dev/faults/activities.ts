import { setTimeout as sleep } from "node:timers/promises";
import { centreOf, type Point } from "../../src/ceph/geometry";
import { toScreen } from "../../src/ceph/viewport";
import type { Driver } from "../driver";
import type { Disk } from "../driver/disk";
import { anotherFilm, sampleFile } from "../driver/samples";

const DEADLINE_MS = 300;

export interface Outcome {
  summary: string;
  lost: boolean;
}

export interface Activity {
  /** The kill comes at a random moment within this many milliseconds of `begin`. */
  window: number;
  begin(): Promise<unknown>;
  judge(disk: Disk, killedAt: number): Outcome;
}

type Prepare = (app: Driver, label: string) => Promise<Activity>;

const has = (disk: Disk, label: string): boolean => disk.cases.some((row) => row.label === label);
const addCase = (app: Driver, label: string): Promise<void> =>
  app.openSample({ label, bytes: anotherFilm(label) });

async function aimAt(app: Driver, button: string): Promise<Point> {
  await sleep(400);
  return centreOf((await app.button(button).boundingBox())!);
}

/** Each tap puts S one pixel further right, so its place tells which was the last one kept. */
const tracing: Prepare = async (app, label) => {
  await addCase(app, label);
  const view = await app.view();
  const tappedAt: number[] = [];
  const firstX = 600;
  return {
    window: 3000,
    async begin() {
      for (let x = firstX; x < firstX + 500; x++) {
        await app.hand.down(toScreen({ x, y: 300 }, view));
        tappedAt.push(Date.now());
        await app.hand.up();
      }
    },
    judge(disk, killedAt) {
      const { id } = disk.cases.find((row) => row.label === label)!;
      const { x } = disk.landmark_points.find((row) => row.case_id === id && row.code === "S")!;
      const made = tappedAt.filter((time) => time <= killedAt);
      const unsaved = made.slice(Math.max(x - firstX + 1, 0));
      const age = killedAt - (unsaved[0] ?? killedAt);
      return {
        summary: `${made.length} edits; the last ${unsaved.length} not stored, the oldest ${age} ms old`,
        lost: age > DEADLINE_MS,
      };
    },
  };
};

const importing: Prepare = async (app, label) => {
  const [chooser] = await Promise.all([
    app.page.waitForEvent("filechooser"),
    app.press("Open case file"),
  ]);
  await chooser.setFiles(sampleFile({ label, bytes: anotherFilm(label) }));
  return {
    window: 250,
    begin: async () => {},
    judge: (disk) => ({ summary: has(disk, label) ? "stored" : "not stored", lost: false }),
  };
};

const replacing: Prepare = async (app, label) => {
  await addCase(app, label);
  await app.press("Back");
  await app.pick(
    "Open case file",
    sampleFile({ label: `${label} new`, bytes: anotherFilm(label) }),
  );
  const button = await aimAt(app, "Replace");
  return {
    window: 40,
    begin: () => app.hand.tap(button),
    judge: (disk) => ({
      summary: has(disk, label) ? "the old case stands" : "replaced",
      lost: has(disk, label) === has(disk, `${label} new`),
    }),
  };
};

const deleting: Prepare = async (app, label) => {
  await addCase(app, label);
  await app.press("Back");
  await app.role("textbox", "Search cases").fill(label);
  await app.press(`Actions for ${label}`, "Delete");
  const button = await aimAt(app, "Delete");
  return {
    window: 40,
    begin: () => app.hand.tap(button),
    judge: (disk) => ({ summary: has(disk, label) ? "still there" : "deleted", lost: false }),
  };
};

export const ACTIVITIES = Object.entries({ tracing, importing, replacing, deleting });
