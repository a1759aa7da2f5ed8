import type { FC } from "react";
import { StyleSheet, View } from "react-native";
import { palette } from "../../assets/colors";
import { metrics } from "../../assets/metrics";
import type { Reading } from "../../ceph/measure/reading";
import { useAppSelector } from "../../hook";
import { useCaseLinks } from "../../hook/useCaseLinks";
import { selectLandmarksToCheck } from "../../redux/selectors";
import { ReadingRow } from "../readingRow";

export const ReadingList: FC<{ readings: Reading[] }> = ({ readings }) => {
  const links = useCaseLinks();
  const toCheck = useAppSelector(selectLandmarksToCheck);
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
