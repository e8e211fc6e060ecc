import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Logo } from "~/components/ui/logo";
import { Text } from "~/components/ui/text";

import { BellButton } from "./bell-button";
import { AccountSummary, Menu } from "./menu";

export function Sidebar(): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      className="w-[248px] border-r border-border bg-surface px-3"
      style={{ paddingTop: top, paddingBottom: bottom }}
    >
      <View className="flex-row items-center gap-3 pl-3 pt-4">
        <Logo size={34} />
        <Text variant="heading" className="flex-1">
          {t("common.appName")}
        </Text>
        <BellButton />
      </View>
      <Menu />
      <View className="-mx-3 border-t border-border px-1">
        <AccountSummary />
      </View>
    </View>
  );
}
