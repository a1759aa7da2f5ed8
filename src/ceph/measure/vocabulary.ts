import type { Facing } from "../facing";
import { angleBetween, cross, dot, magnitude, type Point, unit, vector } from "../geometry";
import type { LandmarkCode, Points } from "../landmarks";
import { directionOf, type Line, parseLine, parseSpot, type Segment } from "./lines";

/** How a measurement is declared. A string is the id of another, whose geometry it shares. */
export type Construction =
  | string
  | { turn: [string, string] }
  | { opening: [string, string] }
  | { lean: [string, string] }
  | { ahead: string; of: string }
  | { along: string; on: string }
  | { length: string }
  | { thirdAngle: [Construction, Construction] }
  | { sum: Construction[] }
  | { difference: [Construction, Construction] }
  | { percent: [Construction, Construction] };

export interface Head {
  points: Points;
  facing: Facing;
}

/** What a term asks to have drawn. Angles are radians, clockwise on the film. */
export type Stroke =
  /** The arc begins `skip` on from the first line, and sweeps to the second. */
  | {
      kind: "angle";
      first: Segment;
      second: Segment;
      skip: number;
      sweep: number;
      reported: boolean;
    }
  | { kind: "offset"; point: Point; line: Segment }
  | { kind: "projection"; span: Segment; line: Segment }
  | { kind: "length"; span: Segment };

/** A construction, compiled: the one source of a value, the landmarks it needs and its drawing. */
export interface Term {
  codes: LandmarkCode[];
  /** The lines that have no meaning if their ends coincide. */
  lines: Line[];
  needsFacing: boolean;
  /** Degrees, pixels or per cent. */
  value(head: Head): number;
  strokes(head: Head): Stroke[];
}

const DEGREE = Math.PI / 180;

const turn = (first: Segment, second: Segment, facing: Facing): number =>
  (facing * angleBetween(directionOf(first), directionOf(second))) / DEGREE;

/** The turn from one line to another, counted on from `zero`, and from 0 to 360 if `whole`. */
function angle(first: Line, second: Line, zero = 0, whole = false): Term {
  const value = ({ points, facing }: Head): number => {
    const degrees = turn(first.at(points), second.at(points), facing);
    return (whole && degrees < 0 ? degrees + 360 : degrees) - zero;
  };
  return {
    codes: [...first.codes, ...second.codes],
    lines: [first, second],
    needsFacing: true,
    value,
    strokes: (head) => [
      {
        kind: "angle",
        first: first.at(head.points),
        second: second.at(head.points),
        skip: head.facing * zero * DEGREE,
        sweep: head.facing * value(head) * DEGREE,
        reported: true,
      },
    ],
  };
}

/** A point's distance in front of a line that runs downward. */
function ahead(name: string, line: Line): Term {
  const spot = parseSpot(name);
  return {
    codes: [...spot.codes, ...line.codes],
    lines: [line],
    needsFacing: true,
    value: ({ points, facing }) => {
      const base = line.at(points);
      return -facing * cross(unit(directionOf(base)), vector(base.from, spot.at(points)));
    },
    strokes: ({ points }) => [{ kind: "offset", point: spot.at(points), line: line.at(points) }],
  };
}

const along = (span: Line, line: Line): Term => ({
  codes: [...span.codes, ...line.codes],
  lines: [line],
  needsFacing: false,
  value: ({ points }) => dot(directionOf(span.at(points)), unit(directionOf(line.at(points)))),
  strokes: ({ points }) => [{ kind: "projection", span: span.at(points), line: line.at(points) }],
});

const length = (span: Line): Term => ({
  codes: span.codes,
  lines: [span],
  needsFacing: false,
  value: ({ points }) => magnitude(directionOf(span.at(points))),
  strokes: ({ points }) => [{ kind: "length", span: span.at(points) }],
});

const combine = (parts: Term[], join: (a: number, b: number) => number): Term => ({
  codes: parts.flatMap((part) => part.codes),
  lines: parts.flatMap((part) => part.lines),
  needsFacing: parts.some((part) => part.needsFacing),
  value: (head) => parts.map((part) => part.value(head)).reduce(join),
  strokes: (head) => parts.flatMap((part) => part.strokes(head)),
});

/** What two corners leave of a triangle. The first turns onto the side that the second turns from. */
function thirdAngle(corners: Term[]): Term {
  const rest = combine(corners, (a, b) => 180 - a - b);
  const corner = angle(rest.lines.at(-1)!, rest.lines[0]!);
  return {
    ...rest,
    strokes: (head) => [
      ...rest.strokes(head).map((stroke) => ({ ...stroke, reported: false })),
      ...corner.strokes(head),
    ],
  };
}

const both = ([first, second]: [string, string]): [Line, Line] => [
  parseLine(first),
  parseLine(second),
];

export function compile(declared: Construction, lookUp: (id: string) => Construction): Term {
  const each = (parts: Construction[]): Term[] => parts.map((part) => compile(part, lookUp));
  if (typeof declared === "string") return compile(lookUp(declared), lookUp);
  if ("turn" in declared) return angle(...both(declared.turn));
  if ("opening" in declared) return angle(...both(declared.opening), 0, true);
  if ("lean" in declared) return angle(...both(declared.lean), 90);
  if ("ahead" in declared) return ahead(declared.ahead, parseLine(declared.of));
  if ("along" in declared) return along(parseLine(declared.along), parseLine(declared.on));
  if ("length" in declared) return length(parseLine(declared.length));
  if ("thirdAngle" in declared) return thirdAngle(each(declared.thirdAngle));
  if ("sum" in declared) return combine(each(declared.sum), (a, b) => a + b);
  if ("difference" in declared) return combine(each(declared.difference), (a, b) => a - b);
  return combine(each(declared.percent), (a, b) => (100 * a) / b);
}
