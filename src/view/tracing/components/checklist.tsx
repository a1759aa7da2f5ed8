import { memo, useEffect, useRef } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { palette } from "../../../assets/colors";
import { metrics } from "../../../assets/metrics";
import { GLOSSARY } from "../../../ceph/glossary";
import { LANDMARK_CODES, type LandmarkCode, type Points } from "../../../ceph/landmarks";
import { AppText } from "../../../components/appText";
import { Icon, type IconName } from "../../../components/icon";
import { Tappable } from "../../../components/tappable";
import { useAppSelector } from "../../../hook";
import { selectLandmarksToCheck } from "../../../redux/selectors";

const CHIP = 46;
const GAP = 4;
const MARGIN = 8;

type Status = "not placed" | "placed" | "check its place";

const MARKS: Record<Status, { icon: IconName; color: string }> = {
  "not placed": { icon: "ellipse-outline", color: palette.textMuted },
  placed: { icon: "ellipse", color: palette.green },
  "check its place": { icon: "help-circle", color: palette.orange },
};

interface ChipProps {
  code: LandmarkCode;
  status: Status;
  current: boolean;
  grid: boolean;
  onChoose(code: LandmarkCode): void;
}

const Chip = memo<ChipProps>(function Chip({ code, status, current, grid, onChoose }) {
  const { icon, color } = MARKS[status];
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
      <View style={styles.mark}>
        <Icon
          name={icon}
          size={status === "check its place" ? 15 : 9}
          color={current ? palette.bar : color}
        />
      </View>
    </Tappable>
  );
});

interface ChecklistProps extends Pick<ChipProps, "grid" | "onChoose"> {
  points: Points;
  current: LandmarkCode;
}

/** All 24 landmarks: a strip that follows the current one, or a grid beside the film. */
export const Checklist = memo<ChecklistProps>(function Checklist({
  points,
  current,
  grid,
  onChoose,
}) {
  const toCheck = useAppSelector(selectLandmarksToCheck);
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
  mark: { height: 15, justifyContent: "center" },
});
