import { Platform, type ViewStyle } from "react-native";

/** For what follows a finger: a browser then moves it without painting it again, as a phone does. */
export const OWN_LAYER = Platform.select({ web: { willChange: "transform" } as ViewStyle });
