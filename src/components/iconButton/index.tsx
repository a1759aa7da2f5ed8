import { memo } from "react";
import { StyleSheet } from "react-native";
import { type Color, palette } from "../../assets/colors";
import { metrics } from "../../assets/metrics";
import { Icon, type IconName } from "../icon";
import { Tappable, type TappableProps } from "../tappable";

interface IconButtonProps extends Omit<TappableProps, "children"> {
  label: string;
  icon: IconName;
  look?: "bare" | "outlined" | "filled";
  color?: Color;
  size?: number;
}

export const IconButton = memo<IconButtonProps>(function IconButton({
  label,
  icon,
  look = "bare",
  color,
  size,
  style,
  ...rest
}) {
  return (
    <Tappable aria-label={label} style={[styles.bare, styles[look], style]} {...rest}>
      <Icon name={icon} color={color} size={size} />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  bare: {
    width: metrics.target,
    height: metrics.target,
    borderRadius: metrics.target / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  outlined: { borderWidth: 1, borderColor: palette.control },
  filled: { backgroundColor: palette.card, borderRadius: metrics.radius },
});
