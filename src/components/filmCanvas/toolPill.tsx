import { memo, type ReactNode, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { palette } from "../../assets/colors";
import { metrics } from "../../assets/metrics";
import type { Point, Size } from "../../ceph/geometry";
import { IconButton } from "../iconButton";
import { ToneSheet } from "./toneSheet";

/** Screen points along the top of the pill when it sits in the corner, for labels to keep off. */
export const cornerPillEdge = ({ height }: Size): Point[] =>
  Array.from({ length: metrics.target }, (_, index) => ({
    x: 6 + 2 * index,
    y: height - metrics.target,
  }));

interface ToolPillProps {
  atHome: boolean;
  onFit(): void;
  /** A screen's own tools, ahead of the two that every film has. */
  children?: ReactNode;
}

export const ToolPill = memo<ToolPillProps>(function ToolPill({ atHome, onFit, children }) {
  const [adjusting, setAdjusting] = useState(false);
  const adjust = useCallback(() => setAdjusting(true), []);
  return (
    <View style={[styles.dock, !children && styles.corner]}>
      <View style={styles.pill}>
        {children}
        <IconButton label="Adjust view" icon="contrast-outline" onPress={adjust} />
        <IconButton label="Fit to view" icon="scan-outline" disabled={atHome} onPress={onFit} />
      </View>
      {adjusting && <ToneSheet onClose={() => setAdjusting(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  dock: {
    position: "absolute",
    left: 6,
    right: 6,
    bottom: 6,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  corner: { alignItems: "flex-start" },
  pill: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    borderRadius: metrics.target / 2 + 1,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.veil,
  },
});
