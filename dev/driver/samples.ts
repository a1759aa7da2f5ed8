import { imageMeta } from "image-meta";
import facts from "../../src/assets/practiceFilm/facts.json";
import image from "../../src/assets/practiceFilm/image.json";
import { calibrate } from "../../src/ceph/calibration";
import { blankCase, type Case, type Film, type Sex } from "../../src/ceph/case";
import { writeCaseFile } from "../../src/ceph/caseFile/write";
import { filmIdOf } from "../../src/ceph/film/identity";
import type { Point } from "../../src/ceph/geometry";
import type { Points } from "../../src/ceph/landmarks";
import { createHash } from "node:crypto";

export const PRACTICE = { ...facts, bytes: Buffer.from(image.dataBase64, "base64") };
const WHEN = "2027-01-04T12:00:00.000Z";

/** Whatever is left out is the practice film's. */
export interface Sample {
  id?: string;
  label?: string;
  sex?: Sex;
  /** A JPEG with no orientation tag. */
  bytes?: Buffer;
  points?: Points;
  ruler?: { p1: Point; p2: Point; knownMm: number } | null;
}

export interface Upload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const upload = (buffer: Buffer, name = "film.jpg"): Upload => ({
  name,
  mimeType: "application/octet-stream",
  buffer,
});

/** The same picture as another film: bytes after a JPEG's end change only its hash. */
export const anotherFilm = (mark: string | number, bytes: Buffer = PRACTICE.bytes): Buffer =>
  Buffer.concat([bytes, Buffer.from(String(mark))]);

export function sampleCase({
  id = "sample",
  label = "Sample",
  sex = "unspecified",
  bytes = PRACTICE.bytes,
  points = PRACTICE.points,
  ruler = PRACTICE.ruler,
}: Sample = {}): Case {
  const { width, height } = imageMeta(bytes);
  const sha256 = createHash("sha256").update(bytes).digest("hex");
  const film: Film = {
    id: filmIdOf(sha256),
    filePath: `${sha256}.jpg`,
    width,
    height,
    mime: "image/jpeg",
    sha256,
    orientation: 1,
  };
  return {
    ...blankCase(id, { label, sex }, film, WHEN),
    landmarks: Object.fromEntries(
      Object.entries(points).map(([code, point]) => [code, { ...point, placedAt: WHEN }]),
    ),
    calibration: ruler && calibrate(ruler.p1, ruler.p2, ruler.knownMm, WHEN),
  };
}

export const sampleFile = (sample: Sample = {}): Upload =>
  upload(
    Buffer.from(writeCaseFile(sampleCase(sample), sample.bytes ?? PRACTICE.bytes)),
    "case.acetate.json",
  );
