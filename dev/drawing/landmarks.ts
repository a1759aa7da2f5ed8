import type { Point } from "../../src/ceph/geometry";
import type { LandmarkCode } from "../../src/ceph/landmarks";

/**
 * Millimetres from sella, with the Frankfort plane level. They put all 28 readings within one SD
 * of their norms, and both the outlines and the film's answer key are built from them.
 */
export const LANDMARKS: Record<LandmarkCode, Point> = {
  S: { x: 0, y: 0 },
  N: { x: 69, y: -9.5 },
  Or: { x: 54.5, y: 19 },
  Po: { x: -25.4, y: 19 },
  A: { x: 68.4, y: 48.1 },
  B: { x: 64.2, y: 85.8 },
  Pog: { x: 66.2, y: 98 },
  Gn: { x: 64.5, y: 103 },
  Me: { x: 59.8, y: 105.1 },
  Go: { x: -7.3, y: 74.2 },
  ANS: { x: 73.3, y: 43 },
  PNS: { x: 19.6, y: 43.2 },
  Ba: { x: -23.8, y: 37.3 },
  Pt: { x: 17.8, y: 16.1 },
  Ar: { x: -16.6, y: 30.3 },
  Co: { x: -14.3, y: 19.9 },
  D: { x: 59.2, y: 96.9 },
  U1T: { x: 71.4, y: 69.9 },
  U1A: { x: 63, y: 48 },
  L1T: { x: 68.1, y: 67.5 },
  L1A: { x: 58.9, y: 87.1 },
  U6: { x: 40.3, y: 64.6 },
  L6: { x: 42.1, y: 64.7 },
  PM: { x: 54.3, y: 66.35 },
};
