import {
  type ReactElement,
  type ReactNode,
  type Ref,
  use,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
} from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import useLatestCallback from "use-latest-callback";
import type { Film } from "../../ceph/case";
import { pointsAlong } from "../../ceph/figure";
import type { Box, Size } from "../../ceph/geometry";
import { sameView, type Stage, type ViewTransform } from "../../ceph/viewport";
import { useServices } from "../../hook";
import { useIsDrawn } from "../../hook/useIsDrawn";
import { NOT_FLEX } from "./browserStyles";
import type { Editing } from "./controller";
import type { Layer } from "./figureLayer";
import { Figures } from "./figures";
import { FilmImage } from "./filmImage";
import { touchGesture } from "./gesture";
import { type Label, Labels } from "./labels";
import { Loupe } from "./loupe";
import { CurrentMarker } from "./markers";
import { cornerPillEdge, ToolPill } from "./toolPill";
import { TouchWatchContext } from "./touchWatch";
import { useCanvasView } from "./useCanvasView";

export interface CanvasHandle {
  /** Glides to the view that `choose` gives, if it gives one. */
  glide(choose: (view: ViewTransform, stage: Stage) => ViewTransform | null): void;
}

export interface CanvasProps<Key extends string> {
  film: Film;
  labels: readonly Label[];
  layers?: readonly Layer[];
  /** The points that a finger can place. Without it, one finger pans. */
  editing?: Editing<Key>;
  /** What to show in place of the whole film. The view returns to it whenever it changes. */
  frame?: Box;
  tools?: ReactNode;
  /** Floats over the top of the film. */
  notices?: ReactNode;
  ref?: Ref<CanvasHandle>;
}

interface SurfaceProps<Key extends string> extends CanvasProps<Key> {
  uri: string;
  viewport: Size;
  onError(): void;
}

export function Surface<Key extends string>({
  film,
  uri,
  viewport,
  labels,
  layers,
  editing,
  frame,
  tools,
  notices,
  ref,
  onError,
}: SurfaceProps<Key>): ReactElement {
  const { device } = useServices();
  const { stage, home, resting, motion, controller } = useCanvasView(
    film,
    viewport,
    frame,
    editing,
  );
  const drawn = useIsDrawn();
  const gesture = useMemo(() => touchGesture(controller.touch), [controller]);
  const fit = useLatestCallback(() => controller.glideTo(home));
  const keepClear = useMemo(
    () =>
      layers
        ?.flatMap(({ shapes }) => pointsAlong(shapes, resting))
        .concat(cornerPillEdge(viewport)) ?? [],
    [layers, resting, viewport],
  );

  useImperativeHandle(use(TouchWatchContext), () => controller.crowd, [controller]);
  const touchable = useRef<View>(null);
  useEffect(() => device.watchMouse?.(touchable.current!, controller.mouse), [controller, device]);
  useImperativeHandle(
    ref,
    () => ({
      glide(choose) {
        const next = choose(controller.target(), stage);
        if (next) controller.glideTo(next);
      },
    }),
    [controller, stage],
  );

  // The detector reconfigures its handlers each time that it renders.
  const touchLayer = useMemo(
    () => (
      <GestureDetector gesture={gesture}>
        <View
          ref={touchable}
          testID="film-viewport"
          role="img"
          aria-label="The film"
          accessible
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <FilmImage testID="film" film={film} uri={uri} view={motion.view} onError={onError} />
        </View>
      </GestureDetector>
    ),
    [film, gesture, motion, onError, uri],
  );

  return (
    <>
      {touchLayer}

      <View aria-hidden style={styles.drawing}>
        <Figures layers={layers} markers={Boolean(editing)} viewport={viewport} motion={motion} />
        <Labels
          labels={labels}
          keepClear={keepClear}
          resting={resting}
          viewport={viewport}
          motion={motion}
        />
        {editing && <CurrentMarker motion={motion} />}
      </View>
      <View style={[styles.notices, editing?.parked && styles.besideLoupe]}>{notices}</View>
      <ToolPill atHome={sameView(resting, home)} onFit={fit}>
        {tools}
      </ToolPill>
      {editing && drawn && <Loupe film={film} uri={uri} caption={editing.parked} motion={motion} />}
    </>
  );
}

const styles = StyleSheet.create({
  drawing: {
    position: "absolute",
    inset: 0,
    pointerEvents: "none",
    userSelect: "none",
    ...NOT_FLEX,
  },
  notices: {
    position: "absolute",
    top: 8,
    left: 8,
    right: 8,
    maxWidth: 480,
    gap: 6,
    pointerEvents: "box-none",
  },
  besideLoupe: { left: 132 },
});
