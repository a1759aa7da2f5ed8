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

/** Whether focus was last moved with Tab, and not left on a control by a click. */
let tabbing = false;

/** Whether a key is meant for a text field, a dialog, or a control that was reached with Tab. */
export function isSpokenFor({ key, target }: KeyboardEvent): boolean {
  if (target instanceof HTMLInputElement || document.querySelector("[aria-modal=true]"))
    return true;
  return (key === "Enter" || key === " ") && tabbing && target !== document.body;
}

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

export function setUpKeyboard(): void {
  listen(document, {
    pointerdown: () => (tabbing = false),
    keydown(event) {
      tabbing ||= event.key === "Tab";
      // React Native for Web lets Space press only a button.
      const control = event.target as HTMLElement;
      if (event.key !== " " || !control.matches("[aria-checked], [aria-selected]")) return;
      event.preventDefault();
      if (!event.repeat) control.click();
    },
  });
}

export function watchKeys(handlers: () => KeyHandlers): Unsubscribe {
  return listen(window, {
    keydown(event) {
      if (isSpokenFor(event)) return;
      const command = commandOf(event);
      const handle = command && handlers()[command];
      if (!handle) return;
      event.preventDefault();
      event.stopPropagation();
      handle(event.repeat);
    },
  });
}
