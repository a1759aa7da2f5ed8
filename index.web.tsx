import { registerRootComponent } from "expo";
import { App } from "./App";
import { createBrowserDevice } from "./src/device/browser";

const device = createBrowserDevice();

/** The browser's Back button steps back through screens, and no case shows in the address. */
const linking = {
  prefixes: [],
  getPathFromState: (): string => location.pathname,
  getStateFromPath: (): undefined => undefined,
};

registerRootComponent(() => <App device={device} linking={linking} />);
