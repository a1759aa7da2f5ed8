import { boundingBox, type Box } from "./geometry";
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

/** The box round some tracings, once one has enough points for that to beat the whole film. */
export function frameOfTracings(...tracings: Points[]): Box | undefined {
  const lists = tracings.map((points) => Object.values(points));
  return lists.some((list) => list.length >= 8) ? boundingBox(lists.flat()) : undefined;
}
