import type { KeyCommand, KeyHandlers, Unsubscribe } from "..";
import { listen } from "./listen";

const PLAIN_KEYS: Partial<Record<string, KeyCommand>> = {
  ArrowLeft: "left",
  ArrowRight: "right",
  ArrowUp: "up",
  ArrowDown: "down",
  Delete: "remove",
  Backspace: "remove",
};

export const isTyping = (event: KeyboardEvent): boolean => event.target instanceof HTMLInputElement;

function commandOf({
  key,
  ctrlKey,
  metaKey,
  shiftKey,
  altKey,
}: KeyboardEvent): KeyCommand | undefined {
  if (altKey) return undefined;
  if (ctrlKey || metaKey) {
    if (key.toLowerCase() === "z") return shiftKey ? "redo" : "undo";
    return key.toLowerCase() === "y" ? "redo" : undefined;
  }
  if (key === "Enter") return shiftKey ? "previous" : "next";
  return PLAIN_KEYS[key];
}

export function watchKeys(handlers: () => KeyHandlers): Unsubscribe {
  let tabbing = false;
  return listen(window, {
    pointerdown: () => (tabbing = false),
    keydown(event) {
      tabbing ||= event.key === "Tab";
      if (isTyping(event) || document.querySelector("[aria-modal=true]")) return;
      if (event.key === "Enter" && tabbing && event.target !== document.body) return;
      const command = commandOf(event);
      const handle = command && handlers()[command];
      if (!handle) return;
      event.preventDefault();
      event.stopPropagation();
      handle(event.repeat);
    },
  });
}
