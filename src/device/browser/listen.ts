import type { Unsubscribe } from "..";

type Events = WindowEventMap & DocumentEventMap;
type Listeners = { [Name in keyof Events]?: (event: Events[Name]) => unknown };

/** Listens in the capture phase, ahead of React and the gesture handler. */
export function listen(target: EventTarget, listeners: Listeners): Unsubscribe {
  const ending = new AbortController();
  for (const [name, listener] of Object.entries(listeners)) {
    target.addEventListener(name, listener as EventListener, {
      capture: true,
      passive: false,
      signal: ending.signal,
    });
  }
  return () => ending.abort();
}
