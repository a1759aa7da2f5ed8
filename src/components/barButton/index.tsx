import { memo } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { type Color, palette } from "../../assets/colors";
import { metrics } from "../../assets/metrics";
import { AppText } from "../appText";
import { Icon, type IconName } from "../icon";
import { Tappable, type TappableProps } from "../tappable";

interface BarButtonProps extends Pick<TappableProps, "onPress" | "style"> {
  title: string;
  icon: IconName;
  color?: Color;
}

/** An icon over its name, for a toolbar. */
export const BarButton = memo<BarButtonProps>(function BarButton({
  title,
  icon,
  color = palette.text,
  style,
  onPress,
}) {
  return (
    <Tappable aria-label={title} style={[styles.button, style]} onPress={onPress}>
      {(busy) => (
        <>
          {busy ? (
            <ActivityIndicator color={color} aria-hidden />
          ) : (
            <Icon name={icon} size={19} color={color} />
          )}
          <AppText
            variant="label"
            color={color}
            centred
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {title}
          </AppText>
        </>
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: metrics.target,
    alignItems: "center",
    justifyContent: "center",
    gap: 1,
    borderRadius: metrics.radius,
  },
  title: { fontSize: 12 },
});
