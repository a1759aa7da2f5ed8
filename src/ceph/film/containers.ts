import { buf as crc32 } from "crc-32";
import type { Orientation } from "../case";
import { Refusal } from "../refusal";

/** What a header reader doesn't tell: that the file is whole, and where its orientation is kept. */
export interface Container {
  orientation: Orientation;
  /** Byte ranges of metadata, which can turn the image or name a patient. */
  metadata: [start: number, end: number][];
  sixteenBit: boolean;
}

export const cutShort = (): Refusal =>
  new Refusal("The image is cut short: its end is missing. Copy or export it again.");
export const damaged = (): Refusal => new Refusal("The image is damaged. Copy or export it again.");

const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export const textAt = (bytes: Uint8Array, start: number, length: number): string =>
  String.fromCharCode(...bytes.subarray(start, start + length));

const ORIENTATION_TAG = 0x0112;

function exifOrientation(tiff: Uint8Array): Orientation {
  if (tiff.length < 8) return 1;
  const view = viewOf(tiff);
  const little = textAt(tiff, 0, 2) === "II";
  const directory = view.getUint32(4, little);
  if (directory + 2 > tiff.length) return 1;
  const end = Math.min(directory + 2 + 12 * view.getUint16(directory, little), tiff.length);
  for (let entry = directory + 2; entry + 12 <= end; entry += 12) {
    if (view.getUint16(entry, little) !== ORIENTATION_TAG) continue;
    const value = view.getUint16(entry + 8, little);
    if (value >= 1 && value <= 8) return value as Orientation;
  }
  return 1;
}

const JPEG = { scan: 0xda, end: 0xd9, fill: 0xff };
/** EXIF and XMP, IPTC, and comments. */
const JPEG_METADATA = [0xe1, 0xed, 0xfe];
const PNG_METADATA = ["eXIf", "tEXt", "iTXt", "zTXt"];
const USUAL_FRAMES = [0xc0, 0xc1, 0xc2];
/** Lossless, hierarchical, arithmetic and JPEG-LS: made by X-ray software, unread by phones. */
const RARE_FRAMES = [0xc3, 0xc5, 0xc6, 0xc7, 0xc9, 0xca, 0xcb, 0xcd, 0xce, 0xcf, 0xf7];

export function walkJpeg(bytes: Uint8Array): Container {
  const view = viewOf(bytes);
  const metadata: Container["metadata"] = [];
  let orientation: Orientation | undefined;
  let scanned = false;
  let next = 2;
  for (let at = bytes.indexOf(0xff, next); at >= 0; at = bytes.indexOf(0xff, next)) {
    const marker = bytes[at + 1] ?? 0;
    next = at + 1;
    if (marker === JPEG.end) {
      if (!scanned) throw damaged();
      return { orientation: orientation ?? 1, metadata, sixteenBit: false };
    }
    // Stuffed bytes, restart markers and fill have no length after them.
    if (marker <= 1 || (marker >= 0xd0 && marker <= 0xd8) || marker === JPEG.fill) continue;
    if (at + 4 > bytes.length) break;
    next = at + 2 + view.getUint16(at + 2);
    scanned ||= marker === JPEG.scan;
    if (
      RARE_FRAMES.includes(marker) ||
      (USUAL_FRAMES.includes(marker) && (bytes[at + 4] ?? 8) !== 8)
    ) {
      throw new Refusal(
        "It is a 12-bit, lossless or arithmetic JPEG. Export it as an ordinary JPEG or PNG.",
      );
    }
    if (!JPEG_METADATA.includes(marker)) continue;
    metadata.push([at, next]);
    if (textAt(bytes, at + 4, 4) === "Exif")
      orientation ??= exifOrientation(bytes.subarray(at + 10, next));
  }
  throw cutShort();
}

export function walkPng(bytes: Uint8Array): Container {
  const view = viewOf(bytes);
  const container: Container = { orientation: 1, metadata: [], sixteenBit: bytes[24] === 16 };
  let hasPixels = false;
  let at = 8;
  while (at + 12 <= bytes.length) {
    const type = textAt(bytes, at + 4, 4);
    const next = at + 12 + view.getUint32(at);
    if (next > bytes.length) break;
    if (type === "IEND") {
      if (!hasPixels) throw damaged();
      return container;
    }
    if (type === "IDAT") {
      if (crc32(bytes.subarray(at + 4, next - 4)) !== view.getInt32(next - 4)) throw damaged();
      hasPixels = true;
    }
    if (PNG_METADATA.includes(type)) container.metadata.push([at, next]);
    if (type === "eXIf") container.orientation = exifOrientation(bytes.subarray(at + 8, next - 4));
    at = next;
  }
  throw cutShort();
}
