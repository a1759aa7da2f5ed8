import { type FC, type ReactNode, useRef, useState } from "react";
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { isEcho, noteTap } from "./echo";

export interface TappableProps extends Omit<PressableProps, "onPress" | "style" | "children"> {
  /** If it returns a promise, further presses are ignored until that settles. */
  onPress(): unknown;
  /** Every tap counts, however quick, as on Undo or a nudge arrow. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode | ((busy: boolean) => ReactNode);
}

interface PressDetails {
  pageX?: number;
  pageY?: number;
  pointerType?: string;
  /** In a browser, the count of clicks in a row. */
  detail?: number;
}

/** The base of every control: it shows that it is pressed, and a double tap does its work once. */
export const Tappable: FC<TappableProps> = ({ onPress, repeatable, style, children, ...rest }) => {
  const working = useRef(false);
  const [busy, setBusy] = useState(false);

  function setWorking(value: boolean): void {
    working.current = value;
    setBusy(value);
  }

  function press(event?: GestureResponderEvent): void {
    const { pageX: x, pageY: y, pointerType, detail }: PressDetails = event?.nativeEvent ?? {};
    // A key or a screen reader gives no position, and a mouse counts its own double clicks.
    if (x && y) {
      if (!(pointerType === "mouse" && detail === 1) && isEcho({ x, y }, working)) return;
      noteTap({ x, y }, repeatable ? working : null);
    }
    if (working.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    setWorking(true);
    void result.finally(() => setWorking(false));
  }

  return (
    <Pressable
      role="button"
      aria-busy={busy}
      {...rest}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    >
      {typeof children === "function" ? children(busy) : children}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
