import type { FC } from "react";
import { StyleSheet, View } from "react-native";
import type { Comparison } from "../../../ceph/compare/comparison";
import type { Color } from "../../../assets/colors";
import { AppText } from "../../../components/appText";
import { Icon, type IconName } from "../../../components/icon";
import { Link } from "../../../components/link";
import { INKS } from "../picture";

const Key: FC<{ icon: IconName; color: Color; text: string }> = ({ icon, color, text }) => (
  <View style={styles.row}>
    <Icon name={icon} size={11} color={color} />
    <AppText variant="note" numberOfLines={2} style={styles.fill}>
      {text}
    </AppText>
  </View>
);

interface LegendProps {
  comparison: Comparison;
  onChange(): void;
}

export const Legend: FC<LegendProps> = ({ comparison: { mine, theirs }, onChange }) => (
  <View style={styles.row}>
    <View style={styles.fill}>
      <Key icon="ellipse" color={INKS.mine} text={`This case: ${mine.label}`} />
      <Key icon="square" color={INKS.theirs} text={`Other: ${theirs.label}`} />
    </View>
    <Link title="Change" onPress={onChange} />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  fill: { flex: 1 },
});
