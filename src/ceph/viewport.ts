import { type Box, boxOf, centreOf, clamp, distance, type Point, type Size } from "./geometry";

export const MAX_ZOOM = 16;

/** Pan and zoom: a film pixel `p` shows on screen at `p × scale + (x, y)`. */
export interface ViewTransform extends Point {
  scale: number;
}

/** A film and the view that it is shown in. */
export interface Stage {
  film: Size;
  viewport: Size;
  /** All that can be brought into view, where a drawing reaches beyond the film. */
  extent?: Box;
}

const extentOf = ({ film, extent }: Stage): Box => extent ?? boxOf(film);

export function toScreen(point: Point, view: ViewTransform): Point {
  "worklet";
  return { x: point.x * view.scale + view.x, y: point.y * view.scale + view.y };
}

export const toImage = (point: Point, view: ViewTransform): Point => ({
  x: (point.x - view.x) / view.scale,
  y: (point.y - view.y) / view.scale,
});

export const UNMOVED: ViewTransform = { scale: 1, x: 0, y: 0 };

/** Whether two views look the same. */
export const sameView = (a: ViewTransform, b: ViewTransform): boolean =>
  distance(a, b) < 0.5 && Math.abs(a.scale / b.scale - 1) < 0.001;

export const middleOf = (size: Size): Point => ({ x: size.width / 2, y: size.height / 2 });

/** The scale at 1×, where the whole film just fits. */
export function fitScale(stage: Stage): number {
  const { width, height } = extentOf(stage);
  return Math.min(stage.viewport.width / width, stage.viewport.height / height);
}

export const zoomOf = (view: ViewTransform, stage: Stage): number => view.scale / fitScale(stage);

/**
 * Shows film point `spot` at screen point `at`, as nearly as the limits allow: 1× to 16×, and the
 * middle of the view always over the film.
 */
export function anchorView(
  spot: Point,
  at: Point,
  wantedScale: number,
  stage: Stage,
): ViewTransform {
  const scale = clamp(wantedScale, fitScale(stage), fitScale(stage) * MAX_ZOOM);
  const middle = middleOf(stage.viewport);
  const { x, y, width, height } = extentOf(stage);
  return {
    scale,
    x: clamp(at.x - spot.x * scale, middle.x - (x + width) * scale, middle.x - x * scale),
    y: clamp(at.y - spot.y * scale, middle.y - (y + height) * scale, middle.y - y * scale),
  };
}

export const centreView = (spot: Point, scale: number, stage: Stage): ViewTransform =>
  anchorView(spot, middleOf(stage.viewport), scale, stage);

export const fitView = (stage: Stage): ViewTransform =>
  centreView(centreOf(extentOf(stage)), fitScale(stage), stage);

/** Centres a box of the film, as large as fits with `margin` points clear on every side. */
export function frameView(box: Box, margin: number, stage: Stage): ViewTransform {
  const scale = Math.min(
    Math.max(stage.viewport.width - 2 * margin, 1) / box.width,
    Math.max(stage.viewport.height - 2 * margin, 1) / box.height,
  );
  return centreView(centreOf(box), scale, stage);
}
