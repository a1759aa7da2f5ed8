import { memo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { palette } from "../../../assets/colors";
import { metrics } from "../../../assets/metrics";
import { type CaseSummary, summaryText } from "../../../ceph/case";
import { LANDMARK_CODES } from "../../../ceph/landmarks";
import { AppText, MAX_TEXT_SCALE } from "../../../components/appText";
import { IconButton } from "../../../components/iconButton";
import { Tappable } from "../../../components/tappable";
import type { CaseRequest } from "./caseActions";
import { SwipeToDelete } from "./swipeToDelete";

/** The width of the longest summary, and of all that stands beside it. */
const SUMMARY = { width: 230, beside: 3 * metrics.gutter + metrics.target + 8 };

/** Every card has room for two lines of label, so that the list knows each one's place unmeasured. */
export function useCardHeight(): number {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(fontScale, MAX_TEXT_SCALE);
  const summaryLines = Math.ceil((SUMMARY.width * scale) / (width - SUMMARY.beside));
  return Math.ceil(37 + (37 + 15 * summaryLines) * scale);
}

export interface CaseCardProps {
  summary: CaseSummary;
  onOpen(id: string): Promise<void>;
  onRequest(request: CaseRequest): void;
}

export const CaseCard = memo<CaseCardProps>(function CaseCard({ summary, onOpen, onRequest }) {
  const minHeight = useCardHeight();
  const ask = (wish: CaseRequest["wish"]): void => onRequest({ wish, summary });
  return (
    <SwipeToDelete onSwiped={() => ask("delete")} style={styles.card}>
      {(swiping) => (
        <>
          <Tappable
            aria-label={`${summary.label}, ${summaryText(summary)}`}
            style={[styles.main, { minHeight }]}
            onPress={() => swiping || onOpen(summary.id)}
            onLongPress={() => ask("rename")}
          >
            <AppText variant="strong" numberOfLines={2}>
              {summary.label}
            </AppText>
            <AppText variant="caption" figures>
              {summaryText(summary)}
            </AppText>
            <View style={styles.track}>
              <View
                style={[
                  styles.progress,
                  { width: `${(100 * summary.placedCount) / LANDMARK_CODES.length}%` },
                ]}
              />
            </View>
          </Tappable>
          <IconButton
            label={`Actions for ${summary.label}`}
            icon="ellipsis-vertical"
            size={18}
            color={palette.textSoft}
            onPress={() => ask("menu")}
          />
        </>
      )}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: 4,
    borderRadius: metrics.radius,
    backgroundColor: palette.card,
  },
  main: {
    flex: 1,
    justifyContent: "center",
    gap: 6,
    paddingVertical: 8,
    paddingLeft: metrics.gutter,
    paddingRight: 4,
  },
  track: { height: 3, marginTop: 4, borderRadius: 2, backgroundColor: palette.control },
  progress: { height: 3, borderRadius: 2, backgroundColor: palette.green },
});
