import type { FC } from "react";
import { StyleSheet, View } from "react-native";
import { palette } from "../../../assets/colors";
import type { Case } from "../../../ceph/case";
import type { LandmarkCode } from "../../../ceph/landmarks";
import { MAIN_ANALYSES, measurementsUsing } from "../../../ceph/measure/catalogue";
import { readAll } from "../../../ceph/measure/reading";
import { valueText } from "../../../ceph/measure/wording";
import { AppText } from "../../../components/appText";
import { ReadingList } from "../../../components/readingList";

interface LiveProps {
  traced: Case;
  code: LandmarkCode;
}

function liveText({ traced, code }: LiveProps): string {
  const readings = readAll(measurementsUsing(code), traced);
  const measured = readings.filter(({ status }) => status === "measured");
  const texts = (measured.length > 0 ? measured : readings).map((reading) => {
    const name = reading.measurement.name.replace(/ \(.*\)$/, "");
    return measured.length > 0 ? `${name} ${valueText(reading)}` : name;
  });
  return `${code}${measured.length > 0 ? ":" : " is used by"} ${[...new Set(texts)].join("  ·  ")}`;
}

/** One line of the readings that a landmark changes. */
export const LiveLine: FC<LiveProps> = (props) => (
  <AppText
    testID="live-readings"
    variant="caption"
    color={palette.textLink}
    figures
    centred
    numberOfLines={1}
    maxFontSizeMultiplier={1.3}
    style={styles.line}
  >
    {liveText(props)}
  </AppText>
);

/** All 28 readings, beside the film. */
export const LiveReadings: FC<{ traced: Case }> = ({ traced }) =>
  MAIN_ANALYSES.map(({ id, name, measurements }) => (
    <View key={id} style={styles.analysis}>
      <AppText variant="label" color={palette.textSoft} style={styles.name}>
        {name}
      </AppText>
      <ReadingList readings={readAll(measurements, traced)} />
    </View>
  ));

const styles = StyleSheet.create({
  line: { flexShrink: 0, paddingHorizontal: 8, paddingVertical: 2 },
  analysis: { gap: 6, padding: 8 },
  name: { paddingLeft: 14 },
});
