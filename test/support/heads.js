import { PRACTICE } from "../../dev/driver/samples";
import { mapPoints } from "../../dev/poses";

export const HEAD = PRACTICE.points;
/** The practice film's scale. */
export const PX_PER_MM = 9;

/** The head with some landmarks moved, in millimetres: forward, and down. */
export const moved = (codes, forward, down = 0, head = HEAD) =>
  mapPoints(head, ({ x, y }, code) =>
    codes.split(" ").includes(code)
      ? { x: x + forward * PX_PER_MM, y: y + down * PX_PER_MM }
      : { x, y },
  );

export const without = (...codes) =>
  Object.fromEntries(Object.entries(HEAD).filter(([code]) => !codes.includes(code)));
export const firstOf = (count) => Object.fromEntries(Object.entries(HEAD).slice(0, count));

export const tracingOf = (landmarks, rest) => ({
  landmarks,
  calibration: { mmPerPx: 1 / PX_PER_MM },
  sex: "unspecified",
  ...rest,
});
