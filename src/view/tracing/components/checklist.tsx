import { memo, useEffect, useRef } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { palette } from "../../../assets/colors";
import { metrics } from "../../../assets/metrics";
import type { Case } from "../../../ceph/case";
import { GLOSSARY } from "../../../ceph/glossary";
import { LANDMARK_CODES, type LandmarkCode } from "../../../ceph/landmarks";
import { AppText } from "../../../components/appText";
import { Icon } from "../../../components/icon";
import { Tappable } from "../../../components/tappable";
import { useLandmarksToCheck } from "../../../hook/useLandmarksToCheck";

const CHIP = 46;
const GAP = 4;
const MARGIN = 8;

type Status = "not placed" | "placed" | "check its place";

const MARK_COLORS: Record<Status, string> = {
  "not placed": palette.textMuted,
  placed: palette.green,
  "check its place": palette.orange,
};

interface ChipProps {
  code: LandmarkCode;
  status: Status;
  current: boolean;
  grid: boolean;
  onChoose(code: LandmarkCode): void;
}

const Chip = memo<ChipProps>(function Chip({ code, status, current, grid, onChoose }) {
  const color = current ? palette.bar : MARK_COLORS[status];
  return (
    <Tappable
      role="radio"
      aria-checked={current}
      aria-label={`${code}, ${GLOSSARY[code].name}, ${status}`}
      style={[styles.chip, grid && styles.cell, current && styles.current]}
      onPress={() => onChoose(code)}
    >
      <AppText
        variant="label"
        maxFontSizeMultiplier={1.3}
        color={current ? palette.bar : undefined}
      >
        {code}
      </AppText>
      {status === "check its place" ? (
        <Icon name="help-circle" size={15} color={color} />
      ) : (
        <View
          style={[
            styles.mark,
            { borderColor: color },
            status === "placed" && { backgroundColor: color },
          ]}
        />
      )}
    </Tappable>
  );
});

interface ChecklistProps extends Pick<ChipProps, "grid" | "onChoose"> {
  traced: Case;
}

/** All 24 landmarks: a strip that follows the current one, or a grid beside the film. */
export const Checklist = memo<ChecklistProps>(function Checklist({ traced, grid, onChoose }) {
  const { landmarks: points, currentLandmark: current } = traced;
  const toCheck = useLandmarksToCheck(traced);
  const { width } = useWindowDimensions();
  const strip = useRef<ScrollView>(null);
  useEffect(() => {
    const middle = MARGIN + LANDMARK_CODES.indexOf(current) * (CHIP + GAP) + CHIP / 2;
    strip.current?.scrollTo({ x: Math.max(middle - width / 2, 0), animated: false });
  }, [current, width]);

  const statusOf = (code: LandmarkCode): Status =>
    toCheck.includes(code) ? "check its place" : points[code] ? "placed" : "not placed";
  const chips = (
    <View role="radiogroup" aria-label="Landmarks" style={[styles.chips, grid && styles.grid]}>
      {LANDMARK_CODES.map((code) => (
        <Chip
          key={code}
          code={code}
          status={statusOf(code)}
          current={code === current}
          grid={grid}
          onChoose={onChoose}
        />
      ))}
    </View>
  );
  if (grid) return chips;
  return (
    <ScrollView ref={strip} horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      {chips}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { flexDirection: "row", gap: GAP, paddingHorizontal: MARGIN, paddingTop: 6 },
  grid: { flexWrap: "wrap", paddingBottom: MARGIN },
  chip: {
    width: CHIP,
    minHeight: metrics.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: metrics.radius,
    backgroundColor: palette.card,
  },
  cell: { width: "15%", flexGrow: 1 },
  current: { backgroundColor: palette.orange },
  mark: { width: 8, height: 8, margin: 4, borderRadius: 4, borderWidth: 1 },
});
