import { between, type Point } from "./geometry";
import { toScreen, type ViewTransform } from "./viewport";

/**
 * Something drawn over a film. Positions are in image pixels. Markers and arrows are sized in
 * screen points, so they keep their size at every zoom; an arc's radius is in image pixels. Angles
 * are radians, clockwise from the x axis.
 */
export type Shape =
  | { kind: "line"; from: Point; to: Point }
  | { kind: "circle" | "square" | "diamond"; at: Point; radius: number }
  | { kind: "crosshair"; at: Point; gap: number; radius: number }
  | { kind: "arc" | "sector"; at: Point; radius: number; start: number; sweep: number }
  | { kind: "arrow"; at: Point; angle: number; length: number };

const ARROW_HEAD = 7;

function coordinates(point: Point): string {
  "worklet";
  return `${Math.round(point.x * 100) / 100} ${Math.round(point.y * 100) / 100}`;
}

export function polar(centre: Point, angle: number, radius: number): Point {
  "worklet";
  return { x: centre.x + radius * Math.cos(angle), y: centre.y + radius * Math.sin(angle) };
}

function shapePath(shape: Shape, view: ViewTransform): string {
  "worklet";
  if (shape.kind === "line") {
    return `M${coordinates(toScreen(shape.from, view))}L${coordinates(toScreen(shape.to, view))}`;
  }
  const at = toScreen(shape.at, view);
  const move = `M${coordinates(at)}`;
  if (shape.kind === "arrow") {
    const tip = polar(at, shape.angle, shape.length);
    const left = coordinates(polar(tip, shape.angle + 0.5, -ARROW_HEAD));
    const right = coordinates(polar(tip, shape.angle - 0.5, -ARROW_HEAD));
    return `${move}L${coordinates(tip)}M${left}L${coordinates(tip)}L${right}`;
  }
  const r = shape.radius;
  switch (shape.kind) {
    case "circle":
      return `${move}m${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;
    case "square":
      return `${move}m${-r} ${-r}h${2 * r}v${2 * r}h${-2 * r}z`;
    case "diamond":
      return `${move}m${-r} 0l${r} ${-r}l${r} ${r}l${-r} ${r}z`;
    case "crosshair": {
      const { gap } = shape;
      const arm = r - gap;
      return `${move}m${-r} 0h${arm}m${2 * gap} 0h${arm}${move}m0 ${-r}v${arm}m0 ${2 * gap}v${arm}`;
    }
    case "arc":
    case "sector": {
      const radius = r * view.scale;
      const from = coordinates(polar(at, shape.start, radius));
      const to = coordinates(polar(at, shape.start + shape.sweep, radius));
      const large = Math.abs(shape.sweep) > Math.PI ? 1 : 0;
      const arc = `M${from}A${radius} ${radius} 0 ${large} ${shape.sweep > 0 ? 1 : 0} ${to}`;
      return shape.kind === "arc" ? arc : `${arc}L${coordinates(at)}z`;
    }
  }
}

/** SVG path data for shapes, in screen coordinates. A worklet, so that a drawing follows a pinch. */
export function figurePath(shapes: readonly Shape[], view: ViewTransform): string {
  "worklet";
  let path = "";
  for (const shape of shapes) path += shapePath(shape, view);
  // A move alone draws nothing, and unlike an empty path is valid everywhere.
  return path || "M0 0";
}

export const markerShapes = (
  points: Partial<Record<string, Point>>,
  kind: "circle" | "square",
  radius: number,
): Shape[] => Object.values(points).flatMap((at) => (at ? { kind, at, radius } : []));

const partsOf = (count: number): number[] =>
  Array.from({ length: count + 1 }, (_, index) => index / count);

/** Screen points along each line, arc and arrow, for labels to keep off. */
export const pointsAlong = (shapes: readonly Shape[], view: ViewTransform): Point[] =>
  shapes.flatMap((shape) => {
    switch (shape.kind) {
      case "line":
        return partsOf(24).map((part) => toScreen(between(shape.from, shape.to, part), view));
      case "arc":
        return partsOf(16).map((part) =>
          toScreen(polar(shape.at, shape.start + shape.sweep * part, shape.radius), view),
        );
      case "arrow":
        return partsOf(16).map((part) =>
          polar(toScreen(shape.at, view), shape.angle, shape.length * part),
        );
      default:
        return [];
    }
  });
