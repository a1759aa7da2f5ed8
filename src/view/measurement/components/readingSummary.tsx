import type { FC } from "react";
import { StyleSheet, View } from "react-native";
import { palette } from "../../../assets/colors";
import { metrics } from "../../../assets/metrics";
import type { Case } from "../../../ceph/case";
import type { Reading } from "../../../ceph/measure/reading";
import { deviationTexts, normTexts, OUTSIDE_RANGE, valueText } from "../../../ceph/measure/wording";
import { AppText } from "../../../components/appText";
import { IconButton } from "../../../components/iconButton";
import { Link } from "../../../components/link";
import { FlagMark } from "../../../components/readingRow/normBar";
import { useCaseLinks } from "../../../hook/useCaseLinks";
import { useLandmarksToCheck } from "../../../hook/useLandmarksToCheck";

interface ReadingSummaryProps {
  traced: Case;
  reading: Reading;
  onPrevious(): void;
  onNext(): void;
}

export const ReadingSummary: FC<ReadingSummaryProps> = ({
  traced,
  reading,
  onPrevious,
  onNext,
}) => {
  const { name, requires } = reading.measurement;
  const links = useCaseLinks();
  const toCheck = useLandmarksToCheck(traced).find((code) => requires.includes(code));
  const measured = reading.status === "measured";
  const deviations = deviationTexts(reading);
  return (
    <View style={styles.summary}>
      <IconButton
        label="Previous reading"
        icon="chevron-back"
        look="outlined"
        repeatable
        onPress={onPrevious}
      />
      <View aria-live="polite" style={styles.texts}>
        <AppText variant="strong" centred>
          {name}
        </AppText>
        {measured ? (
          <AppText variant="title" figures>
            {valueText(reading)}
          </AppText>
        ) : (
          <Link title={valueText(reading)} onPress={() => links.toFill(reading)} />
        )}
        {normTexts(reading).map((norm, index) => (
          <AppText key={norm} variant="note" figures centred>
            Norm {norm}
            {measured && `, deviation ${deviations[index]}`}
          </AppText>
        ))}
        {measured && reading.flagged && (
          <View style={styles.flag}>
            <FlagMark />
            <AppText variant="caption" color={palette.orange} style={styles.shrink}>
              {OUTSIDE_RANGE}
            </AppText>
          </View>
        )}
        {toCheck && <Link title={`Check ${toCheck}`} onPress={() => links.toLandmark(toCheck)} />}
      </View>
      <IconButton
        label="Next reading"
        icon="chevron-forward"
        look="outlined"
        repeatable
        onPress={onNext}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    gap: 4,
    padding: metrics.gap,
    borderBottomWidth: 1,
    borderBottomColor: palette.rule,
  },
  texts: { flex: 1, alignItems: "center", gap: 2 },
  flag: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 6 },
  shrink: { flexShrink: 1 },
});
