import { facingOf } from "../facing";
import { add, cross, dot, perpendicular, samePoint, times, unit, vector } from "../geometry";
import { type LandmarkCode, placedCodes, type Points } from "../landmarks";
import type { Tracing } from "../measure/reading";

export interface Registration {
  id: string;
  name: string;
  title: string;
  /** From back to front. */
  plane: [LandmarkCode, LandmarkCode];
  at: LandmarkCode;
}

export const REGISTRATIONS: readonly [Registration, ...Registration[]] = [
  { id: "cranial", name: "S–N", title: "S–N at S", plane: ["S", "N"], at: "S" },
  {
    id: "palatal",
    name: "Palatal",
    title: "the palatal plane at ANS",
    plane: ["PNS", "ANS"],
    at: "ANS",
  },
  {
    id: "mandibular",
    name: "Mandibular",
    title: "the mandibular plane at Me",
    plane: ["Go", "Me"],
    at: "Me",
  },
];

/** What a tracing still needs before it can be superimposed. */
export function lacking({ landmarks, calibration }: Tracing, { plane }: Registration): string[] {
  const needed = new Set<LandmarkCode>(facingOf(landmarks) ? plane : [...plane, "S", "N", "Me"]);
  const lacks: string[] = [...needed].filter((code) => !landmarks[code]);
  const [back, front] = plane.map((code) => landmarks[code]);
  if (back && front && samePoint(back, front)) lacks.push(`${plane.join(" and ")} apart`);
  return calibration ? lacks : ["a calibration", ...lacks];
}

function frameOf({ landmarks, calibration }: Tracing, { plane, at }: Registration) {
  return {
    origin: landmarks[at]!,
    forward: unit(vector(landmarks[plane[0]]!, landmarks[plane[1]]!)),
    facing: facingOf(landmarks)!,
    mmPerPx: calibration!.mmPerPx,
  };
}

/**
 * The other tracing's points on the base tracing's film: turned, mirrored if it faces the other
 * way, and scaled by the two calibrations alone. Neither tracing may be `lacking`.
 */
export function superimpose(other: Tracing, base: Tracing, registration: Registration): Points {
  const from = frameOf(other, registration);
  const to = frameOf(base, registration);
  const scale = from.mmPerPx / to.mmPerPx;
  const moved: Points = {};
  for (const code of placedCodes(other.landmarks)) {
    const offset = times(vector(from.origin, other.landmarks[code]!), scale);
    const ahead = times(to.forward, dot(from.forward, offset));
    const below = times(
      perpendicular(to.forward),
      cross(from.forward, offset) * from.facing * to.facing,
    );
    moved[code] = add(to.origin, add(ahead, below));
  }
  return moved;
}
