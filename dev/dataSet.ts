import { readFileSync } from "node:fs";
import { join } from "node:path";
import type { Point } from "../src/ceph/geometry";
import type { LandmarkCode } from "../src/ceph/landmarks";

type Pair = [number, number];
export type AllPoints = Record<LandmarkCode, Point>;

export interface ReferenceTracing {
  id: string;
  mmPerPx: number;
  points: AllPoints;
  expected: Record<string, number | null>;
}

export interface ReferenceFilm extends Omit<ReferenceTracing, "mmPerPx"> {
  file: string;
  width: number;
  height: number;
  mmPerPx: number | null;
  ruler: { p1: Point; p2: Point; knownMm: number } | null;
  juniorPoints: AllPoints;
}

const isPair = (value: unknown): value is Pair =>
  Array.isArray(value) && typeof value[0] === "number";

const read = <T>(folder: string, name: string): T[] =>
  JSON.parse(readFileSync(join(folder, "cephalograms", name), "utf8"), (_, value: unknown) =>
    isPair(value) ? { x: value[0], y: value[1] } : value,
  );

export const readTracings = (folder: string): ReferenceTracing[] => read(folder, "tracings.json");
export const readFilms = (folder: string): ReferenceFilm[] =>
  read<ReferenceFilm>(folder, "films.json").map((film) => ({
    ...film,
    file: join(folder, "cephalograms", film.file),
  }));
