import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "~/components/ui/icon";
import { Text } from "~/components/ui/text";
import { useUnsentCount } from "~/services/outbox";

export function UnsentBanner(): ReactElement | null {
  const { t } = useTranslation();
  const count = useUnsentCount();
  if (count === 0) return null;
  return (
    <Pressable
      role="button"
      onPress={() => router.push("/sync")}
      className="flex-row items-center gap-3 rounded-2xl border border-accent-border bg-accent-tint p-3.5 active:opacity-70"
    >
      <View className="h-10 w-10 items-center justify-center rounded-full bg-accent">
        <Icon name="cloud-upload-outline" color="on-fill" />
      </View>
      <View className="flex-1">
        <Text variant="label" color="warning">
          {t("sync.waitingCount", { count })}
        </Text>
        <Text variant="caption" color="warning">
          {t("sync.savedHere")}
        </Text>
      </View>
      <Icon name="chevron-right" color="warning" />
    </Pressable>
  );
}
