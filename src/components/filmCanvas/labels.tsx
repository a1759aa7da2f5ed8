import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { type Color, palette } from "../../assets/colors";
import type { Box, Point, Size } from "../../ceph/geometry";
import { layOutLabels } from "../../ceph/labelLayout";
import { toScreen, type ViewTransform } from "../../ceph/viewport";
import { AppText } from "../appText";
import type { Motion } from "./controller";

export interface Label {
  text: string;
  at: Point;
  color?: Color;
  /** Left out where markers crowd together. */
  optional?: boolean;
  /** A value, set on a dark ground. */
  boxed?: boolean;
}

interface LabelsProps {
  labels: readonly Label[];
  /** In screen points. */
  keepClear: readonly Point[];
  /** The view that they are laid out for. They hide while the film is anywhere else. */
  resting: ViewTransform;
  viewport: Size;
  motion: Motion;
}

const Tag = memo<Box & Omit<Label, "at">>(function Tag({
  text,
  color,
  boxed,
  x,
  y,
  width,
  height,
}) {
  return (
    <AppText
      variant="label"
      color={color}
      centred
      numberOfLines={1}
      allowFontScaling={false}
      style={[
        styles.tag,
        boxed && styles.boxed,
        { left: x, top: y, minWidth: width, lineHeight: height },
      ]}
    >
      {text}
    </AppText>
  );
});

export const Labels = memo<LabelsProps>(function Labels({
  labels,
  keepClear,
  resting,
  viewport,
  motion: { view },
}) {
  const shown = useAnimatedStyle(() => {
    const { x, y, scale } = view.get();
    return { opacity: x === resting.x && y === resting.y && scale === resting.scale ? 1 : 0 };
  });
  const requests = labels.map(({ text, at, optional, boxed }) => ({
    at: toScreen(at, resting),
    width: text.length * 8 + (boxed ? 10 : 2),
    height: boxed ? 20 : 14,
    elbowRoom: optional ? 16 : 0,
  }));
  const boxes = layOutLabels(requests, keepClear, viewport);
  return (
    <Animated.View aria-hidden style={[styles.layer, shown]}>
      {labels.map(({ text, color, boxed }, index) => {
        const box = boxes[index];
        return (
          box && <Tag key={boxed ? index : text} text={text} color={color} boxed={boxed} {...box} />
        );
      })}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
  tag: { position: "absolute", fontSize: 11, borderRadius: 4, backgroundColor: palette.scrim },
  boxed: { fontSize: 13, backgroundColor: palette.veil },
});
