import type { FC, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { palette } from "../../assets/colors";
import { metrics } from "../../assets/metrics";
import { useIsShort } from "../../hook/useIsShort";
import { AppText } from "../appText";
import { Button, type ButtonProps } from "../button";
import { Icon, type IconName } from "../icon";
import { Overlay } from "../overlay";

interface DialogCardProps {
  icon: IconName;
  title: string;
  message?: string;
  actions: ButtonProps[];
  children?: ReactNode;
}

const Emblem: FC<{ icon: IconName }> = ({ icon }) =>
  !useIsShort() && <Icon name={icon} size={36} color={palette.textSoft} />;

export const DialogCard: FC<DialogCardProps> = ({ icon, title, message, actions, children }) => (
  <SafeAreaView style={styles.centre}>
    <View style={styles.card}>
      <ScrollView
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      >
        <View style={styles.heading}>
          <Emblem icon={icon} />
          <AppText variant="heading" role="heading" centred>
            {title}
          </AppText>
          {message ? <AppText centred>{message}</AppText> : null}
        </View>
        {children}
      </ScrollView>
      <View style={styles.actions}>
        {actions.map((action) => (
          <Button key={action.title} style={styles.action} {...action} />
        ))}
      </View>
    </View>
  </SafeAreaView>
);

export const Dialog: FC<DialogCardProps & { onClose(): void }> = ({ onClose, ...card }) => (
  <Overlay name={card.title} onClose={onClose}>
    <DialogCard {...card} />
  </Overlay>
);

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: metrics.gap,
    pointerEvents: "box-none",
  },
  card: {
    width: "100%",
    maxWidth: 420,
    flexShrink: 1,
    borderRadius: 24,
    overflow: "hidden",
    backgroundColor: palette.dialog,
  },
  content: { padding: metrics.gutter, gap: 16 },
  heading: { alignItems: "center", gap: 8 },
  actions: { flexDirection: "row", gap: metrics.gap, padding: metrics.gutter, paddingTop: 4 },
  action: { flex: 1 },
});
