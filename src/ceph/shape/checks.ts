import { type LandmarkCode, placedCodes, type Points } from "../landmarks";
import { bundledModel } from "./bundledModel";
import { matchHead } from "./match";

/** The placed landmarks that are implausible given the others, in tracing order. */
export function doubtfulLandmarks(points: Points): LandmarkCode[] {
  const match = matchHead(points, bundledModel());
  if (!match) return [];
  return placedCodes(points).filter((code) => !match.trusted.some((point) => point.code === code));
}
