import { registerRootComponent } from "expo";
import { InteractionManager } from "react-native";
import { App } from "./App";
import { createBrowserDevice } from "./src/device/browser";

// Without a deadline a list adds rows only in idle callbacks, which Chromium can withhold for good.
InteractionManager.setDeadline(8);

const device = createBrowserDevice();

/** The browser's Back button steps back through screens, and no case shows in the address. */
const linking = {
  prefixes: [],
  getPathFromState: (): string => location.pathname,
  getStateFromPath: (): undefined => undefined,
};

registerRootComponent(() => <App device={device} linking={linking} />);
