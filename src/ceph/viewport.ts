import { type Box, clamp, type Point, type Size } from "./geometry";

export const MAX_ZOOM = 16;

/** Pan and zoom: a film pixel `p` shows on screen at `p × scale + (x, y)`. */
export interface ViewTransform extends Point {
  scale: number;
}

/** A film and the view that it is shown in. */
export interface Stage {
  film: Size;
  viewport: Size;
}

export function toScreen(point: Point, view: ViewTransform): Point {
  "worklet";
  return { x: point.x * view.scale + view.x, y: point.y * view.scale + view.y };
}

export const toImage = (point: Point, view: ViewTransform): Point => ({
  x: (point.x - view.x) / view.scale,
  y: (point.y - view.y) / view.scale,
});

export const middleOf = (size: Size): Point => ({ x: size.width / 2, y: size.height / 2 });

/** The scale at 1×, where the whole film just fits. */
export const fitScale = ({ film, viewport }: Stage): number =>
  Math.min(viewport.width / film.width, viewport.height / film.height);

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
  return {
    scale,
    x: clamp(at.x - spot.x * scale, middle.x - stage.film.width * scale, middle.x),
    y: clamp(at.y - spot.y * scale, middle.y - stage.film.height * scale, middle.y),
  };
}

export const centreView = (spot: Point, scale: number, stage: Stage): ViewTransform =>
  anchorView(spot, middleOf(stage.viewport), scale, stage);

export const fitView = (stage: Stage): ViewTransform =>
  centreView(middleOf(stage.film), fitScale(stage), stage);

/** Centres a box of the film, as large as fits with `margin` points clear on every side. */
export function frameView(
  box: Box,
  margin: number,
  stage: Stage,
  maxScale = Infinity,
): ViewTransform {
  const scale = Math.min(
    Math.max(stage.viewport.width - 2 * margin, 1) / box.width,
    Math.max(stage.viewport.height - 2 * margin, 1) / box.height,
    maxScale,
  );
  return centreView({ x: box.x + box.width / 2, y: box.y + box.height / 2 }, scale, stage);
}
