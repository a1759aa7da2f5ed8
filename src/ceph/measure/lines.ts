import names from "../../assets/planes.json";
import { midpoint, type Point, vector } from "../geometry";
import { LANDMARK_CODES, type LandmarkCode, type Points } from "../landmarks";

const MIDPOINTS: Partial<Record<string, string[]>> = names.midpoints;
const PLANES: Partial<Record<string, string>> = names.planes;

/** A landmark, or the midpoint of two. `at` needs all of `codes` placed. */
export interface Spot {
  name: string;
  codes: LandmarkCode[];
  at(points: Points): Point;
}

export interface Segment {
  from: Point;
  to: Point;
}

/** A directed line between two spots. `at` needs all of `codes` placed. */
export interface Line {
  ends: [Spot, Spot];
  codes: LandmarkCode[];
  at(points: Points): Segment;
}

export const directionOf = ({ from, to }: Segment): Point => vector(from, to);

export function parseSpot(name: string): Spot {
  const code = LANDMARK_CODES.find((known) => known === name);
  if (code) return { name, codes: [code], at: (points) => points[code]! };
  const [a, b] = MIDPOINTS[name]?.map(parseSpot) ?? [];
  if (!a || !b) throw new Error(`Unknown point: ${name}`);
  return {
    name: `the ${a.name}–${b.name} midpoint`,
    codes: [...a.codes, ...b.codes],
    at: (points) => midpoint(a.at(points), b.at(points)),
  };
}

/** Reads "N→A", a plane's name, or a plane's name followed by " reversed". */
export function parseLine(text: string): Line {
  const name = text.replace(/ reversed$/, "");
  const [a, b] = (PLANES[name] ?? name).split("→").map(parseSpot);
  if (!a || !b) throw new Error(`Unknown line: ${text}`);
  const [from, to] = name === text ? [a, b] : [b, a];
  return {
    ends: [a, b],
    codes: [...a.codes, ...b.codes],
    at: (points) => ({ from: from.at(points), to: to.at(points) }),
  };
}
