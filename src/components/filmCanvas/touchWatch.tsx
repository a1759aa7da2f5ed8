import { createContext, type FC, type ReactNode, type RefObject, useRef } from "react";
import { StyleSheet, View } from "react-native";

type Listener = (touching: number) => void;

export const TouchWatchContext = createContext<RefObject<Listener | null> | null>(null);

/** Tells the canvas inside it of fingers that land beside the film, as one of a pinch often does. */
export const TouchWatch: FC<{ children: ReactNode }> = ({ children }) => {
  const listener = useRef<Listener>(null);
  return (
    <TouchWatchContext value={listener}>
      <View
        style={styles.fill}
        onTouchStart={({ nativeEvent }) => listener.current?.(nativeEvent.touches.length)}
      >
        {children}
      </View>
    </TouchWatchContext>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
