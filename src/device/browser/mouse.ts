import type { View } from "react-native";
import type { MouseHandlers, Unsubscribe } from "..";
import { clamp, type Point, vector } from "../../ceph/geometry";
import { keepMoves } from "./keepMoves";
import { isSpokenFor } from "./keys";
import { listen } from "./listen";

const LINE_PX = 32;
const ZOOM_PER_PX = { wheel: 0.002, trackpadPinch: 0.01 };

export function watchMouse(view: View, handlers: MouseHandlers): Unsubscribe {
  const element = view as unknown as HTMLElement;
  let spaceHeld = false;
  let panningFrom: Point | null = null;

  function positionOf(event: MouseEvent): Point {
    const { left, top } = element.getBoundingClientRect();
    return { x: event.clientX - left, y: event.clientY - top };
  }
  function holdSpace(held: boolean): void {
    spaceHeld = held;
    element.style.cursor = held ? "grab" : "crosshair";
  }
  function endPan(): void {
    if (panningFrom) handlers.onPanEnd();
    panningFrom = null;
  }
  holdSpace(false);

  const stops = [
    ...keepMoves(element),
    listen(element, {
      contextmenu: (event) => event.preventDefault(),
      wheel(event) {
        event.preventDefault();
        const pixels = event.deltaY * (event.deltaMode === event.DOM_DELTA_PIXEL ? 1 : LINE_PX);
        const rate = event.ctrlKey ? ZOOM_PER_PX.trackpadPinch : ZOOM_PER_PX.wheel;
        handlers.onZoom(Math.exp(clamp(-pixels * rate, -1, 1)), positionOf(event));
      },
      pointerdown(event) {
        // On a Mac, a click with Control held is a right click.
        if (event.button === 0 && !spaceHeld && !event.ctrlKey) return;
        event.stopImmediatePropagation();
        element.setPointerCapture(event.pointerId);
        panningFrom = positionOf(event);
      },
      pointermove(event) {
        if (!panningFrom) return;
        const at = positionOf(event);
        handlers.onPan(vector(panningFrom, at));
        panningFrom = at;
      },
      pointerup: endPan,
      pointercancel: endPan,
    }),
    listen(window, {
      keydown(event) {
        if (event.key !== " " || isSpokenFor(event) || !element.matches(":hover")) return;
        // Or else the space would also press whichever button was clicked last.
        event.preventDefault();
        event.stopPropagation();
        (document.activeElement as HTMLElement | null)?.blur();
        holdSpace(true);
      },
      keyup: (event) => event.key === " " && holdSpace(false),
      blur: (event) => event.target === window && holdSpace(false),
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
