import { type FC, memo, useEffect, useRef } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { shallowEqual } from "react-redux";
import { LANDMARK_CODES, type LandmarkCode } from "../../../ceph/landmarks";
import { useIsDrawn } from "../../../hook/useIsDrawn";
import { useLandmarksToCheck } from "../../../hook/useLandmarksToCheck";
import { useWork } from "../useWork";
import { Chip, CHIP_WIDTH, type ChipProps, type Status } from "./chip";

const GAP = 4;
const MARGIN = 8;
const PITCH = CHIP_WIDTH + GAP;
const STRIP = LANDMARK_CODES.length * PITCH - GAP + 2 * MARGIN;

interface ChipsProps extends Pick<ChipProps, "grid" | "onChoose"> {
  /** In tracing order. */
  statuses: Status[];
  current: LandmarkCode;
}

const showTheSame = (
  { statuses: a, ...restOfA }: ChipsProps,
  { statuses: b, ...restOfB }: ChipsProps,
): boolean => shallowEqual(a, b) && shallowEqual(restOfA, restOfB);

const Chips = memo<ChipsProps>(function Chips({ statuses, current, grid, onChoose }) {
  const { width } = useWindowDimensions();
  const strip = useRef<ScrollView>(null);
  const middle = MARGIN + LANDMARK_CODES.indexOf(current) * PITCH + CHIP_WIDTH / 2;
  const x = Math.max(Math.min(middle - width / 2, STRIP - width), 0);
  useEffect(() => strip.current?.scrollTo({ x, animated: false }), [current, x]);

  const whole = useIsDrawn() || grid;
  const first = whole ? 0 : Math.max(Math.floor((x - MARGIN) / PITCH), 0);
  const shown = LANDMARK_CODES.slice(first, whole ? undefined : Math.ceil((x + width) / PITCH));
  const chips = (
    <View
      role="radiogroup"
      aria-label="Landmarks"
      style={[
        styles.chips,
        grid ? styles.grid : { width: STRIP, paddingLeft: MARGIN + first * PITCH },
      ]}
    >
      {shown.map((code, index) => (
        <Chip
          key={code}
          code={code}
          status={statuses[first + index]!}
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
}, showTheSame);

/** All 24 landmarks: a strip that follows the current one, or a grid beside the film. */
export const Checklist: FC<Pick<ChipProps, "grid" | "onChoose">> = (props) => {
  const { traced } = useWork();
  const toCheck = useLandmarksToCheck(traced);
  const statusOf = (code: LandmarkCode): Status =>
    toCheck.includes(code) ? "check its place" : traced.landmarks[code] ? "placed" : "not placed";
  return (
    <Chips statuses={LANDMARK_CODES.map(statusOf)} current={traced.currentLandmark} {...props} />
  );
};

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { flexDirection: "row", gap: GAP, paddingHorizontal: MARGIN, paddingTop: 6 },
  grid: { flexWrap: "wrap", paddingBottom: MARGIN },
});
