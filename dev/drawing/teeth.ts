import { add, times, unit, vector, type Point } from "../../src/ceph/geometry";
import { offset } from "./curve";
import { LANDMARKS } from "./landmarks";
import { cortex, layers, ribbon, wash, within } from "./paint";
import { mottle } from "./texture";
import {
  CANINE,
  LOWER_INCISOR,
  LOWER_MOLAR,
  PREMOLAR,
  UPPER_INCISOR,
  UPPER_MOLAR,
  type ToothShape,
} from "./toothShapes";

const { U1T, U1A, L1T, L1A, U6, L6, PM } = LANDMARKS;

const at = (x: number, y: number): Point => ({ x, y });

/** Teeth that carry a landmark are the densest, so that they stand out from their neighbours. */
const TEETH: [shape: ToothShape, tip: Point, apex: Point, density: number][] = [
  [UPPER_MOLAR, at(30, 62.8), at(30.6, 45.4), 0.8],
  [LOWER_MOLAR, at(31.2, 63), at(26.6, 81.2), 0.8],
  [UPPER_MOLAR, U6, at(41.8, 45.8), 1],
  [LOWER_MOLAR, L6, at(38.4, 84.4), 1],
  [PREMOLAR, at(46.5, 66), at(47.4, 46), 0.85],
  [PREMOLAR, at(48.5, 65), at(45, 86), 0.85],
  [PREMOLAR, add(PM, at(-0.9, 0.9)), at(53, 46.6), 1],
  [PREMOLAR, add(PM, at(0.9, -0.9)), at(50.6, 86.6), 1],
  [CANINE, at(61, 68.4), at(57.6, 43.8), 0.62],
  [CANINE, at(62.4, 66.4), at(54.2, 89), 0.5],
  [UPPER_INCISOR, at(66.4, 68.6), at(61, 48.2), 0.3],
  [LOWER_INCISOR, at(65.8, 67.4), at(57.4, 86.6), 0.2],
  [UPPER_INCISOR, U1T, U1A, 1.15],
  [LOWER_INCISOR, L1T, L1A, 1.15],
];

function tooth({ crown, roots, pulp, lingual }: ToothShape, density: number): string {
  const outline = [...crown, ...roots];
  const ligament = ribbon(
    offset(roots, () => -0.18),
    0.36,
  );
  const laminaDura = ribbon(
    offset(roots, () => -0.6),
    0.45,
  );
  const enamel = ribbon(crown, 2.8);
  return layers(
    lingual ? wash(lingual, 0.15 * density, 0.25) : "",
    wash(ligament, -0.25 * density ** 2, 0.15),
    wash(laminaDura, 0.2 * density, 0.17),
    wash(outline, 0.28 * density, 0.12),
    within(outline, 0.1, wash(crown, 0.3 * density, 1), wash(enamel, 0.55 * density, 0.32)),
    cortex(outline, 0.4, 0.1 * density),
    mottle(outline, 5, -0.1 * density, 0.2),
    wash(pulp, -0.28 * density, 0.24),
  );
}

export const teeth = (): string =>
  layers(
    ...TEETH.map(([shape, tip, apex, density]) => {
      const down = times(vector(tip, apex), 1 / shape.length);
      const forward = times(unit(at(down.y, -down.x)), Math.sign(down.y));
      const matrix = [forward, down, tip].map(({ x, y }) => `${x} ${y}`).join(" ");
      return `<g transform="matrix(${matrix})">${tooth(shape, density)}</g>`;
    }),
  );
