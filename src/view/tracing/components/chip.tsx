import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { palette } from "../../../assets/colors";
import { metrics } from "../../../assets/metrics";
import { GLOSSARY } from "../../../ceph/glossary";
import type { LandmarkCode } from "../../../ceph/landmarks";
import { AppText } from "../../../components/appText";
import { Icon } from "../../../components/icon";
import { Tappable } from "../../../components/tappable";

export const CHIP_WIDTH = 46;

export type Status = "not placed" | "placed" | "check its place";

export interface ChipProps {
  code: LandmarkCode;
  status: Status;
  current: boolean;
  grid: boolean;
  onChoose(code: LandmarkCode): void;
}

export const Chip = memo<ChipProps>(function Chip({ code, status, current, grid, onChoose }) {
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
        <Icon name="help-circle" size={15} color={current ? palette.bar : palette.orange} />
      ) : (
        <View
          style={[
            styles.mark,
            status === "placed" && (current ? styles.filledDark : styles.filled),
            current && styles.dark,
          ]}
        />
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  chip: {
    width: CHIP_WIDTH,
    minHeight: metrics.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: metrics.radius,
    backgroundColor: palette.card,
  },
  cell: { width: "15%", flexGrow: 1 },
  current: { backgroundColor: palette.orange },
  mark: {
    width: 8,
    height: 8,
    margin: 4,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: palette.textMuted,
  },
  filled: { borderColor: palette.green, backgroundColor: palette.green },
  filledDark: { backgroundColor: palette.bar },
  dark: { borderColor: palette.bar },
});
