import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "./icon";
import { Text } from "./text";

const ROW_CLASSES = "min-h-[68px] flex-row items-center gap-3 px-3.5 py-3";

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row can be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant="label" numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" color="input" />)}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:bg-control web:hover:bg-canvas`}
    >
      {content}
    </Pressable>
  );
}
