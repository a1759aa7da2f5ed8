import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { type Color, palette } from "../../assets/colors";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: Color;
}

/** Decoration only: whatever holds an icon carries the accessible name. */
export const Icon = memo<IconProps>(function Icon({ name, size = 22, color = palette.text }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
});
