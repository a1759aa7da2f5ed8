import { facingOf } from "../facing";
import { magnitude, type Point, times, vector } from "../geometry";
import { type LandmarkCode, placedCodes, type Points } from "../landmarks";
import { tenths } from "../measure/reading";
import { amount } from "../measure/wording";

const CLOSE_MM = 2;
/** A direction is named once the offset leans toward it by a sixteenth of a turn. */
const NAMED_SHARE = Math.sin(Math.PI / 8);

/** How far one tracing's landmark lies from another's. */
export interface Offset {
  code: LandmarkCode;
  distance: number;
  unit: "mm" | "px";
  /** "2.1 mm higher". */
  text: string;
}

/** The words for toward the film's left and toward its right. */
function sideWords(points: Points): [string, string] {
  const { S, N } = points;
  const forward = S && N ? N.x - S.x : facingOf(points);
  if (!forward) return ["further left", "further right"];
  return forward > 0 ? ["further back", "further forward"] : ["further forward", "further back"];
}

function directionText(offset: Point, [left, right]: [string, string]): string {
  const least = magnitude(offset) * NAMED_SHARE;
  const words: string[] = [];
  if (Math.abs(offset.y) >= least) words.push(offset.y < 0 ? "higher" : "lower");
  if (Math.abs(offset.x) >= least) words.push(offset.x < 0 ? left : right);
  return words.join(" and ");
}

/** For each landmark that both have, on one film, where `mine` lies from `theirs`. Largest first. */
export function offsetsBetween(
  mine: Points,
  theirs: Points,
  mmPerPx: number | undefined,
): Offset[] {
  const unit = mmPerPx ? "mm" : "px";
  const sides = sideWords({ ...mine, ...theirs });
  return placedCodes(mine)
    .filter((code) => theirs[code])
    .map((code): Offset => {
      const offset = times(vector(theirs[code]!, mine[code]!), mmPerPx ?? 1);
      const distance = magnitude(offset);
      const direction = tenths(distance) === 0 ? "apart" : directionText(offset, sides);
      return { code, distance, unit, text: `${amount(distance, unit)} ${direction}` };
    })
    .sort((a, b) => tenths(b.distance) - tenths(a.distance));
}

export function offsetSummary(offsets: readonly Offset[]): string {
  const [first] = offsets;
  if (!first) return "No landmark is placed in both tracings yet.";
  const total = offsets.reduce((sum, { distance }) => sum + distance, 0);
  const mean = `Mean distance ${amount(total / offsets.length, first.unit)}.`;
  if (first.unit === "px") return `${mean} Calibrate to see mm.`;
  const close = offsets.filter(({ distance }) => tenths(distance) <= CLOSE_MM);
  return `${mean} ${close.length} of ${offsets.length} within ${CLOSE_MM} mm.`;
}
