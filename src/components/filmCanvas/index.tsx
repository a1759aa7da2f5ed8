import {
  type ReactElement,
  useCallback,
  useLayoutEffect,
  useReducer,
  useRef,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { palette } from "../../assets/colors";
import type { Size } from "../../ceph/geometry";
import { useAppSelector } from "../../hook";
import { EmptyState } from "../emptyState";
import { type CanvasProps, Surface } from "./surface";

export type { Editing } from "./controller";
export type { Layer } from "./figureLayer";
export type { Label } from "./labels";
export type { CanvasHandle } from "./surface";

/** A hidden screen has no size, and the two ways of measuring round differently. */
function resized(old: Size | null, { width, height }: Size): Size | null {
  const same = old && Math.abs(old.width - width) < 1 && Math.abs(old.height - height) < 1;
  return same || !width || !height ? old : { width, height };
}

/** The one canvas behind every screen that shows the active case's film. It fills its parent. */
export function FilmCanvas<Key extends string>(props: CanvasProps<Key>): ReactElement {
  const uri = useAppSelector((state) => state.viewing.filmUri);
  const [viewport, resize] = useReducer(resized, null);
  const [broken, setBroken] = useState(false);
  const onError = useCallback(() => setBroken(true), []);

  // Measured before the first paint, since onLayout comes a frame or two later.
  const canvas = useRef<View>(null);
  useLayoutEffect(
    () => resize({ width: canvas.current!.offsetWidth, height: canvas.current!.offsetHeight }),
    [],
  );

  function content(): ReactElement | null {
    if (uri === null) {
      return (
        <EmptyState
          icon="image-outline"
          title="The film is missing"
          message="The landmarks and readings are safe. To bring the film back, open its case file, or start a new case on the same image."
        />
      );
    }
    if (broken) {
      return (
        <EmptyState
          icon="image-outline"
          title="The film can't be shown"
          message="It may be too large for this device. The landmarks and readings are safe."
        />
      );
    }
    return viewport && <Surface {...props} uri={uri} viewport={viewport} onError={onError} />;
  }

  return (
    <View
      ref={canvas}
      testID="canvas"
      style={styles.canvas}
      onLayout={({ nativeEvent }) => resize(nativeEvent.layout)}
    >
      {content()}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: "hidden", backgroundColor: palette.bar },
});
