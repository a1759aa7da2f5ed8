import { imageMeta, type ImageMeta } from "image-meta";
import type { FilmMime, Orientation } from "../case";
import { Refusal } from "../refusal";
import { type Container, damaged, textAt, walkJpeg, walkPng } from "./containers";
import { checkFilmSize, MAX_FILM_BYTES, tooManyBytes } from "./limits";
import { turnedSize } from "./orientation";

export interface InspectedFilm {
  mime: FilmMime;
  orientation: Orientation;
  /** The same image without its metadata, so that every decoder shows the pixels as stored. */
  bare: Uint8Array;
}

function readHeader(bytes: Uint8Array): ImageMeta | null {
  try {
    return imageMeta(bytes);
  } catch {
    return null;
  }
}

function otherFormat(bytes: Uint8Array): string | undefined {
  if (textAt(bytes, 128, 4) === "DICM") return "DICOM";
  if (textAt(bytes, 0, 4) === "%PDF") return "PDF";
  return readHeader(bytes)?.type?.toUpperCase().replace("WEBP", "WebP");
}

function mimeOf(bytes: Uint8Array): FilmMime {
  if (textAt(bytes, 0, 2) === "\xff\xd8") return "image/jpeg";
  if (textAt(bytes, 0, 4) === "\x89PNG") return "image/png";
  const format = otherFormat(bytes);
  throw new Refusal(
    `${format ? `It is in ${format} format` : "It is not an image"}; export it as JPEG or PNG.`,
  );
}

function without(bytes: Uint8Array, ranges: Container["metadata"]): Uint8Array {
  if (ranges.length === 0) return bytes;
  const kept = new Uint8Array(
    ranges.reduce((size, [start, end]) => size - (end - start), bytes.length),
  );
  let [read, written] = [0, 0];
  for (const [start, end] of [...ranges, [bytes.length, bytes.length] as const]) {
    kept.set(bytes.subarray(read, start), written);
    written += start - read;
    read = end;
  }
  return kept;
}

/** Checks an image's type, limits and completeness without decoding it. Throws a Refusal. */
export function inspectFilm(bytes: Uint8Array): InspectedFilm {
  if (bytes.length === 0) throw new Refusal("The image file is empty.");
  if (bytes.length > MAX_FILM_BYTES) throw tooManyBytes("film", bytes.length, MAX_FILM_BYTES);
  const mime = mimeOf(bytes);
  const { orientation, metadata, sixteenBit } =
    mime === "image/png" ? walkPng(bytes) : walkJpeg(bytes);
  const bare = without(bytes, metadata);
  const header = readHeader(bare);
  if (!header) throw damaged();
  checkFilmSize(turnedSize(header, orientation), sixteenBit);
  return { mime, orientation, bare };
}
