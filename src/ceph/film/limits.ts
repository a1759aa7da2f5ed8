import type { Size } from "../geometry";
import { Refusal } from "../refusal";

const MEGABYTE = 1024 * 1024;
export const MAX_FILM_BYTES = 40 * MEGABYTE;
export const MAX_CASE_FILE_BYTES = 60 * MEGABYTE;
export const MIN_SIDE = 600;
const MAX_SIDE = 8192;
const MAX_MEGAPIXELS = { usual: 25, sixteenBit: 12 };

export const tooManyBytes = (what: string, size: number, limit: number): Refusal =>
  new Refusal(
    `It is too large: ${Math.ceil(size / MEGABYTE)} MB. A ${what} can be up to ${limit / MEGABYTE} MB.`,
  );

export function checkFilmSize({ width, height }: Size, sixteenBit: boolean): void {
  const size = `${width} × ${height} px`;
  const megapixels = sixteenBit ? MAX_MEGAPIXELS.sixteenBit : MAX_MEGAPIXELS.usual;
  if (Math.max(width, height) > MAX_SIDE) {
    throw new Refusal(`The image is too large: ${size}. Export it at up to ${MAX_SIDE} px a side.`);
  }
  if (width * height > megapixels * 1e6) {
    const kind = sixteenBit ? "A 16-bit PNG" : "A film";
    throw new Refusal(
      `The image is too large: ${size}. ${kind} can have up to ${megapixels} million pixels.`,
    );
  }
  if (Math.min(width, height) < MIN_SIDE) {
    throw new Refusal(
      `The image is too small: ${size}. A film needs at least ${MIN_SIDE} px on its short side.`,
    );
  }
}
