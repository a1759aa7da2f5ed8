import type { FC } from "react";
import { StyleSheet } from "react-native";
import { palette } from "../../assets/colors";
import { metrics } from "../../assets/metrics";
import { AppText } from "../appText";
import { Tappable, type TappableProps } from "../tappable";

export interface LinkProps extends Pick<TappableProps, "onPress" | "style"> {
  title: string;
}

export const Link: FC<LinkProps> = ({ title, style, onPress }) => (
  <Tappable style={[styles.link, style]} onPress={onPress}>
    <AppText variant="label" color={palette.textLink}>
      {title}
    </AppText>
  </Tappable>
);

const styles = StyleSheet.create({
  link: {
    minHeight: metrics.target,
    minWidth: metrics.target,
    alignItems: "center",
    justifyContent: "center",
  },
});
