import { cva } from "class-variance-authority";
import { createContext, use, type ReactElement } from "react";
import { ActivityIndicator, Pressable, type PressableProps } from "react-native";

import { useFontScale } from "~/lib/hooks/use-font-scale";
import { mergeClasses } from "~/lib/theme/class-names";
import { useThemeColors } from "~/lib/theme/colors";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

// Above this text size the label needs the icon's room.
const MAX_FONT_SCALE_WITH_ICON = 1.5;
const LABEL_COLORS = {
  primary: "on-fill",
  danger: "on-fill",
  outline: "primary",
  dangerOutline: "danger",
  link: "primary",
} as const;

const buttonVariants = cva(
  "flex-row items-center justify-center gap-2 rounded-xl py-2 active:opacity-70",
  {
    variants: {
      variant: {
        primary: "bg-primary px-4 web:hover:opacity-90 lg:px-5",
        danger: "bg-danger px-4 web:hover:opacity-90 lg:px-5",
        outline: "border border-outline bg-surface px-4 web:hover:bg-control lg:px-5",
        dangerOutline:
          "border border-danger-border bg-surface px-4 web:hover:bg-danger-tint lg:px-5",
        link: "shrink px-1",
      },
      size: { regular: "min-h-[54px]", compact: "min-h-12" },
    },
  },
);

/** The `maxFontSizeMultiplier` of the buttons in a bar that has no room to grow. */
export const ButtonScaleLimitContext = createContext<number | undefined>(undefined);

export interface ButtonAction {
  label: string;
  icon?: IconName;
  isLoading?: boolean;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction, Omit<PressableProps, "onPress" | "children"> {
  variant?: keyof typeof LABEL_COLORS;
  size?: "regular" | "compact";
}

export function Button({
  label,
  icon,
  variant = "primary",
  size = "regular",
  isLoading = false,
  disabled,
  className,
  onPress,
  ...props
}: ButtonProps): ReactElement {
  const color = LABEL_COLORS[variant];
  const colors = useThemeColors();
  const hasIconRoom = useFontScale() <= MAX_FONT_SCALE_WITH_ICON || variant === "link";
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      className={mergeClasses(
        buttonVariants({ variant, size }),
        disabled && "opacity-40 web:hover:opacity-40",
        className,
      )}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && hasIconRoom && !isLoading && <Icon name={icon} color={color} size={20} />}
      <Text
        variant={size === "compact" ? "captionStrong" : "label"}
        color={color}
        maxFontSizeMultiplier={use(ButtonScaleLimitContext)}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
