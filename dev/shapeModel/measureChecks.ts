import { add } from "../../src/ceph/geometry";
import { LANDMARK_CODES, type LandmarkCode, type Points } from "../../src/ceph/landmarks";
import { doubtfulLandmarks } from "../../src/ceph/shape/checks";
import type { ReferenceTracing } from "../dataSet";
import { type Finding, rate } from "../findings";
import { molarsOf, occlusalStep, withAppPm } from "./sample";
import { pick, slipped, strayMm } from "./scenarios";
import { type Random, shuffled } from "../statistics";

const SLIP_MM = 10;
const SLIPS_PER_POINT = 2;
const WITHOUT_SLIP_GOAL: readonly LandmarkCode[] = ["S", "N", "Ba", "Pt", "D", "PM"];
const SWAPS = [
  ["U1T", "U1A"],
  ["L1T", "L1A"],
  ["Or", "Po"],
  ["ANS", "PNS"],
] as const;

type Tracings = readonly ReferenceTracing[];

const hasMark = (points: Points) => doubtfulLandmarks(points).length > 0;

/** Whether these landmarks are marked, and no others. */
function isPinnedOn(points: Points, ...codes: LandmarkCode[]): boolean {
  const marks = doubtfulLandmarks(points);
  return marks.length === codes.length && codes.every((code) => marks.includes(code));
}

export function measureSlips(tracings: Tracings, random: Random): Finding[] {
  const slips = LANDMARK_CODES.map((code) => ({
    code,
    counted: !WITHOUT_SLIP_GOAL.includes(code),
    pinned: tracings.flatMap((tracing) =>
      Array.from({ length: SLIPS_PER_POINT }, () =>
        isPinnedOn(slipped(tracing, code, SLIP_MM, random), code),
      ),
    ),
  }));
  const overall = slips.filter(({ counted }) => counted).flatMap(({ pinned }) => pinned);
  const strays = (codes: readonly LandmarkCode[]) =>
    codes.flatMap((code) =>
      tracings.map((tracing) => isPinnedOn(slipped(tracing, code, strayMm(random), random), code)),
    );
  return [
    rate(`${SLIP_MM} mm slip: that point alone is marked`, overall, { atLeast: 85 }),
    ...slips.map(({ code, counted, pinned }) =>
      rate(`  ${code}${counted ? "" : " (not counted)"}`, pinned),
    ),
    rate("Stray S or N: that point alone is marked", strays(LANDMARK_CODES.slice(0, 2))),
    rate("Other stray: that point alone is marked", strays(LANDMARK_CODES.slice(2))),
  ];
}

export function measureMixUps(tracings: Tracings): Finding[] {
  const swaps = SWAPS.flatMap(([a, b]) => {
    const swapped = tracings.map(({ points }) => ({ ...points, [a]: points[b], [b]: points[a] }));
    const caught = swapped
      .map(doubtfulLandmarks)
      .map((marks) => marks.includes(a) || marks.includes(b));
    const exact = swapped.map((points) => isPinnedOn(points, a, b));
    return [
      rate(`${a} and ${b} swapped: either is marked`, caught, { atLeast: 99 }),
      rate("  Both are, and no other", exact),
    ];
  });
  const behind = tracings.map((tracing) => {
    const PM = add(molarsOf(tracing.points), occlusalStep(tracing, -1));
    return doubtfulLandmarks({ ...tracing.points, PM }).includes("PM");
  });
  return [...swaps, rate("PM 1 mm behind the molars is marked", behind, { atLeast: 99 })];
}

/** Takes the tracings as published, because neither their PM nor the app's should be marked. */
export function measureFalseMarks(published: Tracings, random: Random): Finding[] {
  const heads = published.map((tracing) => withAppPm(tracing).points);
  const inProgress = (name: string, orderOf: () => readonly LandmarkCode[]) => {
    const runs = heads.map((points) =>
      orderOf().map((_, step, order) => hasMark(pick(points, order.slice(0, step + 1)))),
    );
    return [
      rate(`In progress, ${name}: steps with a mark`, runs.flat()),
      rate(
        "  Tracings with a mark at any step",
        runs.map((steps) => steps.includes(true)),
      ),
    ];
  };
  return [
    rate(
      "Untouched tracings with a mark",
      published.map(({ points }) => hasMark(points)),
      { atMost: 3 },
    ),
    rate("  With PM at the first premolars", heads.map(hasMark), { atMost: 3 }),
    ...inProgress("usual order", () => LANDMARK_CODES),
    ...inProgress("random orders", () => shuffled(LANDMARK_CODES, random)),
  ];
}
