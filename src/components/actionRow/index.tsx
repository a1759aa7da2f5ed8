import type { FC, ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { palette } from "../../assets/colors";
import { metrics } from "../../assets/metrics";
import { AppText } from "../appText";
import { Icon, type IconName } from "../icon";
import { Tappable, type TappableProps } from "../tappable";

export interface ActionRowProps extends Pick<TappableProps, "onPress" | "role" | "aria-checked"> {
  icon: IconName;
  title: string;
  detail?: string;
  danger?: boolean;
  /** A second control, on the same card and under the action. */
  children?: ReactNode;
}

export const ActionRow: FC<ActionRowProps> = ({
  icon,
  title,
  detail,
  danger,
  children,
  ...control
}) => (
  <View style={styles.card}>
    <Tappable aria-label={title} accessibilityHint={detail} style={styles.row} {...control}>
      {(busy) => (
        <>
          <View style={styles.icon}>
            {busy ? (
              <ActivityIndicator color={palette.green} aria-hidden />
            ) : (
              <Icon name={icon} size={24} color={danger ? palette.textError : palette.green} />
            )}
          </View>
          <View style={styles.texts}>
            <AppText variant="strong" color={danger ? palette.textError : undefined}>
              {title}
            </AppText>
            {detail ? <AppText variant="note">{detail}</AppText> : null}
          </View>
        </>
      )}
    </Tappable>
    {children ? <View style={styles.extra}>{children}</View> : null}
  </View>
);

const styles = StyleSheet.create({
  card: { borderRadius: metrics.radius, backgroundColor: palette.card },
  row: {
    minHeight: metrics.control,
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: metrics.radius,
  },
  icon: { width: 24 },
  texts: { flex: 1, gap: 2 },
  extra: { marginLeft: 54, marginRight: 16, borderTopWidth: 1, borderTopColor: palette.rule },
});
