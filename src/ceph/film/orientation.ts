import type { Orientation } from "../case";
import type { Size } from "../geometry";

/** Stored pixels stand upright once turned clockwise by `degrees` and then scaled in x by `flip`. */
export const UPRIGHT: Record<Orientation, { degrees: number; flip: 1 | -1 }> = {
  1: { degrees: 0, flip: 1 },
  2: { degrees: 0, flip: -1 },
  3: { degrees: 180, flip: 1 },
  4: { degrees: 180, flip: -1 },
  5: { degrees: 90, flip: -1 },
  6: { degrees: 90, flip: 1 },
  7: { degrees: 270, flip: -1 },
  8: { degrees: 270, flip: 1 },
};

/** The upright size from the stored size, or the other way round. */
export const turnedSize = ({ width, height }: Size, orientation: Orientation): Size =>
  UPRIGHT[orientation].degrees % 180 === 0 ? { width, height } : { width: height, height: width };
