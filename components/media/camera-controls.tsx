import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { IconButton } from "~/components/ui/icon-button";

const SHUTTER_SHAPES = {
  photo: "h-[60px] w-[60px] rounded-full bg-primary",
  record: "h-[60px] w-[60px] rounded-full bg-danger",
  stop: "h-8 w-8 rounded-md bg-danger",
};

interface ShutterButtonProps {
  label: string;
  shape: keyof typeof SHUTTER_SHAPES;
  disabled: boolean;
  onPress: () => void;
}

export function ShutterButton({
  label,
  shape,
  disabled,
  onPress,
}: ShutterButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-[76px] w-[76px] items-center justify-center self-center rounded-full border-4 border-outline active:opacity-70 ${disabled ? "opacity-40" : ""}`}
    >
      <View className={SHUTTER_SHAPES[shape]} />
    </Pressable>
  );
}

export function FlashButton({
  isOn,
  onChange,
}: {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={isOn ? "flash" : "flash-off"}
      label={t(isOn ? "media.flashOff" : "media.flashOn")}
      onPress={() => onChange(!isOn)}
    />
  );
}
