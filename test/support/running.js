import { sampleFile } from "../../dev/driver/samples";
import { admitCaseFile, pickCaseFile } from "../../src/redux/importing";
import { selectActiveCase } from "../../src/redux/selectors";
import { start } from "../../src/redux/start";
import { createTestDevice } from "../standIns/device";

/** The whole app but its screens. Run it again on the same device for a restart. */
export async function run(device = createTestDevice()) {
  const running = await start(device, () => {});
  const { dispatch, getState } = running.store;
  const app = {
    ...running,
    dispatch,
    getState,
    active: () => selectActiveCase(getState()),
    async openFile(bytes, replaces) {
      device.nextPick = bytes;
      const file = await dispatch(pickCaseFile());
      return file && dispatch(admitCaseFile(file, replaces));
    },
    openSample: (sample) => app.openFile(sampleFile(sample).buffer),
  };
  return app;
}
