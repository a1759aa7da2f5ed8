import { Easing, type SharedValue, withTiming } from "react-native-reanimated";
import { add, distance, type Point } from "../../ceph/geometry";
import { LOUPE, loupeCentre, PARKED_LOUPE } from "../../ceph/loupe";
import { type Aim, IDLE, stepTouch, type Targets, type TouchEvent } from "../../ceph/touches";
import { anchorView, middleOf, type Stage, toImage, type ViewTransform } from "../../ceph/viewport";
import type { MouseHandlers } from "../../device";

const GLIDE = { duration: 240, easing: Easing.out(Easing.cubic) };
/** Tighter than for a button, since a deliberate next point is often near the middle too. */
const DOUBLE_TAP = { ms: 240, radius: 12 };
const WHEEL_REST_MS = 120;

export type Marked = Partial<Record<string, Point>>;

/** All that changes while a finger moves. It is drawn without React. */
export interface Motion {
  view: SharedValue<ViewTransform>;
  points: SharedValue<Marked>;
  /** The current point or the one that a finger is moving, and where it is. */
  ringedKey: SharedValue<string | null>;
  ring: SharedValue<Point | null>;
  aiming: SharedValue<boolean>;
  loupeAt: SharedValue<Point | null>;
  loupeView: SharedValue<ViewTransform>;
}

export interface Editing<Key extends string> extends Targets<Key> {
  /** A point to keep in the loupe while no finger is down. */
  parked: Key | null;
  onPlace(key: Key, at: Point): void;
  onSelect(key: Key): void;
  /** Every finger has lifted, and nothing was placed or selected. */
  onIdle(): void;
}

export interface Setting<Key extends string> {
  stage: Stage;
  editing: Editing<Key> | undefined;
}

export interface Controller<Key extends string> {
  update(setting: Setting<Key>): void;
  /** Where the view is, or is gliding to. */
  target(): ViewTransform;
  jumpTo(view: ViewTransform): void;
  glideTo(view: ViewTransform): void;
  touch(event: TouchEvent): void;
  /** Is told how many fingers are on the whole screen, each time that one lands. */
  crowd(touching: number): void;
  mouse: MouseHandlers;
}

/** Runs on the JS thread. `onRest` is told where the view has come, or is about to come, to rest. */
export function createController<Key extends string>(
  motion: Motion,
  first: Setting<Key>,
  initial: ViewTransform,
  onRest: (view: ViewTransform) => void,
): Controller<Key> {
  let { stage, editing } = first;
  let view = initial;
  let touches = IDLE;
  let lifted: { at: Point; time: number } | undefined;
  let gliding = false;
  let awaitingFrame = false;
  let wheelTimer: ReturnType<typeof setTimeout> | undefined;

  function show(next: ViewTransform): void {
    view = next;
    gliding = false;
    // A copy, because a glide changes the object that it starts from.
    motion.view.set({ ...next });
  }

  /** A browser reports each finger of a pinch by itself, and one drawing serves them all. */
  function showThisFrame(next: ViewTransform): void {
    view = next;
    if (awaitingFrame) return;
    awaitingFrame = true;
    requestAnimationFrame(() => {
      awaitingFrame = false;
      show(view);
    });
  }

  /** Holds the film where the eye sees it. */
  function stopGlide(): void {
    if (gliding) show(motion.view.get());
  }

  function showRing(aim?: Aim<Key>): void {
    if (!editing) return;
    motion.ringedKey.set(aim?.key ?? editing.current);
    motion.ring.set(aim?.at ?? editing.points[editing.current] ?? null);
  }

  function showLoupe(spot: Point | undefined, centre: Point): void {
    motion.loupeAt.set(spot ? centre : null);
    if (!spot) return;
    const scale = view.scale * LOUPE.power;
    motion.loupeView.set({
      scale,
      x: LOUPE.radius - spot.x * scale,
      y: LOUPE.radius - spot.y * scale,
    });
  }

  function park(): void {
    if (touches.mode !== "idle") return;
    showLoupe(editing?.parked ? editing.points[editing.parked] : undefined, PARKED_LOUPE);
  }

  function rest(): void {
    park();
    onRest(view);
  }

  /** Whether a finger is the second half of a double tap whose first sent the view on to the next point. */
  function repeatsLift({ fingers: [finger], time }: TouchEvent): boolean {
    if (!lifted || !finger) return false;
    return time - lifted.time < DOUBLE_TAP.ms && distance(finger, lifted.at) < DOUBLE_TAP.radius;
  }

  function touch(event: TouchEvent): void {
    if (touches.mode === "idle" && (event.phase !== "down" || repeatsLift(event))) return;
    stopGlide();
    const step = stepTouch(touches, event, { stage, view, targets: editing ?? null });
    touches = step.state;
    if (step.view && event.fingers.length < event.touching) showThisFrame(step.view);
    else if (step.view) show(step.view);
    // After a lift the ring stays where it is, while the store catches up.
    showRing(step.aim ?? step.place);
    motion.aiming.set(touches.mode === "aiming");
    showLoupe(
      step.aim?.at,
      touches.mode === "aiming" ? loupeCentre(touches.finger, stage.viewport) : PARKED_LOUPE,
    );
    if (touches.mode !== "idle") return;
    rest();

    if (step.place) editing?.onPlace(step.place.key, step.place.at);
    else if (step.select) editing?.onSelect(step.select);
    else editing?.onIdle();
    lifted = gliding ? { at: event.fingers[0]!, time: event.time } : undefined;
  }

  return {
    update(setting) {
      ({ stage, editing } = setting);
      if (editing) motion.points.set(editing.points);
      if (touches.mode !== "aiming") showRing();
      park();
    },
    target: () => view,
    jumpTo(next) {
      // A finger that is down was aiming at what the old view showed.
      touch({ phase: "cancel", fingers: [], touching: 0, time: 0 });
      show(next);
      rest();
    },
    glideTo(next) {
      if (touches.mode !== "idle") return;
      view = next;
      gliding = true;
      motion.view.set(withTiming({ ...next }, GLIDE));
      rest();
    },
    touch,
    crowd(touching) {
      if (touching > 1 && touches.mode === "aiming")
        touch({ phase: "down", fingers: [], touching, time: 0 });
    },
    mouse: {
      onZoom(factor, about) {
        stopGlide();
        show(anchorView(toImage(about, view), about, view.scale * factor, stage));
        clearTimeout(wheelTimer);
        wheelTimer = setTimeout(rest, WHEEL_REST_MS);
      },
      onPan(by) {
        stopGlide();
        const middle = middleOf(stage.viewport);
        show(anchorView(toImage(middle, view), add(middle, by), view.scale, stage));
      },
      onPanEnd: rest,
    },
  };
}
