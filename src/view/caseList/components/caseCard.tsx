import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { palette } from "../../../assets/colors";
import { metrics } from "../../../assets/metrics";
import { type CaseSummary, summaryText } from "../../../ceph/case";
import { LANDMARK_CODES } from "../../../ceph/landmarks";
import { AppText } from "../../../components/appText";
import { IconButton } from "../../../components/iconButton";
import { Tappable } from "../../../components/tappable";
import type { CaseRequest } from "./caseActions";
import { SwipeToDelete } from "./swipeToDelete";

export interface CaseCardProps {
  summary: CaseSummary;
  onOpen(id: string): Promise<void>;
  onRequest(request: CaseRequest): void;
}

export const CaseCard = memo<CaseCardProps>(function CaseCard({ summary, onOpen, onRequest }) {
  const ask = (wish: CaseRequest["wish"]): void => onRequest({ wish, summary });
  return (
    <SwipeToDelete onSwiped={() => ask("delete")} style={styles.card}>
      {(swiping) => (
        <>
          <Tappable
            aria-label={`${summary.label}, ${summaryText(summary)}`}
            style={styles.main}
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
  main: { flex: 1, gap: 6, paddingVertical: 14, paddingLeft: metrics.gutter, paddingRight: 4 },
  track: { height: 3, marginTop: 4, borderRadius: 2, backgroundColor: palette.control },
  progress: { height: 3, borderRadius: 2, backgroundColor: palette.green },
});
