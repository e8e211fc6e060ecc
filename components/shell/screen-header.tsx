import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "~/components/ui/icon-button";
import { Text } from "~/components/ui/text";

import { BellButton } from "./bell-button";
import { DrawerButton } from "./drawer";
import { navigateBack } from "./navigation";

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
  return (
    <View className="flex-row items-center justify-between gap-2 px-4 pb-3 pt-2">
      {/* Both sides are two buttons wide, which centres the title; a long one takes from the left. */}
      <View className="min-w-12 max-w-[104px] grow-[1000] flex-row">
        {leading ?? <BackButton />}
      </View>
      {title !== "" && (
        <Text
          role="heading"
          variant="label"
          color="primary"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          className="min-w-0 shrink grow text-center text-[17px]"
        >
          {title}
        </Text>
      )}
      <View className="min-w-[104px] max-w-[45%] flex-row items-center justify-end gap-2">
        {actions ?? (
          <>
            <BellButton />
            <DrawerButton />
          </>
        )}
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
