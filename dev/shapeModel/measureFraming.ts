import { distance } from "../../src/ceph/geometry";
import { LANDMARK_CODES, type LandmarkCode } from "../../src/ceph/landmarks";
import { viewOfLandmark } from "../../src/ceph/shape/framing";
import { middleOf, toScreen } from "../../src/ceph/viewport";
import type { AllPoints, ReferenceTracing } from "../dataSet";
import { type Finding, rate } from "../findings";
import { mirrored, onFilm, pick, randomOrder, slipped, strayMm, turned } from "./scenarios";
import { quantile, type Random } from "../statistics";

const VIEWPORT = { width: 390, height: 520 };
const CLEARANCE = 24;
const GOAL = { atLeast: 99.5 };

interface Run {
  order?: readonly LandmarkCode[];
  /** How the head lies on the film. */
  lay?: (points: AllPoints) => AllPoints;
  /** Where the person puts the points, given where they belong. */
  place?: (points: AllPoints) => AllPoints;
}

const unchanged = (points: AllPoints) => points;

/** Frames each landmark after the first two, given those before it. */
function trace(
  tracing: ReferenceTracing,
  { order = LANDMARK_CODES, lay = unchanged, place = unchanged }: Run,
) {
  const { points, film } = onFilm(lay(tracing.points));
  const placed = place(points);
  const stage = { film, viewport: VIEWPORT };
  return order.slice(2).map((code, step) => {
    const view = viewOfLandmark(code, pick(placed, order.slice(0, step + 2)), stage);
    if (!view) return { inside: false, missMm: Infinity, span: Infinity };
    const { x, y } = toScreen(points[code], view);
    return {
      inside: Math.min(x, y, VIEWPORT.width - x, VIEWPORT.height - y) >= CLEARANCE,
      missMm: (distance({ x, y }, middleOf(VIEWPORT)) / view.scale) * tracing.mmPerPx,
      span: VIEWPORT.width / view.scale / distance(points.S, points.N),
    };
  });
}

function spreadOf(label: string, values: readonly number[]): Finding {
  const at = (share: number) => quantile(values, share).toFixed(2);
  return { label, value: `median ${at(0.5)}, 99.9% within ${at(0.999)}` };
}

export function measureFraming(tracings: readonly ReferenceTracing[], random: Random): Finding[] {
  const inView = (runOf: (tracing: ReferenceTracing) => Run) =>
    tracings.flatMap((tracing) => trace(tracing, runOf(tracing))).map(({ inside }) => inside);
  const afterStray = (code: LandmarkCode) =>
    tracings.flatMap((tracing) => {
      const place = (points: AllPoints) =>
        slipped({ ...tracing, points }, code, strayMm(random), random);
      const later = trace(tracing, { place }).slice(Math.max(LANDMARK_CODES.indexOf(code) - 1, 0));
      return later.map(({ inside }) => inside);
    });
  const tilted = (points: AllPoints) =>
    turned(random() < 0.5 ? points : mirrored(points), ((random() - 0.5) * Math.PI) / 2);

  const usual = tracings.flatMap((tracing) => trace(tracing, {}));
  return [
    rate(
      "In view: usual order",
      usual.map(({ inside }) => inside),
      GOAL,
    ),
    spreadOf(
      "  Distance from the view's centre, mm",
      usual.map(({ missMm }) => missMm),
    ),
    spreadOf(
      "  S–N lengths across the view",
      usual.map(({ span }) => span),
    ),
    rate(
      "In view: random orders",
      inView(() => ({ order: randomOrder(random) })),
      GOAL,
    ),
    rate(
      "In view: mirrored",
      inView(() => ({ lay: mirrored })),
      GOAL,
    ),
    rate(
      "In view: either facing, tilted up to 45°",
      inView(() => ({ lay: tilted })),
      GOAL,
    ),
    ...(["N", "Or"] as const).map((code) =>
      rate(`In view: after a stray ${code}`, afterStray(code)),
    ),
  ];
}
