import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";
import { palette } from "../../assets/colors";
import type { Film } from "../../ceph/case";
import { figurePath } from "../../ceph/figure";
import { LOUPE } from "../../ceph/loupe";
import { UNMOVED } from "../../ceph/viewport";
import { AppText } from "../appText";
import { OWN_LAYER } from "./browserStyles";
import type { Motion } from "./controller";
import { FilmImage } from "./filmImage";

const { radius } = LOUPE;
const CROSSHAIR = figurePath(
  [{ kind: "crosshair", at: { x: radius, y: radius }, gap: 4, radius: 20 }],
  UNMOVED,
);

const SIGHT = (
  <View style={StyleSheet.absoluteFill}>
    <Svg width={2 * radius} height={2 * radius}>
      <Path d={CROSSHAIR} stroke={palette.bar} strokeWidth={3} />
      <Path d={CROSSHAIR} stroke={palette.orange} strokeWidth={1.25} />
      <Circle
        cx={radius}
        cy={radius}
        r={radius - 1}
        fill="none"
        stroke={palette.text}
        strokeWidth={2}
      />
    </Svg>
  </View>
);

interface LoupeProps {
  film: Film;
  uri: string;
  /** The name of the point that it rests on while no finger is down. */
  caption: string | null;
  motion: Motion;
}

/** Always mounted, so that its copy of the film is decoded before a finger lands. */
export const Loupe = memo<LoupeProps>(function Loupe({
  film,
  uri,
  caption,
  motion: { loupeAt, loupeView, aiming },
}) {
  const atRest = useAnimatedStyle(() => ({ opacity: aiming.get() ? 0 : 1 }));
  const placed = useAnimatedStyle(() => {
    const centre = loupeAt.get();
    return {
      opacity: centre ? 1 : 0,
      transform: [
        { translateX: (centre?.x ?? 0) - radius },
        { translateY: (centre?.y ?? 0) - radius },
      ],
    };
  });
  return (
    <Animated.View testID="loupe" aria-hidden style={[styles.loupe, placed]}>
      <FilmImage film={film} uri={uri} view={loupeView} style={styles.film} />
      {SIGHT}
      <Animated.View style={[styles.foot, atRest]}>
        {caption !== null && (
          <AppText
            variant="label"
            color={palette.orange}
            allowFontScaling={false}
            style={styles.caption}
          >
            {caption}
          </AppText>
        )}
      </Animated.View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  film: OWN_LAYER,
  foot: { position: "absolute", left: 0, right: 0, bottom: 8, alignItems: "center" },
  caption: { paddingHorizontal: 5, borderRadius: 4, backgroundColor: palette.veil },
  loupe: {
    position: "absolute",
    left: 0,
    top: 0,
    width: 2 * radius,
    height: 2 * radius,
    borderRadius: radius,
    overflow: "hidden",
    backgroundColor: palette.bar,
    pointerEvents: "none",
    ...OWN_LAYER,
  },
});
