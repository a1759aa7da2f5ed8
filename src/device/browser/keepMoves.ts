import type { Unsubscribe } from "..";

/** Moves on the film are for its gesture alone, so React and its responders are spared them. */
export function keepMoves(element: HTMLElement): Unsubscribe {
  const ending = new AbortController();
  const keep = (event: Event): unknown =>
    element.contains(event.target as Node) && event.stopPropagation();
  element.addEventListener("pointermove", keep, { signal: ending.signal });
  addEventListener("touchmove", keep, { capture: true, passive: true, signal: ending.signal });
  return () => ending.abort();
}
