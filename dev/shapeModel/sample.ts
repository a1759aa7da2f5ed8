import { add, midpoint, times, unit, vector } from "../../src/ceph/geometry";
import type { AllPoints, ReferenceTracing } from "../dataSet";

const FITTED_COUNT = 400;
/** The data's PM is at the second premolars, and the app's at the first. */
const PM_FORWARD_MM = 7;

export const fittedPart = (tracings: readonly ReferenceTracing[]) =>
  tracings.slice(0, FITTED_COUNT);
export const heldOutPart = (tracings: readonly ReferenceTracing[]) => tracings.slice(FITTED_COUNT);

export const molarsOf = (points: AllPoints) => midpoint(points.U6, points.L6);

/** A step forward along the occlusal plane, in pixels. */
export function occlusalStep({ points, mmPerPx }: ReferenceTracing, mm: number) {
  const forward = unit(vector(molarsOf(points), midpoint(points.U1T, points.L1T)));
  return times(forward, mm / mmPerPx);
}

export function withAppPm(tracing: ReferenceTracing): ReferenceTracing {
  const PM = add(tracing.points.PM, occlusalStep(tracing, PM_FORWARD_MM));
  return { ...tracing, points: { ...tracing.points, PM } };
}
