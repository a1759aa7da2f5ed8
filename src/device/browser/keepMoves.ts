import type { Unsubscribe } from "..";
import { listen } from "./listen";

/** Moves on the film are for its gesture alone, so React and its responders are spared them. */
export function keepMoves(element: HTMLElement): Unsubscribe[] {
  const keep = (event: Event): unknown =>
    element.contains(event.target as Node) && event.stopPropagation();
  return [
    listen(element, { pointermove: keep }, { capture: false }),
    listen(window, { touchmove: keep }, { passive: true }),
  ];
}
