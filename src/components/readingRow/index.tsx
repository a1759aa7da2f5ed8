import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { palette } from "../../assets/colors";
import type { LandmarkCode } from "../../ceph/landmarks";
import type { Reading } from "../../ceph/measure/reading";
import {
  deviationTexts,
  normTexts,
  OUTSIDE_RANGE,
  readingText,
  valueText,
} from "../../ceph/measure/wording";
import type { CaseLinks } from "../../hook/useCaseLinks";
import { AppText } from "../appText";
import { Link } from "../link";
import { Tappable } from "../tappable";
import { NormBar } from "./normBar";

interface ReadingRowProps {
  reading: Reading;
  /** One of its landmarks whose placement is in doubt. */
  toCheck: LandmarkCode | undefined;
  links: CaseLinks;
}

const readsTheSame = (a: ReadingRowProps, b: ReadingRowProps): boolean =>
  a.reading.measurement === b.reading.measurement &&
  a.toCheck === b.toCheck &&
  a.links === b.links &&
  readingText(a.reading) === readingText(b.reading);

export const ReadingRow = memo<ReadingRowProps>(function ReadingRow({ reading, toCheck, links }) {
  const { id, name } = reading.measurement;
  const measured = reading.status === "measured";
  const flagged = measured && reading.flagged;
  return (
    <View testID={`reading-${id}`} style={styles.row}>
      <Tappable
        aria-label={`${name}: ${readingText(reading)}${flagged ? `, ${OUTSIDE_RANGE}` : ""}`}
        style={styles.main}
        onPress={() => links.toReading(id)}
      >
        <View style={styles.names}>
          <AppText variant="strong">{name}</AppText>
          <AppText variant="caption" figures>
            {normTexts(reading).join("\n")}
          </AppText>
        </View>
        {measured && <NormBar reading={reading} />}
        {measured && (
          <View style={styles.values}>
            <AppText variant="strong" figures>
              {valueText(reading)}
            </AppText>
            <AppText
              variant="caption"
              figures
              color={flagged ? palette.orange : undefined}
              style={styles.right}
            >
              {deviationTexts(reading).join("\n")}
            </AppText>
          </View>
        )}
      </Tappable>
      {!measured && (
        <Link title={valueText(reading)} style={styles.gap} onPress={() => links.toFill(reading)} />
      )}
      {measured && toCheck && (
        <Link
          title={`Check ${toCheck}`}
          style={styles.check}
          onPress={() => links.toLandmark(toCheck)}
        />
      )}
    </View>
  );
}, readsTheSame);

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    marginTop: -1,
    paddingHorizontal: 14,
    borderTopWidth: 1,
    borderTopColor: palette.rule,
  },
  main: {
    flex: 1,
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingVertical: 6,
  },
  names: { flex: 1, gap: 2 },
  values: { minWidth: 68, alignItems: "flex-end", gap: 2 },
  right: { textAlign: "right" },
  gap: { maxWidth: "52%" },
  // Under the bar, where the row has room to spare, so that marking a row moves nothing.
  check: { position: "absolute", right: 82, bottom: 1, justifyContent: "flex-end" },
});
