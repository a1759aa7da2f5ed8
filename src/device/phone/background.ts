import { AppState } from "react-native";
import type { Unsubscribe } from "..";

export function onBackground(listener: () => void): Unsubscribe {
  // In iOS's app switcher an app is only "inactive", and can be closed from there.
  const subscription = AppState.addEventListener("change", (state) => {
    if (state !== "active") listener();
  });
  return () => subscription.remove();
}
