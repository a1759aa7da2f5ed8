import { useWindowDimensions } from "react-native";

/** Whether a film's panel stands beside it: on a tablet, a desktop or a phone on its side. */
export function useSideBySide(): boolean {
  const { width, height } = useWindowDimensions();
  // An upright phone whose keyboard is open can be wider than it is tall.
  return width >= 740 || (width >= 540 && width > height);
}
