import { type FC, type ReactNode, useState } from "react";
import { Animated, PanResponder, Platform, StyleSheet, View, type ViewStyle } from "react-native";
import useLatestCallback from "use-latest-callback";
import { palette } from "../../../assets/colors";
import { metrics } from "../../../assets/metrics";
import { clamp } from "../../../ceph/geometry";
import { Icon } from "../../../components/icon";

const BIN_WIDTH = 88;
const SLOP = 10;

interface SwipeToDeleteProps {
  onSwiped(): void;
  style: ViewStyle;
  /** Is told of a swipe, because with a mouse the end of one is also a click. */
  children(swiping: boolean): ReactNode;
}

/** Gesture Handler's Swipeable costs more to mount than the rest of a row, which slows the start and scrolling. */
export const SwipeToDelete: FC<SwipeToDeleteProps> = ({ onSwiped, style, children }) => {
  const [swiping, setSwiping] = useState(false);
  const [shift] = useState(() => new Animated.Value(0));
  const end = useLatestCallback((farEnough: boolean) => {
    Animated.timing(shift, {
      toValue: 0,
      duration: 150,
      useNativeDriver: Platform.OS !== "web",
    }).start(({ finished }) => finished && setSwiping(false));
    if (farEnough) onSwiped();
  });
  const [{ panHandlers }] = useState(() =>
    PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => -dx > Math.max(SLOP, 2 * Math.abs(dy)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: () => setSwiping(true),
      onPanResponderMove: (_, { dx }) => shift.setValue(clamp(dx, -BIN_WIDTH, 0)),
      onPanResponderRelease: (_, { dx }) => end(-dx > BIN_WIDTH / 2),
      onPanResponderTerminate: () => end(false),
    }),
  );
  return (
    <View style={[styles.slot, swiping && styles.clipped]} {...panHandlers}>
      {swiping && (
        <View style={styles.bin}>
          <Icon name="trash-outline" />
        </View>
      )}
      <Animated.View
        style={[style, swiping && [styles.square, { transform: [{ translateX: shift }] }]]}
      >
        {children(swiping)}
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  slot: { marginBottom: metrics.gap, userSelect: "none" },
  clipped: { borderRadius: metrics.radius, overflow: "hidden" },
  square: { borderRadius: 0 },
  bin: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    width: BIN_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.red,
  },
});
