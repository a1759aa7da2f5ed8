import type { FC } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { palette } from "../../assets/colors";
import { metrics } from "../../assets/metrics";
import { useAnnouncement } from "../../hook/useAnnouncement";
import { AppText } from "../appText";
import { Icon, type IconName } from "../icon";
import { Link, type LinkProps } from "../link";

interface NoticeProps {
  text: string;
  icon?: IconName;
  warning?: boolean;
  actions?: LinkProps[];
  style?: StyleProp<ViewStyle>;
}

export const Notice: FC<NoticeProps> = ({
  text,
  icon = "information-circle-outline",
  warning,
  actions,
  style,
}) => {
  useAnnouncement(warning ? text : null);
  return (
    <View role={warning ? "alert" : "status"} aria-live="polite" style={[styles.notice, style]}>
      <Icon
        name={warning ? "warning-outline" : icon}
        size={20}
        color={warning ? palette.orange : palette.textLink}
      />
      <AppText variant="note" style={styles.text}>
        {text}
      </AppText>
      {actions?.map((action) => (
        <Link key={action.title} {...action} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    minHeight: metrics.target,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: 10,
    paddingHorizontal: metrics.gap,
    borderRadius: metrics.radius,
    backgroundColor: palette.card,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 130, paddingVertical: 8 },
});
