import * as fc from "fast-check";
import { PRACTICE } from "../../dev/driver/samples";
import { mapPoints, posed } from "../../dev/poses";
import { polar } from "../../src/ceph/figure";
import { distance } from "../../src/ceph/geometry";
import { LANDMARK_CODES } from "../../src/ceph/landmarks";
import {
  ALL_MEASUREMENTS,
  MAIN_ANALYSES,
  MAIN_MEASUREMENTS,
  measurementById,
  measurementsUsing,
} from "../../src/ceph/measure/catalogue";
import { drawConstruction } from "../../src/ceph/measure/drawing";
import { read, readAll, tenths } from "../../src/ceph/measure/reading";
import { sensitivity, sensitivityText } from "../../src/ceph/measure/sensitivity";
import {
  amount,
  deviationTexts,
  normTexts,
  sharedReadings,
  valueText,
} from "../../src/ceph/measure/wording";
import { HEAD, moved, PX_PER_MM, tracingOf, without } from "../support/heads";

const reading = (id, points = HEAD, rest = {}) =>
  read(measurementById(id), tracingOf(points, rest));
const value = (id, points) => reading(id, points).exact;
const check = (...args) => fc.assert(fc.property(...args), { seed: 7, numRuns: 60 });

const between = (min, max) => fc.double({ min, max, noNaN: true });
const heads = fc.array(between(-25, 25), { minLength: 48, maxLength: 48 }).map((noise) =>
  mapPoints(HEAD, ({ x, y }, code) => {
    const index = 2 * LANDMARK_CODES.indexOf(code);
    return { x: x + noise[index], y: y + noise[index + 1] };
  }),
);
const poses = fc.record({
  mirrored: fc.boolean(),
  radians: between(-Math.PI, Math.PI),
  shift: fc.record({ x: between(0, 3000), y: between(0, 3000) }),
});

test("the four analyses have 14, 10, 1 and 3 readings, and every landmark feeds one somewhere", () => {
  expect(MAIN_ANALYSES.map(({ name, measurements }) => `${name} ${measurements.length}`)).toEqual([
    "Steiner 14",
    "Downs 10",
    "Wits 1",
    "Tweed 3",
  ]);
  expect(LANDMARK_CODES.filter((code) => measurementsUsing(code).length === 0)).toEqual([]);
});

describe("the published values for film 001 of the ISBI 2015 challenge", () => {
  const pairs = {
    S: [835, 996],
    N: [1473, 1029],
    A: [1375, 1654],
    B: [1386, 2019],
    Gn: [1305, 2252],
    Go: [694, 1805],
    Or: [1289, 1279],
    Po: [604, 1228],
    Me: [1263, 2272],
    PNS: [944, 1506],
    ANS: [1436, 1569],
  };
  const film = mapPoints(pairs, ([x, y]) => ({ x, y }));
  test.each([
    ["steiner.sna", 84.0495, 3],
    ["steiner.snb", 87.9388, 3],
    ["steiner.anb", -3.8892, 3],
    ["steiner.goGnSn", 33.2278, 3],
    ["kim.odi", 51.9358, 3],
    ["kim.apdi", 99.0231, 3],
    ["jarabak.heightRatio", 65.14, 2],
  ])("%s is %d", (id, expected, digits) => {
    expect(value(id, film)).toBeCloseTo(expected, digits);
    expect(value(id, posed(film, { mirrored: true }))).toBeCloseTo(expected, digits);
  });
});

test("the practice film is inside all 28 reference ranges", () => {
  expect(readAll(MAIN_MEASUREMENTS, tracingOf(HEAD)).map(({ flagged }) => flagged)).toEqual(
    Array(28).fill(false),
  );
});

test("mirroring, turning and shifting a head changes no reading", () => {
  check(heads, poses, (head, pose) => {
    for (const { id } of ALL_MEASUREMENTS)
      expect(value(id, posed(head, pose))).toBeCloseTo(value(id, head), 6);
  });
});

test("the identities between readings hold", () => {
  check(heads, (head) => {
    const sum = (...ids) => ids.reduce((total, id) => total + value(id, head), 0);
    const slope = (from, to) =>
      (Math.atan2(head[to].y - head[from].y, head[to].x - head[from].x) * 180) / Math.PI;
    expect(sum("steiner.snb", "steiner.anb")).toBeCloseTo(sum("steiner.sna"), 8);
    expect(
      sum("steiner.u1NaDeg", "steiner.l1NbDeg", "steiner.interincisal", "steiner.anb"),
    ).toBeCloseTo(180, 8);
    expect(sum("tweed.fmia")).toBeCloseTo(slope("Po", "Or") - slope("L1A", "L1T"), 8);
    expect(sum("downs.l1Mandibular")).toBeCloseTo(sum("tweed.impa") - 90, 8);
    expect(sum("jarabak.sum")).toBeCloseTo(360 + slope("Go", "Me") - slope("S", "N"), 8);
  });
});

test.each([
  ["tweed.impa", "L1T", 2, 0],
  ["downs.facialAngle", "Pog", 9, 0],
  ["wits.aoBoMm", "A", 2, 0],
  ["downs.convexity", "A", 2, 0],
  ["downs.abPlane", "B", 2, 0],
  ["steiner.pogNbMm", "Pog", 2, 0],
  ["eastman.snMaxillary", "ANS", 0, 2],
  ["eastman.mmpa", "Me", 0, 2],
  ["eastman.u1Maxillary", "U1T", 2, 0],
  ["jarabak.saddle", "Ar", -2, 0],
  ["jarabak.articular", "Go", -2, 0],
  ["jarabak.gonial", "Me", 0, 2],
  ["jarabak.heightRatio", "Go", 0, 2],
  ["mcnamara.aNPerpMm", "A", 2, 0],
  ["mcnamara.pogNPerpMm", "Pog", 2, 0],
  ["mcnamara.differenceMm", "Gn", 2, 2],
  ["ricketts.facialAxis", "Gn", 4, 0],
  ["kim.odi", "B", -2, 0],
  ["kim.odi", "ANS", 0, 2],
  ["kim.apdi", "B", 2, 0],
])(
  "%s rises as %s moves %d mm forward and %d down, and falls the other way",
  (id, code, forward, down) => {
    for (const mirrored of [false, true]) {
      expect(value(id, posed(moved(code, forward, down), { mirrored }))).toBeGreaterThan(
        value(id) + 0.5,
      );
      expect(value(id, posed(moved(code, -forward, -down), { mirrored }))).toBeLessThan(
        value(id) - 0.5,
      );
    }
  },
);

test("a row without a value gives the first reason that applies", () => {
  const text = (...args) => valueText(reading(...args));
  expect(text("tweed.impa", without("Go", "Me"))).toBe("Needs: Go, Me");
  expect(text("tweed.impa", without("S", "N"))).toBe("Needs: S, N");
  expect(text("tweed.fma", without("S", "N"))).toBe(text("tweed.fma"));
  expect(text("steiner.u1NaMm", without("A"), { calibration: null })).toBe("Needs: A");
  expect(text("steiner.u1NaMm", HEAD, { calibration: null })).toBe("Calibrate to see mm");
  expect(text("tweed.impa", { ...HEAD, L1A: HEAD.L1T })).toBe("Same spot: L1A and L1T");
});

test("absurd tracings give no NaN in a value, a drawing or a sensitivity", () => {
  const coarse = fc.record({ x: fc.nat(2), y: fc.nat(2) });
  fc.assert(
    fc.property(fc.record(mapPoints(HEAD, () => coarse)), (points) => {
      const texts = ALL_MEASUREMENTS.map((measurement) =>
        JSON.stringify(
          [
            valueText(read(measurement, tracingOf(points))),
            drawConstruction(measurement, points),
            sensitivity(measurement, tracingOf(points), PRACTICE),
          ],
          (_, part) => (typeof part === "number" ? String(part) : part),
        ),
      );
      expect(texts.join()).not.toMatch(/NaN|Infinity/);
    }),
    { seed: 7, numRuns: 15 },
  );
});

test("figures have one decimal and no negative zero, whatever an engine's last digits", () => {
  expect([-0.04, 0.25, -0.25, 84.04999999999999].map((each) => amount(each, "deg"))).toEqual([
    "0.0°",
    "0.3°",
    "−0.3°",
    "84.1°",
  ]);
  expect(tenths(-0.01)).toBe(0);
});

test("the flag and the deviation come from the rounded value", () => {
  const sna = (degrees) => {
    const N = { x: 900, y: 100 };
    return reading("steiner.sna", {
      S: { x: 100, y: 100 },
      N,
      A: polar(N, Math.PI * (1 - degrees / 180), 500),
    });
  };
  expect([sna(84.04).flagged, deviationTexts(sna(84.04))]).toEqual([false, ["+2.0"]]);
  expect([sna(84.06).flagged, deviationTexts(sna(84.06))]).toEqual([true, ["+2.1"]]);
});

test("Wits has a norm for each sex, and without one is flagged only outside both", () => {
  const wits = (sex, forward) => reading("wits.aoBoMm", moved("A", forward), { sex });
  expect(normTexts(wits("female", 0))).toEqual(["female 0 mm ± 1.8"]);
  expect(normTexts(wits("unspecified", 0))).toEqual(["male −1 mm ± 1.9", "female 0 mm ± 1.8"]);
  expect(["male", "female", "unspecified"].map((sex) => wits(sex, 2).flagged)).toEqual([
    true,
    false,
    false,
  ]);
  expect(wits("unspecified", 4).flagged).toBe(true);
});

test("shared text is 28 lines, finished or not", () => {
  const lines = sharedReadings(tracingOf(HEAD, { sex: "male" })).split("\n");
  expect(lines).toHaveLength(28);
  expect(lines[0]).toBe("Steiner SNA: 81.6° (norm 82 ± 2, deviation -0.4)");
  const blank = sharedReadings(tracingOf({})).split("\n");
  expect(blank.filter((line) => line.includes(": Needs: "))).toHaveLength(28);
});

test("the arc or span that is drawn is the size of the value that is reported", () => {
  check(heads, poses, (head, pose) => {
    const points = posed(head, pose);
    for (const measurement of MAIN_MEASUREMENTS) {
      const [shape, ...others] = drawConstruction(measurement, points).measured;
      const size =
        shape.kind === "arc"
          ? Math.abs((shape.sweep * 180) / Math.PI)
          : distance(shape.from, shape.to) / PX_PER_MM;
      expect(others).toEqual([]);
      expect(size).toBeCloseTo(Math.abs(value(measurement.id, points)), 6);
    }
  });
});

describe("sensitivity", () => {
  const slip = (id, points = HEAD, rest = {}) =>
    sensitivity(measurementById(id), tracingOf(points, rest), PRACTICE);

  test("is what the named slip really does, and no other slip does more", () => {
    check(
      fc.constantFrom(...ALL_MEASUREMENTS),
      fc.nat(),
      between(0, 6.3),
      ({ id, uses }, pick, otherAngle) => {
        const after = (code, angle) =>
          value(id, moved(code, Math.cos(angle), Math.sin(angle))) - value(id);
        const { code, angle, change } = slip(id);
        expect(after(code, angle)).toBeCloseTo(change, 8);
        expect(Math.abs(after(uses[pick % uses.length], otherAngle))).toBeLessThan(
          Math.abs(change) * 1.002,
        );
      },
    );
  });

  test("is stated in pixels without a calibration", () => {
    expect(sensitivityText(slip("steiner.sna"))).toMatch(/^Moving N by 1 mm .* by 1\.\d°/);
    expect(slip("steiner.sna", HEAD, { calibration: null }).stepPx).toBe(
      distance(HEAD.S, HEAD.N) / 65,
    );
    expect(sensitivityText(slip("wits.aoBoMm", without("S"), { calibration: null }))).toMatch(
      /^Moving PM by 9.1 px .* by [\d.]+ px/,
    );
  });
});
