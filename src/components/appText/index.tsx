import type { FC } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { type Color, palette } from "../../assets/colors";
import { typeface } from "../../assets/fonts";

export const MAX_TEXT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  color?: Color;
  centred?: boolean;
  /** Figures of equal width, so that readings line up. */
  figures?: boolean;
}

export const AppText: FC<AppTextProps> = ({
  variant = "body",
  color,
  centred,
  figures,
  style,
  ...rest
}) => (
  <Text
    maxFontSizeMultiplier={MAX_TEXT_SCALE}
    style={[
      variants[variant],
      color && inks[color],
      centred && styles.centred,
      figures && styles.figures,
      style,
    ]}
    {...rest}
  />
);

const variants = StyleSheet.create({
  title: { fontFamily: typeface.medium, fontSize: 21, color: palette.text },
  heading: { fontFamily: typeface.medium, fontSize: 19, color: palette.text },
  strong: { fontFamily: typeface.medium, fontSize: 15, color: palette.text },
  body: { fontFamily: typeface.regular, fontSize: 15, lineHeight: 21, color: palette.textSoft },
  note: { fontFamily: typeface.regular, fontSize: 13, lineHeight: 17, color: palette.textSoft },
  label: { fontFamily: typeface.medium, fontSize: 13, color: palette.text },
  caption: { fontFamily: typeface.regular, fontSize: 12, color: palette.textMuted },
});

/** In a browser a registered style is a cached class, and any other is compiled at each render. */
const inks = StyleSheet.create(
  Object.fromEntries(Object.values(palette).map((color) => [color, { color }])),
);

const styles = StyleSheet.create({
  centred: { textAlign: "center" },
  figures: { fontVariant: ["tabular-nums"] },
});
