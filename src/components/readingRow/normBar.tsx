import type { FC } from "react";
import { StyleSheet, View } from "react-native";
import { palette } from "../../assets/colors";
import { type Reading, standing, STANDING_LIMIT } from "../../ceph/measure/reading";

const BAR_WIDTH = 56;
const DOT = 7;
const PER_RANGE = BAR_WIDTH / 2 / STANDING_LIMIT;

/** Places a value against its reference range, which is the lighter band. */
export const NormBar: FC<{ reading: Reading & { status: "measured" } }> = ({ reading }) => (
  <View aria-hidden style={styles.track}>
    <View style={styles.band} />
    <View
      style={[
        styles.dot,
        reading.flagged && styles.flagged,
        { left: (BAR_WIDTH - DOT) / 2 + standing(reading) * PER_RANGE },
      ]}
    />
  </View>
);

/** The marker for a value outside its reference range: a shape as well as a colour. */
export const FlagMark: FC = () => <View style={[styles.mark, styles.flagged]} />;

const styles = StyleSheet.create({
  track: { width: BAR_WIDTH, height: 2, backgroundColor: palette.control },
  band: {
    position: "absolute",
    top: -5,
    left: BAR_WIDTH / 2 - PER_RANGE,
    width: 2 * PER_RANGE,
    height: 12,
    borderRadius: 3,
    backgroundColor: palette.band,
  },
  dot: {
    position: "absolute",
    top: 1 - DOT / 2,
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    backgroundColor: palette.text,
  },
  mark: { width: 7, height: 7 },
  flagged: { borderRadius: 1, backgroundColor: palette.orange, transform: [{ rotate: "45deg" }] },
});
