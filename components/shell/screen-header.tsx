import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ButtonScaleLimitContext } from "~/components/ui/button";
import { IconButton } from "~/components/ui/icon-button";
import { Text } from "~/components/ui/text";
import { useIsNarrow } from "~/lib/hooks/use-is-narrow";

import { BellButton } from "./bell-button";
import { DrawerButton } from "./drawer";
import { navigateBack } from "./navigation";

const MAX_FONT_SCALE = 1.4;
const ONE_BUTTON_WIDTH = 48;
const TWO_BUTTON_WIDTH = 104;

export interface HeaderProps {
  title: string;
  /** Shown on a wide screen only. */
  subtitle?: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  /** On a phone these replace the bell and the menu button, so keep them to one short control. */
  actions?: ReactNode;
}

export function BackButton(): ReactElement {
  const { t } = useTranslation();
  return <IconButton icon="chevron-left" label={t("common.back")} onPress={navigateBack} />;
}

export function PhoneHeader({ title, leading, actions }: HeaderProps): ReactElement {
  // A narrow header has no room for a title and three buttons, so its bell moves into the drawer.
  const hasBell = !useIsNarrow() || title === "";
  const [trailingWidth, setTrailingWidth] = useState(hasBell ? TWO_BUTTON_WIDTH : ONE_BUTTON_WIDTH);
  return (
    <View className="flex-row items-center justify-between gap-2 px-4 pb-3 pt-2">
      {/* Sides of equal width centre the title; a long title takes from the left. */}
      <View className="min-w-12 grow-[1000] flex-row" style={{ maxWidth: trailingWidth }}>
        {leading ?? <BackButton />}
      </View>
      {title !== "" && (
        <Text
          role="heading"
          variant="label"
          color="primary"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="min-w-0 shrink grow text-center text-[1.0625rem]"
        >
          {title}
        </Text>
      )}
      <View
        onLayout={({ nativeEvent }) => setTrailingWidth(nativeEvent.layout.width)}
        className="min-w-12 max-w-[45%] flex-row items-center justify-end gap-2"
      >
        <ButtonScaleLimitContext value={MAX_FONT_SCALE}>
          {actions ?? (
            <>
              {hasBell && <BellButton />}
              <DrawerButton hasBell={!hasBell} />
            </>
          )}
        </ButtonScaleLimitContext>
      </View>
    </View>
  );
}

export function WideHeader({ title, subtitle, leading, actions }: HeaderProps): ReactElement {
  return (
    <View className="min-h-[88px] flex-row items-center gap-3 px-8 pb-4 pt-6">
      {leading}
      <View className="flex-1">
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}
