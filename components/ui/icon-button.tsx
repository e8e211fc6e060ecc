import { cva } from "class-variance-authority";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { mergeClasses } from "~/lib/theme/class-names";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const MAX_SHOWN_COUNT = 99;

const iconButtonVariants = cva("items-center justify-center rounded-full active:opacity-70", {
  variants: {
    variant: {
      filled: "h-12 w-12 bg-control",
      plain: "h-12 w-12",
      floating: "h-[58px] w-[58px] bg-primary shadow-lg",
    },
  },
});

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: "filled" | "plain" | "floating";
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "filled",
  count = 0,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={mergeClasses(iconButtonVariants({ variant }), disabled && "opacity-30")}
    >
      <Icon name={icon} size={24} color={variant === "floating" ? "on-fill" : "primary"} />
      {count > 0 && (
        <View className="absolute -right-0.5 top-0 min-w-[18px] items-center rounded-full bg-warning px-1 py-px">
          <Text variant="smallStrong" color="on-fill" maxFontSizeMultiplier={1.3}>
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
