import figures from "../../assets/shapeModel.json";
import { distance } from "../geometry";
import type { LandmarkCode } from "../landmarks";

/** Whether two landmarks are nearer than a quarter of S–N on the typical head. */
export function areNeighbours(a: LandmarkCode, b: LandmarkCode): boolean {
  const { mean } = figures;
  return distance(mean[a], mean[b]) < distance(mean.S, mean.N) / 4;
}
