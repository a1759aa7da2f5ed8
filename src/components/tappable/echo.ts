import { distance, type Point } from "../../ceph/geometry";

const DOUBLE_TAP = { ms: 350, radius: 20 };

let last: { at: Point; time: number; repeatable: object | null } | undefined;

/**
 * Whether a touch is the second half of a double tap. By then the first may have changed the
 * screen, so the second would land on whatever has taken the button's place, even the film.
 */
export function isEcho(at: Point, control?: object): boolean {
  if (!last || last.repeatable === control) return false;
  return (
    Math.abs(Date.now() - last.time) < DOUBLE_TAP.ms && distance(at, last.at) < DOUBLE_TAP.radius
  );
}

/** `repeatable` is the control, if it is one that is meant to be tapped again and again. */
export function noteTap(at: Point, repeatable: object | null): void {
  last = { at, time: Date.now(), repeatable };
}
