import { type ReactElement, useCallback, useState } from "react";
import { ActivityIndicator, type LayoutChangeEvent, StyleSheet, View } from "react-native";
import { palette } from "../../assets/colors";
import type { Size } from "../../ceph/geometry";
import { useFilmUri } from "../../hook/useFilmUri";
import { EmptyState } from "../emptyState";
import { type CanvasProps, Surface } from "./surface";

export type { Editing } from "./controller";
export type { Layer } from "./figureLayer";
export type { Label } from "./labels";
export type { CanvasHandle } from "./surface";

/** The one canvas behind every screen that shows a film. It fills its parent. */
export function FilmCanvas<Key extends string>(props: CanvasProps<Key>): ReactElement {
  const uri = useFilmUri(props.film);
  const [viewport, setViewport] = useState<Size | null>(null);
  const [broken, setBroken] = useState(false);
  const onError = useCallback(() => setBroken(true), []);

  function measure({
    nativeEvent: {
      layout: { width, height },
    },
  }: LayoutChangeEvent): void {
    // A screen that is hidden behind another has no size.
    if (width === 0 || height === 0) return;
    setViewport((old) => (old?.width === width && old.height === height ? old : { width, height }));
  }

  function content(): ReactElement {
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
    if (!uri || !viewport)
      return (
        <ActivityIndicator
          accessibilityLabel="Loading the film"
          color={palette.green}
          style={styles.loading}
        />
      );
    return <Surface {...props} uri={uri} viewport={viewport} onError={onError} />;
  }

  return (
    <View style={styles.canvas} onLayout={measure}>
      {content()}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: "hidden", backgroundColor: palette.bar },
  loading: { flex: 1 },
});
