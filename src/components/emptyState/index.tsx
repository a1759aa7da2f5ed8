import type { FC, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { palette } from "../../assets/colors";
import { metrics } from "../../assets/metrics";
import { AppText } from "../appText";
import { Icon, type IconName } from "../icon";

interface EmptyStateProps {
  icon?: IconName;
  picture?: ReactNode;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Fills a space that has nothing to show, and says what to do next. */
export const EmptyState: FC<EmptyStateProps> = ({ icon, picture, title, message, children }) => (
  <ScrollView contentContainerStyle={styles.space} keyboardShouldPersistTaps="handled">
    {icon ? <Icon name={icon} size={48} color={palette.textMuted} /> : picture}
    <AppText variant="heading" role="heading" centred>
      {title}
    </AppText>
    <AppText centred style={styles.column}>
      {message}
    </AppText>
    {children ? <View style={[styles.column, styles.actions]}>{children}</View> : null}
  </ScrollView>
);

const styles = StyleSheet.create({
  space: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: metrics.gap,
    padding: metrics.gutter,
  },
  column: { width: "100%", maxWidth: 360 },
  actions: { gap: metrics.gap, marginTop: metrics.gap },
});
