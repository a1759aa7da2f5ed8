import { Workbox } from "workbox-window";
import type { Unsubscribe } from "..";
import { listen } from "./listen";

/** How long a reloading tab's old page may take to let go of the lock. */
const HANDOVER_MS = 250;
const UPDATE_CHECK_MS = 60 * 60 * 1000;

/** Each tab has its own copy of the database in memory, so two would overwrite each other. */
export async function claimStorage(onWaiting: () => void): Promise<void> {
  if (!window.isSecureContext) throw new Error("Acetate needs an https address, or localhost.");
  const waiting = setTimeout(onWaiting, HANDOVER_MS);
  await new Promise<void>((granted, refused) => {
    navigator.locks.request("acetate", () => new Promise(() => granted())).catch(refused);
  }).finally(() => clearTimeout(waiting));
  // Firefox alone answers this with a prompt.
  if (!navigator.userAgent.includes("Firefox")) void navigator.storage.persist();
}

export const onBackground = (listener: () => void): Unsubscribe =>
  listen(window, {
    pagehide: listener,
    visibilitychange: () => document.hidden && listener(),
  });

export const guardExit = (hasUnsavedWork: () => boolean): Unsubscribe =>
  listen(window, { beforeunload: (event) => hasUnsavedWork() && event.preventDefault() });

/** Registers the service worker that the built page names. A new version waits to be let in. */
export function onUpdateReady(listener: (restart: () => void) => void): Unsubscribe {
  const script = document.querySelector<HTMLMetaElement>("meta[name=service-worker]")?.content;
  if (!script || !("serviceWorker" in navigator)) return () => {};
  const worker = new Workbox(script);
  worker.addEventListener("waiting", () =>
    listener(() => {
      worker.addEventListener("controlling", () => location.reload());
      worker.messageSkipWaiting();
    }),
  );
  // Both fail while the network is off, which is no fault.
  worker.register().catch(() => {});
  const checks = setInterval(() => worker.update().catch(() => {}), UPDATE_CHECK_MS);
  return () => clearInterval(checks);
}
