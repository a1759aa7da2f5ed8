import { openRepository } from "../db";
import type { Device } from "../device";
import { startAutosave } from "./autosave";
import { casesListed } from "./librarySlice";
import { type AppStore, createStore, type Services } from "./store";

export interface Running extends Services {
  store: AppStore;
  saveNow(): Promise<void>;
}

export async function start(device: Device, onWaiting: () => void): Promise<Running> {
  await device.claimStorage(onWaiting);
  const repository = await openRepository(device);
  const services = { device, repository };
  const store = createStore(services, await repository.loadPreferences());
  store.dispatch(casesListed(await repository.listCases()));
  return { ...services, store, saveNow: startAutosave(store, services) };
}
