import { useWindowDimensions } from "react-native";

/** Whether the window is too short to spare room for decoration, as on a phone on its side. */
export const useIsShort = (): boolean => useWindowDimensions().height < 480;
