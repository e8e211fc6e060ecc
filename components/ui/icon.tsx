import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ComponentProps, ReactElement } from "react";

import { useThemeColors, type ColorName } from "~/lib/theme/colors";

export type IconName = ComponentProps<typeof MaterialCommunityIcons>["name"];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that holds it carries the label. */
export function Icon({ name, size = 22, color = "primary" }: IconProps): ReactElement {
  const colors = useThemeColors();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
