import { useLayoutEffect, useMemo, useRef, useState } from "react";
import { useSharedValue } from "react-native-reanimated";
import {
  boundingBox,
  type Box,
  boxOf,
  cornersOf,
  grown,
  type Point,
  type Size,
} from "../../ceph/geometry";
import {
  centreView,
  fitScale,
  fitView,
  frameView,
  middleOf,
  type Stage,
  toImage,
  type ViewTransform,
  zoomOf,
} from "../../ceph/viewport";
import {
  type Controller,
  createController,
  type Editing,
  type Marked,
  type Motion,
} from "./controller";

/** Points kept clear round a framed drawing, for its labels and the pill of tools. */
const frameMargin = ({ viewport }: Stage): number => Math.min(54, viewport.height / 7);

export interface CanvasView<Key extends string> {
  stage: Stage;
  /** The view that shows the whole film, or the whole frame. */
  home: ViewTransform;
  resting: ViewTransform;
  motion: Motion;
  controller: Controller<Key>;
}

/** Owns a canvas's pan and zoom, and keeps them through a change of size. */
export function useCanvasView<Key extends string>(
  film: Size,
  viewport: Size,
  frame: Box | undefined,
  editing: Editing<Key> | undefined,
): CanvasView<Key> {
  const stage = useMemo((): Stage => {
    if (!frame) return { film, viewport };
    const roomy = grown(frame, Math.max(frame.width, frame.height) / 3);
    return {
      film,
      viewport,
      extent: boundingBox([...cornersOf(boxOf(film)), ...cornersOf(roomy)]),
    };
  }, [film, viewport, frame]);
  const home = useMemo(
    () => (frame ? frameView(frame, frameMargin(stage), stage) : fitView(stage)),
    [frame, stage],
  );
  const [resting, setResting] = useState(home);

  const [motion] = useState<Motion>({
    view: useSharedValue({ ...home }),
    points: useSharedValue<Marked>(editing?.points ?? {}),
    ringedKey: useSharedValue<string | null>(editing?.current ?? null),
    ring: useSharedValue<Point | null>(null),
    aiming: useSharedValue(false),
    loupeAt: useSharedValue<Point | null>(null),
    loupeView: useSharedValue({ ...home }),
  });
  const [controller] = useState(() =>
    createController(motion, { stage, editing }, home, setResting),
  );
  useLayoutEffect(() => controller.update({ stage, editing }), [controller, stage, editing]);

  const shown = useRef({ stage, frame });
  useLayoutEffect(() => {
    const before = shown.current;
    if (before.stage === stage) return;
    shown.current = { stage, frame };
    if (frame || before.frame) return controller.jumpTo(home);
    const view = controller.target();
    const spot = toImage(middleOf(before.stage.viewport), view);
    controller.jumpTo(centreView(spot, zoomOf(view, before.stage) * fitScale(stage), stage));
  }, [controller, frame, home, stage]);

  return { stage, home, resting, motion, controller };
}
