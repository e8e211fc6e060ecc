import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { useFontScale } from "~/lib/hooks/use-font-scale";

import { Icon } from "./icon";
import { Text } from "./text";

// `trailing` moves below the text when it would leave the text less than this.
const MIN_TEXT_WIDTH = 136;
const MAX_WIDTH_SCALE = 1.5;
// Above this text size a long word needs the chevron's room.
const MAX_FONT_SCALE_WITH_CHEVRON = 1.5;
// For `title` and for each line of `subtitle`, at the default text size.
const MAX_WRAPPED_LINES = 4;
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
  const fontScale = useFontScale();
  const flexBasis = MIN_TEXT_WIDTH * Math.min(fontScale, MAX_WIDTH_SCALE);
  const lineLimit = Math.ceil(MAX_WRAPPED_LINES * fontScale);
  const hasChevron = !trailing && onPress && fontScale <= MAX_FONT_SCALE_WITH_CHEVRON;
  const content = (
    <>
      {leading && <View className="min-h-11 justify-center self-start">{leading}</View>}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
        <View className="shrink grow" style={{ flexBasis }}>
          <Text variant="label" numberOfLines={lineLimit}>
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              color="muted"
              numberOfLines={lineLimit * subtitle.split("\n").length}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
      {hasChevron && <Icon name="chevron-right" color="input" />}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:bg-control web:hover:bg-control`}
    >
      {content}
    </Pressable>
  );
}
