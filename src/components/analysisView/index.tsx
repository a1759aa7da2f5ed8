import { type FC, useDeferredValue, useMemo, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { metrics } from "../../assets/metrics";
import { scaleWarning } from "../../ceph/calibration";
import type { Case } from "../../ceph/case";
import type { Analysis } from "../../ceph/measure/catalogue";
import { readAll, type Reading } from "../../ceph/measure/reading";
import { normSource, OUTSIDE_RANGE } from "../../ceph/measure/wording";
import { useAppDispatch } from "../../hook";
import { renameCase } from "../../redux/cases";
import { AppText } from "../appText";
import { RenameDialog } from "../caseDetails";
import { Notice } from "../notice";
import { ReadingList } from "../readingList";
import { FlagMark } from "../readingRow/normBar";
import { Segments } from "../segments";
import { DeviationPolygon } from "./polygon";

interface AnalysisViewProps {
  traced: Case;
  analyses: Analysis[];
}

/** A tab for each analysis, with its rows, its polygon and its source. */
export const AnalysisView: FC<AnalysisViewProps> = ({ traced, analyses }) => {
  const dispatch = useAppDispatch();
  const scroller = useRef<ScrollView>(null);
  const [analysis, setAnalysis] = useState(analyses[0]!);
  const [settingSex, setSettingSex] = useState(false);
  const readings = useMemo(() => readAll(analysis.measurements, traced), [analysis, traced]);
  // The rows are shown first, and the polygon below them follows.
  const plotted = useDeferredValue<Reading[] | null>(readings, null);
  const warning = scaleWarning(traced.landmarks, traced.calibration);
  const unspecified = traced.sex === "unspecified";

  function choose(next: Analysis): void {
    scroller.current?.scrollTo({ y: 0, animated: false });
    setAnalysis(next);
  }

  return (
    <>
      <View style={styles.tabs}>
        <Segments
          label="Analysis"
          kind="tabs"
          options={analyses}
          chosen={analysis}
          nameOf={({ name }) => name}
          onChoose={choose}
        />
      </View>
      <ScrollView ref={scroller} contentContainerStyle={styles.content}>
        {warning && <Notice warning text={warning} />}
        {analysis.scope && <Notice text={analysis.scope} />}
        <ReadingList traced={traced} readings={readings} />
        {readings.some(({ norms }) => norms[0]?.sex) && (
          <Notice
            icon="male-female-outline"
            text={
              unspecified
                ? "Sex is unspecified, so both norms are shown."
                : `Compared with the ${traced.sex} norm.`
            }
            actions={[
              { title: unspecified ? "Set sex" : "Change sex", onPress: () => setSettingSex(true) },
            ]}
          />
        )}
        <View style={styles.legend}>
          <FlagMark />
          <AppText variant="caption" style={styles.shrink}>
            marks a value {OUTSIDE_RANGE}.
          </AppText>
        </View>
        {plotted?.some(({ status }) => status === "measured") && (
          <DeviationPolygon readings={plotted} />
        )}
        <AppText variant="caption">{normSource(analysis)}</AppText>
      </ScrollView>
      {settingSex && (
        <RenameDialog
          details={traced}
          onSave={(details) => dispatch(renameCase(traced.id, details))}
          onClose={() => setSettingSex(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: metrics.gutter, paddingTop: 4, paddingBottom: metrics.gap },
  content: { paddingHorizontal: metrics.gutter, paddingBottom: metrics.gutter, gap: metrics.gap },
  legend: { flexDirection: "row", alignItems: "center", gap: 8, paddingLeft: 2 },
  shrink: { flexShrink: 1 },
});
