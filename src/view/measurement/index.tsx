import { type FC, useMemo, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { metrics } from "../../assets/metrics";
import {
  MAIN_MEASUREMENTS,
  measurementById,
  MORE_MEASUREMENTS,
} from "../../ceph/measure/catalogue";
import { read } from "../../ceph/measure/reading";
import { sensitivity, sensitivityText } from "../../ceph/measure/sensitivity";
import { normSource } from "../../ceph/measure/wording";
import { AppText } from "../../components/appText";
import { FilmCanvas } from "../../components/filmCanvas";
import { FilmScreen } from "../../components/filmScreen";
import { ScreenHeader } from "../../components/screenHeader";
import { useKeys } from "../../hook/useKeys";
import type { CaseScreenProps } from "../../router/routes";
import { ReadingSummary } from "./components/readingSummary";
import { pictureOf } from "./picture";

const PARALLEL =
  " Its lines meet too far away to show, so the angle is drawn against a dashed parallel.";

const Note: FC<{ title: string; text: string }> = ({ title, text }) => (
  <View style={styles.note}>
    <AppText variant="strong" role="heading" aria-level={2}>
      {title}
    </AppText>
    <AppText>{text}</AppText>
  </View>
);

export const MeasurementScreen: FC<CaseScreenProps<"Measurement">> = ({ traced, route }) => {
  const [measurement, setMeasurement] = useState(measurementById(route.params.id));
  const series = MAIN_MEASUREMENTS.includes(measurement) ? MAIN_MEASUREMENTS : MORE_MEASUREMENTS;
  const index = series.indexOf(measurement);
  const previous = (): void => setMeasurement(series.at(index - 1)!);
  const next = (): void => setMeasurement(series[(index + 1) % series.length]!);
  useKeys({ previous, next, left: previous, right: next });

  const reading = useMemo(() => read(measurement, traced), [measurement, traced]);
  const slip = useMemo(() => sensitivity(measurement, traced, traced.film), [measurement, traced]);
  const { usesParallel, ...picture } = useMemo(
    () => pictureOf(reading, traced.landmarks, slip),
    [reading, slip, traced.landmarks],
  );

  return (
    <FilmScreen
      header={
        <ScreenHeader
          title={measurement.analysis.name}
          subtitle={`Reading ${index + 1} of ${series.length}`}
        />
      }
      film={<FilmCanvas film={traced.film} {...picture} />}
      panelStyle={styles.panel}
    >
      <ReadingSummary traced={traced} reading={reading} onPrevious={previous} onNext={next} />
      <ScrollView key={measurement.id} tabIndex={0} contentContainerStyle={styles.notes}>
        <Note title="What it describes" text={measurement.note + (usesParallel ? PARALLEL : "")} />
        {slip && <Note title="1 mm sensitivity" text={sensitivityText(slip)} />}
        <Note title="Usual placement error" text={measurement.slipNote} />
        <Note
          title="The norm"
          text={`${normSource(measurement.analysis)} ${measurement.analysis.scope ?? ""}`}
        />
      </ScrollView>
    </FilmScreen>
  );
};

const styles = StyleSheet.create({
  panel: { height: "47%" },
  notes: { padding: metrics.gutter, paddingTop: metrics.gap, gap: 16 },
  note: { gap: 4 },
});
