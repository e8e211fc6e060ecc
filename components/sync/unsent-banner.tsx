import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useStore } from "zustand";

import { Icon } from "~/components/ui/icon";
import { Text } from "~/components/ui/text";
import { useOutboxServices } from "~/providers/outbox";
import { useFetchAhead } from "~/services/fetch-ahead";
import { useUnsentItems } from "~/services/outbox";

import { describeUnsentCount } from "./item-details";

/** Home's part of sync. Home is mounted from the start, so this also fetches ahead. */
export function UnsentBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { outbox } = useOutboxServices();
  const items = useUnsentItems();
  const hasUnreadable = useStore(
    outbox.store,
    (state) => state.unreadableCount > 0 || state.hasLoadFailed,
  );
  const stoppedCount = items.filter(({ status }) => status !== "queued").length;
  useFetchAhead();
  if (items.length === 0 && !hasUnreadable) return null;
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
          {items.length > 0 ? describeUnsentCount(items) : t("sync.unreadableTitle")}
        </Text>
        <Text variant="caption" color="warning">
          {stoppedCount > 0 ? t("sync.stoppedCount", { count: stoppedCount }) : t("sync.savedHere")}
        </Text>
      </View>
      <Icon name="chevron-right" color="warning" />
    </Pressable>
  );
}
