import { useState } from "react";
import type { OpenCase } from "../../ceph/case";
import { boxOf, contains, grown, type Point } from "../../ceph/geometry";
import { type LandmarkCode, nextUnplaced, stepFrom } from "../../ceph/landmarks";
import { viewOfLandmark } from "../../ceph/shape/framing";
import { centreView, toScreen, zoomOf } from "../../ceph/viewport";
import type { CanvasHandle } from "../../components/filmCanvas";
import { useServices } from "../../hook";
import { nudge, place, redoEdit, remove, selectLandmark, undoEdit } from "../../redux/editing";
import { preferencesChanged } from "../../redux/preferencesSlice";
import { selectActiveCase } from "../../redux/selectors";
import type { AppStore } from "../../redux/store";

const ZOOMED_IN = 1.05;
const IN_SIGHT_MARGIN = 56;

export interface Tracer {
  attach(canvas: CanvasHandle | null): void;
  place(code: LandmarkCode, at: Point): void;
  /** Selects a landmark that was tapped on the film, and so is in sight. */
  select(code: LandmarkCode): void;
  /** Selects a landmark and brings it into view. */
  choose(code: LandmarkCode): void;
  next(): void;
  previous(): void;
  nudge(step: Point, repeated: boolean): void;
  remove(): void;
  undo(): void;
  redo(): void;
  /** Lets go of the point just placed. */
  release(): void;
  toggleQuickTrace(): void;
}

/**
 * What the Tracing screen's controls do. In Quick trace a lift moves on to the next landmark, while
 * the arrows and the loupe stay with the one just placed, which is given beside the controls.
 */
export function useTracer(): [Tracer, LandmarkCode | null] {
  const { store } = useServices();
  const [justPlaced, setJustPlaced] = useState<LandmarkCode | null>(null);
  const [tracer] = useState(() => createTracer(store, setJustPlaced));
  return [tracer, justPlaced];
}

function createTracer(
  { dispatch, getState }: AppStore,
  onHold: (code: LandmarkCode | null) => void,
): Tracer {
  let canvas: CanvasHandle | null | undefined;
  let held: LandmarkCode | null = null;
  const hold = (code: LandmarkCode | null): void => onHold((held = code));
  const open = (): OpenCase => selectActiveCase(getState())!;
  const quick = (): boolean => getState().preferences.edited.quickTrace;
  const subject = (): LandmarkCode => held ?? open().currentLandmark;

  function frame(): void {
    const { currentLandmark, landmarks } = open();
    canvas?.glide((view, stage) => {
      const working = quick() ? viewOfLandmark(currentLandmark, landmarks, stage) : null;
      if (working || zoomOf(view, stage) < ZOOMED_IN) return working;
      return viewOfLandmark(currentLandmark, landmarks, stage, view.scale);
    });
  }

  function select(code: LandmarkCode): void {
    hold(null);
    dispatch(selectLandmark(code));
  }

  function choose(code: LandmarkCode): void {
    select(code);
    frame();
  }

  /** What follows the placing of a landmark. */
  function moveOn(code: LandmarkCode): void {
    const next = quick() ? nextUnplaced(code, open().landmarks) : undefined;
    dispatch(selectLandmark(next ?? code));
    hold(quick() ? code : null);
    if (next) frame();
  }

  /** Follows an undo or redo only if what it changed is out of sight, or Quick trace had moved on. */
  function travel(step: typeof undoEdit): void {
    hold(null);
    const before = open();
    const after = dispatch(step());
    const code = after.currentLandmark;
    const changed = after.landmarks[code] ?? before.landmarks[code];
    if (!changed || after.landmarks === before.landmarks) return;
    if (quick() && step === redoEdit && !before.landmarks[code]) return moveOn(code);
    if (quick() && code !== before.currentLandmark) return frame();
    canvas?.glide((view, stage) =>
      contains(grown(boxOf(stage.viewport), -IN_SIGHT_MARGIN), toScreen(changed, view)) ||
      zoomOf(view, stage) < ZOOMED_IN
        ? null
        : centreView(changed, view.scale, stage),
    );
  }

  return {
    attach(handle) {
      const opening = canvas === undefined;
      canvas = handle;
      if (opening && quick() && !open().landmarks[open().currentLandmark]) frame();
    },
    place(code, at) {
      dispatch(place(code, at));
      moveOn(code);
    },
    select,
    choose,
    next: () => choose(stepFrom(open().currentLandmark, 1)),
    previous: () => choose(stepFrom(open().currentLandmark, -1)),
    nudge: (step, repeated) => void dispatch(nudge(subject(), step, repeated)),
    remove() {
      const code = subject();
      dispatch(remove(code));
      if (held) choose(code);
    },
    undo: () => travel(undoEdit),
    redo: () => travel(redoEdit),
    release: () => hold(null),
    toggleQuickTrace() {
      hold(null);
      dispatch(preferencesChanged({ quickTrace: !quick() }));
      const { currentLandmark, landmarks } = open();
      // The next touch is meant for a new point, and must not move the one that is current.
      const next = landmarks[currentLandmark]
        ? nextUnplaced(currentLandmark, landmarks)
        : currentLandmark;
      if (quick() && next) choose(next);
    },
  };
}
