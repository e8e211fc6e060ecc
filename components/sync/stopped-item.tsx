import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/button";
import { Card } from "~/components/ui/card";
import { ConfirmSheet } from "~/components/ui/confirm-sheet";
import { IconButton } from "~/components/ui/icon-button";
import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import { Text } from "~/components/ui/text";
import { showToast } from "~/components/ui/toast";
import { describeErrorCode } from "~/lib/format/errors";
import type { OutboxItem } from "~/lib/sync/items";
import { canResendItem, hasConflict } from "~/lib/sync/resend";
import { useDiscardItem, useResendItem } from "~/services/outbox";

import { describeContents } from "./item-details";

/** A failed or refused item, with its reason and what the user can do about it. */
export function StoppedItem({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation();
  const resendItem = useResendItem();
  const discardItem = useDiscardItem();
  const [isDiscarding, setIsDiscarding] = useState(false);
  // After a conflict the id is taken, so an edited form would conflict again.
  const isEditable = item.type === "submission" && item.status === "refused" && !hasConflict(item);
  const callbacks = { onError: () => showToast(t("sync.storageFailed"), "danger") };
  const buttonProps = {
    variant: "outline",
    size: "compact",
    className: "grow px-3 lg:grow-0",
  } as const;
  return (
    <Card variant="danger" className="gap-0 p-0">
      <ListRow
        title={item.title}
        subtitle={describeContents(item)}
        leading={<IconTile icon="alert-outline" tone="danger" />}
        trailing={
          <IconButton
            variant="plain"
            icon="trash-can-outline"
            label={t("sync.discardItem", { title: item.title })}
            onPress={() => setIsDiscarding(true)}
          />
        }
      />
      <Text variant="caption" color="danger" className="px-3.5 pb-3">
        {describeErrorCode(item.failure?.code ?? "unknown")}
      </Text>
      <View className="flex-row flex-wrap gap-2 px-3.5 pb-3.5">
        {isEditable && (
          <Button
            {...buttonProps}
            label={t("sync.openForm")}
            onPress={() => router.push(`/fill/${item.id}`)}
          />
        )}
        {canResendItem(item) && (
          <Button
            {...buttonProps}
            label={t(hasConflict(item) ? "sync.sendAsNew" : "sync.sendAgain")}
            isLoading={resendItem.isPending}
            onPress={() => resendItem.mutate(item, callbacks)}
          />
        )}
      </View>
      {isDiscarding && (
        <ConfirmSheet
          isDestructive
          title={t("sync.discardTitle")}
          description={t("sync.discardMessage", { title: item.title })}
          confirmLabel={t("common.discard")}
          isLoading={discardItem.isPending}
          onConfirm={() => discardItem.mutate(item.id, callbacks)}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Card>
  );
}
