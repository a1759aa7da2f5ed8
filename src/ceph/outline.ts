import type { Points } from "./landmarks";
import { parseLine, type Segment } from "./measure/lines";

const LINES = [
  "S→N",
  "S→Ar",
  "Ar→Go",
  "N→A",
  "N→B",
  "frankfort",
  "palatal",
  "mandibular",
  "bisectedOcclusal",
  "upperIncisor",
  "lowerIncisor",
  "B→Pog",
  "Pog→Gn",
  "Gn→Me",
].map(parseLine);

/** A tracing as its planes and tooth axes, as far as its landmarks are placed. */
export const outlineOf = (points: Points): Segment[] =>
  LINES.filter((line) => line.codes.every((code) => points[code])).map((line) => line.at(points));
