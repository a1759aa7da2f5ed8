import type { FC, ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { SafeAreaView, useSafeAreaFrame } from "react-native-safe-area-context";
import { palette } from "../../assets/colors";
import { metrics } from "../../assets/metrics";

interface ScreenProps {
  /** Fills a wide window, where other screens keep to a column. */
  wide?: boolean;
  children: ReactNode;
}

/** Keeps a screen's content clear of the system bars and the keyboard. */
export const Screen: FC<ScreenProps> = ({ wide, children }) => {
  const { y } = useSafeAreaFrame();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={y}
      role="main"
      style={styles.screen}
    >
      <SafeAreaView style={styles.fill}>
        <View style={[styles.fill, !wide && styles.column]}>{children}</View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.screen },
  fill: { flex: 1 },
  column: { width: "100%", maxWidth: metrics.column, alignSelf: "center" },
});
