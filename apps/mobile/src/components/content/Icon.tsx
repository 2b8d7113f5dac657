import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { useTheme, type ColorName } from "../../theme";

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT_ASSETS = Ionicons.font;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. The control or text beside it carries the meaning. */
export function Icon({ name, color = "secondaryText", size = 20 }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}
