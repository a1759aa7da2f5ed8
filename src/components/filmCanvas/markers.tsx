import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedProps, useAnimatedStyle } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { palette } from "../../assets/colors";
import { figurePath, type Shape } from "../../ceph/figure";
import { toScreen } from "../../ceph/viewport";
import { OWN_LAYER } from "./browserStyles";
import type { Motion } from "./controller";
import { AnimatedPath, DOT } from "./figureLayer";

const RING = 9;

/** Every placed point but the one that wears the ring. */
export const PlacedMarkers = memo<{ motion: Motion }>(function PlacedMarkers({
  motion: { view, points, ringedKey },
}) {
  const path = useAnimatedProps(() => {
    const ringed = ringedKey.get();
    const shapes: Shape[] = [];
    for (const [key, at] of Object.entries(points.get())) {
      if (at && key !== ringed) shapes.push({ kind: "circle", at, radius: 3 });
    }
    return { d: figurePath(shapes, view.get()) };
  });
  return <AnimatedPath animatedProps={path} fill={palette.green} {...DOT} />;
});

const Ring = memo(function Ring() {
  const centre = { cx: RING, cy: RING };
  return (
    <Svg width={2 * RING} height={2 * RING}>
      <Circle
        {...centre}
        r={6}
        fill="none"
        stroke={palette.bar}
        strokeWidth={3.5}
        strokeOpacity={0.7}
      />
      <Circle {...centre} r={6} fill="none" stroke={palette.orange} strokeWidth={1.75} />
      <Circle {...centre} r={1.5} fill={palette.orange} stroke={palette.bar} strokeWidth={0.5} />
    </Svg>
  );
});

/** The ring on the current point, or on the one that a finger is moving. */
export const CurrentMarker = memo<{ motion: Motion }>(function CurrentMarker({
  motion: { view, ring },
}) {
  const placed = useAnimatedStyle(() => {
    const point = ring.get();
    const { x, y } = toScreen(point ?? { x: 0, y: 0 }, view.get());
    return {
      opacity: point ? 1 : 0,
      transform: [{ translateX: x - RING }, { translateY: y - RING }],
    };
  });
  return (
    <Animated.View testID="current-marker" style={[styles.ring, placed]}>
      <Ring />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  ring: { position: "absolute", left: 0, top: 0, pointerEvents: "none", ...OWN_LAYER },
});
