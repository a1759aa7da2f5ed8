import { clamp, distance } from "../geometry";
import type { LandmarkCode, Points } from "../landmarks";
import { centreView, type Stage, type ViewTransform } from "../viewport";
import { bundledModel } from "./bundledModel";
import { locate, matchHead } from "./match";

/** The least and the most film across the view's shorter side, in S–N lengths. */
const WORKING_SPAN = 0.8;
const WIDEST_SPAN = 1.1;
/** The view widens to hold this many standard deviations on each side of a prediction. */
const SPREADS_IN_VIEW = 4;
/** In S–N lengths. A vaguer prediction, as from U6 and L6 alone, is not worth moving the view for. */
const MAX_SPREAD = 0.5;

/**
 * The view centred on a landmark, or on where it is likely to be, at `scale` or else at the working
 * zoom, which needs S and N. Null when the placed points cannot tell.
 */
export function viewOfLandmark(
  code: LandmarkCode,
  points: Points,
  stage: Stage,
  scale?: number,
): ViewTransform | null {
  const placed = points[code];
  if (placed && scale !== undefined) return centreView(placed, scale, stage);
  if (scale === undefined && !(points.S && points.N)) return null;

  const model = bundledModel();
  const match = matchHead(points, model);
  if (!match) return null;

  // Taken from the match, so that a stray S or N does not set the zoom.
  const length = distance(locate("S", match, model).point, locate("N", match, model).point);
  const { point, spread } = placed ? { point: placed, spread: 0 } : locate(code, match, model);
  if (scale !== undefined) {
    return spread > MAX_SPREAD * length ? null : centreView(point, scale, stage);
  }

  const span = clamp(2 * SPREADS_IN_VIEW * spread, WORKING_SPAN * length, WIDEST_SPAN * length);
  return centreView(point, Math.min(stage.viewport.width, stage.viewport.height) / span, stage);
}
