import * as fc from "fast-check";
import { mirrored, pick, turned } from "../../dev/shapeModel/scenarios";
import practiceFilm from "../../src/assets/practiceFilm/facts.json";
import { mean } from "../../src/assets/shapeModel.json";
import { add, midpoint } from "../../src/ceph/geometry";
import { LANDMARK_CODES } from "../../src/ceph/landmarks";
import { doubtfulLandmarks } from "../../src/ceph/shape/checks";
import { areNeighbours } from "../../src/ceph/shape/neighbours";

const SEEDED = { seed: 1, numRuns: 50 };
const mm = (x, y) => ({ x: x / 65, y: y / 65 });
const moved = (code, x, y) => ({ ...mean, [code]: add(mean[code], mm(x, y)) });
const swapped = (a, b) => ({ ...mean, [a]: mean[b], [b]: mean[a] });
const first = (count, points) => pick(points, LANDMARK_CODES.slice(0, count));

test("no part of a typical head gets a mark", () => {
  fc.assert(
    fc.property(fc.subarray([...LANDMARK_CODES]), (codes) => {
      expect(doubtfulLandmarks(pick(mean, codes))).toEqual([]);
    }),
    SEEDED,
  );
});

test("the practice film gets no mark at any step", () => {
  const marks = LANDMARK_CODES.flatMap((_, i) =>
    doubtfulLandmarks(first(i + 1, practiceFilm.points)),
  );
  expect(marks).toEqual([]);
});

test.each(LANDMARK_CODES)("a stray %s is the only point marked", (code) => {
  expect(doubtfulLandmarks(moved(code, 20, -20))).toEqual([code]);
  expect(doubtfulLandmarks(moved(code, -90, 120))).toEqual([code]);
});

test("a slip of 10 mm is marked and one of 2 mm is not", () => {
  expect(doubtfulLandmarks(moved("A", 10, 0))).toEqual(["A"]);
  expect(doubtfulLandmarks(moved("A", 2, 0))).toEqual([]);
});

test.each([
  ["U1T", "U1A"],
  ["L1T", "L1A"],
  ["Or", "Po"],
  ["ANS", "PNS"],
  ["S", "N"],
])("swapping %s and %s marks both, however the film lies", (a, b) => {
  const points = swapped(a, b);
  for (const laid of [points, mirrored(points), turned(points, 0.7), turned(points, Math.PI)]) {
    expect(doubtfulLandmarks(laid)).toEqual([a, b]);
  }
});

test("four points are enough to pin a stray S or N, or Or and Po swapped", () => {
  expect(doubtfulLandmarks(first(4, moved("S", 10, 50)))).toEqual(["S"]);
  expect(doubtfulLandmarks(first(4, moved("N", 10, 70)))).toEqual(["N"]);
  expect(doubtfulLandmarks(first(4, swapped("Or", "Po")))).toEqual(["Or", "Po"]);
});

test("of three points that disagree, S and N are believed", () => {
  expect(doubtfulLandmarks(first(3, moved("Or", 0, 50)))).toEqual(["Or"]);
});

test.each(["Ba", "Pt", "D", "PM"])("%s has a wide allowance", (code) => {
  expect(doubtfulLandmarks(moved(code, -8, 0))).toEqual([]);
  expect(doubtfulLandmarks(moved(code, 0, 8))).toEqual([]);
});

test("PM behind the molars is marked", () => {
  const PM = add(midpoint(mean.U6, mean.L6), mm(-1, 0));
  expect(doubtfulLandmarks({ ...mean, PM })).toEqual(["PM"]);
});

test("coincident and absurd points give only codes that are placed", () => {
  const value = fc.oneof(fc.constantFrom(0, 100), fc.nat(3000));
  const tracings = [value, fc.constant(0.1), fc.double()].map((number) =>
    fc.dictionary(fc.constantFrom(...LANDMARK_CODES), fc.record({ x: number, y: number })),
  );
  fc.assert(
    fc.property(fc.oneof(...tracings), (points) =>
      doubtfulLandmarks(points).every((code) => code in points),
    ),
    { ...SEEDED, numRuns: 300 },
  );
});

test.each([
  ["U6", "L6", true],
  ["Gn", "Me", true],
  ["L6", "PM", true],
  ["U1T", "U1A", false],
  ["S", "N", false],
])("%s and %s are neighbours: %s", (a, b, expected) => {
  expect([areNeighbours(a, b), areNeighbours(b, a)]).toEqual([expected, expected]);
});
