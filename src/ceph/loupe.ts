import { clamp, type Point, type Size } from "./geometry";

export const LOUPE = { radius: 58, lift: 90, power: 2.5 };
const INSET = LOUPE.radius + 4;

/** Where the loupe rests when it shows a point with no finger down. */
export const PARKED_LOUPE: Point = { x: INSET + 4, y: INSET + 4 };

/** The loupe's centre: above the finger, or swung aside at the same distance to stay whole. */
export function loupeCentre(finger: Point, viewport: Size): Point {
  const y = clamp(finger.y - LOUPE.lift, INSET, viewport.height - INSET);
  const rise = clamp(finger.y - y, 0, LOUPE.lift);
  const aside = Math.sqrt(LOUPE.lift ** 2 - rise ** 2) * (finger.x > viewport.width / 2 ? -1 : 1);
  return { x: clamp(finger.x + aside, INSET, viewport.width - INSET), y };
}
