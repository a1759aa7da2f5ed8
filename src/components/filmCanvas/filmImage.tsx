import { memo } from "react";
import { Image, PixelRatio, Platform, StyleSheet, View, type ViewStyle } from "react-native";
import Animated, { type DerivedValue, useAnimatedStyle } from "react-native-reanimated";
import type { Film } from "../../ceph/case";
import { turnedSize, UPRIGHT } from "../../ceph/film/orientation";
import { type BlendLayer, blendLayers, type Tone } from "../../ceph/tone";
import type { ViewTransform } from "../../ceph/viewport";
import { useAppSelector } from "../../hook";

interface FilmImageProps {
  film: Film;
  uri: string;
  view: DerivedValue<ViewTransform>;
  style?: ViewStyle;
  testID?: string;
  onError?(): void;
}

/**
 * Film pixels to a point of layout. iOS decodes an image once, at its first layout size, so on
 * phones it is laid out pixel for pixel. Browsers snap a box to whole pixels, which would stretch
 * the film a little, so there each film pixel takes a whole number of them.
 */
function layoutDensity(): number {
  const ratio = PixelRatio.get();
  return Platform.OS === "web" ? ratio / Math.ceil(ratio) : ratio;
}

/** Android has blend modes only from version 10, and iOS has no contrast or invert filter. */
const USES_FILTERS = Platform.OS === "android";

const filterStyle = ({ inverted, brightness, contrast }: Tone): ViewStyle => ({
  // Android applies colour filters from last to first.
  filter: [{ contrast }, { brightness }, { invert: Number(inverted) }],
});

function blendStyle({ mode, grey }: BlendLayer): ViewStyle {
  const level = Math.round(grey * 255);
  return { mixBlendMode: mode, backgroundColor: `rgb(${level}, ${level}, ${level})` };
}

/** The upright film at full resolution, filling its parent and moved by transform alone. */
export const FilmImage = memo<FilmImageProps>(function FilmImage({
  film,
  uri,
  view,
  style,
  testID,
  onError,
}) {
  const tone = useAppSelector((state) => state.viewing.tone);
  const layers = blendLayers(tone);
  const density = layoutDensity();
  const width = film.width / density;
  const height = film.height / density;
  const stored = turnedSize({ width, height }, film.orientation);
  const { degrees, flip } = UPRIGHT[film.orientation];

  const placed = useAnimatedStyle(() => {
    const { x, y, scale } = view.get();
    const zoom = scale * density;
    return {
      transform: [
        { translateX: x + (width * (zoom - 1)) / 2 },
        { translateY: y + (height * (zoom - 1)) / 2 },
        { scale: zoom },
      ],
    };
  });
  const transform = [
    { translateX: (width - stored.width) / 2 },
    { translateY: (height - stored.height) / 2 },
    { scaleX: flip },
    { rotate: `${degrees}deg` },
  ];

  return (
    // Android draws a filtered view into a layer of its own size, so the filter goes on this one.
    <View
      collapsable={false}
      style={[styles.window, USES_FILTERS && layers.length > 0 && filterStyle(tone)]}
    >
      <Animated.View testID={testID} style={[styles.film, style, { width, height }, placed]}>
        <Image
          source={{ uri }}
          resizeMode="stretch"
          resizeMethod="none"
          fadeDuration={0}
          accessibilityIgnoresInvertColors
          style={[stored, { transform }]}
          onError={onError}
        />
        {!USES_FILTERS &&
          layers.map((layer) => (
            <View key={layer.mode} style={[StyleSheet.absoluteFill, blendStyle(layer)]} />
          ))}
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  window: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  film: { position: "absolute", left: 0, top: 0, isolation: "isolate" },
});
