import * as fc from "fast-check";
import { distance, nudged } from "../../src/ceph/geometry";
import { layOutLabels } from "../../src/ceph/labelLayout";
import { LOUPE, loupeCentre } from "../../src/ceph/loupe";
import { IDLE, stepTouch } from "../../src/ceph/touches";
import { centreView, fitView, toImage, toScreen, zoomOf } from "../../src/ceph/viewport";

// At 1× a point on screen is two pixels of film.
const stage = { film: { width: 800, height: 1000 }, viewport: { width: 400, height: 500 } };
const S = { x: 200, y: 200 };
const N = { x: 600, y: 200 };
const spots = fc.record({ x: fc.nat(400), y: fc.nat(500) });
const check = (...args) => fc.assert(fc.property(...args), { seed: 11, numRuns: 400 });

/** Each event is [phase, x, y, time, finger]. */
function play(events, targets = { points: {}, current: "S" }) {
  const result = { state: IDLE, view: fitView(stage), edits: [] };
  let touching = 0;
  for (const [phase, x, y, time = 0, id = 0] of events) {
    touching += { down: 1, up: -1 }[phase] ?? 0;
    const { state, view, place, select } = stepTouch(
      result.state,
      { phase, time, touching, fingers: [{ id, x, y }] },
      { stage, view: result.view, targets },
    );
    Object.assign(result, { state, view: view ?? result.view });
    if (place) result.edits.push(`${place.key} to ${place.at.x}, ${place.at.y}`);
    if (select) result.edits.push(`select ${select}`);
  }
  return result;
}
const tap = (x, y) => [
  ["down", x, y],
  ["up", x, y, 80],
];
const hold = (x, y) => [
  ["down", x, y],
  ["up", x, y, 900],
];
const drag = (x, y, by) => [
  ["down", x, y],
  ["move", x + by, y, 400],
  ["up", x + by, y, 500],
];

test.each([
  ["a tap elsewhere moves the current point", tap(150, 300), "S to 300, 600"],
  ["a tap beside the current point moves it there", tap(105, 100), "S to 210, 200"],
  ["a tap within 12 pt of another selects it", tap(311, 100), "select N"],
  ["a tap just further off does not", tap(313, 100), "S to 626, 200"],
  ["a hold on another places the current one", hold(302, 100), "S to 604, 200"],
  ["a hold beside the current point leaves it", hold(115, 110), "S to 200, 200"],
  ["a drag from beside it carries it with no jump", drag(120, 105, 3), "S to 206, 200"],
  ["a drag from another carries that one", drag(305, 102, 20), "N to 640, 200"],
  ["a drag off the film stops at its edge", drag(380, 400, 90), "S to 800, 800"],
])("%s", (_, events, edit) => {
  expect(play(events, { points: { S, N }, current: "S" }).edits).toEqual([edit]);
});

test("a tap beside a natural neighbour places an unplaced point", () => {
  const beside = (neighbours) =>
    play(tap(106, 100), { points: { U6: S }, current: "L6", areNeighbours: () => neighbours })
      .edits;
  expect(beside(true)).toEqual(["L6 to 212, 200"]);
  expect(beside(false)).toEqual(["select U6"]);
});

test("a cancelled touch places nothing", () => {
  expect(
    play([
      ["down", 9, 9],
      ["cancel", 9, 9],
      ["up", 9, 9],
    ]).edits,
  ).toEqual([]);
});

test("nor does a finger that lands beside a cancelled one", () => {
  expect(
    play([
      ["down", 9, 9],
      ["cancel", 9, 9],
      ["down", 50, 50, 0, 1],
      ["up", 50, 50, 0, 1],
    ]).edits,
  ).toEqual([]);
});

test("no touch that ever has two fingers edits a point, and zoom stays from 1× to 16×", () => {
  const steps = fc.array(fc.record({ id: fc.nat(2), lift: fc.boolean(), at: spots }), {
    maxLength: 30,
  });
  check(fc.array(spots, { minLength: 1 }), spots, steps, (alone, second, rest) => {
    const events = alone.map(({ x, y }, index) => [
      index === 0 ? "down" : "move",
      x,
      y,
      index * 120,
      0,
    ]);
    events.push(["down", second.x, second.y, 0, 1]);
    const down = new Set([0, 1]);
    for (const { id, lift, at } of rest) {
      const phase = !down.has(id) ? "down" : lift && down.size > 1 ? "up" : "move";
      down[phase === "up" ? "delete" : "add"](id);
      events.push([phase, at.x, at.y, 0, id]);
    }
    for (const id of down) events.push(["up", 100, 100, 0, id]);

    const { edits, state, view } = play(events, { points: { N }, current: "S" });
    expect([edits, state]).toEqual([[], IDLE]);
    expect(zoomOf(view, stage)).toBeGreaterThanOrEqual(1);
    expect(zoomOf(view, stage)).toBeLessThanOrEqual(16);
  });
});

test("a pinch keeps the spot between the fingers still, even past the limit", () => {
  const { view } = play([
    ["down", 295, 400],
    ["down", 305, 400, 0, 1],
    ["move", 200, 400],
    ["move", 400, 400, 0, 1],
  ]);
  expect(zoomOf(view, stage)).toBe(16);
  expect(toImage({ x: 300, y: 400 }, view)).toEqual({ x: 600, y: 800 });
});

test("any corner can be brought to the middle, and no further", () => {
  expect(toScreen({ x: 800, y: 0 }, centreView({ x: 5000, y: -70 }, 4, stage))).toEqual({
    x: 200,
    y: 250,
  });
});

test("a nudge is one whole pixel or, at the edge, nothing", () => {
  expect(nudged({ x: 0.29, y: 7.07 }, { x: 0, y: 1 }, stage.film)).toEqual({ x: 0.29, y: 8.07 });
  expect(nudged({ x: 0.29, y: 7 }, { x: -1, y: 0 }, stage.film)).toBeNull();
});

test("the loupe is 90 pt above the finger, or else whole and out from under it", () => {
  expect(loupeCentre({ x: 200, y: 300 }, stage.viewport)).toEqual({ x: 200, y: 210 });
  check(spots, (finger) => {
    const centre = loupeCentre(finger, stage.viewport);
    expect(Math.min(centre.x, centre.y, 400 - centre.x, 500 - centre.y)).toBeGreaterThanOrEqual(
      LOUPE.radius,
    );
    expect(distance(centre, finger)).toBeGreaterThan(89.9);
  });
});

test("labels cover neither each other nor a marker", () => {
  check(fc.array(spots, { maxLength: 24, size: "max" }), (markers) => {
    const requests = markers.map((at) => ({ at, width: 26, height: 14, elbowRoom: 0 }));
    const boxes = layOutLabels(requests, [], stage.viewport).filter(Boolean);
    const buried = boxes.filter(
      (box) =>
        boxes.some(
          (other) =>
            other !== box && Math.abs(other.x - box.x) < 25.99 && Math.abs(other.y - box.y) < 13.99,
        ) || markers.some(({ x, y }) => x > box.x && x < box.x + 26 && y > box.y && y < box.y + 14),
    );
    expect(buried).toEqual([]);
  });
});
