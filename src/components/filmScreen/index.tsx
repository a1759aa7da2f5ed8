import type { FC, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { metrics } from "../../assets/metrics";
import { useSideBySide } from "../../hook/useSideBySide";
import { TouchWatch } from "../filmCanvas/touchWatch";
import { Screen } from "../screen";

interface FilmScreenProps {
  header: ReactNode;
  film: ReactNode;
  /** The panel's size while it is under the film. */
  panelStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A film with a panel under or beside it. The film keeps its place in the tree, and so its view. */
export const FilmScreen: FC<FilmScreenProps> = ({ header, film, panelStyle, children }) => {
  const beside = useSideBySide();
  return (
    <Screen wide>
      <TouchWatch>
        {!beside && header}
        <View style={[styles.fill, beside && styles.row]}>
          <GestureHandlerRootView style={styles.film}>{film}</GestureHandlerRootView>
          <View style={beside ? styles.beside : [styles.under, panelStyle]}>
            {beside && header}
            {children}
          </View>
        </View>
      </TouchWatch>
    </Screen>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  film: { flex: 1, minHeight: 150 },
  under: { flexShrink: 1 },
  beside: metrics.panel,
});
