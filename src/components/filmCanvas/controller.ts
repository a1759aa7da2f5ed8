import { Easing, type SharedValue, withTiming } from "react-native-reanimated";
import { add, type Point } from "../../ceph/geometry";
import { LOUPE, loupeCentre, PARKED_LOUPE } from "../../ceph/loupe";
import { IDLE, stepTouch, type Targets, type TouchEvent } from "../../ceph/touches";
import { anchorView, middleOf, type Stage, toImage, type ViewTransform } from "../../ceph/viewport";
import type { MouseHandlers } from "../../device";

const GLIDE = { duration: 240, easing: Easing.out(Easing.cubic) };
const WHEEL_REST_MS = 120;

/** All that changes while a finger moves. It is drawn without React. */
export interface Motion {
  view: SharedValue<ViewTransform>;
  aim: SharedValue<Point | null>;
  aimedKey: SharedValue<string | null>;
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
    if (gliding) show({ ...motion.view.get() });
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

  function touch(event: TouchEvent): void {
    if (touches.mode === "idle" && event.phase !== "down") return;
    stopGlide();
    const step = stepTouch(touches, event, { stage, view, targets: editing ?? null });
    touches = step.state;
    if (step.view && event.fingers.length < event.touching) showThisFrame(step.view);
    else if (step.view) show(step.view);
    motion.aim.set(step.aim?.at ?? null);
    motion.aimedKey.set(step.aim?.key ?? null);
    showLoupe(
      step.aim?.at,
      touches.mode === "aiming" ? loupeCentre(touches.finger, stage.viewport) : PARKED_LOUPE,
    );
    if (touches.mode !== "idle") return;
    rest();
    if (step.place) editing?.onPlace(step.place.key, step.place.at);
    else if (step.select) editing?.onSelect(step.select);
    else editing?.onIdle();
  }

  return {
    update(setting) {
      ({ stage, editing } = setting);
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
