import { calibrate, parseLength, scaleWarning } from "../../src/ceph/calibration";

const NOW = "2027-01-01T00:00:00.000Z";
const span = (px, mm) => calibrate({ x: 28.01, y: 0 }, { x: 28.01 + px, y: 0 }, mm, NOW);

test("the scale is the known length over the span, in any direction", () => {
  expect(span(500, 50).mmPerPx).toBeCloseTo(0.1, 12);
  expect(calibrate({ x: 0, y: 0 }, { x: 300, y: 400 }, 50, NOW).mmPerPx).toBe(0.1);
});

test.each([
  [100, 50],
  [250, 5],
  [400, 200],
])("%d px for %d mm is on a limit and accepted", (px, mm) => {
  expect(span(px, mm).knownMm).toBe(mm);
});

test.each([
  [40, 10, /40 px apart.*longer stretch/],
  [99.9, 10, /99 px apart/],
  [200, 4.9, /between 5 and 200 mm/],
  [900, 201, /between 5 and 200 mm/],
  [500, NaN, /between 5 and 200 mm/],
  [1000, 10, /0.01 mm per pixel/],
  [100, 60, /0.6 mm per pixel/],
])("%d px for %d mm is refused", (px, mm, reason) => {
  expect(() => span(px, mm)).toThrow(reason);
});

test.each([
  "45,5",
  "45.5",
  " 45.5 mm ",
  "45.5MM",
  "٤٥٫٥",
  "۴۵.۵",
  "४५.५",
  "４５．５",
  "\u200f45.50\u00a0mm",
])("%s is 45.5 mm", (typed) => {
  expect(parseLength(typed)).toBe(45.5);
});

test.each(["", " ", "4 5", "45.5.1", "1,000.5", "4.5 cm", "-45", "1e2", "45abc", "0x20", "."])(
  "%j is refused, not half read",
  (typed) => {
    expect(() => parseLength(typed)).toThrow(/^Enter the length/);
  },
);

test("the S–N warning follows the points and the scale", () => {
  const calibration = span(500, 50);
  const head = (px) => ({ S: { x: 0, y: 0 }, N: { x: px, y: 0 } });
  expect(scaleWarning(head(500), calibration)).toBeNull();
  expect(scaleWarning(head(900), calibration)).toBeNull();
  expect(scaleWarning(head(499), calibration)).toMatch(/49.9 mm/);
  expect(scaleWarning(head(901), calibration)).toMatch(/90.1 mm/);
  expect(scaleWarning(head(901), null)).toBeNull();
  expect(scaleWarning({ S: { x: 0, y: 0 } }, calibration)).toBeNull();
});
