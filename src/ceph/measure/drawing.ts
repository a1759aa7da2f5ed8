import { polar, type Shape } from "../figure";
import {
  add,
  between,
  boundingBox,
  type Box,
  centreOf,
  cross,
  diagonal,
  distance,
  dot,
  heading,
  midpoint,
  perpendicular,
  type Point,
  times,
  unit,
  vector,
} from "../geometry";
import type { Points } from "../landmarks";
import type { Measurement } from "./catalogue";
import { directionOf, type Segment } from "./lines";
import { geometryGap, headFor } from "./reading";
import type { Stroke } from "./vocabulary";

/** Lines that meet further off than this many times the reading's own size are not followed. */
const FURTHEST_MEETING = 1.9;

/** A reading's construction, in image pixels. */
export interface Drawing {
  /** Between landmarks. */
  lines: Segment[];
  /** Extensions, parallels and perpendiculars. */
  guides: Segment[];
  /** Right-angle marks, feet, and the arcs of angles that are not the one reported. */
  marks: Shape[];
  /** The arcs and spans that the value measures. */
  measured: Shape[];
  sectors: Shape[];
  /** The middle of each measured arc or span. */
  anchors: Point[];
  /** The angle is shown against a parallel, because its own lines meet too far away. */
  usesParallel: boolean;
}

interface Sheet extends Drawing {
  /** The box of the reading's landmarks, which sets the size of arcs and marks. */
  box: Box;
}

const line = (segment: Segment): Shape => ({ kind: "line", ...segment });
export const lineShapes = (segments: Segment[]): Shape[] => segments.map(line);

/** How far along a segment a point's foot lies: 0 at its start and 1 at its end. */
function share(point: Point, segment: Segment): number {
  const direction = directionOf(segment);
  return dot(vector(segment.from, point), direction) / dot(direction, direction);
}

const pointAlong = (segment: Segment, part: number): Point =>
  between(segment.from, segment.to, part);

function extendTo(sheet: Sheet, segment: Segment, targets: Point[]): void {
  const shares = targets.map((target) => share(target, segment));
  const [low, high] = [Math.min(...shares), Math.max(...shares)];
  if (low < 0) sheet.guides.push({ from: segment.from, to: pointAlong(segment, low) });
  if (high > 1) sheet.guides.push({ from: segment.to, to: pointAlong(segment, high) });
}

function markRightAngle(sheet: Sheet, corner: Point, one: Point, other: Point): void {
  const side = diagonal(sheet.box) * 0.022;
  const a = add(corner, times(one, side));
  const b = add(corner, times(other, side));
  const across = add(a, times(other, side));
  sheet.marks.push(line({ from: a, to: across }), line({ from: across, to: b }));
}

/** Marks and returns the foot of the perpendicular from a point. */
function dropFoot(sheet: Sheet, point: Point, segment: Segment): Point {
  const part = share(point, segment);
  const foot = pointAlong(segment, part);
  if (distance(foot, point) > 0.01) {
    const inward = times(unit(directionOf(segment)), part > 0.5 ? -1 : 1);
    markRightAngle(sheet, foot, inward, unit(vector(foot, point)));
    sheet.marks.push({ kind: "circle", at: foot, radius: 1.5 });
  }
  return foot;
}

function meetingPoint(sheet: Sheet, first: Segment, second: Segment): Point | null {
  const onward = directionOf(second);
  const point = pointAlong(
    first,
    cross(vector(first.from, second.from), onward) / cross(directionOf(first), onward),
  );
  return distance(point, centreOf(sheet.box)) <= FURTHEST_MEETING * diagonal(sheet.box)
    ? point
    : null;
}

function drawAngle(
  sheet: Sheet,
  { first, second, skip, sweep, reported }: Stroke & { kind: "angle" },
): void {
  sheet.lines.push(first, second);
  const meeting = meetingPoint(sheet, first, second);
  if (!meeting && !reported) return;
  const vertex = meeting ?? second.from;

  // Of the two equal angles at a crossing, take the one that opens toward the landmarks.
  const reach = (segment: Segment): number =>
    dot(vector(vertex, pointAlong(segment, 0.5)), unit(directionOf(segment)));
  const backward = reach(second) + (meeting && skip === 0 ? reach(first) : 0) < 0;
  const base = heading(directionOf(first)) + (backward ? Math.PI : 0);
  const start = base + skip;

  // A narrow angle needs a long radius for its arc to be seen.
  const radius = diagonal(sheet.box) * Math.min(0.5, 0.08 + 0.11 / Math.abs(sweep));
  const arm = (angle: number): Point => polar(vertex, angle, radius * 1.15);
  extendTo(sheet, second, [vertex, arm(start + sweep)]);
  if (meeting) extendTo(sheet, first, skip === 0 ? [vertex, arm(start)] : [vertex]);
  else sheet.usesParallel = true;
  if (!meeting || skip !== 0) sheet.guides.push({ from: vertex, to: arm(start) });
  if (skip !== 0) {
    const along = unit(vector(vertex, arm(base)));
    markRightAngle(sheet, vertex, along, times(perpendicular(along), Math.sign(skip)));
  }

  const arc = { at: vertex, radius, start, sweep };
  (reported ? sheet.measured : sheet.marks).push({ kind: "arc", ...arc });
  if (!reported) return;
  sheet.sectors.push({ kind: "sector", ...arc });
  sheet.anchors.push(polar(vertex, start + sweep / 2, radius));
}

function drawSpan(sheet: Sheet, span: Segment): void {
  sheet.measured.push(line(span));
  sheet.anchors.push(midpoint(span.from, span.to));
}

function drawStroke(sheet: Sheet, stroke: Stroke): void {
  if (stroke.kind === "angle") return drawAngle(sheet, stroke);
  if (stroke.kind === "length") return drawSpan(sheet, stroke.span);
  sheet.lines.push(stroke.line);
  if (stroke.kind === "offset") {
    const foot = dropFoot(sheet, stroke.point, stroke.line);
    extendTo(sheet, stroke.line, [foot]);
    return drawSpan(sheet, { from: foot, to: stroke.point });
  }
  const from = dropFoot(sheet, stroke.span.from, stroke.line);
  const to = dropFoot(sheet, stroke.span.to, stroke.line);
  sheet.guides.push({ from: stroke.span.from, to: from }, { from: stroke.span.to, to });
  extendTo(sheet, stroke.line, [from, to]);
  drawSpan(sheet, { from, to });
}

/** Null where the reading's geometry can't be built. */
export function drawConstruction(measurement: Measurement, points: Points): Drawing | null {
  if (geometryGap(measurement, points)) return null;
  const box = boundingBox(measurement.uses.map((code) => points[code]!));
  const sheet: Sheet = {
    box,
    lines: [],
    guides: [],
    marks: [],
    measured: [],
    sectors: [],
    anchors: [],
    usesParallel: false,
  };
  for (const stroke of measurement.term.strokes(headFor(measurement, points)))
    drawStroke(sheet, stroke);
  return sheet;
}
