import { type FC, useState } from "react";
import { StyleSheet, View } from "react-native";
import { metrics } from "../../assets/metrics";
import { MAIN_ANALYSES } from "../../ceph/measure/catalogue";
import { AnalysisView } from "../../components/analysisView";
import { Button } from "../../components/button";
import { IconButton } from "../../components/iconButton";
import { Screen } from "../../components/screen";
import { ScreenHeader } from "../../components/screenHeader";
import type { CaseScreenProps } from "../../router/routes";
import { ExportSheet } from "./components/exportSheet";

export const ResultsScreen: FC<CaseScreenProps<"Results">> = ({ traced, navigation }) => {
  const [exporting, setExporting] = useState(false);
  return (
    <Screen>
      <ScreenHeader
        title="Results"
        subtitle={traced.label}
        action={
          <IconButton
            label="Export"
            icon="share-outline"
            look="outlined"
            onPress={() => setExporting(true)}
          />
        }
      />
      <AnalysisView traced={traced} analyses={MAIN_ANALYSES} />
      <View style={styles.foot}>
        <Button
          title="More analyses"
          kind="second"
          compact
          style={styles.button}
          onPress={() => navigation.navigate("MoreAnalyses")}
        />
        <Button
          title="Compare"
          kind="second"
          compact
          style={styles.button}
          onPress={() => navigation.navigate("Compare")}
        />
      </View>
      {exporting && <ExportSheet traced={traced} onClose={() => setExporting(false)} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  foot: {
    flexDirection: "row",
    gap: metrics.gap,
    paddingHorizontal: metrics.gutter,
    paddingVertical: 8,
  },
  button: { flex: 1 },
});
