import type { Point } from "./geometry";
import { toScreen, type ViewTransform } from "./viewport";

/**
 * Something drawn over a film. Positions are in image pixels. Radii and lengths are in screen
 * points, so they keep their size at every zoom. Angles are radians, clockwise from the x axis.
 */
export type Shape =
  | { kind: "line"; from: Point; to: Point }
  | { kind: "circle"; at: Point; radius: number }
  | { kind: "square"; at: Point; radius: number }
  | { kind: "crosshair"; at: Point; gap: number; radius: number }
  | { kind: "arc"; at: Point; radius: number; start: number; sweep: number }
  | { kind: "arrow"; at: Point; angle: number; length: number };

const ARROW_HEAD = 7;

function coordinates(point: Point): string {
  "worklet";
  return `${Math.round(point.x * 100) / 100} ${Math.round(point.y * 100) / 100}`;
}

function polar(centre: Point, angle: number, radius: number): Point {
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
    case "crosshair": {
      const { gap } = shape;
      const arm = r - gap;
      return `${move}m${-r} 0h${arm}m${2 * gap} 0h${arm}${move}m0 ${-r}v${arm}m0 ${2 * gap}v${arm}`;
    }
    case "arc": {
      const from = coordinates(polar(at, shape.start, r));
      const to = coordinates(polar(at, shape.start + shape.sweep, r));
      const large = Math.abs(shape.sweep) > Math.PI ? 1 : 0;
      return `M${from}A${r} ${r} 0 ${large} ${shape.sweep > 0 ? 1 : 0} ${to}`;
    }
  }
}

/** SVG path data for shapes, in screen coordinates. A worklet, so that a drawing follows a pinch. */
export function figurePath(shapes: readonly Shape[], view: ViewTransform): string {
  "worklet";
  let path = "";
  for (const shape of shapes) path += shapePath(shape, view);
  return path;
}
