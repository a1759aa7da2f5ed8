import type { Unsubscribe } from "..";

type Events = WindowEventMap & DocumentEventMap;
type Listeners = { [Name in keyof Events]?: (event: Events[Name]) => unknown };

/** Unless told otherwise, listens in the capture phase, ahead of React and the gesture handler. */
export function listen(
  target: EventTarget,
  listeners: Listeners,
  { capture = true, passive = false }: AddEventListenerOptions = {},
): Unsubscribe {
  const ending = new AbortController();
  for (const [name, listener] of Object.entries(listeners)) {
    target.addEventListener(name, listener as EventListener, {
      capture,
      passive,
      signal: ending.signal,
    });
  }
  return () => ending.abort();
}
