import { type FC, type ReactNode, useEffect, useState } from "react";
import { Animated, Platform, ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { palette } from "../../assets/colors";
import { metrics } from "../../assets/metrics";
import { useSideBySide } from "../../hook/useSideBySide";
import { AppText } from "../appText";
import { IconButton } from "../iconButton";
import { Overlay } from "../overlay";

/** Under half a target, so that a button that is pressed on its way up stays under the finger. */
const RISE = 20;

interface SheetProps {
  title: string;
  onClose(): void;
  /** As tall as it can be, with content that does its own scrolling. */
  tall?: boolean;
  /** Leaves the film behind it undimmed and, where it can, uncovered. */
  clear?: boolean;
  children: ReactNode;
}

const Panel: FC<SheetProps> = ({ title, onClose, tall, clear, children }) => {
  const aside = useSideBySide() && clear;
  const [drop] = useState(() => new Animated.Value(RISE));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== "web";
    Animated.timing(drop, { toValue: 0, duration: 160, useNativeDriver }).start();
  }, [drop]);
  const rising = { transform: [{ translateY: drop }] };
  return (
    <SafeAreaView edges={["top", "left", "right"]} style={styles.foot}>
      <Animated.View style={[styles.panel, tall && styles.tall, aside && styles.aside, rising]}>
        <View style={styles.heading}>
          <AppText variant="heading" role="heading" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <IconButton label="Close" icon="close" look="outlined" onPress={onClose} />
        </View>
        {tall ? (
          children
        ) : (
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        )}
        <SafeAreaView edges={["bottom"]} />
      </Animated.View>
    </SafeAreaView>
  );
};

export const Sheet: FC<SheetProps> = (props) => (
  <Overlay name={props.title} onClose={props.onClose} clear={props.clear}>
    <Panel {...props} />
  </Overlay>
);

const styles = StyleSheet.create({
  foot: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    paddingTop: 24,
    overflow: "hidden",
    pointerEvents: "box-none",
  },
  panel: {
    width: "100%",
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.rule,
    backgroundColor: palette.screen,
  },
  tall: { flex: 1 },
  aside: { alignSelf: "flex-end", ...metrics.panel },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: metrics.gap,
    paddingHorizontal: metrics.gutter,
    paddingVertical: metrics.gap,
  },
  title: { flex: 1, minWidth: 0 },
  content: { paddingHorizontal: metrics.gutter, paddingBottom: metrics.gutter, gap: metrics.gap },
});
