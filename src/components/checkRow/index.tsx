import type { FC } from "react";
import { StyleSheet } from "react-native";
import { palette } from "../../assets/colors";
import { metrics } from "../../assets/metrics";
import { AppText } from "../appText";
import { Icon } from "../icon";
import { Tappable } from "../tappable";

interface CheckRowProps {
  title: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

export const CheckRow: FC<CheckRowProps> = ({ title, checked, onChange }) => (
  <Tappable
    role="checkbox"
    aria-label={title}
    aria-checked={checked}
    style={styles.row}
    onPress={() => onChange(!checked)}
  >
    <Icon
      name={checked ? "checkbox" : "square-outline"}
      color={checked ? palette.green : palette.textSoft}
    />
    <AppText variant="label" style={styles.title}>
      {title}
    </AppText>
  </Tappable>
);

const styles = StyleSheet.create({
  row: { minHeight: metrics.target, flexDirection: "row", alignItems: "center", gap: 8 },
  title: { flexShrink: 1 },
});
