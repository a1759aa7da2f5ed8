import { memo } from "react";
import Animated, { type SharedValue, useAnimatedProps } from "react-native-reanimated";
import { Path } from "react-native-svg";
import { palette } from "../../assets/colors";
import { figurePath, type Shape } from "../../ceph/figure";
import type { ViewTransform } from "../../ceph/viewport";

export const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Shapes that are drawn alike, as one path. */
export interface Layer {
  shapes: readonly Shape[];
  color: string;
  /** Lines have a dark edge so that they show on bone; dots are filled; a wash is a faint fill. */
  look: "line" | "bold" | "dashed" | "dots" | "wash";
}

export const DOT = { stroke: palette.bar, strokeWidth: 1 };

export const FigureLayer = memo<Layer & { view: SharedValue<ViewTransform> }>(function FigureLayer({
  shapes,
  color,
  look,
  view,
}) {
  const path = useAnimatedProps(() => ({ d: figurePath(shapes, view.get()) }));
  if (look === "dots") return <AnimatedPath animatedProps={path} fill={color} {...DOT} />;
  if (look === "wash") return <AnimatedPath animatedProps={path} fill={color} fillOpacity={0.22} />;
  const width = { line: 1.75, bold: 3, dashed: 1.5 }[look];
  const line = {
    animatedProps: path,
    fill: "none",
    strokeDasharray: look === "dashed" ? "5 4" : undefined,
  };
  return (
    <>
      <AnimatedPath
        {...line}
        stroke={palette.bar}
        strokeOpacity={0.55}
        strokeWidth={width + 1.75}
      />
      <AnimatedPath {...line} stroke={color} strokeWidth={width} />
    </>
  );
});
