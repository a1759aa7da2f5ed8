import { Platform, type ViewStyle } from "react-native";

const inBrowser = (css: Record<string, string>): ViewStyle => (Platform.OS === "web" ? css : {});

/** For what follows a finger: a browser then moves it without painting it again, as a phone does. */
export const OWN_LAYER = inBrowser({ willChange: "transform" });

/** For an Svg's parent. In a flex box, each change of a path lays out every view above it again. */
export const NOT_FLEX = inBrowser({ display: "block" });
