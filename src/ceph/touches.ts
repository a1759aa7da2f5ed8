import { add, distance, midpoint, pinToFilm, type Point, vector } from "./geometry";
import { anchorView, type Stage, toImage, toScreen, type ViewTransform } from "./viewport";

/** A touch is a tap if it lifts within this time and strays no further than this many points. */
const TAP = { ms: 300, slop: 6 };
const SELECT_RADIUS = 12;
const GRAB_RADIUS = 24;

export interface Finger extends Point {
  id: number;
}

export interface TouchEvent {
  phase: "down" | "move" | "up" | "cancel";
  /** The fingers that changed, in screen points. */
  fingers: readonly Finger[];
  /** How many are on the film, counting any whose touch was cancelled or ignored. */
  touching: number;
  time: number;
}

/** The points that one finger can edit. */
export interface Targets<Key extends string> {
  points: Partial<Record<Key, Point>>;
  current: Key;
  /** Whether two points naturally lie so close that a tap beside one is meant for the other. */
  areNeighbours?(a: Key, b: Key): boolean;
}

export interface Scene<Key extends string> {
  stage: Stage;
  view: ViewTransform;
  /** Where there is nothing to edit, one finger pans. */
  targets: Targets<Key> | null;
}

export interface Aim<Key extends string> {
  key: Key;
  at: Point;
}

interface Aiming {
  mode: "aiming";
  finger: Finger;
  start: Point;
  startTime: number;
  dragged: boolean;
}

/** The film spot that is held between the fingers, and their spread and the scale when it was. */
interface Moving {
  mode: "moving";
  fingers: Finger[];
  spot: Point;
  spread: number;
  scale: number;
}

export type TouchState = { mode: "idle" } | Aiming | Moving;

export interface TouchStep<Key extends string> {
  state: TouchState;
  view?: ViewTransform;
  /** Where a lift would put the point. */
  aim?: Aim<Key>;
  place?: Aim<Key>;
  select?: Key;
}

export const IDLE: TouchState = { mode: "idle" };

/** The placed point nearest to a screen position, if it is close enough and not the current one. */
function otherUnder<Key extends string>(
  at: Point,
  { points, current }: Targets<Key>,
  view: ViewTransform,
): Key | null {
  let nearest: Key | null = null;
  let least = Infinity;
  for (const key of [current, ...(Object.keys(points) as Key[])]) {
    const point = points[key];
    const gap = point ? distance(toScreen(point, view), at) : Infinity;
    if (gap < least) [nearest, least] = [key, gap];
  }
  return least <= SELECT_RADIUS && nearest !== current ? nearest : null;
}

/** What a hold or a drag is positioning, and where it has got to. */
function aimOf<Key extends string>(
  { finger, start, dragged }: Aiming,
  targets: Targets<Key>,
  { view, stage }: Scene<Key>,
): Aim<Key> {
  const aim = (key: Key, screen: Point): Aim<Key> => ({
    key,
    at: pinToFilm(toImage(screen, view), stage.film),
  });
  const carry = (key: Key): Aim<Key> =>
    aim(key, add(toScreen(targets.points[key]!, view), vector(start, finger)));

  const placed = targets.points[targets.current];
  if (!placed) return aim(targets.current, finger);
  if (distance(toScreen(placed, view), start) <= GRAB_RADIUS) return carry(targets.current);
  const other = dragged && otherUnder(start, targets, view);
  return other ? carry(other) : aim(targets.current, finger);
}

function lift<Key extends string>(
  aiming: Aiming,
  time: number,
  targets: Targets<Key>,
  scene: Scene<Key>,
): TouchStep<Key> {
  if (aiming.dragged || time - aiming.startTime > TAP.ms)
    return { state: IDLE, place: aimOf(aiming, targets, scene) };
  const { current, points } = targets;
  const other = otherUnder(aiming.finger, targets, scene.view);
  if (other && (points[current] || !targets.areNeighbours?.(current, other)))
    return { state: IDLE, select: other };
  const at = pinToFilm(toImage(aiming.finger, scene.view), scene.stage.film);
  return { state: IDLE, place: { key: current, at } };
}

function grip([first, second = first]: Finger[]): { centre: Point; spread: number } {
  return { centre: midpoint(first!, second!), spread: Math.max(distance(first!, second!), 1) };
}

function hold(fingers: Finger[], view: ViewTransform): TouchState {
  if (fingers.length === 0) return IDLE;
  const { centre, spread } = grip(fingers);
  return { mode: "moving", fingers, spot: toImage(centre, view), spread, scale: view.scale };
}

function stepMoving<Key extends string>(
  state: Moving,
  event: TouchEvent,
  scene: Scene<Key>,
): TouchStep<Key> {
  const changed = (finger: Finger): Finger | undefined =>
    event.fingers.find(({ id }) => id === finger.id);
  if (event.phase !== "move") {
    const others = state.fingers.filter((finger) => !changed(finger));
    return {
      state: hold(event.phase === "down" ? [...others, ...event.fingers] : others, scene.view),
    };
  }
  const fingers = state.fingers.map((finger) => changed(finger) ?? finger);
  // The last finger of a pinch rolls as it lifts, which would shift the film.
  if (fingers.length === 1 && scene.targets) return { state: { ...state, fingers } };
  const { centre, spread } = grip(fingers);
  const view = anchorView(state.spot, centre, (state.scale * spread) / state.spread, scene.stage);
  return { state: { ...state, fingers }, view };
}

/**
 * One finger aims and places; more move the film. Once a second has landed, nothing is placed
 * until every finger has lifted.
 */
export function stepTouch<Key extends string>(
  state: TouchState,
  event: TouchEvent,
  scene: Scene<Key>,
): TouchStep<Key> {
  const { phase, fingers, time } = event;
  const { targets, view } = scene;
  if (phase === "cancel") return { state: IDLE };
  if (state.mode === "moving") return stepMoving(state, event, scene);

  if (phase === "down") {
    const all = state.mode === "aiming" ? [state.finger, ...fingers] : [...fingers];
    const [finger] = all;
    if (!finger || all.length > 1 || event.touching > 1 || !targets)
      return { state: hold(all, view) };
    const aiming: Aiming = {
      mode: "aiming",
      finger,
      start: finger,
      startTime: time,
      dragged: false,
    };
    return { state: aiming, aim: aimOf(aiming, targets, scene) };
  }
  if (state.mode === "idle" || !targets) return { state: IDLE };

  const finger = fingers.find(({ id }) => id === state.finger.id);
  if (!finger) return { state, aim: aimOf(state, targets, scene) };
  const aiming = {
    ...state,
    finger,
    dragged: state.dragged || distance(state.start, finger) > TAP.slop,
  };
  return phase === "up"
    ? lift(aiming, time, targets, scene)
    : { state: aiming, aim: aimOf(aiming, targets, scene) };
}
