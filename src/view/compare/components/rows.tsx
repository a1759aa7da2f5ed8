import type { FC } from "react";
import { StyleSheet, View } from "react-native";
import { palette } from "../../../assets/colors";
import { metrics } from "../../../assets/metrics";
import { causeText, type Difference, differenceText } from "../../../ceph/compare/differences";
import type { Offset } from "../../../ceph/compare/offsets";
import { GLOSSARY } from "../../../ceph/glossary";
import { fullName, valueText } from "../../../ceph/measure/wording";
import { AppText } from "../../../components/appText";
import { Tappable } from "../../../components/tappable";

interface OffsetRowProps {
  offset: Offset;
  /** Shown under the row while the film is zoomed to this landmark. */
  tip: string | null;
  onPress(): void;
}

export const OffsetRow: FC<OffsetRowProps> = ({ offset: { code, text }, tip, onPress }) => (
  <Tappable
    testID={`offset-${code}`}
    style={[styles.row, tip !== null && styles.shown]}
    onPress={onPress}
  >
    <View style={styles.line}>
      <AppText variant="strong" style={styles.code}>
        {code}
      </AppText>
      <AppText variant="note" figures style={styles.fill}>
        {text}
      </AppText>
    </View>
    {tip !== null && (
      <AppText variant="note">
        {GLOSSARY[code].name}. {tip}
      </AppText>
    )}
  </Tappable>
);

export const DifferenceRow: FC<{ difference: Difference }> = ({ difference }) => (
  <View testID={`difference-${difference.measurement.id}`} accessible style={styles.row}>
    <View style={styles.line}>
      <AppText variant="strong" style={styles.fill}>
        {fullName(difference.measurement)}
      </AppText>
      <AppText variant="strong" figures>
        {differenceText(difference)}
      </AppText>
    </View>
    <View style={[styles.line, styles.wrapping]}>
      <AppText variant="caption" figures>
        {valueText(difference.mine)} · other {valueText(difference.theirs)}
      </AppText>
      <AppText variant="caption">{causeText(difference)}</AppText>
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: {
    minHeight: metrics.target + 1,
    justifyContent: "center",
    gap: 2,
    marginTop: -1,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderTopColor: palette.rule,
  },
  shown: { backgroundColor: palette.dialog },
  line: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 8,
  },
  wrapping: { flexWrap: "wrap" },
  code: { minWidth: 40 },
  fill: { flex: 1 },
});
