import { memo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { palette } from "../../../assets/colors";
import { metrics } from "../../../assets/metrics";
import { type CaseSummary, summaryText } from "../../../ceph/case";
import { LANDMARK_CODES } from "../../../ceph/landmarks";
import { AppText } from "../../../components/appText";
import { Icon } from "../../../components/icon";
import { IconButton } from "../../../components/iconButton";
import { Tappable } from "../../../components/tappable";
import type { CaseRequest } from "./caseActions";

export interface CaseCardProps {
  summary: CaseSummary;
  onOpen(id: string): Promise<void>;
  onRequest(request: CaseRequest): void;
}

const bin = () => (
  <View style={styles.bin}>
    <Icon name="trash-outline" />
  </View>
);

export const CaseCard = memo<CaseCardProps>(function CaseCard({ summary, onOpen, onRequest }) {
  const swipeable = useRef<SwipeableMethods>(null);
  // With a mouse, the end of a swipe is also a click.
  const swiping = useRef(false);
  const ask = (wish: CaseRequest["wish"]): unknown =>
    swiping.current || onRequest({ wish, summary });

  function swiped(): void {
    swipeable.current?.close();
    onRequest({ wish: "delete", summary });
  }

  return (
    <Swipeable
      ref={swipeable}
      containerStyle={styles.slot}
      renderRightActions={bin}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableWillOpen={swiped}
    >
      <View style={styles.card}>
        <Tappable
          aria-label={`${summary.label}, ${summaryText(summary)}`}
          style={styles.main}
          onPress={() => swiping.current || onOpen(summary.id)}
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
      </View>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  slot: { marginBottom: metrics.gap, borderRadius: metrics.radius },
  card: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: 4,
    backgroundColor: palette.card,
  },
  main: { flex: 1, gap: 6, paddingVertical: 14, paddingLeft: metrics.gutter, paddingRight: 4 },
  track: { height: 3, marginTop: 4, borderRadius: 2, backgroundColor: palette.control },
  progress: { height: 3, borderRadius: 2, backgroundColor: palette.green },
  bin: { width: 88, alignItems: "center", justifyContent: "center", backgroundColor: palette.red },
});
