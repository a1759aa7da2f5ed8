import * as fc from "fast-check";
import { PRACTICE } from "../../dev/driver/samples";
import { inspectFilm } from "../../src/ceph/film/inspect";
import { Refusal } from "../../src/ceph/refusal";
import { png, withOrientation, withSegment } from "../support/images";

const JPEG = PRACTICE.bytes;
const PNG = png(600, 700);
const header = (width, height, depth) => png(width, height, { depth, pixels: false });
const changed = (bytes, at, value) => Buffer.from(bytes).fill(value, at, at + 1);
const frame = JPEG.indexOf(Buffer.of(0xff, 0xc0));
const withThumbnail = withSegment(JPEG, 0xe1, Buffer.from("ffd8ffda0002ffd9", "hex"));

test.each([
  ["a JPEG", JPEG, "image/jpeg"],
  ["a JPEG with bytes after its end", Buffer.concat([JPEG, Buffer.alloc(999, 0xff)]), "image/jpeg"],
  ["a JPEG with a thumbnail", withThumbnail, "image/jpeg"],
  [
    "a JPEG with broken EXIF",
    withSegment(JPEG, 0xe1, Buffer.from("Exif\0\0MM\0*zzzz")),
    "image/jpeg",
  ],
  ["a PNG at the smallest size", PNG, "image/png"],
  ["a 16-bit PNG at its limit", header(4000, 3000, 16), "image/png"],
  ["a PNG at the limit", header(5000, 5000), "image/png"],
])("%s is accepted", (_, bytes, mime) => {
  expect(inspectFilm(bytes)).toMatchObject({ mime, orientation: 1 });
});

test.each([
  [/empty/, Buffer.of()],
  [/too small: 599 × 900/, header(599, 900)],
  [/too large: 8193 × 700/, header(8193, 700)],
  [/25 million/, header(5001, 5000)],
  [/16-bit PNG .* 12 million/, header(4001, 3000, 16)],
  [/too large: 41 MB/, Buffer.alloc(40 * 1024 * 1024 + 1)],
  [/cut short/, withThumbnail.subarray(0, 50_000)],
  [/cut short/, Buffer.concat([JPEG.subarray(0, 50_000), Buffer.alloc(5000)])],
  [/cut short/, PNG.subarray(0, -1)],
  [/damaged/, changed(PNG, 60, PNG[60] ^ 1)],
  [/12-bit/, changed(JPEG, frame + 4, 12)],
  [/lossless/, changed(JPEG, frame + 1, 0xc3)],
  [/GIF format; export it as JPEG or PNG/, Buffer.from("GIF89a\x20\x03\x20\x03\0\0\0;", "latin1")],
  [/DICOM format/, Buffer.concat([Buffer.alloc(128), Buffer.from("DICM")])],
  [/PDF format/, Buffer.from("%PDF-1.7")],
  [/not an image/, Buffer.from("Dear colleague")],
])("refusal %#: %s", (cause, bytes) => {
  expect(() => inspectFilm(bytes)).toThrow(cause);
});

test.each([2, 3, 4, 5, 6, 7, 8])(
  "orientation %d is read, and left out of the bare copy",
  (orientation) => {
    const tagged = [
      [withOrientation(JPEG, orientation), JPEG],
      [withOrientation(JPEG, orientation, true), JPEG],
      [png(600, 700, { orientation, pixels: false }), header(600, 700)],
    ];
    for (const [bytes, plain] of tagged) {
      const film = inspectFilm(bytes);
      expect([film.orientation, plain.equals(film.bare)]).toEqual([orientation, true]);
    }
  },
);

test("a film cut off anywhere is refused", () => {
  fc.assert(
    fc.property(fc.constantFrom(withThumbnail, PNG), fc.nat(), (bytes, cut) => {
      expect(() => inspectFilm(bytes.subarray(0, cut % bytes.length))).toThrow(Refusal);
    }),
    { seed: 3, numRuns: 300 },
  );
});
