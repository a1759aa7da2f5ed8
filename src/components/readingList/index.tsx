import type { FC } from "react";
import { StyleSheet, View } from "react-native";
import { palette } from "../../assets/colors";
import { metrics } from "../../assets/metrics";
import type { Case } from "../../ceph/case";
import type { Reading } from "../../ceph/measure/reading";
import { useCaseLinks } from "../../hook/useCaseLinks";
import { useLandmarksToCheck } from "../../hook/useLandmarksToCheck";
import { ReadingRow } from "../readingRow";

interface ReadingListProps {
  traced: Case;
  readings: Reading[];
}

export const ReadingList: FC<ReadingListProps> = ({ traced, readings }) => {
  const links = useCaseLinks();
  const toCheck = useLandmarksToCheck(traced);
  return (
    <View style={styles.card}>
      {readings.map((reading, index) => (
        // Keyed by position, so that a change of tab reuses the rows.
        <ReadingRow
          key={index}
          reading={reading}
          links={links}
          toCheck={toCheck.find((code) => reading.measurement.requires.includes(code))}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: metrics.radius, overflow: "hidden", backgroundColor: palette.card },
});
