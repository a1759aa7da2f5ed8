import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { palette } from "../../../assets/colors";
import { BarButton } from "../../../components/barButton";
import { NudgePad } from "../../../components/nudgePad";
import type { Tracer } from "../useTracer";

interface ToolbarProps {
  canNudge: boolean;
  onNudge: Tracer["nudge"];
}

export const Toolbar = memo<ToolbarProps>(function Toolbar({ canNudge, onNudge }) {
  const navigation = useNavigation();
  return (
    <View style={styles.toolbar}>
      <NudgePad disabled={!canNudge} onNudge={onNudge} />
      <View style={styles.onward}>
        <BarButton
          title="Calibrate"
          icon="resize-outline"
          style={[styles.button, styles.calibrate]}
          onPress={() => navigation.navigate("Calibration")}
        />
        <BarButton
          title="Results"
          icon="list-outline"
          color={palette.textOnGreen}
          style={[styles.button, styles.results]}
          onPress={() => navigation.navigate("Results")}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 6,
    paddingHorizontal: 8,
    paddingTop: 4,
    paddingBottom: 8,
  },
  onward: { flexGrow: 1, flexDirection: "row", gap: 4 },
  button: { flex: undefined, flexGrow: 1, paddingHorizontal: 4 },
  calibrate: { backgroundColor: palette.control },
  results: { backgroundColor: palette.green },
});
