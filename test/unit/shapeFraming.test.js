import * as fc from "fast-check";
import { mapLandmarks, mirrored, pick, turned } from "../../dev/shapeModel/scenarios";
import { mean, tilt } from "../../src/assets/shapeModel.json";
import { add, distance, times } from "../../src/ceph/geometry";
import { LANDMARK_CODES } from "../../src/ceph/landmarks";
import { viewOfLandmark } from "../../src/ceph/shape/framing";
import { centreView, middleOf, toImage } from "../../src/ceph/viewport";

const SN = 600;
const STAGE = { film: { width: 3000, height: 3000 }, viewport: { width: 390, height: 520 } };
const WORKING_SCALE = 390 / (0.8 * SN);

const inPixels = (shape) =>
  mapLandmarks((code) => add(times(shape[code], SN), middleOf(STAGE.film)));
const upright = turned(mean, tilt);
const head = inPixels(upright);
const facingLeft = inPixels(mirrored(upright));
const miss = (view, point) => distance(toImage(middleOf(STAGE.viewport), view), point);

test("a placed landmark is centred where it lies, even a stray one", () => {
  const Go = { x: 200, y: 300 };
  expect(viewOfLandmark("Go", { Go }, STAGE, 1)).toEqual(centreView(Go, 1, STAGE));
  expect(miss(viewOfLandmark("Go", { ...head, Go }, STAGE), Go)).toBeCloseTo(0);
});

test("the working zoom shows 0.8 of S–N across the shorter side", () => {
  const landscape = { ...STAGE, viewport: { width: 800, height: 390 } };
  expect(viewOfLandmark("A", head, STAGE).scale).toBeCloseTo(WORKING_SCALE);
  expect(viewOfLandmark("A", head, landscape).scale).toBeCloseTo(WORKING_SCALE);
});

test("the view is a little wider where the place is uncertain", () => {
  const points = pick(head, ["S", "N"]);
  expect(viewOfLandmark("Or", points, STAGE).scale).toBeCloseTo(WORKING_SCALE);
  const widening = WORKING_SCALE / viewOfLandmark("Me", points, STAGE).scale;
  expect(widening).toBeGreaterThan(1.1);
  expect(widening).toBeLessThan(1.4);
});

test("there is no view when the points cannot tell", () => {
  expect(viewOfLandmark("A", pick(head, ["S", "A", "B", "Go"]), STAGE)).toBeNull();
  expect(viewOfLandmark("N", pick(head, ["S"]), STAGE, 1)).toBeNull();
  expect(viewOfLandmark("S", pick(head, ["U6", "L6"]), STAGE, 1)).toBeNull();
  expect(viewOfLandmark("A", { S: head.S, N: head.S }, STAGE)).toBeNull();
});

test.each([
  ["right", head],
  ["left", facingLeft],
])("two points are taken for an upright head that faces %s", (_, points) => {
  expect(miss(viewOfLandmark("Me", pick(points, ["S", "N"]), STAGE), points.Me)).toBeLessThan(1);
  const view = viewOfLandmark("Me", pick(points, ["Or", "Po"]), STAGE, 1.5);
  expect(view.scale).toBe(1.5);
  expect(miss(view, points.Me)).toBeLessThan(1);
});

test("more points give the facing, in any order and at any tilt", () => {
  const others = fc.shuffledSubarray(LANDMARK_CODES.slice(2), { minLength: 3 });
  fc.assert(
    fc.property(others, fc.nat(359), fc.boolean(), ([code, ...placed], degrees, left) => {
      const points = inPixels(turned(left ? mirrored(mean) : mean, (degrees * Math.PI) / 180));
      const view = viewOfLandmark(code, pick(points, ["S", "N", ...placed]), STAGE);
      expect(miss(view, points[code])).toBeLessThan(1);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test("a prediction follows the points near it", () => {
  const forward = { x: 60, y: 0 };
  const points = { ...pick(head, ["S", "N"]), Pog: add(head.Pog, forward) };
  expect(miss(viewOfLandmark("Gn", points, STAGE), add(head.Gn, forward))).toBeLessThan(10);
});

test.each(["S", "N", "Or", "B"])("a stray %s moves neither the view nor the zoom", (code) => {
  const points = { ...pick(head, LANDMARK_CODES.slice(0, 6)), [code]: { x: 1700, y: 500 } };
  const view = viewOfLandmark("ANS", points, STAGE);
  expect(miss(view, head.ANS)).toBeLessThan(1);
  expect(view.scale).toBeCloseTo(WORKING_SCALE);
});

test("coincident and absurd points give a finite view or none", () => {
  const code = fc.constantFrom(...LANDMARK_CODES);
  const tracings = [fc.constantFrom(0, 100), fc.nat(3000), fc.double({ noNaN: true })].map(
    (number) => {
      const point = fc.record({ x: number, y: number });
      return fc
        .tuple(point, point, fc.dictionary(code, point))
        .map(([S, N, rest]) => ({ S, N, ...rest }));
    },
  );
  fc.assert(
    fc.property(
      code,
      fc.oneof(...tracings),
      fc.constantFrom(undefined, 1),
      (wanted, points, scale) =>
        Object.values(viewOfLandmark(wanted, points, STAGE, scale) ?? {}).every(Number.isFinite),
    ),
    { seed: 1, numRuns: 300 },
  );
});
