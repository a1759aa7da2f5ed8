import { registerRootComponent } from "expo";
import { App } from "./App";
import { createPhoneDevice } from "./src/device/phone";

const device = createPhoneDevice();

registerRootComponent(() => <App device={device} />);
