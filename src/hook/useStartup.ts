import { useEffect, useState } from "react";
import type { Device } from "../device";
import { causeOf } from "../redux/problems";
import { type Delay, type Running, start } from "../redux/start";

export type Startup =
  | { phase: "opening" }
  | { phase: Delay }
  | { phase: "failed"; cause: string }
  | { phase: "running"; running: Running };

/** A device's storage is claimed and opened once, however often the app is mounted on it. */
const started = new WeakMap<Device, Promise<Running>>();

export function useStartup(device: Device): Startup {
  const [startup, setStartup] = useState<Startup>({ phase: "opening" });
  useEffect(() => {
    const starting = started.get(device) ?? start(device, (phase) => setStartup({ phase }));
    started.set(device, starting);
    starting.then(
      (running) => setStartup({ phase: "running", running }),
      (error: unknown) => setStartup({ phase: "failed", cause: causeOf(error) }),
    );
  }, [device]);
  return startup;
}
