import type { Point } from "./geometry";

/** The 24 landmarks, in the order that they are traced. */
// prettier-ignore
export const LANDMARK_CODES = [
  "S", "N", "Or", "Po", "A", "B", "Pog", "Gn", "Me", "Go", "ANS", "PNS",
  "Ba", "Pt", "Ar", "Co", "D", "U1T", "U1A", "L1T", "L1A", "U6", "L6", "PM",
] as const;

export type LandmarkCode = (typeof LANDMARK_CODES)[number];

/** Whichever landmarks have been placed, in image pixels. */
export type Points = Partial<Record<LandmarkCode, Point>>;

export const placedCodes = (points: Points): LandmarkCode[] =>
  LANDMARK_CODES.filter((code) => points[code]);
