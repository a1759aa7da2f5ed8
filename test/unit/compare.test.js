import * as fc from "fast-check";
import { posed } from "../../dev/poses";
import { compare, comparisonText } from "../../src/ceph/compare/comparison";
import { REGISTRATIONS } from "../../src/ceph/compare/superimpose";
import { HEAD, moved, PX_PER_MM, tracingOf, without } from "../support/heads";

const [CRANIAL, PALATAL, MANDIBULAR] = REGISTRATIONS;
const LOWER_JAW = "B Pog Gn Me Go D L1T L1A L6";
const on = (sha256, points, rest) =>
  tracingOf(points, { label: sha256, film: { sha256 }, ...rest });
const elsewhere = (points, pose) =>
  on("other", posed(points, pose), { calibration: { mmPerPx: 1 / PX_PER_MM / pose.scale } });
const row = ({ differences }, id) => differences.find(({ measurement }) => measurement.id === id);
const poses = fc.record({
  mirrored: fc.boolean(),
  radians: fc.double({ min: -3, max: 3, noNaN: true }),
  scale: fc.double({ min: 0.3, max: 3, noNaN: true }),
  shift: fc.constant({ x: 900, y: 40 }),
});

describe("on one film", () => {
  const mine = moved("Go", -3, 3, moved("A", 1, 0, moved("Or", 0, -2.1)));

  test.each([false, true])("offsets are in words, largest first (mirrored: %s)", (mirrored) => {
    const { offsets, summary } = compare(
      on("a", posed(mine, { mirrored })),
      on("a", posed(HEAD, { mirrored })),
      CRANIAL,
    );
    expect(offsets.slice(0, 4).map(({ code, text }) => `${code} ${text}`)).toEqual([
      "Go 4.2 mm lower and further back",
      "Or 2.1 mm higher",
      "A 1.0 mm further forward",
      "S 0.0 mm apart",
    ]);
    expect(summary).toBe("Mean distance 0.3 mm. 22 of 24 within 2 mm.");
  });

  test("a difference names what explains most of it", () => {
    const comparison = compare(
      on("a", mine),
      on("a", HEAD, { calibration: { mmPerPx: 0.1 } }),
      CRANIAL,
    );
    expect(
      ["steiner.sna", "steiner.snb", "downs.yAxis", "steiner.slMm"].map(
        (id) => row(comparison, id).cause,
      ),
    ).toEqual(["A", null, "Or", "the calibration"]);
    expect(comparisonText(comparison)).toContain(
      "Steiner SNA: 82.6°; other 81.6° (difference +1.0°, mostly from A)",
    );
  });

  test("distances are in pixels unless either tracing is calibrated", () => {
    const raw = { calibration: null };
    expect(compare(on("a", moved("A", 1), raw), on("a", HEAD, raw), CRANIAL).offsets[0].text).toBe(
      "9.0 px further forward",
    );
    expect(compare(on("a", moved("A", 1), raw), on("a", HEAD), CRANIAL).offsets[0].text).toBe(
      "1.0 mm further forward",
    );
  });
});

describe("on two films", () => {
  test("a turned, mirrored and rescaled copy shows no change", () => {
    fc.assert(
      fc.property(poses, fc.constantFrom(...REGISTRATIONS), (pose, registration) => {
        const { offsets, differences } = compare(
          on("a", HEAD),
          elsewhere(HEAD, pose),
          registration,
        );
        expect(offsets.filter(({ distance }) => distance < 1e-9)).toHaveLength(24);
        expect(differences.map(({ difference }) => difference)).toEqual(Array(28).fill(0));
      }),
      { seed: 2, numRuns: 100 },
    );
  });

  test("a lower jaw moved 4 mm shows 4 mm", () => {
    const before = elsewhere(HEAD, { mirrored: true, radians: 0.2, scale: 1.7 });
    const texts = (registration) =>
      Object.fromEntries(
        compare(on("a", moved(LOWER_JAW, 4)), before, registration).offsets.map(
          ({ code, text }) => [code, text],
        ),
      );
    expect(texts(CRANIAL)).toMatchObject({
      Pog: "4.0 mm further forward",
      Go: "4.0 mm further forward",
      A: "0.0 mm apart",
    });
    expect(texts(PALATAL)).toEqual(texts(CRANIAL));
    expect(texts(MANDIBULAR)).toMatchObject({ Pog: "0.0 mm apart", A: "4.0 mm further back" });
  });

  test("a head that has grown is not shrunk to fit", () => {
    const { offsets } = compare(on("a", posed(HEAD, { scale: 1.1 })), on("b", HEAD), CRANIAL);
    expect(offsets.find(({ code }) => code === "N").text).toBe("7.0 mm further forward");
  });

  test("what is missing is named, and the angles are still compared", () => {
    const comparison = compare(
      on("a", moved("A", 1), { calibration: null }),
      on("b", without("PNS")),
      PALATAL,
    );
    expect(comparison).toMatchObject({
      offsets: [],
      summary: "To be superimposed, this case needs a calibration, and the other case needs PNS.",
    });
    expect([
      row(comparison, "steiner.sna").difference,
      row(comparison, "wits.aoBoMm").difference,
    ]).toEqual([1, null]);
  });
});
