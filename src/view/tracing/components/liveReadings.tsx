import type { FC } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { palette } from "../../../assets/colors";
import type { Case } from "../../../ceph/case";
import type { LandmarkCode } from "../../../ceph/landmarks";
import { MAIN_ANALYSES, measurementsUsing } from "../../../ceph/measure/catalogue";
import { readAll, type Reading } from "../../../ceph/measure/reading";
import { valueText } from "../../../ceph/measure/wording";
import { AppText } from "../../../components/appText";
import { ReadingList } from "../../../components/readingList";
import { useWork } from "../useWork";

const LINE_HEIGHT = 18;
const MAX_TEXT_SCALE = 1.3;

function liveTexts(traced: Case, code: LandmarkCode): string[] {
  const readings = readAll(measurementsUsing(code), traced);
  const measured = readings.filter(({ status }) => status === "measured");
  const nameOf = ({ measurement }: Reading): string => measurement.name.replace(/ \(.*\)$/, "");
  if (measured.length === 0) return [`${code} is used by`, ...new Set(readings.map(nameOf))];
  return [
    `${code} changes`,
    ...new Set(measured.map((reading) => `${nameOf(reading)} ${valueText(reading)}`)),
  ];
}

/** The readings that a landmark changes: as many as fit whole on one line. */
export const LiveLine: FC = () => {
  const { traced, subject } = useWork();
  const height = LINE_HEIGHT * Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
  return (
    <View testID="live-readings" style={[styles.line, { height }]}>
      {liveTexts(traced, subject)
        .slice(0, 6)
        .map((text, index) => (
          <AppText
            key={index}
            variant="caption"
            color={index > 0 ? palette.textLink : undefined}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            style={styles.item}
          >
            {text}
          </AppText>
        ))}
    </View>
  );
};

/** All 28 readings, beside the film. */
export const LiveReadings: FC = () => {
  const { traced } = useWork();
  return MAIN_ANALYSES.map(({ id, name, measurements }) => (
    <View key={id} style={styles.analysis}>
      <AppText variant="label" color={palette.textSoft} style={styles.name}>
        {name}
      </AppText>
      <ReadingList traced={traced} readings={readAll(measurements, traced)} />
    </View>
  ));
};

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: 12,
    paddingHorizontal: 8,
    overflow: "hidden",
  },
  item: { lineHeight: LINE_HEIGHT },
  analysis: { gap: 6, padding: 8 },
  name: { paddingLeft: 14 },
});
