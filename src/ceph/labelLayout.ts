import {
  type Box,
  contains,
  distance,
  grown,
  heading,
  type Point,
  type Size,
  vector,
} from "./geometry";

/** Points between a marker's centre and the nearest edge of its label. */
const GAP = 8;
const MARKER = 5;
/** Eighths of a turn to try, from the preferred direction outward. */
const TURNS = [0, 1, -1, 2, -2, 3, -3, 4];

/** In screen points. */
export interface LabelRequest extends Size {
  at: Point;
  /** The label is left out while another marker is nearer than this, as among the teeth at 1×. */
  elbowRoom: number;
}

const overlap = (a: Box, b: Box): boolean =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

const within = (box: Box, { width, height }: Size): boolean =>
  box.x >= 0 && box.y >= 0 && box.x + box.width <= width && box.y + box.height <= height;

function beside({ at, width, height }: LabelRequest, angle: number): Box {
  const x = at.x + Math.cos(angle) * (GAP + width / 2) - width / 2;
  const y = at.y + Math.sin(angle) * (GAP + height / 2) - height / 2;
  return { x, y, width, height };
}

/**
 * A box for each label that covers no marker or other label, and as few `keepClear` points as it
 * can, or null where there is no room. Earlier labels choose first, and each prefers the side away
 * from its nearest neighbour.
 */
export function layOutLabels(
  requests: readonly LabelRequest[],
  keepClear: readonly Point[],
  viewport: Size,
): (Box | null)[] {
  const markers = requests.map(({ at }) => at);
  const taken: Box[] = [];
  return requests.map((request) => {
    const { at } = request;
    if (!within({ ...at, width: 0, height: 0 }, viewport)) return null;
    const others = markers.filter((marker) => marker !== at);
    const gaps = others.map((marker) => distance(marker, at));
    const least = Math.min(...gaps);
    if (least < request.elbowRoom) return null;
    const nearest = others[gaps.indexOf(least)];
    const away = nearest ? heading(vector(nearest, at)) : -Math.PI / 4;
    let best: Box | null = null;
    let fewest = Infinity;
    for (const turn of TURNS) {
      const box = beside(request, away + (turn * Math.PI) / 4);
      const reach = grown(box, MARKER);
      if (!within(box, viewport) || taken.some((other) => overlap(box, other))) continue;
      if (others.some((marker) => contains(reach, marker))) continue;
      const covered = keepClear.filter((point) => contains(reach, point)).length;
      if (covered < fewest) [best, fewest] = [box, covered];
      if (covered === 0) break;
    }
    if (best) taken.push(best);
    return best;
  });
}
