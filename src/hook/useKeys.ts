import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import useLatestCallback from "use-latest-callback";
import { useServices } from ".";
import type { KeyHandlers } from "../device";

/** Handles keys, where there is a keyboard, while this screen is in front. */
export function useKeys(handlers: KeyHandlers): void {
  const { device } = useServices();
  const latest = useLatestCallback(() => handlers);
  useFocusEffect(useCallback(() => device.watchKeys?.(latest), [device, latest]));
}
