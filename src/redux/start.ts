import { openRepository } from "../db";
import type { Device } from "../device";
import { startAutosave } from "./autosave";
import { casesListed } from "./librarySlice";
import { type AppStore, createStore, type Services } from "./store";

export interface Running extends Services {
  store: AppStore;
  saveNow(): Promise<void>;
}

/** Why a start is taking a while. */
export type Delay = "waiting" | "upgrading";

export async function start(device: Device, onDelay: (delay: Delay) => void): Promise<Running> {
  await device.claimStorage(() => onDelay("waiting"));
  const repository = await openRepository(device, () => onDelay("upgrading"));
  const services = { device, repository };
  const [preferences, cases] = await Promise.all([
    repository.loadPreferences(),
    repository.listCases(),
  ]);
  const store = createStore(services, preferences);
  store.dispatch(casesListed(cases));
  void repository.sweepFilms();
  return { ...services, store, saveNow: startAutosave(store, services) };
}
