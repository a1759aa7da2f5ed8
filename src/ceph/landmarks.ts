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

/** The landmark so many places on or back, going round at either end. */
export const stepFrom = (code: LandmarkCode, places: number): LandmarkCode =>
  LANDMARK_CODES.at((LANDMARK_CODES.indexOf(code) + places) % LANDMARK_CODES.length)!;

export const nextUnplaced = (after: LandmarkCode, points: Points): LandmarkCode | undefined =>
  LANDMARK_CODES.map((_, index) => stepFrom(after, index + 1)).find((code) => !points[code]);
