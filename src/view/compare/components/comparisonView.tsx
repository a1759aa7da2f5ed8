import { type FC, useMemo, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { palette } from "../../../assets/colors";
import { metrics } from "../../../assets/metrics";
import type { Case } from "../../../ceph/case";
import {
  compare,
  type Compared,
  comparisonText,
  READING_DIRECTION,
} from "../../../ceph/compare/comparison";
import { REGISTRATIONS } from "../../../ceph/compare/superimpose";
import { boundingBox, grown } from "../../../ceph/geometry";
import { GLOSSARY } from "../../../ceph/glossary";
import type { LandmarkCode } from "../../../ceph/landmarks";
import { roughPxPerMm } from "../../../ceph/measure/sensitivity";
import { frameView } from "../../../ceph/viewport";
import { ActionRow } from "../../../components/actionRow";
import { AppText } from "../../../components/appText";
import { type CanvasHandle, FilmCanvas } from "../../../components/filmCanvas";
import { FilmScreen } from "../../../components/filmScreen";
import { IconButton } from "../../../components/iconButton";
import { ScreenHeader } from "../../../components/screenHeader";
import { Segments } from "../../../components/segments";
import { ShareRow } from "../../../components/shareRow";
import { Sheet } from "../../../components/sheet";
import { useAppDispatch } from "../../../hook";
import { sendReport } from "../../../redux/reporting";
import { pictureOf } from "../picture";
import { Legend } from "./legend";
import { DifferenceRow, OffsetRow } from "./rows";

const TABLES = ["Landmarks", "Readings"] as const;
/** How much anatomy is shown round a landmark that is zoomed to. */
const SURROUND_MM = 14;

interface ComparisonViewProps {
  traced: Case;
  other: Compared;
  onChange(): void;
}

export const ComparisonView: FC<ComparisonViewProps> = ({ traced, other, onChange }) => {
  const dispatch = useAppDispatch();
  const canvas = useRef<CanvasHandle>(null);
  const [registration, setRegistration] = useState(REGISTRATIONS[0]);
  const [table, setTable] = useState<(typeof TABLES)[number]>("Landmarks");
  const [shown, setShown] = useState<LandmarkCode | null>(null);
  const [exporting, setExporting] = useState(false);

  const comparison = useMemo(
    () => compare(traced, other, registration),
    [traced, other, registration],
  );
  const picture = useMemo(() => pictureOf(comparison), [comparison]);
  const { offsets, differences, overlay, sameFilm } = comparison;

  function zoomTo(code: LandmarkCode): void {
    setShown(code);
    const pair = boundingBox([traced.landmarks[code]!, overlay[code]!]);
    const box = grown(pair, SURROUND_MM * roughPxPerMm(traced.landmarks, traced.film));
    canvas.current?.glide((_, stage) => frameView(box, 0, stage));
  }

  return (
    <FilmScreen
      header={
        <ScreenHeader
          title="Compare"
          action={
            <IconButton
              label="Export"
              icon="share-outline"
              look="outlined"
              onPress={() => setExporting(true)}
            />
          }
        />
      }
      film={<FilmCanvas ref={canvas} film={traced.film} {...picture} />}
      panelStyle={styles.panel}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Legend comparison={comparison} onChange={onChange} />
        {!sameFilm && (
          <Segments
            label="Superimpose on"
            kind="choice"
            options={REGISTRATIONS}
            chosen={registration}
            nameOf={({ name }) => name}
            onChoose={setRegistration}
          />
        )}
        <View aria-live="polite" style={styles.summary}>
          <AppText variant="strong">{comparison.summary}</AppText>
          <AppText variant="caption">{READING_DIRECTION}</AppText>
        </View>
        {offsets.length > 0 && (
          <Segments
            label="Table"
            kind="tabs"
            options={TABLES}
            chosen={table}
            nameOf={String}
            onChoose={setTable}
          />
        )}
        <View style={styles.card}>
          {table === "Landmarks" && offsets.length > 0
            ? offsets.map((offset) => (
                <OffsetRow
                  key={offset.code}
                  offset={offset}
                  tip={offset.code === shown ? GLOSSARY[shown].tip : null}
                  onPress={() => zoomTo(offset.code)}
                />
              ))
            : differences.map((difference) => (
                <DifferenceRow key={difference.measurement.id} difference={difference} />
              ))}
        </View>
      </ScrollView>
      {exporting && (
        <Sheet title="Export comparison" onClose={() => setExporting(false)}>
          <ShareRow
            title="Share comparison"
            detail="Distances and differences as plain text."
            subject={traced.label}
            text={comparisonText(comparison)}
          />
          <ActionRow
            icon="document-text-outline"
            title="Report"
            detail="This case's page, and the comparison on a second."
            onPress={() => dispatch(sendReport(traced, { comparison }))}
          />
        </Sheet>
      )}
    </FilmScreen>
  );
};

const styles = StyleSheet.create({
  panel: { height: "52%" },
  content: {
    paddingHorizontal: metrics.gutter,
    paddingTop: 6,
    paddingBottom: metrics.gutter,
    gap: 10,
  },
  summary: { gap: 2 },
  card: { borderRadius: metrics.radius, overflow: "hidden", backgroundColor: palette.card },
});
