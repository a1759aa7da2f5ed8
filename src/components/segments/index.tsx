import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { palette } from "../../assets/colors";
import { metrics } from "../../assets/metrics";
import { AppText } from "../appText";
import { Tappable } from "../tappable";

interface SegmentsProps<Option> {
  label: string;
  /** Tabs change what is shown; a choice sets a value. */
  kind: "tabs" | "choice";
  options: readonly Option[];
  chosen: Option;
  nameOf(option: Option): string;
  onChoose(option: Option): void;
}

export function Segments<Option>({
  label,
  kind,
  options,
  chosen,
  nameOf,
  onChoose,
}: SegmentsProps<Option>): ReactElement {
  const tabs = kind === "tabs";
  return (
    <View role={tabs ? "tablist" : "radiogroup"} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const on = option === chosen;
        return (
          <Tappable
            key={nameOf(option)}
            role={tabs ? "tab" : "radio"}
            aria-selected={tabs ? on : undefined}
            aria-checked={tabs ? undefined : on}
            style={[styles.segment, options.length > 4 && styles.ofMany, on && styles.on]}
            onPress={() => onChoose(option)}
          >
            <AppText
              variant="label"
              centred
              color={on ? palette.textOnGreen : palette.textSoft}
              style={styles.name}
            >
              {nameOf(option)}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: metrics.radius,
    backgroundColor: palette.card,
  },
  segment: {
    flexGrow: 1,
    minHeight: metrics.target,
    minWidth: metrics.target,
    paddingHorizontal: 6,
    justifyContent: "center",
    borderRadius: metrics.radius,
  },
  // Too many for one row of a phone: they share two evenly.
  ofMany: { minWidth: 92 },
  on: { backgroundColor: palette.green },
  name: { fontSize: 14 },
});
