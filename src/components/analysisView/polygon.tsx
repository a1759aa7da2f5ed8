import { memo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { palette } from "../../assets/colors";
import { metrics } from "../../assets/metrics";
import { figurePath, type Shape } from "../../ceph/figure";
import { type Reading, standing, STANDING_LIMIT } from "../../ceph/measure/reading";
import { UNMOVED } from "../../ceph/viewport";
import { AppText, MAX_TEXT_SCALE } from "../appText";

const ROW = 32;
const EDGE = 8;

function plot(
  readings: Reading[],
  middle: number,
  perRange: number,
  row: number,
): Record<"joins" | "inside" | "outside", Shape[]> {
  const [joins, inside, outside]: [Shape[], Shape[], Shape[]] = [[], [], []];
  const spots = readings.map((reading, index) =>
    reading.status === "measured"
      ? {
          x: middle + standing(reading) * perRange,
          y: (index + 0.5) * row,
          flagged: reading.flagged,
        }
      : null,
  );
  spots.forEach((at, index) => {
    if (!at) return;
    const from = spots[index - 1];
    if (from) joins.push({ kind: "line", from, to: at });
    if (at.flagged) outside.push({ kind: "diamond", at, radius: 6 });
    else inside.push({ kind: "circle", at, radius: 4 });
  });
  return { joins, inside, outside };
}

/** Readings down a centre line at the norm, each scaled to its own reference range, and joined. */
export const DeviationPolygon = memo<{ readings: Reading[] }>(function DeviationPolygon({
  readings,
}) {
  const row = ROW * Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
  const [width, setWidth] = useState(0);
  const height = row * readings.length;
  const middle = width / 2;
  const perRange = (middle - EDGE) / STANDING_LIMIT;
  const { joins, inside, outside } = plot(readings, middle, perRange, row);
  return (
    <View style={styles.card}>
      <AppText variant="strong">Deviation polygon</AppText>
      <View
        accessible
        role="img"
        aria-label={`Deviation polygon: ${inside.length} inside and ${outside.length} outside the reference range`}
        style={styles.chart}
      >
        <View style={styles.names}>
          {readings.map(({ measurement }, index) => (
            <View key={index} style={[styles.name, { height: row }]}>
              <AppText variant="caption" numberOfLines={2}>
                {measurement.name}
              </AppText>
            </View>
          ))}
        </View>
        <View
          style={styles.plot}
          onLayout={({ nativeEvent }) => setWidth((old) => nativeEvent.layout.width || old)}
        >
          <View style={{ height }}>
            {width > 0 && (
              <Svg width={width} height={height}>
                <Rect
                  x={middle - perRange}
                  width={2 * perRange}
                  height={height}
                  rx={4}
                  fill={palette.control}
                />
                <Path d={`M${middle} 0V${height}`} stroke={palette.textMuted} />
                <Path d={figurePath(joins, UNMOVED)} stroke={palette.blue} strokeWidth={2} />
                <Path d={figurePath(inside, UNMOVED)} fill={palette.text} />
                <Path d={figurePath(outside, UNMOVED)} fill={palette.orange} />
              </Svg>
            )}
          </View>
          <View style={styles.axis}>
            {["Lower", "Norm", "Higher"].map((word) => (
              <AppText key={word} variant="caption">
                {word}
              </AppText>
            ))}
          </View>
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    padding: 14,
    gap: metrics.gap,
    borderRadius: metrics.radius,
    backgroundColor: palette.card,
  },
  chart: { flexDirection: "row", gap: 8 },
  names: { width: "34%" },
  name: { justifyContent: "center" },
  plot: { flex: 1, gap: 6 },
  axis: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
