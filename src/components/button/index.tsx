import type { FC } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { palette } from "../../assets/colors";
import { metrics } from "../../assets/metrics";
import { AppText } from "../appText";
import { Icon, type IconName } from "../icon";
import { Tappable, type TappableProps } from "../tappable";

const GROUNDS = { main: palette.green, second: palette.control, danger: palette.red };

export interface ButtonProps extends Pick<TappableProps, "onPress" | "disabled" | "style"> {
  title: string;
  kind?: keyof typeof GROUNDS;
  icon?: IconName;
  compact?: boolean;
}

export const Button: FC<ButtonProps> = ({
  title,
  kind = "main",
  icon,
  compact,
  style,
  ...rest
}) => {
  const color = kind === "main" ? palette.textOnGreen : palette.text;
  return (
    <Tappable
      aria-label={title}
      style={[styles.button, compact && styles.compact, { backgroundColor: GROUNDS[kind] }, style]}
      {...rest}
    >
      {(busy) => (
        <>
          {busy ? (
            <ActivityIndicator color={color} aria-hidden />
          ) : (
            icon && <Icon name={icon} size={20} color={color} />
          )}
          <AppText variant="strong" color={color} centred style={styles.title}>
            {title}
          </AppText>
        </>
      )}
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: metrics.control,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: metrics.radius,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
  },
  compact: { minHeight: metrics.target },
  title: { flexShrink: 1 },
});
